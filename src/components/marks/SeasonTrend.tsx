import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatMark } from '@/lib/markFormat';
import type { SeasonSummary } from '@/lib/markSeries';

import { ImprovementLabel } from './ImprovementLabel';
import { Sparkline } from '../charts/Sparkline';
import { Text } from '../ui/Text';
import { useIsLargeText } from '../ui/useIsLargeText';

interface SeasonTrendProps {
  summary: SeasonSummary;
  hasSparkline?: boolean;
}

/** The trailing part of a ListRow: a sparkline, the season best and the improvement. */
export function SeasonTrend({ summary, hasSparkline = true }: SeasonTrendProps): ReactElement {
  const isLargeText = useIsLargeText();
  const { entries, discipline, best, improvementPercent } = summary;
  return (
    <>
      {hasSparkline && !isLargeText && <Sparkline entries={entries} discipline={discipline} />}
      <View style={styles.values}>
        <Text variant="numeralS">{formatMark(best.mark, discipline)}</Text>
        <ImprovementLabel percent={improvementPercent} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ values: { alignItems: 'flex-end', minWidth: 64 } });
