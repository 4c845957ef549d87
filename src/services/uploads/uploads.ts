import { focusManager, onlineManager } from '@tanstack/react-query';

import { CodedError } from '@/api/errors';
import type { Session } from '@/api/schema';
import type { LocalMedia } from '@/lib/media';
import type { PendingUpload, UploadTarget } from '@/lib/uploads';
import { getPlatformServices } from '@/platform/platformServices';
import { showErrorToast } from '@/stores/toastStore';

import { UploadQueue } from './UploadQueue';

let activeQueue: UploadQueue | undefined;

function getActiveQueue(): UploadQueue {
  if (!activeQueue) throw new Error('The upload queue was used without an active session');
  return activeQueue;
}

/** Resumes the stored uploads of `session`. Returns the stop function. */
export function startUploadQueue(session: Session): () => void {
  // No composer is open when a session starts, so nothing refers to the picker's copies.
  getPlatformServices().mediaFiles.clearPickerCache().catch(showErrorToast);
  const queue = new UploadQueue(session);
  activeQueue = queue;
  const unsubscribeFunctions = [onlineManager, focusManager].map((manager) =>
    manager.subscribe((isAvailable) => isAvailable && queue.skipBackoff()),
  );
  return () => {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    queue.stopSending();
    activeQueue = undefined;
  };
}

/** Resolves once the upload is stored on the phone. It is then sent as soon as there is a signal. */
export async function enqueueUpload(input: {
  target: UploadTarget;
  files: LocalMedia[];
}): Promise<PendingUpload> {
  try {
    return await getActiveQueue().addUpload(input.target, input.files);
  } catch (error) {
    throw new CodedError('save_failed', 'The upload could not be stored', { cause: error });
  }
}

export function retryUpload(uploadId: string): Promise<void> {
  return getActiveQueue().retryUpload(uploadId);
}

/** Cancels the upload and deletes its staged files. An unknown id is no error. */
export function discardUpload(uploadId: string): Promise<void> {
  return getActiveQueue().removeUpload(uploadId);
}
