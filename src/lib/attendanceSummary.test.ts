import { buildAttendance, buildEvent } from '@test/builders';

import { formatAttendedRatio, summarizeAttendance } from './attendanceSummary';
import { getSeasonRange } from './seasons';

const SEASON = getSeasonRange({ startsOn: '2026-01-01', endsOn: '2026-12-31' }, 'UTC');

test.each([
  ['counts late as attended', {}, { status: 'late' }, '1/1'],
  ['counts an absence', {}, { status: 'absent' }, '0/1'],
  ['ignores a meet', { kind: 'meet' }, {}, '0/0'],
  ['ignores another season', { startsAt: '2025-05-01T17:00:00Z' }, {}, '0/0'],
  ['ignores another athlete', {}, { athleteId: 'theo' }, '0/0'],
] as const)('the attendance summary %s', (_name, eventFields, attendanceFields, expected) => {
  const event = buildEvent(eventFields);
  const rows = [buildAttendance({ athleteId: 'maya', eventId: event.id, ...attendanceFields })];
  const summary = summarizeAttendance(rows, 'maya', new Map([[event.id, event]]), SEASON);
  expect(formatAttendedRatio(summary)).toBe(expected);
});
