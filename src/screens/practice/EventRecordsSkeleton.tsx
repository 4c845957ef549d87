import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HeroCard } from '@/components/ui/HeroCard';
import { SkeletonBlock, SkeletonRows } from '@/components/ui/Skeleton';
import { useIsTablet } from '@/hooks/useIsTablet';
import { RADII } from '@/theme/layout';

import { RecordColumns } from './RecordColumns';

const CHIP_WIDTHS = [62, 84, 88, 96];

export function EventRecordsSkeleton(): ReactElement {
  const isTablet = useIsTablet();
  const summary = (
    <View style={styles.summary}>
      <HeroCard hue="neutral" contentStyle={styles.hero}>
        <View style={styles.row}>
          <View style={styles.description}>
            <SkeletonBlock width="50%" height={12} />
            <SkeletonBlock width="80%" height={24} />
            <SkeletonBlock width="65%" height={12} />
          </View>
          <SkeletonBlock width={68} height={68} radius={RADII.pill} />
        </View>
        <SkeletonBlock height={24} />
      </HeroCard>
      <SkeletonBlock height={48} />
    </View>
  );
  const rollCall = (
    <View style={styles.rollCall}>
      <SkeletonBlock width={88} height={24} />
      <View style={styles.row}>
        {CHIP_WIDTHS.map((width) => (
          <SkeletonBlock key={width} width={width} height={36} radius={RADII.pill} />
        ))}
      </View>
      <SkeletonRows rowCount={isTablet ? 10 : 6} />
    </View>
  );
  if (isTablet) return <RecordColumns summary={summary} rollCall={rollCall} />;
  return (
    <View>
      {summary}
      {rollCall}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 8, paddingTop: 4 },
  hero: { gap: 23 },
  description: { flex: 1, gap: 8 },
  rollCall: { gap: 15, paddingTop: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
