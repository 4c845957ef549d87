import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useMarkLabels } from '@/hooks/useMarkLabels';
import type { AttendanceSummary } from '@/lib/attendanceSummary';
import { STATUSES_BY_EVENT_KIND } from '@/lib/rollCall';
import { STATUS_APPEARANCE } from '@/theme/attendanceAppearance';

const RECENT_PRACTICE_COUNT = 6;

export function AttendanceCard({ summary }: { summary: AttendanceSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatEventDay } = useMarkLabels();
  const { counts, attendedCount, practices } = summary;
  if (practices.length === 0) {
    return (
      <Section title={t('progress.attendance')}>
        <Card>
          <Text color="textSecondary">{t('progress.noAttendance')}</Text>
        </Card>
      </Section>
    );
  }

  const fraction = attendedCount / practices.length;
  return (
    <Section
      title={t('progress.attendance')}
      caption={t('progress.attendanceRate', { percent: Math.round(fraction * 100) })}
    >
      <Card style={styles.card}>
        <View style={styles.counts}>
          {STATUSES_BY_EVENT_KIND.practice.map((status) => (
            <View key={status} accessible style={styles.count}>
              <Text variant="numeral" color={STATUS_APPEARANCE[status].color}>
                {counts[status]}
              </Text>
              <Text variant="bodySmall" color="textSecondary">
                {t(`practice.statuses.${status}`)}
              </Text>
            </View>
          ))}
        </View>
        <ProgressBar fraction={fraction} color="distance" />
        <View style={styles.practices}>
          {practices.slice(-RECENT_PRACTICE_COUNT).map(({ attendance: { status }, event }) => (
            <View
              key={event.id}
              accessible
              aria-label={`${formatEventDay(event)}: ${t(`practice.statuses.${status}`)}`}
              style={styles.practice}
            >
              <IconTile
                icon={STATUS_APPEARANCE[status].selectedIcon}
                hue={STATUS_APPEARANCE[status].color}
                size={32}
              />
              <Text variant="caption" color="textSecondary" align="center">
                {formatEventDay(event)}
              </Text>
            </View>
          ))}
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  counts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 18 },
  count: { flexDirection: 'row', alignItems: 'baseline', gap: 5 },
  practices: { flexDirection: 'row' },
  practice: { width: `${100 / RECENT_PRACTICE_COUNT}%`, alignItems: 'center', gap: 4 },
});
