import { LONG_JUMP, SPRINT } from '@test/markBuilders';

import { formatImprovement, formatMargin, formatMark, formatWind } from './markFormat';
import { toMeters } from './markValues';

test.each([
  [{ value: 12.5 }, '12.50'],
  [{ value: 9.98 }, '9.98'],
  [{ value: 60 }, '1:00.00'],
  [{ value: 125.34 }, '2:05.34'],
  [{ value: 3423 }, '57:03'],
  [{ value: 4065 }, '1:07:45'],
  [{ value: 1001.2 }, '16:41.20'],
  [{ value: 144.6, isHandTimed: true }, '2:24.6h'],
  [{ value: 25.36, wind: 2.4 }, '25.36w'],
  [{ value: 25.36, wind: 2 }, '25.36'],
  [{ value: 11, wind: 3, isHandTimed: true }, '11.0hw'],
])('formats the time %j as %s', (mark, expected) => {
  expect(formatMark(mark, SPRINT)).toBe(expected);
});

test.each([
  [{ value: 2 }, '2.00 m'],
  [{ value: 4.96, wind: 2.1 }, '4.96 m w'],
  [{ value: toMeters(18, 4.25), isImperial: true }, `18' 4.25"`],
  [{ value: toMeters(5, 0), isImperial: true }, `5' 0"`],
])('formats the distance %j as %s', (mark, expected) => {
  expect(formatMark(mark, LONG_JUMP)).toBe(expected);
});

test.each([
  [{ value: 12.31 }, 12.5, SPRINT, '−0.19 s'],
  [{ value: 1100 }, 1165.5, SPRINT, '−1:05.50'],
  [{ value: 12.5 }, 12.5, SPRINT, '0.00 s'],
  [{ value: 4.96 }, 4.82, LONG_JUMP, '+0.14 m'],
  [{ value: toMeters(18, 4.25), isImperial: true }, toMeters(18, 1), LONG_JUMP, '+3.25"'],
  [{ value: toMeters(18, 4.25), isImperial: true }, 5.59, LONG_JUMP, '+0.004 m'],
])('formats the margin of %j over %d', (mark, baselineValue, discipline, expected) => {
  expect(formatMargin(mark, { value: baselineValue }, discipline)).toBe(expected);
});

test('a wind reading has a sign unless it is zero', () => {
  expect([1.2, -0.6, 0].map(formatWind)).toEqual(['+1.2', '−0.6', '0.0']);
});

test('improvement has one decimal, or is a dash', () => {
  expect([6.174, 0, null].map(formatImprovement)).toEqual(['6.2%', '0.0%', '—']);
});
