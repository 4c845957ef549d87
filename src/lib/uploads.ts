import type { LocalMedia } from './media';

/** What to create on the server once the files of an upload are stored. */
export type UploadTarget =
  | { type: 'post'; body: string; isAnnouncement: boolean }
  | { type: 'clip'; title: string; athleteId?: string };

export type UploadType = UploadTarget['type'];

export interface UploadDraft {
  target: UploadTarget;
  files: LocalMedia[];
}

/** A file in the staging directory. Its `uri` is valid for the current launch only. */
export interface StagedFile extends LocalMedia {
  storageKey: string;
  fileName: string;
  isUploaded: boolean;
}

export interface PendingUpload<Type extends UploadType = UploadType> {
  /** Also the id of the item to create, which makes a repeated request harmless. */
  id: string;
  target: UploadTarget & { type: Type };
  files: StagedFile[];
  createdAt: string;
  /** Set for a refused upload and a recovered post, which wait for the user's retry or discard. */
  errorCode: string | null;
}

/** iOS plays a local video only if its extension names its container. */
export function getStagedFileName(storageKey: string, { uri, kind }: LocalMedia): string {
  const extension = /\.\w{2,4}$/.exec(uri)?.[0] ?? (kind === 'video' ? '.mp4' : '.jpg');
  return storageKey + extension;
}

/** Returns the sent share of all bytes of `files`, of which `activeFile` is sent to `activeFraction`. */
export function computeUploadFraction(
  files: StagedFile[],
  activeFile: StagedFile,
  activeFraction: number,
): number {
  const getWeight = (file: StagedFile): number => Math.max(1, file.byteCount);
  const sumWeights = (list: StagedFile[]): number =>
    list.reduce((sum, file) => sum + getWeight(file), 0);
  const uploadedWeight = sumWeights(files.filter((file) => file.isUploaded));
  return (uploadedWeight + getWeight(activeFile) * activeFraction) / sumWeights(files);
}

/**
 * Returns the uploads to send now: the oldest with a video and the oldest without one, so that an
 * announcement never waits behind a long clip.
 */
export function selectNextUploads(uploads: PendingUpload[]): PendingUpload[] {
  const candidates = uploads.filter((upload) => upload.errorCode === null);
  const hasVideo = (upload: PendingUpload): boolean =>
    upload.files.some((file) => file.kind === 'video');
  return [candidates.find((upload) => !hasVideo(upload)), candidates.find(hasVideo)].filter(
    (upload) => upload !== undefined,
  );
}
