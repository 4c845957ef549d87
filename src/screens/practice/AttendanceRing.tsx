import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { STATUSES_BY_EVENT_KIND } from '@/lib/rollCall';
import { STATUS_APPEARANCE } from '@/theme/attendanceAppearance';
import { useTheme } from '@/theme/ThemeContext';

import { useRollCallCounts } from './useRollCallCounts';

const DIAMETER = 68;
const STROKE_WIDTH = 6;
const SEGMENT_GAP = 2;
const CIRCLE = { cx: DIAMETER / 2, cy: DIAMETER / 2, r: (DIAMETER - STROKE_WIDTH) / 2 };
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;
const SEGMENTS = [...STATUSES_BY_EVENT_KIND.practice, 'unmarked'] as const;

export function AttendanceRing({ eventId }: { eventId: string }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const counts = useRollCallCounts(eventId);
  const markedCount = counts.present + counts.late + counts.absent;
  const totalCount = markedCount + counts.unmarked;
  const lengthPerAthlete = CIRCUMFERENCE / totalCount;
  const segments = SEGMENTS.filter((segment) => counts[segment] > 0);
  const gap = segments.length > 1 ? SEGMENT_GAP : 0;
  return (
    <View
      accessible
      aria-label={t('practice.markedOfTotal', { markedCount, totalCount })}
      style={styles.frame}
    >
      <View style={styles.ring}>
        <Svg width={DIAMETER} height={DIAMETER} fill="none" strokeWidth={STROKE_WIDTH}>
          {segments.map((segment, index) => (
            <Circle
              key={segment}
              {...CIRCLE}
              stroke={
                colors[segment === 'unmarked' ? 'borderEmphasis' : STATUS_APPEARANCE[segment].fill]
              }
              strokeDasharray={[
                Math.max(counts[segment] * lengthPerAthlete - gap, 1),
                CIRCUMFERENCE,
              ]}
              strokeDashoffset={
                -lengthPerAthlete *
                segments.slice(0, index).reduce((sum, earlier) => sum + counts[earlier], 0)
              }
            />
          ))}
        </Svg>
      </View>
      <Text variant="numeral" allowFontScaling={false}>
        {markedCount}
      </Text>
      <Text variant="caption" color="textSecondary" allowFontScaling={false} style={styles.total}>
        {t('practice.ofTotal', { totalCount })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: DIAMETER, height: DIAMETER, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  total: { fontSize: 11, marginTop: -4 },
});
