import type { Attendance, Mark, PracticeNote, StopwatchSession } from '@/api/schema';
import { getChangeRowKey } from '@/lib/sync/changes';

export const EDITED_TABLES = ['attendance', 'marks', 'notes', 'stopwatchSessions'] as const;
export type EditedTable = (typeof EDITED_TABLES)[number];
export type EditedRow = Attendance | Mark | PracticeNote | StopwatchSession;

const NO_ROW = 'no row';

/** Every simulated edit writes a value of its own, which identifies the edit. */
export function getVersion(row: EditedRow | undefined) {
  if (!row) return NO_ROW;
  if ('status' in row) return `${row.status} ${Date.parse(row.recordedAt)}`;
  if ('value' in row) return `${row.value} ${row.eventId}`;
  return 'body' in row ? row.body : String(row.startedAt);
}

export interface Edit {
  table: EditedTable;
  row: EditedRow;
  isDelete: boolean;
  /** The row that the phone showed when the edit was made. */
  seenRow: EditedRow | undefined;
}

/**
 * Tracks, without the engine's timestamps, the versions in which each row may end: those that were
 * saved and that no saved edit replaced after seeing them. Any other final version is a lost or
 * resurrected edit.
 */
export class EditLog {
  readonly allowedVersions = new Map<string, Set<string>>();

  /** `isConfirmed` is false if the phone crashed during the save, which may or may not be stored. */
  recordEdit({ table, row, isDelete, seenRow }: Edit, isConfirmed: boolean) {
    const rowKey = getChangeRowKey({ table, payload: row });
    const versions = this.allowedVersions.get(rowKey) ?? new Set(isConfirmed ? [] : [NO_ROW]);
    if (isConfirmed && seenRow) versions.delete(getVersion(seenRow));
    this.allowedVersions.set(rowKey, versions.add(getVersion(isDelete ? undefined : row)));
  }
}
