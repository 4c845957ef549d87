import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { useIsLandscapePhone, useIsTablet } from '@/hooks/useIsTablet';
import { createStyleHook } from '@/theme/createStyleHook';
import { PHONE_GUTTER } from '@/theme/layout';

interface StopwatchLayoutProps {
  header: ReactNode;
  watchChips: ReactNode;
  hero: ReactNode;
  tiles: ReactNode;
  laps: ReactNode;
  controls: ReactNode;
  /** Keeps some laps in view, also when that makes the tiles scroll. */
  isLapSpaceReserved: boolean;
}

/** Arranges the parts of a watch. `controls` is always outside the area that a toast covers. */
export function StopwatchLayout({
  header,
  watchChips,
  hero,
  tiles,
  laps,
  controls,
  isLapSpaceReserved,
}: StopwatchLayoutProps): ReactElement {
  const styles = useStyles();
  const isTablet = useIsTablet();
  const hasSidePanel = useIsLandscapePhone();
  return (
    <View style={styles.screen}>
      <ScreenLayout isScrollable={false} isFullWidth={isTablet} footer={!hasSidePanel && controls}>
        <View style={styles.header}>
          {header}
          {!hasSidePanel && watchChips}
        </View>
        <View style={[styles.panels, isTablet && styles.sideBySide]}>
          <View style={[styles.timingPanel, isTablet && styles.fill]}>
            {!hasSidePanel && hero}
            {tiles}
          </View>
          <View style={[styles.fill, isLapSpaceReserved && styles.reservedLapPanel]}>{laps}</View>
        </View>
      </ScreenLayout>
      {hasSidePanel && (
        <SafeAreaView edges={['top', 'right', 'bottom']} style={styles.sidePanel}>
          {watchChips}
          {hero}
          <View style={styles.sideControls}>{controls}</View>
        </SafeAreaView>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  header: { gap: 8, paddingBottom: 10 },
  panels: { flex: 1, rowGap: 10, columnGap: 16 },
  sideBySide: { flexDirection: 'row' },
  timingPanel: { flexShrink: 1, gap: 10 },
  fill: { flex: 1 },
  reservedLapPanel: { minHeight: '25%' },
  sidePanel: { width: '45%', gap: 8, paddingVertical: 8, paddingRight: PHONE_GUTTER },
  sideControls: { flex: 1, justifyContent: 'flex-end', gap: 8 },
}));
