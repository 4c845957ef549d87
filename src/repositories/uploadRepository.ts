import type { LocalMedia } from '@/lib/media';
import {
  getStagedFileName,
  type PendingUpload,
  type StagedFile,
  type UploadTarget,
} from '@/lib/uploads';
import { createId } from '@/platform/createId';
import { getPlatformServices } from '@/platform/platformServices';

import { writeJson } from './jsonStorage';
import { getDurableKey, type StorageOwner } from './sessionStorageKeys';

function getUploadKey(owner: StorageOwner, uploadId: string): string {
  return getDurableKey(owner, `upload:${uploadId}`);
}

/** Returns the stored uploads of `owner`, oldest first, with the file URIs of this launch. */
export async function readUploads(owner: StorageOwner): Promise<PendingUpload[]> {
  const { keyValueStore, mediaFiles } = getPlatformServices();
  const keyPrefix = getUploadKey(owner, '');
  const keys = (await keyValueStore.listKeys()).filter((key) => key.startsWith(keyPrefix));
  const uploads = (await keyValueStore.getItems(keys))
    .filter((text) => text !== null)
    .map((text) => JSON.parse(text) as PendingUpload);
  for (const file of uploads.flatMap((upload) => upload.files))
    file.uri = (await mediaFiles.findStagedUri(file.fileName)) ?? file.uri;
  return uploads.sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
}

/** Stages `sourceFiles` and stores a new upload of them. A failure leaves no staged file. */
export async function createUpload(
  owner: StorageOwner,
  target: UploadTarget,
  sourceFiles: LocalMedia[],
  errorCode: string | null = null,
): Promise<PendingUpload> {
  const files = sourceFiles.map((file) => {
    const storageKey = createId();
    return {
      ...file,
      storageKey,
      fileName: getStagedFileName(storageKey, file),
      isUploaded: false,
    };
  });
  try {
    for (const file of files)
      file.uri = await getPlatformServices().mediaFiles.stageFile(file.uri, file.fileName);
    const createdAt = new Date().toISOString();
    const upload = { id: createId(), target, files, createdAt, errorCode };
    await writeUpload(owner, upload);
    return upload;
  } catch (error) {
    await deleteStagedFiles(files);
    throw error;
  }
}

export function writeUpload(owner: StorageOwner, upload: PendingUpload): Promise<void> {
  return writeJson(getUploadKey(owner, upload.id), upload);
}

export async function deleteUpload(owner: StorageOwner, upload: PendingUpload): Promise<void> {
  await getPlatformServices().keyValueStore.removeItems([getUploadKey(owner, upload.id)]);
  await deleteStagedFiles(upload.files);
}

async function deleteStagedFiles(files: StagedFile[]): Promise<void> {
  const { mediaFiles } = getPlatformServices();
  await Promise.all(files.map((file) => mediaFiles.deleteStagedFile(file.fileName)));
}
