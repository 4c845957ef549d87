import type { MarkImportPreview, ResultRow } from '@/api/schema';
import { buildEvent } from '@test/builders';

import {
  correctResultRow,
  getResultRowChange,
  getResultRowValues,
  groupResultsItems,
  listSelectableEvents,
} from './resultsImport';

function buildRow(overrides: Partial<ResultRow> = {}): ResultRow {
  return {
    fileIndex: 0,
    rowNumber: 2,
    athleteName: 'Maya Okafor',
    disciplineName: '100 m',
    value: 9.21,
    wind: null,
    errors: [],
    status: 'ready',
    cells: { mark: '9.21', wind: '', date: '' },
    ...overrides,
  };
}

test('lists open questions first and PRs before other ready marks', () => {
  const preview: MarkImportPreview = {
    rows: [
      buildRow({ status: 'setAside' }),
      buildRow({ rowNumber: 3 }),
      buildRow({ rowNumber: 4, isPR: true }),
    ],
    formats: ['finishlynx_lif'],
    teams: [{ name: 'RVST', isOwn: true, rowCount: 2 }],
    meets: [{ key: 'undated', title: '', kind: 'meet', state: 'unresolved', readyCount: 2 }],
    questions: [],
    totals: { markCount: 2, personalRecordCount: 1, newEventCount: 0, attendanceCount: 0 },
  };

  const actual = groupResultsItems(preview, {}).map(({ key, data }) => [
    key,
    ...data.map((item) => item.key),
  ]);

  expect(actual).toEqual([
    ['questions', 'undated'],
    ['matches', 'teams'],
    ['ready', '0:4', '0:3'],
    ['setAside', '0:2'],
  ]);
});

test('rows with the same number in two files have separate corrections', () => {
  const choices = correctResultRow({}, buildRow(), { mark: '12.21' });

  expect(
    correctResultRow(choices, buildRow({ fileIndex: 1 }), { isSkipped: true }).corrections,
  ).toHaveLength(2);
});

test('saving an implausible mark unchanged confirms it', () => {
  const row = buildRow({ status: 'unconfirmed' });

  expect(getResultRowChange(row, getResultRowValues(row))).toEqual({
    isSkipped: false,
    isConfirmed: true,
  });
});

test('an edited mark is checked for plausibility again', () => {
  const row = buildRow({ status: 'unconfirmed' });

  expect(getResultRowChange(row, { ...getResultRowValues(row), mark: '9.12' })).toEqual({
    isSkipped: false,
    isConfirmed: false,
    mark: '9.12',
  });
});

test('offers past meets and the practices of the local date, the latest first', () => {
  const events = [
    buildEvent({ id: 'pastMeet', kind: 'meet', startsAt: '2026-04-01T15:00:00Z' }),
    buildEvent({ id: 'earlierPractice', kind: 'practice', startsAt: '2026-05-09T01:00:00Z' }),
    buildEvent({ id: 'practice', kind: 'practice', startsAt: '2026-05-10T01:00:00Z' }),
    buildEvent({ id: 'futureMeet', kind: 'meet', startsAt: '2026-05-16T15:00:00Z' }),
  ];

  const actual = listSelectableEvents(events, {
    date: '2026-05-09',
    today: '2026-05-12',
    timeZone: 'America/Chicago',
  });

  expect(actual.map(({ id }) => id)).toEqual(['practice', 'pastMeet']);
});
