import { create } from 'zustand';

import type { PendingUpload } from '@/lib/uploads';

/** `retrying` is the backoff after an attempt that did not reach a working server. */
export type UploadActivity = { state: 'sending'; fraction: number } | { state: 'retrying' };

interface UploadState {
  /** The active session's uploads, oldest first. */
  uploads: PendingUpload[];
  /** An upload that waits for its turn or has failed has no entry. */
  activityById: Record<string, UploadActivity | undefined>;
}

export const useUploadStore = create<UploadState>(() => ({ uploads: [], activityById: {} }));

export function findUpload(uploadId: string): PendingUpload | undefined {
  return useUploadStore.getState().uploads.find((upload) => upload.id === uploadId);
}

export function updateUploads(update: (uploads: PendingUpload[]) => PendingUpload[]): void {
  useUploadStore.setState(({ uploads }) => ({ uploads: update(uploads) }));
}

export function setUploadActivity(uploadId: string, activity: UploadActivity | undefined): void {
  useUploadStore.setState(({ activityById }) => ({
    activityById: { ...activityById, [uploadId]: activity },
  }));
}
