import { useCallback } from 'react';

import { useDeferredSyncState } from '@/hooks/useDeferredSyncState';
import { useActiveAthletes } from '@/hooks/useMembers';
import { countStatuses, type RollCallCounts } from '@/lib/rollCall';
import { getPartitionRows } from '@/lib/sync/tables';

export function useRollCallCounts(eventId: string): RollCallCounts {
  const attendance = useDeferredSyncState(
    useCallback(({ tables }) => getPartitionRows(tables.attendance, eventId), [eventId]),
  );
  return countStatuses(useActiveAthletes(), attendance);
}
