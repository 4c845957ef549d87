import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Lap } from '@/api/schema';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useMember } from '@/hooks/useMembers';
import { formatHandTime, formatLapTime } from '@/lib/stopwatch/timeFormat';
import { MIN_TOUCH_SIZE } from '@/theme/layout';

interface LapRowProps {
  lap: Lap;
  lapIndex: number;
  /** From 1, within the lap's rep. */
  lapNumber: number;
  splitMs: number | undefined;
  hasMark: boolean;
  onOpen: (lapIndex: number) => void;
}

export const LapRow = memo(function LapRow({
  lap,
  lapIndex,
  lapNumber,
  splitMs,
  hasMark,
  onOpen,
}: LapRowProps): ReactElement {
  const { t } = useTranslation();
  const athlete = useMember(lap.athleteId);
  return (
    <Touchable testID="lap-row" onPress={() => onOpen(lapIndex)} style={styles.row}>
      <Text variant="numeralS" color="textSecondary">
        {lapNumber}
      </Text>
      <Text variant="numeralS">{formatLapTime(lap.ms)}</Text>
      <View style={styles.texts}>
        <Text color={athlete ? 'text' : 'textSecondary'} numberOfLines={2}>
          {athlete?.name ?? t('stopwatch.laps.noAthlete')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {splitMs === undefined
            ? t('stopwatch.rep', { number: lap.rep ?? 1 })
            : t('stopwatch.laps.split', { time: formatLapTime(splitMs) })}
        </Text>
      </View>
      {hasMark && <Badge hue="accent" icon="check" label={t('stopwatch.laps.markSaved')} />}
      {athlete && !hasMark && (
        <Badge
          hue="sprints"
          label={t('stopwatch.laps.markChip', { time: formatHandTime(lap.ms) })}
        />
      )}
      {!athlete && (
        <View style={styles.assign}>
          <Icon name="assign" size={18} color="accent" />
          <Text variant="label" color="accent">
            {t('stopwatch.laps.assign')}
          </Text>
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    paddingVertical: 5,
  },
  texts: { flex: 1 },
  assign: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
