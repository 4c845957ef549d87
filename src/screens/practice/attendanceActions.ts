import type { Attendance, AttendanceStatus, Member } from '@/api/schema';
import { indexByAthlete } from '@/lib/rollCall';
import { getPartitionRows } from '@/lib/sync/tables';
import type { RowDraft, SyncState } from '@/lib/sync/types';
import { createId } from '@/platform/createId';
import { deleteRow, deleteRows, saveRow, saveRows } from '@/services/syncedData';
import { useSyncStore } from '@/stores/syncStore';

export function selectAttendance(
  { tables }: SyncState,
  eventId: string,
  athleteId: string,
): Attendance | undefined {
  return indexByAthlete(getPartitionRows(tables.attendance, eventId)).get(athleteId);
}

function createDraft(
  eventId: string,
  athleteId: string,
  status: AttendanceStatus,
): RowDraft<'attendance'> {
  return {
    id: createId(),
    eventId,
    athleteId,
    status,
    isBulkFill: false,
    recordedAt: new Date().toISOString(),
  };
}

/** Records `status`, or clears it if the athlete already has it. */
export function toggleStatus(
  eventId: string,
  athleteId: string,
  status: AttendanceStatus,
): Promise<void> {
  const row = selectAttendance(useSyncStore.getState(), eventId, athleteId);
  return row?.status === status
    ? deleteRow('attendance', row)
    : saveRow('attendance', createDraft(eventId, athleteId, status));
}

/** Marks the unmarked ones of `athletes` present, and resolves to their ids. */
export async function markRestPresent(eventId: string, athletes: Member[]): Promise<string[]> {
  const state = useSyncStore.getState();
  const athleteIds = athletes
    .map(({ id }) => id)
    .filter((id) => !selectAttendance(state, eventId, id));
  await saveRows(
    'attendance',
    athleteIds.map((id) => ({ ...createDraft(eventId, id, 'present'), isBulkFill: true })),
  );
  return athleteIds;
}

/** Keeps every status that was tapped after markRestPresent. */
export function undoMarkRestPresent(eventId: string, athleteIds: string[]): Promise<void> {
  const state = useSyncStore.getState();
  const rows = athleteIds.flatMap((id) => selectAttendance(state, eventId, id) ?? []);
  return deleteRows(
    'attendance',
    rows.filter((row) => row.isBulkFill),
  );
}
