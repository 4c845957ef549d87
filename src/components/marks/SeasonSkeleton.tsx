import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HeroCard } from '../ui/HeroCard';
import { SkeletonBlock, SkeletonRows } from '../ui/Skeleton';

/** The geometry of a row of `tileCount` tiles above a SeasonBestCard and a list. */
export function SeasonSkeleton({ tileCount }: { tileCount: number }): ReactElement {
  return (
    <>
      <View style={styles.tiles}>
        {Array.from({ length: tileCount }, (_, index) => (
          <View key={index} style={styles.tile}>
            <SkeletonBlock height={56} />
          </View>
        ))}
      </View>
      <HeroCard hue="neutral" contentStyle={styles.card}>
        <SkeletonBlock width="45%" height={12} />
        <SkeletonBlock width="38%" height={36} />
        <SkeletonBlock height={190} />
        <SkeletonBlock width="55%" height={10} />
      </HeroCard>
      <SkeletonRows rowCount={2} />
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: 8 },
  tile: { flex: 1 },
  card: { gap: 12 },
});
