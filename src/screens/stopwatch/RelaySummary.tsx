import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Lap } from '@/api/schema';
import { HeroCard } from '@/components/ui/HeroCard';
import { Text } from '@/components/ui/Text';
import { formatLapTime } from '@/lib/stopwatch/timeFormat';
import { RELAY_LEGS, sumLapsMs } from '@/lib/stopwatch/watch';

import { RelayTrack } from './RelayTrack';

export function RelaySummary({ laps }: { laps: Lap[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <HeroCard hue="relays">
      <View accessible style={styles.infield}>
        <RelayTrack completedLegCount={laps.length} isRunning={false} />
        <Text variant="numeralDisplay" allowFontScaling={false}>
          {formatLapTime(sumLapsMs(laps))}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('stopwatch.session.timedLegCount', { timed: laps.length, total: RELAY_LEGS.length })}
        </Text>
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  infield: { alignItems: 'center', justifyContent: 'center', height: 180 },
});
