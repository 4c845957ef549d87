import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ColorDot } from '@/components/ui/ColorDot';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import { useWatchLabels } from '@/hooks/useWatchLabels';
import { getWatchStatus, type Watch } from '@/lib/stopwatch/watch';
import type { Hue } from '@/theme/colors';

export function WatchHeading({
  watch,
  overline,
  hue,
}: {
  watch: Watch;
  overline: string;
  hue: Hue;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Text variant="overline" color={hue} numberOfLines={2} style={styles.overline}>
        {overline}
      </Text>
      {getWatchStatus(watch) === 'running' ? (
        <>
          <ColorDot color="accent" />
          <Text variant="badge" color="accent">
            {t('stopwatch.statuses.running')}
          </Text>
        </>
      ) : (
        <PausedStatus watch={watch} />
      )}
    </View>
  );
}

function PausedStatus({ watch }: { watch: Watch }): ReactElement {
  const { t } = useTranslation();
  const restClock = useWatchLabels().formatWatchClock(watch, useNow(1000));
  const isFinished = watch.reps.at(-1)?.isStoppedByLap;
  if (restClock)
    return (
      <Text variant="numeralS" color="warning">
        {restClock}
      </Text>
    );
  return (
    <>
      {isFinished && <Icon name="flag" size={13} color="textSecondary" />}
      <Text variant="badge" color="textSecondary">
        {t(`stopwatch.statuses.${isFinished ? 'finished' : getWatchStatus(watch)}`)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: 22 },
  overline: { flex: 1 },
});
