import type { UnsentChange } from '@/hooks/useUnsentChanges';
import { flushAnnotationChanges } from '@/services/annotations/annotations';
import { discardSlotEdits, retrySlotEdits } from '@/services/slotEditQueue';
import { discardFailedChanges, retryFailedChanges, syncNow } from '@/services/syncedData';
import { discardUpload, retryUpload, skipUploadBackoff } from '@/services/uploads/uploads';
import { useSyncStore } from '@/stores/syncStore';

/** Sends the waiting changes of every queue without their backoff. Slot edits follow each sync. */
export async function flushQueues(): Promise<void> {
  if (!(await syncNow())) throw useSyncStore.getState().syncError;
  skipUploadBackoff();
  await flushAnnotationChanges();
}

export async function retryChanges(failedChanges: readonly UnsentChange[]): Promise<void> {
  const listIds = (queue: UnsentChange['queue']): string[] =>
    failedChanges.filter((change) => change.queue === queue).map((change) => change.id);
  await retrySlotEdits(listIds('slotEdits'));
  await retryFailedChanges(listIds('rows'));
  for (const uploadId of listIds('uploads')) await retryUpload(uploadId);
}

/** Omits a post that the camera interrupted, which its author has not yet asked to publish. */
export function retryAllChanges(failedChanges: readonly UnsentChange[]): Promise<void> {
  return retryChanges(failedChanges.filter((change) => change.failureCode !== 'post_interrupted'));
}

/** The annotation queue holds no failed changes. */
export async function discardFailedChange({ queue, id }: UnsentChange): Promise<void> {
  if (queue === 'rows') await discardFailedChanges([id]);
  if (queue === 'slotEdits') await discardSlotEdits(id);
  if (queue === 'uploads') await discardUpload(id);
}
