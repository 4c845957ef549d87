import type { StagedFile } from '@/lib/uploads';
import type { FileUploadOptions, MediaSource } from '@/platform/mediaTypes';
import { getPlatformServices } from '@/platform/platformServices';

import { ApiError, CodedError } from './errors';
import type { ErrorBody, MediaVariant } from './schema';

function getHeaders(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

export function getMediaSource(
  token: string,
  storageKey: string,
  variant: MediaVariant,
  reviewedChildId?: string,
): MediaSource {
  const uri = `${getPlatformServices().apiUrl}/media/${storageKey}?variant=${variant}`;
  return {
    uri: reviewedChildId ? `${uri}&childId=${reviewedChildId}` : uri,
    headers: getHeaders(token),
  };
}

/** Bypasses the generated client, whose fetch would hold the whole file in memory. */
export async function uploadMedia(
  token: string,
  file: StagedFile,
  options: Pick<FileUploadOptions, 'signal' | 'onProgress'>,
): Promise<void> {
  const { apiUrl, mediaFiles } = getPlatformServices();
  const fileUri = await mediaFiles.findStagedUri(file.fileName);
  if (fileUri === null)
    throw new CodedError('staged_file_missing', `Staged file ${file.fileName} does not exist`);

  const url = `${apiUrl}/media/upload?clientId=${file.storageKey}`;
  const { status, body } = await mediaFiles
    .uploadFile({ ...options, fileUri, url, headers: getHeaders(token) })
    .catch((error: unknown) => {
      throw new CodedError('network', 'The upload got no response', { cause: error });
    });
  if (status === 201) return;
  // A captive portal answers any request with a page of its own.
  if (status < 400)
    throw new CodedError('network', `The upload got status ${status}, expected 201`);
  throw new ApiError(status, body.startsWith('{') ? (JSON.parse(body) as ErrorBody) : {});
}
