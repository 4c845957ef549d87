import { LONG_JUMP, SPRINT } from '@test/markBuilders';

import {
  applyKey,
  EMPTY_INPUT,
  formatMarkInput,
  type InputField,
  type KeypadKey,
  parseMarkInput,
} from './markInput';

const DEFAULT_NOTATION = { isHandTimed: false, isImperial: false };
const HAND = { ...DEFAULT_NOTATION, isHandTimed: true };
const IMPERIAL = { ...DEFAULT_NOTATION, isImperial: true };

test.each<[InputField, string, string]>([
  ['time', '12.31', '12.31'],
  ['time', '2.05.34', '2:05.34'],
  ['time', '1.07.45.', '1:07:45.'],
  ['time', '1.07.45.1.', '1:07:45.1'],
  ['time', '2.05.<', '2.05'],
  ['time', '12..31', '12.31'],
  ['time', '12.319', '12.31'],
  ['time', '<', ''],
  ['meters', '.95', '0.95'],
  ['meters', '4.9.6', '4.96'],
  ['wind', '1.25', '1.2'],
])('in the %s field, the keys %s give "%s"', (field, keys, expected) => {
  const text = [...keys].reduce(
    (typed, key) => applyKey(typed, key === '<' ? 'backspace' : (key as KeypadKey), field),
    '',
  );
  expect(text).toBe(expected);
});

test.each([
  [{ time: '2:05.34' }, 125.34, SPRINT, DEFAULT_NOTATION],
  [{ time: '63.5' }, 63.5, SPRINT, DEFAULT_NOTATION],
  [{ time: '1:07:45.' }, 4065, SPRINT, DEFAULT_NOTATION],
  [{ time: '27.42' }, 27.5, SPRINT, HAND],
  [{ time: '1:04.10' }, 64.1, SPRINT, HAND],
  [{ meters: '4.96' }, 4.96, LONG_JUMP, DEFAULT_NOTATION],
  [{ feet: '18', inches: '4.25' }, 5.59435, LONG_JUMP, IMPERIAL],
  [{ feet: '5' }, 1.524, LONG_JUMP, IMPERIAL],
])('%j has the value %d', (fields, expected, discipline, notation) => {
  expect(
    parseMarkInput({ ...EMPTY_INPUT, ...fields }, notation, discipline).measurement?.value,
  ).toBe(expected);
});

test.each([
  [{}, 'missing_mark', SPRINT, DEFAULT_NOTATION],
  [{ time: '0.00' }, 'time_out_of_range', SPRINT, DEFAULT_NOTATION],
  [{ time: '10:00:00.' }, 'time_out_of_range', SPRINT, DEFAULT_NOTATION],
  [{ time: '35999.95' }, 'time_out_of_range', SPRINT, HAND],
  [{ time: '1:75.20' }, 'invalid_time_fields', SPRINT, DEFAULT_NOTATION],
  [{ time: '1:5.' }, 'invalid_time_fields', SPRINT, DEFAULT_NOTATION],
  [{ time: '12.31', wind: '20.1' }, 'wind_reading_out_of_range', SPRINT, DEFAULT_NOTATION],
  [{ meters: '120' }, 'distance_out_of_range', LONG_JUMP, DEFAULT_NOTATION],
  [{ feet: '18', inches: '12' }, 'invalid_inches', LONG_JUMP, IMPERIAL],
  [{ feet: '18', inches: '4.3' }, 'invalid_inches', LONG_JUMP, IMPERIAL],
])('%j is rejected with %s', (fields, expected, discipline, notation) => {
  expect(parseMarkInput({ ...EMPTY_INPUT, ...fields }, notation, discipline).error).toBe(expected);
});

test.each([
  ['a blank reading is unknown', { wind: '', isHeadwind: true }, undefined],
  ['a headwind is negative', { wind: '0.6', isHeadwind: true }, -0.6],
  ['a zero reading has no sign', { wind: '0', isHeadwind: true }, 0],
])('wind: %s', (_name, fields, expected) => {
  const input = { ...EMPTY_INPUT, time: '12.31', ...fields };
  expect(parseMarkInput(input, DEFAULT_NOTATION, SPRINT).measurement?.wind).toBe(expected);
});

test('wind and hand timing are dropped when the discipline does not have them', () => {
  const input = { ...EMPTY_INPUT, meters: '1.50', wind: '3' };
  const { measurement } = parseMarkInput(input, HAND, { unit: 'meters', hasWind: false });
  expect(measurement).toEqual({ value: 1.5, ...DEFAULT_NOTATION });
});

test.each([
  [{ value: 4065, ...DEFAULT_NOTATION }, SPRINT],
  [{ value: 64.1, wind: -1.8, ...HAND }, SPRINT],
  [{ value: 4.35, wind: 0, ...DEFAULT_NOTATION }, LONG_JUMP],
  [{ value: 5.59435, ...IMPERIAL }, LONG_JUMP],
])('opening and saving %j changes nothing', (measurement, discipline) => {
  const input = formatMarkInput(measurement, discipline);
  expect(parseMarkInput(input, measurement, discipline)).toEqual({ measurement });
});
