import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { useIsLandscapePhone, useIsTablet } from '@/hooks/useIsTablet';
import { createStyleHook } from '@/theme/createStyleHook';
import { PHONE_GUTTER, TABLET_GUTTER } from '@/theme/layout';

const SIDE_PANEL_EDGES = { top: 'maximum', right: 'additive', bottom: 'additive' } as const;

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
  const isLandscapePhone = useIsLandscapePhone();
  const hasSidePanel = isTablet || isLandscapePhone;
  const lapPanel = (
    <View style={[styles.fill, isLapSpaceReserved && styles.reservedLapPanel]}>{laps}</View>
  );
  return (
    <View style={styles.screen}>
      <ScreenLayout isScrollable={false} isFullWidth={isTablet} footer={!hasSidePanel && controls}>
        <View style={styles.header}>
          {header}
          {!isLandscapePhone && watchChips}
        </View>
        <View style={styles.panels}>
          <View style={[styles.timingPanel, isTablet && styles.tabletTimingPanel]}>
            {!isLandscapePhone && hero}
            {tiles}
          </View>
          {!isTablet && lapPanel}
        </View>
      </ScreenLayout>
      {hasSidePanel && (
        <SafeAreaView
          edges={SIDE_PANEL_EDGES}
          style={[styles.sidePanel, isTablet && styles.tabletGutter]}
        >
          {isTablet ? (
            lapPanel
          ) : (
            <>
              {watchChips}
              {hero}
            </>
          )}
          <View style={[styles.sideControls, isLandscapePhone && styles.fill]}>{controls}</View>
        </SafeAreaView>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  header: { gap: 8, paddingBottom: 10 },
  panels: { flex: 1, gap: 10 },
  timingPanel: { flexShrink: 1, gap: 10 },
  tabletTimingPanel: { flex: 1, paddingBottom: 8 },
  fill: { flex: 1 },
  reservedLapPanel: { minHeight: '25%' },
  sidePanel: { width: '45%', gap: 8, paddingVertical: 8, paddingRight: PHONE_GUTTER },
  tabletGutter: { paddingRight: TABLET_GUTTER },
  sideControls: { justifyContent: 'flex-end', gap: 8 },
}));
