import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useMarkLabels } from '@/hooks/useMarkLabels';
import { EMPTY_VALUE, formatMargin } from '@/lib/markFormat';
import type { SeasonSummary } from '@/lib/markSeries';

export function SeasonStatistics({ summary }: { summary: SeasonSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatEventDay } = useMarkLabels();
  const { discipline, entries, first, best, recordCount } = summary;
  const meetCount = entries.filter((entry) => entry.event.kind === 'meet').length;
  const statistics = [
    {
      icon: 'trendingUp',
      hue: 'accent',
      value: best === first ? EMPTY_VALUE : formatMargin(best.mark, first.mark, discipline),
      label: t('almanac.statistics.gainSince', { date: formatEventDay(first.event) }),
    },
    {
      icon: 'star',
      hue: 'personalRecord',
      value: recordCount,
      label: t('almanac.statistics.recordCount', { count: recordCount }),
    },
    {
      icon: discipline.unit === 'seconds' ? 'timer' : 'ruler',
      hue: 'sprints',
      value: entries.length,
      label: t('almanac.statistics.markCount', { count: entries.length, meetCount }),
    },
  ] as const;

  return (
    <>
      {statistics.map(({ icon, hue, value, label }) => (
        <Card key={hue} accessible style={styles.tile}>
          <IconTile icon={icon} hue={hue} size={42} />
          <View style={styles.texts}>
            <Text variant="numeral">{value}</Text>
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
          </View>
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 6 },
  texts: { flex: 1 },
});
