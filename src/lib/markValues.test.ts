import { isValueInRange, roundHandTime, toFeetAndInches, toMeters } from './markValues';

test.each([
  [27_420, 27.5],
  [27_400, 27.4],
  [27_401, 27.5],
  [59_950, 60],
])('a hand time of %d ms rounds up to %d s', (elapsedMs, expected) => {
  expect(roundHandTime(elapsedMs)).toBe(expected);
});

test('feet and inches convert to meters without rounding to the centimeter', () => {
  expect(toMeters(18, 4.25)).toBe(5.59435);
});

test('every quarter inch below 120 m converts back to the same feet and inches', () => {
  const lengths = Array.from({ length: 393 * 48 }, (_, quarterInches) => ({
    feet: Math.floor(quarterInches / 48),
    inches: (quarterInches % 48) / 4,
  }));
  const convertedLengths = lengths.map(({ feet, inches }) =>
    toFeetAndInches(toMeters(feet, inches)),
  );
  expect(convertedLengths).toEqual(lengths);
});

test('a metric mark rounds down to the quarter inch', () => {
  expect(toFeetAndInches(4.99)).toEqual({ feet: 16, inches: 4.25 });
});

test.each([
  [0, 'seconds', false],
  [35999.99, 'seconds', true],
  [36000, 'seconds', false],
  [119.99, 'meters', true],
  [120, 'meters', false],
] as const)('isValueInRange(%d, %s) is %s', (value, unit, expected) => {
  expect(isValueInRange(value, unit)).toBe(expected);
});
