import { buildMember } from '@test/builders';
import { buildDatedMark, LONG_JUMP, MAYA, SPRINT, summarizeMarks } from '@test/markBuilders';

import { formatMark } from './markFormat';
import {
  buildMarkRows,
  DEFAULT_SORT,
  filterMarkRows,
  getNextSort,
  type MarkFilter,
  type MarkRow,
  type SortColumn,
  sortMarkRows,
} from './markTable';
import type { DatedMark } from './personalRecords';
import { getMonthRange } from './seasons';

const AVA = buildMember({ name: 'Ava Lindqvist' });

function buildRows(datedMarks: DatedMark[]) {
  return buildMarkRows(summarizeMarks(datedMarks, [AVA, MAYA]));
}

function formatRows(rows: MarkRow[]) {
  return rows.map((row) => formatMark(row.mark, row.discipline));
}

test('marks sort as numbers: 9.98 before 10.02, and 57:03 before 1:07:45', () => {
  const rows = buildRows([4065, 10.02, 3423, 9.98].map((value) => buildDatedMark({ value })));
  const sortedRows = sortMarkRows(rows, { column: 'mark', isDescending: false });
  expect(formatRows(sortedRows)).toEqual(['9.98', '10.02', '57:03', '1:07:45']);
});

describe('a table of four marks', () => {
  const rows = buildRows([
    // 23:30 on April 30 in Chicago.
    buildDatedMark(
      { value: 12.9, wind: 1.5 },
      { startsAt: '2026-05-01T04:30:00Z', title: 'Águilas' },
    ),
    buildDatedMark({ value: 12.5, wind: -1 }, { startsAt: '2026-05-02T17:00:00Z', id: 'valley' }),
    buildDatedMark(
      { value: 13.4, athleteId: AVA.id },
      { startsAt: '2026-06-01T04:30:00Z', title: 'Cedar' },
    ),
    buildDatedMark(
      { value: 4.5, disciplineId: LONG_JUMP.id },
      { startsAt: '2026-06-02T17:00:00Z', kind: 'practice', title: '' },
    ),
  ]);

  test.each<[SortColumn, boolean, string[]]>([
    ['date', true, ['4.50 m', '13.40', '12.50', '12.90']],
    ['athlete', false, ['13.40', '4.50 m', '12.50', '12.90']],
    ['discipline', false, ['13.40', '12.50', '12.90', '4.50 m']],
    ['event', false, ['12.90', '13.40', '12.50', '4.50 m']],
    ['wind', false, ['12.50', '12.90', '4.50 m', '13.40']],
    ['mark', false, ['12.50', '12.90', '13.40', '4.50 m']],
    ['mark', true, ['13.40', '12.90', '12.50', '4.50 m']],
  ])('sorts by %s with isDescending %s', (column, isDescending, expected) => {
    expect(formatRows(sortMarkRows(rows, { column, isDescending }))).toEqual(expected);
  });

  const may = { firstDate: '2026-05-01', ...getMonthRange('2026-05-01', 'America/Chicago') };
  test.each<[string, MarkFilter, string[]]>([
    ["a month in the club's time zone", { month: may }, ['13.40', '12.50']],
    ['athlete and discipline', { athleteId: MAYA.id, disciplineId: SPRINT.id }, ['12.50', '12.90']],
    ['event kind', { eventKind: 'practice' }, ['4.50 m']],
    ['meet', { eventId: 'valley' }, ['12.50']],
    ['records', { isRecordsOnly: true }, ['4.50 m', '13.40', '12.50']],
  ])('filters by %s', (_name, filter, expected) => {
    expect(formatRows(filterMarkRows(rows, filter))).toEqual(expected);
  });
});

test('the first press of the mark column puts the best mark on top', () => {
  const directions = [SPRINT, LONG_JUMP].map(
    (discipline) => getNextSort(DEFAULT_SORT, 'mark', discipline).isDescending,
  );
  expect(directions).toEqual([false, true]);
});
