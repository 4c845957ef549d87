import type { Discipline, Event, Mark } from '@/api/schema';
import { buildDatedMark, LONG_JUMP, SPRINT } from '@test/markBuilders';

import { computeChartLayout, selectDatePoints } from './chartLayout';
import { toMeters } from './markValues';
import { buildHistory } from './personalRecords';

function buildLayout(
  values: number[],
  discipline: Discipline,
  mark: Partial<Mark> = {},
  event: Partial<Event> = {},
) {
  const datedMarks = values.map((value) => buildDatedMark({ value, ...mark }, event));
  return computeChartLayout(buildHistory(datedMarks, discipline), discipline);
}

test.each([
  ['a faster time', [13.12, 12.31], SPRINT],
  ['a longer jump', [4.51, 4.96], LONG_JUMP],
])('%s is plotted higher', (_name, values, discipline) => {
  const [first, second] = buildLayout(values, discipline).points;
  expect(second!.y).toBeGreaterThan(first!.y);
});

test.each([
  [[13.12, 12.31], ['12.30', '12.60', '12.90', '13.20'], SPRINT, false],
  [[331.2, 308.42], ['5:00', '5:10', '5:20', '5:30', '5:40'], SPRINT, false],
  [[12.5], ['12.45', '12.50', '12.55'], SPRINT, false],
  [[4.51, 4.96], ['4.40', '4.60', '4.80', '5.00'], LONG_JUMP, false],
  [
    [toMeters(17, 0), toMeters(18, 4.25)],
    [`17' 0"`, `17' 6"`, `18' 0"`, `18' 6"`],
    LONG_JUMP,
    true,
  ],
])('the values %j get the ticks %j', (values, expected, discipline, isImperial) => {
  expect(
    buildLayout(values, discipline, { isImperial }).valueTicks.map((tick) => tick.label),
  ).toEqual(expected);
});

test('the widest valid range of times has at most five ticks', () => {
  expect(buildLayout([0.01, 35999.99], SPRINT).valueTicks.length).toBeLessThanOrEqual(5);
});

test('the attempts of a single meet are spread across the chart', () => {
  const { points } = buildLayout([4.5, 4.6], LONG_JUMP, {}, { startsAt: '2026-05-02T17:00:00Z' });
  expect(points.map((point) => point.x)).toEqual([0.25, 0.75]);
});

test('date labels include both ends and keep the minimum gap', () => {
  const { points } = buildLayout(Array(11).fill(12.5), SPRINT);
  expect(selectDatePoints(points, 0.25).map((point) => point.x)).toEqual([0, 0.4, 0.7, 1]);
});
