import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsTablet } from '@/hooks/useIsTablet';
import { BLOCK_GAP } from '@/theme/layout';

interface SeasonOverviewProps {
  tiles: ReactNode;
  card: ReactNode;
}

/** Places `tiles` in a row above `card`, or on a tablet in a column beside it. */
export function SeasonOverview({ tiles, card }: SeasonOverviewProps): ReactElement {
  const isTablet = useIsTablet();
  return (
    <View style={[styles.overview, isTablet && styles.sideBySide]}>
      <View style={isTablet ? styles.tileColumn : styles.tileRow}>{tiles}</View>
      <View style={isTablet && styles.fill}>{card}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: BLOCK_GAP },
  sideBySide: { flexDirection: 'row-reverse' },
  tileRow: { flexDirection: 'row', gap: 8 },
  tileColumn: { width: 208, gap: 8 },
  fill: { flex: 1 },
});
