import { useMemo } from 'react';

import type { AnnotationChange } from '@/lib/film/clips';
import { getLastChangesByRow } from '@/lib/sync/changes';
import type { PendingChange } from '@/lib/sync/types';
import type { PendingUpload } from '@/lib/uploads';
import { useAnnotationStore } from '@/stores/annotationStore';
import { type QueuedSlotEdits, useSlotEditStore } from '@/stores/slotEditStore';
import { useSyncStore } from '@/stores/syncStore';
import { useUploadStore } from '@/stores/uploadStore';

import { useDeferredSyncState } from './useDeferredSyncState';
import { selectPendingCount } from './useSyncStatus';

/** An entry of one of the phone's four queues. `id` identifies it to its queue. */
export type UnsentChange = { id: string; failureCode?: string | null } & (
  | { queue: 'rows'; entry: PendingChange }
  | { queue: 'slotEdits'; entry: QueuedSlotEdits }
  | { queue: 'uploads'; entry: PendingUpload }
  | { queue: 'annotations'; entry: AnnotationChange }
);

type ChangeStatus = 'failed' | 'waiting';

function convertRowChange(entry: PendingChange): UnsentChange {
  return { queue: 'rows', id: entry.clientId, failureCode: entry.failureCode, entry };
}

/** The changes outside the synced tables. Several changes of one annotation are listed once. */
function useResourceChanges(): Record<ChangeStatus, UnsentChange[]> {
  const slotEdits = useSlotEditStore((state) => state.queue);
  const uploads = useUploadStore((state) => state.uploads);
  const annotationChanges = useAnnotationStore((state) => state.changes);
  return useMemo(() => {
    const changes: UnsentChange[] = [];
    for (const entry of slotEdits)
      changes.push({
        queue: 'slotEdits',
        id: entry.eventId,
        failureCode: entry.failureCode,
        entry,
      });
    for (const entry of uploads)
      changes.push({ queue: 'uploads', id: entry.id, failureCode: entry.errorCode, entry });
    const lastChangesByAnnotationId = new Map(
      annotationChanges.map((entry) => [entry.annotation.id, entry]),
    );
    for (const entry of lastChangesByAnnotationId.values())
      changes.push({ queue: 'annotations', id: entry.clientId, entry });
    return {
      failed: changes.filter((change) => change.failureCode),
      waiting: changes.filter((change) => !change.failureCode),
    };
  }, [slotEdits, uploads, annotationChanges]);
}

export function useUnsentChanges(): Record<ChangeStatus, UnsentChange[]> {
  const pendingChanges = useSyncStore((state) => state.pendingChanges);
  const failedChanges = useSyncStore((state) => state.failedChanges);
  const { failed, waiting } = useResourceChanges();
  const lastPendingChanges = [...getLastChangesByRow(pendingChanges).values()];
  return {
    failed: [...failedChanges.map(convertRowChange), ...failed],
    waiting: [...lastPendingChanges.map(convertRowChange), ...waiting],
  };
}

/** Counts what useUnsentChanges lists, without delaying the frame that shows a roll-call tap. */
export function useUnsentCounts(): { failedCount: number; waitingCount: number } {
  const pendingRowCount = useDeferredSyncState(selectPendingCount);
  const failedRowCount = useSyncStore((state) => state.failedChanges.length);
  const { failed, waiting } = useResourceChanges();
  return {
    failedCount: failedRowCount + failed.length,
    waitingCount: pendingRowCount + waiting.length,
  };
}
