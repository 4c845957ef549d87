import { getLastChangesByRow } from '@/lib/sync/changes';
import type { PendingChange } from '@/lib/sync/types';
import { discardSlotEdits, retrySlotEdits } from '@/services/slotEditQueue';
import { discardFailedChanges, retryFailedChanges } from '@/services/syncedData';
import { type QueuedSlotEdits, useSlotEditStore } from '@/stores/slotEditStore';
import { useSyncStore } from '@/stores/syncStore';

/** An entry of the sync queue or of the slot edit queue. */
export type UnsentChange = PendingChange | QueuedSlotEdits;

export function isRowChange(change: UnsentChange): change is PendingChange {
  return 'table' in change;
}

export function getChangeId(change: UnsentChange): string {
  return isRowChange(change) ? change.clientId : change.eventId;
}

export function useUnsentChanges(): Record<'failed' | 'waiting', UnsentChange[]> {
  const pendingChanges = useSyncStore((state) => state.pendingChanges);
  const failedChanges = useSyncStore((state) => state.failedChanges);
  const slotEdits = useSlotEditStore((state) => state.queue);
  return {
    failed: [...failedChanges, ...slotEdits.filter((entry) => entry.failureCode)],
    waiting: [
      ...getLastChangesByRow(pendingChanges).values(),
      ...slotEdits.filter((entry) => !entry.failureCode),
    ],
  };
}

export async function retryChanges(changes: readonly UnsentChange[]): Promise<void> {
  await retrySlotEdits(changes.filter((change) => !isRowChange(change)).map(getChangeId));
  await retryFailedChanges(changes.filter(isRowChange).map(getChangeId));
}

export function discardChange(change: UnsentChange): Promise<void> {
  return isRowChange(change)
    ? discardFailedChanges([change.clientId])
    : discardSlotEdits(change.eventId);
}
