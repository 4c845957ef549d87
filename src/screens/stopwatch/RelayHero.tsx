import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HeroCard } from '@/components/ui/HeroCard';
import { useIsTablet } from '@/hooks/useIsTablet';
import { useWatchLabels } from '@/hooks/useWatchLabels';
import { isWatchRunning, type Watch } from '@/lib/stopwatch/watch';

import { RelayTrack } from './RelayTrack';
import { TimerDigits } from './TimerDigits';
import { useHeroScale } from './useHeroScale';
import { WatchHeading } from './WatchHeading';

/** A short screen has no room for the track, and shows the digits alone. */
export function RelayHero({
  watch,
  isCompact,
}: {
  watch: Watch;
  isCompact: boolean;
}): ReactElement {
  const { formatWorkout } = useWatchLabels();
  const isTablet = useIsTablet();
  const scale = useHeroScale();
  const hasTrack = isTablet || !isCompact;
  return (
    <HeroCard hue="relays" style={isTablet && styles.tall} contentStyle={styles.content}>
      <WatchHeading watch={watch} overline={formatWorkout(watch)} hue="relays" />
      <View style={hasTrack && styles.infield}>
        {hasTrack && (
          <RelayTrack completedLegCount={watch.laps.length} isRunning={isWatchRunning(watch)} />
        )}
        <TimerDigits watch={watch} fontSize={hasTrack ? 60 * scale : 54} />
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  tall: { flexGrow: 1 },
  content: { gap: 4, paddingVertical: 8 },
  infield: { flexGrow: 1, justifyContent: 'center', minHeight: 180 },
});
