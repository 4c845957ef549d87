import type { Attendance, AttendanceStatus, Event } from '@/api/schema';

import { getEventStartMs } from './eventDates';
import { isInRange, type TimeRange } from './seasons';

export interface DatedAttendance {
  attendance: Attendance;
  event: Event;
  startMs: number;
}

export interface AttendanceSummary {
  counts: Record<AttendanceStatus, number>;
  /** Present or late. */
  attendedCount: number;
  /** The practices at which the athlete has a status, the earliest first. */
  practices: DatedAttendance[];
}

/** Returns the rows of `rows` whose event starts in `range`, the earliest first. */
export function listAttendanceInRange(
  rows: readonly Attendance[],
  eventsById: ReadonlyMap<string, Event>,
  range: TimeRange,
): DatedAttendance[] {
  const datedRows: DatedAttendance[] = [];
  for (const attendance of rows) {
    const event = eventsById.get(attendance.eventId);
    const startMs = event ? getEventStartMs(event) : NaN;
    if (event && isInRange(startMs, range)) datedRows.push({ attendance, event, startMs });
  }
  return datedRows.sort((a, b) => a.startMs - b.startMs);
}

/** Counts practices only, as the attendance leaderboard does. */
export function summarizeAttendance(
  rows: readonly Attendance[],
  athleteId: string,
  eventsById: ReadonlyMap<string, Event>,
  range: TimeRange,
): AttendanceSummary {
  const athleteRows = rows.filter((row) => row.athleteId === athleteId);
  const practices = listAttendanceInRange(athleteRows, eventsById, range).filter(
    ({ event }) => event.kind === 'practice',
  );
  const counts = { present: 0, late: 0, absent: 0 };
  for (const { attendance } of practices) counts[attendance.status] += 1;
  return { counts, attendedCount: counts.present + counts.late, practices };
}

/** Formats "20/21". */
export function formatAttendedRatio({ attendedCount, practices }: AttendanceSummary): string {
  return `${attendedCount}/${practices.length}`;
}
