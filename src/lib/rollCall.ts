import type { Attendance, AttendanceStatus, EventKind, Member } from '@/api/schema';

import { memoizeByIdentity } from './memoize';

export type RollCallCounts = Record<AttendanceStatus | 'unmarked', number>;

/** Miles count the meets marked present, so a meet has no `late`. */
export const STATUSES_BY_EVENT_KIND: Record<EventKind, AttendanceStatus[]> = {
  practice: ['present', 'late', 'absent'],
  meet: ['present', 'absent'],
};

/** `attendance` holds the rows of one event. */
export const indexByAthlete = memoizeByIdentity(
  (attendance: Attendance[]): ReadonlyMap<string, Attendance> =>
    new Map(attendance.map((row) => [row.athleteId, row])),
);

export function countStatuses(athletes: Member[], attendance: Attendance[]): RollCallCounts {
  const rowsByAthlete = indexByAthlete(attendance);
  const counts = { present: 0, late: 0, absent: 0, unmarked: 0 };
  for (const { id } of athletes) counts[rowsByAthlete.get(id)?.status ?? 'unmarked'] += 1;
  return counts;
}
