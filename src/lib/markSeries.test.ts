import { buildMember } from '@test/builders';
import { buildDatedMark, LONG_JUMP, MAYA, summarizeMarks } from '@test/markBuilders';

import { computeMeanImprovement, countRecords, findRecords, rankBySeasonBest } from './markSeries';

test('athletes with equal season bests share a rank', () => {
  const athletes = ['Ava', 'Bree', 'Cora', 'Dana'].map((name) => buildMember({ name }));
  const datedMarks = [12.9, 12.5, 12.1, 12.5].map((value, index) =>
    buildDatedMark({ value, athleteId: athletes[index]!.id }),
  );
  const ranking = rankBySeasonBest(summarizeMarks(datedMarks, athletes));
  expect(ranking.map(({ rank, summary }) => `${rank} ${summary.athlete.name}`)).toEqual([
    '1 Cora',
    '2 Bree',
    '2 Dana',
    '4 Ava',
  ]);
});

describe('two sprint marks and one jump', () => {
  const summaries = summarizeMarks(
    [
      buildDatedMark({ value: 12.5 }),
      buildDatedMark({ value: 12 }),
      buildDatedMark({ value: 4.5, disciplineId: LONG_JUMP.id }),
    ],
    [MAYA],
  );

  test('the mean improvement ignores the discipline with one mark', () => {
    expect(computeMeanImprovement(summaries)).toBeCloseTo(4);
  });

  test('a first mark does not count as a PR set', () => {
    expect(countRecords(summaries)).toBe(1);
  });
});

test.each([
  ['given when the PR is wind aided', 2.4, 12.5],
  ['omitted when it is the PR', 1.4, undefined],
])('the best official mark is %s', (_name, wind, expected) => {
  const [summary] = summarizeMarks(
    [buildDatedMark({ value: 12.5 }), buildDatedMark({ value: 12.2, wind })],
    [MAYA],
  );
  expect(findRecords(summary!).bestOfficial?.mark.value).toBe(expected);
});
