import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import { RADII } from '@/theme/layout';
import { useTheme } from '@/theme/ThemeContext';

import { Card } from '../ui/Card';
import { HeroCard } from '../ui/HeroCard';
import { SkeletonBlock, SkeletonRows } from '../ui/Skeleton';

const AXIS_LABEL_COUNT = 4;

/** The geometry of a row of `tileCount` tiles above a SeasonBestCard and a list. */
export function SeasonSkeleton({ tileCount }: { tileCount: number }): ReactElement {
  return (
    <>
      <View style={styles.tiles}>
        {Array.from({ length: tileCount }, (_, index) => (
          <Card key={index} style={styles.tile}>
            <SkeletonBlock width="35%" height={10} />
            <SkeletonBlock width="70%" height={14} />
          </Card>
        ))}
      </View>
      <HeroCard hue="neutral" contentStyle={styles.card}>
        <SkeletonBlock width="45%" height={12} />
        <View style={styles.row}>
          <SkeletonBlock width="38%" height={36} />
          <SkeletonBlock width="22%" height={22} />
        </View>
        <ChartSkeleton />
        <SkeletonBlock width="55%" height={10} />
      </HeroCard>
      <SkeletonBlock width="30%" height={12} />
      <SkeletonRows rowCount={2} />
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
  tiles: { flexDirection: 'row', gap: 8 },
  tile: { flex: 1, gap: 6, padding: 12, borderRadius: RADII.control },
  card: { gap: 12 },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  chart: { flexDirection: 'row', gap: 20, paddingRight: 18 },
  valueAxis: { justifyContent: 'space-between', paddingBottom: 18 },
  plot: { flex: 1, gap: 12 },
});
