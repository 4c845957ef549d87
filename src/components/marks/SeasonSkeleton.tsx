import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import { useIsTablet } from '@/hooks/useIsTablet';
import { RADII } from '@/theme/layout';
import { useTheme } from '@/theme/ThemeContext';

import { SeasonOverview } from './SeasonOverview';
import { Card } from '../ui/Card';
import { HeroCard } from '../ui/HeroCard';
import { SkeletonBlock, SkeletonRows } from '../ui/Skeleton';

const AXIS_LABEL_COUNT = 4;

/** The geometry of a SeasonOverview with `tileCount` tiles above a list. */
export function SeasonSkeleton({ tileCount }: { tileCount: number }): ReactElement {
  const isTablet = useIsTablet();
  const tiles = Array.from({ length: tileCount }, (_, index) => (
    <Card key={index} style={styles.tile}>
      <SkeletonBlock width="35%" height={10} />
      <SkeletonBlock width="70%" height={14} />
    </Card>
  ));
  const card = (
    <HeroCard hue="neutral" contentStyle={[styles.card, isTablet && styles.row]}>
      <View style={styles.figures}>
        <SkeletonBlock width="65%" height={12} />
        <SkeletonBlock width="55%" height={36} />
      </View>
      <ChartSkeleton />
    </HeroCard>
  );
  return (
    <>
      <SeasonOverview tiles={tiles} card={card} />
      <SkeletonBlock width={120} height={12} />
      <SkeletonRows rowCount={isTablet ? 6 : 3} />
    </>
  );
}

function ChartSkeleton(): ReactElement {
  const { colors } = useTheme();
  const axisLabels = Array.from({ length: AXIS_LABEL_COUNT }, (_, index) => (
    <SkeletonBlock key={index} width={32} height={10} />
  ));
  return (
    <View style={styles.chart}>
      <View style={styles.valueAxis}>{axisLabels}</View>
      <View style={styles.plot}>
        <Svg width="100%" height={170} viewBox="0 0 100 100" preserveAspectRatio="none">
          <Polygon points="0,100 0,87 24,63 49,70 73,30 100,10 100,100" fill={colors.skeleton} />
        </Svg>
        <View style={styles.row}>{axisLabels}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, justifyContent: 'center', gap: 6, padding: 12, borderRadius: RADII.control },
  card: { gap: 12 },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  figures: { width: 220, gap: 12 },
  chart: { flexGrow: 1, flexDirection: 'row', gap: 20, paddingRight: 18 },
  valueAxis: { justifyContent: 'space-between', paddingBottom: 18 },
  plot: { flex: 1, gap: 12 },
});
