import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { buildDatedMark, SPRINT } from '@test/markBuilders';

import {
  buildHistory,
  computeImprovementPercent,
  filterByRange,
  findBestOfficial,
} from './personalRecords';
import { getSeasonRange } from './seasons';

interface SharedCase {
  name: string;
  lowerIsBetter: boolean;
  marks: { id: string; value: number; eventStartsAt: string; createdAt: string }[];
  deletedMarkIds: string[];
  expectedPersonalRecordId: string | null;
  expectedImprovementPercent: number | null;
}

const { timeZone, season, cases } = JSON.parse(
  readFileSync(join(__dirname, '../../testdata/personal-record-cases.json'), 'utf8'),
);

describe.each<SharedCase>(cases)('shared with the server: $name', (testCase) => {
  const datedMarks = testCase.marks
    .filter(({ id }) => !testCase.deletedMarkIds.includes(id))
    .map(({ eventStartsAt, ...mark }) => buildDatedMark(mark, { startsAt: eventStartsAt }));
  const history = buildHistory(datedMarks, testCase);

  test('flags the expected PR and no other mark', () => {
    const recordIds = history.filter((e) => e.recordStatus === 'current').map((e) => e.mark.id);
    expect(recordIds).toEqual([testCase.expectedPersonalRecordId].filter(Boolean));
  });

  test('computes the expected improvement', () => {
    const seasonEntries = filterByRange(history, getSeasonRange(season, timeZone));
    const expected = testCase.expectedImprovementPercent;
    expect(computeImprovementPercent(seasonEntries, testCase)).toEqual(
      expected === null ? null : expect.closeTo(expected, 4),
    );
  });
});

test('a mark that beat the best of its day is an earlier PR, and a first mark is not', () => {
  const datedMarks = [13.12, 12.94, 13.05, 12.94, 12.31].map((value) => buildDatedMark({ value }));
  const statuses = buildHistory(datedMarks, SPRINT).map((entry) => entry.recordStatus);
  expect(statuses).toEqual(['none', 'earlier', 'none', 'none', 'current']);
});

test('previousBest is the best of the preceding marks', () => {
  const datedMarks = [12.5, 12.8, 12.31].map((value) => buildDatedMark({ value }));
  const previousBests = buildHistory(datedMarks, SPRINT).map((entry) => entry.previousBest?.value);
  expect(previousBests).toEqual([undefined, 12.5, 12.5]);
});

test.each([
  ['a hand time', buildDatedMark({ value: 12, isHandTimed: true }), 12.5],
  ['a wind of +2.1', buildDatedMark({ value: 12, wind: 2.1 }), 12.5],
  ['a practice mark', buildDatedMark({ value: 12 }, { kind: 'practice' }), 12.5],
  ['a wind of +2.0', buildDatedMark({ value: 12, wind: 2 }), 12],
])('best official between 12.50 and 12.00 as %s', (_name, fasterMark, expected) => {
  const entries = [buildDatedMark({ value: 12.5 }), fasterMark];
  expect(findBestOfficial(entries, SPRINT)?.mark.value).toBe(expected);
});
