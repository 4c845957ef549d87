import type { Discipline, Mark, MarkUnit } from '@/api/schema';

/** A value must be greater than 0 and less than this. */
const VALUE_LIMITS: Record<MarkUnit, number> = { seconds: 36000, meters: 120 };
export const MAX_ABSOLUTE_WIND = 20;
const MAX_LEGAL_WIND = 2;
// Values are stored to 5 decimals, so integer arithmetic in units of 0.00001 is exact.
const STORAGE_SCALE = 100_000;
const QUARTER_INCH = 635;
const QUARTER_INCHES_PER_FOOT = 48;

/** Converts a stopwatch reading to seconds, rounded up to the tenth: 27420 becomes 27.5. */
export function roundHandTime(elapsedMs: number): number {
  return Math.ceil(elapsedMs / 100) / 10;
}

/** Returns the whole quarter inches in `meters`, rounded down as field marks are. */
export function toQuarterInches(meters: number): number {
  return Math.floor(Math.round(meters * STORAGE_SCALE) / QUARTER_INCH);
}

export function toFeetAndInches(meters: number): { feet: number; inches: number } {
  const quarterInches = toQuarterInches(meters);
  return {
    feet: Math.floor(quarterInches / QUARTER_INCHES_PER_FOOT),
    inches: (quarterInches % QUARTER_INCHES_PER_FOOT) / 4,
  };
}

/** Converts to meters, with `inches` rounded down to the quarter. */
export function toMeters(feet: number, inches: number): number {
  return ((feet * QUARTER_INCHES_PER_FOOT + Math.floor(inches * 4)) * QUARTER_INCH) / STORAGE_SCALE;
}

/** Rounds `meters` down to the centimeter. */
export function floorToCentimeter(meters: number): number {
  return Math.floor(Math.round(meters * STORAGE_SCALE) / (STORAGE_SCALE / 100)) / 100;
}

export function isWindAided({ wind }: Pick<Mark, 'wind'>): boolean {
  return wind !== undefined && wind > MAX_LEGAL_WIND;
}

export function isValueInRange(value: number, unit: MarkUnit): boolean {
  return value > 0 && value < VALUE_LIMITS[unit];
}

/** False when saving `value` needs a confirmation. */
export function isValuePlausible(
  value: number,
  { plausibleMin = 0, plausibleMax = Infinity }: Pick<Discipline, 'plausibleMin' | 'plausibleMax'>,
): boolean {
  return value >= plausibleMin && value <= plausibleMax;
}

/** A comparator that puts the better value first. */
export function compareValues(
  first: number,
  second: number,
  { lowerIsBetter }: Pick<Discipline, 'lowerIsBetter'>,
): number {
  return lowerIsBetter ? first - second : second - first;
}
