import type { Attendance, Mark, PracticeNote, StopwatchSession } from '@/api/schema';
import { getAllRows, getPartitionRows } from '@/lib/sync/tables';
import { useSyncStore } from '@/stores/syncStore';

import { useDeferredSyncState } from './useDeferredSyncState';

// These hooks return unsorted arrays that all callers share, so a caller sorts a copy.

export function useAttendance(): Attendance[] {
  return useDeferredSyncState(({ tables }) => getAllRows(tables.attendance));
}

export function useEventAttendance(eventId: string): Attendance[] {
  return useDeferredSyncState(({ tables }) => getPartitionRows(tables.attendance, eventId));
}

/** The `isPR` of a pending mark is the value that was saved with it. */
export function useMarks(): Mark[] {
  return useSyncStore(({ tables }) => getAllRows(tables.marks));
}

export function useEventMarks(eventId: string): Mark[] {
  return useSyncStore(({ tables }) => getPartitionRows(tables.marks, eventId));
}

export function useEventNotes(eventId: string): PracticeNote[] {
  return useSyncStore(({ tables }) => getPartitionRows(tables.notes, eventId));
}

export function useStopwatchSessions(): StopwatchSession[] {
  return useSyncStore(({ tables }) => getAllRows(tables.stopwatchSessions));
}

export function useEventStopwatchSessions(eventId: string): StopwatchSession[] {
  return useSyncStore(({ tables }) => getPartitionRows(tables.stopwatchSessions, eventId));
}
