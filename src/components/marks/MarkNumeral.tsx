import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Discipline } from '@/api/schema';
import { getMarkParts, type MarkValue } from '@/lib/markFormat';

import { Text } from '../ui/Text';

const MAX_FULL_SIZE_LENGTH = 6;
const SMALLER_VARIANTS = { numeralDisplay: 'numeralL', numeralL: 'display' } as const;

interface MarkNumeralProps {
  mark: MarkValue;
  discipline: Discipline;
  variant: keyof typeof SMALLER_VARIANTS;
}

/** A large mark with a small suffix and unit. A long mark uses the next smaller size. */
export function MarkNumeral({ mark, discipline, variant }: MarkNumeralProps): ReactElement {
  const { numeral, suffix, unit } = getMarkParts(mark, discipline);
  return (
    <Text
      variant={numeral.length > MAX_FULL_SIZE_LENGTH ? SMALLER_VARIANTS[variant] : variant}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={styles.numeral}
    >
      {numeral}
      <Text variant="heading" color="textSecondary" style={styles.unit}>
        {`\u2009${[unit, suffix].join(' ').trim()}`}
      </Text>
    </Text>
  );
}

const styles = StyleSheet.create({
  numeral: { flexShrink: 1 },
  // On a phone, a nested line height would apply to the whole line and clip the numeral.
  unit: { lineHeight: undefined },
});
