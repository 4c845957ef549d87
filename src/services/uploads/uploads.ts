import { focusManager, onlineManager } from '@tanstack/react-query';

import { CodedError } from '@/api/errors';
import type { Session } from '@/api/schema';
import type { LocalMedia } from '@/lib/media';
import type { PendingUpload, UploadDraft } from '@/lib/uploads';
import type { PickOptions } from '@/platform/mediaTypes';
import { getPlatformServices } from '@/platform/platformServices';
import { showErrorToast } from '@/stores/toastStore';

import { recoverCameraLaunch, trackCameraLaunch } from './cameraRecovery';
import { UploadQueue } from './UploadQueue';

let activeQueue: UploadQueue | undefined;

function getActiveQueue(): UploadQueue {
  if (!activeQueue) throw new Error('The upload queue was used without an active session');
  return activeQueue;
}

/** Resumes the stored uploads of `session`. Returns the stop function. */
export function startUploadQueue(session: Session): () => void {
  const queue = new UploadQueue(session);
  activeQueue = queue;
  // No composer is open when a session starts, so nothing else refers to the picker's copies.
  recoverCameraLaunch(queue)
    .then(() => getPlatformServices().mediaFiles.clearPickerCache())
    .catch(showErrorToast);
  const unsubscribeFunctions = [onlineManager, focusManager].map((manager) =>
    manager.subscribe((isAvailable) => isAvailable && skipUploadBackoff()),
  );
  return () => {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    queue.stopSending();
    activeQueue = undefined;
  };
}

/** Picks files to add to `draft`. If the app is ended behind the camera, its next launch keeps both. */
export function pickDraftMedia(draft: UploadDraft, options: PickOptions): Promise<LocalMedia[]> {
  const pickMedia = (): Promise<LocalMedia[]> =>
    getPlatformServices().mediaPicker.pickMedia(options);
  return options.source === 'camera'
    ? trackCameraLaunch(getActiveQueue(), draft, pickMedia)
    : pickMedia();
}

/** Resolves once the upload is stored on the phone. It is then sent as soon as there is a signal. */
export async function enqueueUpload(draft: UploadDraft): Promise<PendingUpload> {
  try {
    return await getActiveQueue().addUpload(draft);
  } catch (error) {
    throw new CodedError('save_failed', 'The upload could not be stored', { cause: error });
  }
}

export function skipUploadBackoff(): void {
  activeQueue?.skipBackoff();
}

export function retryUpload(uploadId: string): Promise<void> {
  return getActiveQueue().retryUpload(uploadId);
}

/** Cancels the upload and deletes its staged files. An unknown id is no error. */
export function discardUpload(uploadId: string): Promise<void> {
  return getActiveQueue().removeUpload(uploadId);
}
