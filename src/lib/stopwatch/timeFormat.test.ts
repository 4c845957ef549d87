import { formatHandTime, formatTimer } from './timeFormat';

test.each([
  [-500, '0:00.00'],
  [29_849, '0:29.84'],
  [60_000, '1:00.00'],
  [4_065_020, '1:07:45.02'],
])('formats a timer at %i ms as %s', (elapsedMs, expected) => {
  expect(formatTimer(elapsedMs)).toBe(expected);
});

test.each([
  [27_400, '27.4h'],
  [27_410, '27.5h'],
  [59_910, '1:00.0h'],
])('rounds a lap of %i ms up to %s', (lapMs, expected) => {
  expect(formatHandTime(lapMs)).toBe(expected);
});
