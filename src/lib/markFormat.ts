import type { Discipline, Mark } from '@/api/schema';

import { isWindAided, toFeetAndInches, toQuarterInches } from './markValues';

export type MarkValue = Pick<Mark, 'value'> &
  Partial<Pick<Mark, 'wind' | 'isHandTimed' | 'isImperial'>>;
type Measured = Pick<Discipline, 'unit'>;

export interface MarkParts {
  numeral: string;
  /** "h" for a hand time, "w" for a wind-aided mark, both, or empty. */
  suffix: string;
  /** "s", "m", or empty when `numeral` carries its own separators. */
  unit: string;
}

export const EMPTY_VALUE = '—';
const MINUS_SIGN = '−';
// Road and cross-country results are whole seconds, so long times omit ".00".
const WHOLE_SECONDS_FROM = 15 * 60;
const INCH_FRACTIONS = ['', '¼', '½', '¾'];

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats `seconds` as "12.50", "2:05.34" or "1:07:45". */
export function formatSeconds(seconds: number, fractionDigits: 0 | 1 | 2 = 2): string {
  const scale = 10 ** fractionDigits;
  const ticks = Math.round(seconds * scale);
  const wholeSeconds = Math.floor(ticks / scale);
  const fraction =
    fractionDigits === 0 ? '' : `.${String(ticks % scale).padStart(fractionDigits, '0')}`;
  if (wholeSeconds < 60) return `${wholeSeconds}${fraction}`;

  const minutes = Math.floor(wholeSeconds / 60);
  const leadingFields =
    minutes < 60 ? minutes : `${Math.floor(minutes / 60)}:${padTwoDigits(minutes % 60)}`;
  return `${leadingFields}:${padTwoDigits(wholeSeconds % 60)}${fraction}`;
}

/** Formats `meters` as 18' 4.25". */
function formatFeetAndInches(meters: number): string {
  const { feet, inches } = toFeetAndInches(meters);
  return `${feet}' ${inches}"`;
}

/** Formats `inches`, a multiple of 0.25, as "3¼". */
export function formatInchFraction(inches: number): string {
  return `${Math.floor(inches)}${INCH_FRACTIONS[(inches * 4) % 4] ?? ''}`;
}

function getFractionDigits({ value, isHandTimed }: MarkValue): 0 | 1 | 2 {
  if (isHandTimed && Math.round(value * 100) % 10 === 0) return 1;
  return value >= WHOLE_SECONDS_FROM && Number.isInteger(value) ? 0 : 2;
}

export function getMarkParts(mark: MarkValue, { unit }: Measured): MarkParts {
  const windSuffix = isWindAided(mark) ? 'w' : '';
  if (unit === 'seconds') {
    const numeral = formatSeconds(mark.value, getFractionDigits(mark));
    const suffix = `${mark.isHandTimed ? 'h' : ''}${windSuffix}`;
    return { numeral, suffix, unit: numeral.includes(':') || suffix !== '' ? '' : 's' };
  }
  return mark.isImperial
    ? { numeral: formatFeetAndInches(mark.value), suffix: windSuffix, unit: '' }
    : { numeral: mark.value.toFixed(2), suffix: windSuffix, unit: 'm' };
}

/** Formats a mark for a row: 12.31, 2:24.6h, 25.36w, 4.96 m or 18' 4.25". */
export function formatMark(mark: MarkValue, discipline: Measured): string {
  const { numeral, suffix, unit } = getMarkParts(mark, discipline);
  return unit === 'm' ? `${numeral} m ${suffix}`.trimEnd() : `${numeral}${suffix}`;
}

/** Formats the signed difference `mark` minus `baseline` in the notation of `mark`. */
export function formatMargin(mark: MarkValue, baseline: MarkValue, { unit }: Measured): string {
  const difference = Math.abs(mark.value - baseline.value);
  const sign = difference === 0 ? '' : mark.value > baseline.value ? '+' : MINUS_SIGN;
  if (unit === 'seconds') {
    return `${sign}${formatSeconds(difference)}${difference < 60 ? ' s' : ''}`;
  }
  const inches = toQuarterInches(difference) / 4;
  if (mark.isImperial && (inches > 0 || difference === 0)) {
    return `${sign}${inches < 12 ? `${inches}"` : formatFeetAndInches(difference)}`;
  }
  // A metric and an imperial mark can differ by less than a centimeter.
  return `${sign}${difference.toFixed(difference > 0 && difference < 0.005 ? 3 : 2)} m`;
}

/** Formats `wind`, in m/s, as "+1.2", "−0.6" or "0.0". */
export function formatWind(wind: number): string {
  const sign = wind === 0 ? '' : wind > 0 ? '+' : MINUS_SIGN;
  return `${sign}${Math.abs(wind).toFixed(1)}`;
}

/** Rounds a half up as the server's decimals do; `(1.15).toFixed(1)` is "1.1". */
export function roundToTenth(value: number): number {
  return Math.round(Number((value * 10).toFixed(5))) / 10;
}

/** Formats "6.2%", or a dash when `percent` is null. */
export function formatImprovement(percent: number | null): string {
  return percent === null ? EMPTY_VALUE : `${roundToTenth(percent).toFixed(1)}%`;
}

/** Joins the parts of a caption with a middle dot, leaving out the absent ones. */
export function joinDetails(...details: (string | false | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
