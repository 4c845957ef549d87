import type { TFunction } from 'i18next';

import { formatInchFraction, formatMark, type MarkValue } from '@/lib/markFormat';
import { floorToCentimeter, toFeetAndInches } from '@/lib/markValues';

/** Formats a distance in the notation that it was not entered in. */
export function formatConversion({ value, isImperial }: MarkValue, t: TFunction): string {
  if (isImperial) return formatMark({ value: floorToCentimeter(value) }, { unit: 'meters' });
  const { feet, inches } = toFeetAndInches(value);
  return t('marks.feetAndInches', { feet, inches: formatInchFraction(inches) });
}
