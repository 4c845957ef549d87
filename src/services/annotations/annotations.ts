import { focusManager, onlineManager } from '@tanstack/react-query';

import { CodedError } from '@/api/errors';
import type { Session } from '@/api/schema';
import type { AnnotationEdit } from '@/lib/film/clips';
import { createId } from '@/platform/createId';
import { showErrorToast } from '@/stores/toastStore';
import { useUploadStore } from '@/stores/uploadStore';

import { AnnotationQueue } from './AnnotationQueue';

let activeQueue: AnnotationQueue | undefined;

/** Resumes the stored annotation changes of `session`. Returns the stop function. */
export function startAnnotationQueue(session: Session): () => void {
  const queue = new AnnotationQueue(session);
  activeQueue = queue;
  queue.restoreChanges().catch(showErrorToast);
  const flushIf = (condition: boolean): void => {
    if (condition) queue.flushInBackground();
  };
  const unsubscribeFunctions = [
    onlineManager.subscribe(flushIf),
    focusManager.subscribe(flushIf),
    useUploadStore.subscribe((state, previous) =>
      flushIf(state.uploads.length < previous.uploads.length),
    ),
  ];
  return () => {
    activeQueue = undefined;
    queue.stopSending();
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
  };
}

/** Resolves once `edit` is stored on the phone. */
export async function saveAnnotationEdit(edit: AnnotationEdit): Promise<void> {
  if (!activeQueue) throw new Error('saveAnnotationEdit was called without an active session');
  await activeQueue.addChange({ ...edit, clientId: createId() }).catch((cause: unknown) => {
    throw new CodedError('save_failed', 'The annotation change could not be stored', { cause });
  });
}

/** Resolves once the server has every change to the clips that it holds. */
export async function flushAnnotationChanges(): Promise<void> {
  await activeQueue?.flushChanges();
}
