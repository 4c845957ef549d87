import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Lap } from '@/api/schema';
import { MetricTile } from '@/components/ui/MetricTile';
import { buildRepTable } from '@/lib/stopwatch/repTable';
import { formatLapTime } from '@/lib/stopwatch/timeFormat';

import { RepTableCard } from './RepTableCard';

export function RepSummary({ laps }: { laps: Lap[] }): ReactElement | null {
  const { t } = useTranslation();
  const table = buildRepTable(laps);
  if (table.rows.length === 0) return null;
  return (
    <>
      <View style={styles.metrics}>
        <MetricTile
          value={String(table.rows.length)}
          label={t('stopwatch.session.runners')}
          icon="run"
          hue="sprints"
        />
        <MetricTile
          value={String(table.repNumbers.length)}
          label={t('stopwatch.session.reps')}
          icon="repeat"
          hue="jumps"
        />
        <MetricTile
          value={formatLapTime(Math.min(...table.rows.map((row) => row.bestMs)))}
          label={t('stopwatch.session.fastest')}
          icon="timer"
          hue="accent"
        />
      </View>
      <RepTableCard table={table} />
    </>
  );
}

const styles = StyleSheet.create({ metrics: { flexDirection: 'row', gap: 8 } });
