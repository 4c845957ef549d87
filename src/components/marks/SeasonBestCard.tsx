import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';

import { useMarkLabels } from '@/hooks/useMarkLabels';
import { formatMark, joinDetails } from '@/lib/markFormat';
import { findRecords, type SeasonSummary } from '@/lib/markSeries';
import { MAX_CONTENT_WIDTH } from '@/theme/layout';

import { ImprovementLabel } from './ImprovementLabel';
import { MarkNumeral } from './MarkNumeral';
import { RecordStatusBadge } from './RecordStatusBadge';
import { ChartLegend } from '../charts/ChartLegend';
import { SeasonChart } from '../charts/SeasonChart';
import { Divider } from '../ui/Divider';
import { HeroCard } from '../ui/HeroCard';
import { Text } from '../ui/Text';

interface SeasonBestCardProps {
  summary: SeasonSummary;
  onSelectMark?: (markId: string | undefined) => void;
  style?: StyleProp<ViewStyle>;
}

/** The season of one athlete in one discipline: best mark, improvement and chart. */
export function SeasonBestCard({
  summary,
  onSelectMark,
  style,
}: SeasonBestCardProps): ReactElement {
  const { t } = useTranslation();
  const isWide = useWindowDimensions().width >= MAX_CONTENT_WIDTH;
  const { formatDiscipline } = useMarkLabels();
  const { discipline, entries, first, best, improvementPercent } = summary;
  const { record, bestOfficial } = findRecords(summary);
  const recordDetails = joinDetails(
    record && record !== best && t('marks.record', { mark: formatMark(record.mark, discipline) }),
    bestOfficial && t('marks.bestOfficial', { mark: formatMark(bestOfficial.mark, discipline) }),
  );

  function describeImprovement(): string {
    if (improvementPercent === null) return t('marks.needsTwoMarks');
    if (best === first) return t('marks.firstIsBest');
    return t('marks.betterThan', { mark: formatMark(first.mark, discipline) });
  }

  return (
    <HeroCard
      testID="season-best"
      hue={discipline.group}
      style={style}
      contentStyle={isWide && styles.wideContent}
    >
      <View style={isWide && styles.wideFigures}>
        <Text variant="overline" color={discipline.group}>
          {joinDetails(formatDiscipline(discipline), t('marks.seasonBest'))}
        </Text>
        <View style={isWide ? styles.figureColumn : styles.figureRow}>
          <View style={styles.best}>
            <MarkNumeral
              mark={best.mark}
              discipline={discipline}
              variant={isWide ? 'numeralDisplay' : 'numeralL'}
            />
            <RecordStatusBadge status={best.recordStatus} />
          </View>
          <View style={!isWide && styles.trailingImprovement}>
            <ImprovementLabel isLarge percent={improvementPercent} />
            <Text variant="caption" color="textSecondary">
              {describeImprovement()}
            </Text>
          </View>
        </View>
        {recordDetails !== '' && (
          <Text variant="label" color="personalRecord">
            {recordDetails}
          </Text>
        )}
      </View>
      {isWide && <Divider isVertical />}
      <View style={isWide && styles.wideChart}>
        <SeasonChart
          entries={entries}
          discipline={discipline}
          height={isWide ? 176 : 204}
          onSelectMark={onSelectMark}
        />
        <ChartLegend discipline={discipline} />
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  figureRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  figureColumn: { flexGrow: 1, justifyContent: 'space-between' },
  best: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  trailingImprovement: { alignItems: 'flex-end', marginLeft: 'auto' },
  wideContent: { flexDirection: 'row', padding: 0 },
  wideFigures: { width: 232, gap: 6, padding: 16 },
  wideChart: { flex: 1, paddingHorizontal: 16, paddingBottom: 12 },
});
