import type { Discipline, Mark } from '@/api/schema';

import { formatSeconds } from './markFormat';
import {
  floorToCentimeter,
  isValueInRange,
  MAX_ABSOLUTE_WIND,
  roundHandTime,
  toFeetAndInches,
  toMeters,
} from './markValues';

export type KeypadKey = `${0 | 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9}` | '.' | 'backspace';
export type InputField = 'time' | 'meters' | 'feet' | 'inches' | 'wind';

/** The typed text of each field. `wind` has no sign. */
export type MarkInput = Record<InputField, string> & { isHeadwind: boolean };
export type MarkNotation = Pick<Mark, 'isHandTimed' | 'isImperial'>;
export type Measurement = MarkNotation & Pick<Mark, 'value' | 'wind'>;

export type MarkInputError =
  | 'missing_mark'
  | 'invalid_time_fields'
  | 'invalid_inches'
  | 'time_out_of_range'
  | 'distance_out_of_range'
  | 'wind_reading_out_of_range';

export type ParsedInput =
  | { measurement: Measurement; error?: undefined }
  | { measurement?: undefined; error: MarkInputError };

export const EMPTY_INPUT: MarkInput = {
  time: '',
  meters: '',
  feet: '',
  inches: '',
  wind: '',
  isHeadwind: false,
};

// A key press whose result does not match the field's pattern is ignored.
const FIELD_PATTERNS: Record<InputField, RegExp> = {
  time: /^\d{1,5}(:\d{1,2}){0,2}(\.\d{0,2})?$/,
  meters: /^\d{1,3}(\.\d{0,2})?$/,
  feet: /^\d{1,3}$/,
  inches: /^\d{1,2}(\.\d{0,2})?$/,
  wind: /^\d{1,2}(\.\d?)?$/,
};

/** In a time, a further point turns the earlier one into a colon, and backspace reverses that. */
export function applyKey(text: string, key: KeypadKey, field: InputField): string {
  if (key === 'backspace') {
    const shortenedText = text.slice(0, -1);
    return text.endsWith('.') ? shortenedText.replace(/:(\d+)$/, '.$1') : shortenedText;
  }
  const nextText = key === '.' ? `${text.replace('.', ':') || '0'}.` : text + key;
  return FIELD_PATTERNS[field].test(nextText) ? nextText : text;
}

/** Returns the fields that hold the value, in typing order. */
export function getValueFields(
  discipline: Pick<Discipline, 'unit'> | undefined,
  { isImperial }: MarkNotation,
): [InputField, ...InputField[]] {
  if (discipline?.unit !== 'meters') return ['time'];
  return isImperial ? ['feet', 'inches'] : ['meters'];
}

function parseTime(text: string, isHandTimed: boolean): number | MarkInputError {
  if (text === '') return 'missing_mark';
  if (!/^\d+(:[0-5]\d)*(\.\d*)?$/.test(text)) return 'invalid_time_fields';
  const seconds = text.split(':').reduce((total, field) => total * 60 + Number(field), 0);
  const elapsedMs = Math.round(seconds * 1000);
  return isHandTimed ? roundHandTime(elapsedMs) : elapsedMs / 1000;
}

function parseDistance(input: MarkInput, isImperial: boolean): number | MarkInputError {
  if (!isImperial) return input.meters === '' ? 'missing_mark' : Number(input.meters);
  if (input.feet === '' && input.inches === '') return 'missing_mark';
  const inches = Number(input.inches);
  if (inches >= 12 || !Number.isInteger(inches * 4)) return 'invalid_inches';
  return toMeters(Number(input.feet), inches);
}

/** Ignores the fields and the notation flags that do not apply to `discipline`. */
export function parseMarkInput(
  input: MarkInput,
  notation: MarkNotation,
  discipline: Pick<Discipline, 'unit' | 'hasWind'>,
): ParsedInput {
  const isTime = discipline.unit === 'seconds';
  const isHandTimed = isTime && notation.isHandTimed;
  const isImperial = !isTime && notation.isImperial;
  const value = isTime ? parseTime(input.time, isHandTimed) : parseDistance(input, isImperial);
  if (typeof value === 'string') return { error: value };
  if (!isValueInRange(value, discipline.unit)) {
    return { error: isTime ? 'time_out_of_range' : 'distance_out_of_range' };
  }
  if (!discipline.hasWind || input.wind === '') {
    return { measurement: { value, isHandTimed, isImperial } };
  }

  const windSpeed = Number(input.wind);
  if (windSpeed > MAX_ABSOLUTE_WIND) return { error: 'wind_reading_out_of_range' };
  const wind = input.isHeadwind && windSpeed > 0 ? -windSpeed : windSpeed;
  return { measurement: { value, isHandTimed, isImperial, wind } };
}

/** Returns the text of `value`, in meters, in both notations. */
function formatDistanceInput(value: number): Pick<MarkInput, 'meters' | 'feet' | 'inches'> {
  const { feet, inches } = toFeetAndInches(value);
  return { meters: floorToCentimeter(value).toFixed(2), feet: `${feet}`, inches: `${inches}` };
}

/** Returns the input that parseMarkInput reads back as `mark`. */
export function formatMarkInput(mark: Measurement, { unit }: Pick<Discipline, 'unit'>): MarkInput {
  return {
    ...EMPTY_INPUT,
    ...(unit === 'seconds' ? { time: formatSeconds(mark.value) } : formatDistanceInput(mark.value)),
    wind: mark.wind === undefined ? '' : Math.abs(mark.wind).toFixed(1),
    isHeadwind: (mark.wind ?? 0) < 0,
  };
}

/** Digits typed before a discipline was chosen are in `time`. This keeps them for a distance. */
export function copyTimeToMeters(input: MarkInput): MarkInput {
  return FIELD_PATTERNS.meters.test(input.time) ? { ...input, meters: input.time } : input;
}
