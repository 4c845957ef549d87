import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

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
}

/** The season of one athlete in one discipline: best mark, improvement and chart. */
export function SeasonBestCard({ summary, onSelectMark }: SeasonBestCardProps): ReactElement {
  const { t } = useTranslation();
  const isWide = useWindowDimensions().width >= MAX_CONTENT_WIDTH;
  const { formatDiscipline, formatEventDay, formatEventTitle } = useMarkLabels();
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
      style={isWide && styles.wideRing}
      contentStyle={isWide && styles.wideContent}
    >
      <View style={isWide && styles.wideFigures}>
        <Text variant="overline" color={discipline.group}>
          {joinDetails(formatDiscipline(discipline), t('marks.seasonBest'))}
        </Text>
        <View style={isWide ? styles.figureColumn : styles.figureRow}>
          <View style={isWide ? styles.wideBest : styles.best}>
            <MarkNumeral
              mark={best.mark}
              discipline={discipline}
              variant={isWide ? 'numeralDisplay' : 'numeralL'}
            />
            <View style={styles.source}>
              <RecordStatusBadge status={best.recordStatus} />
              {isWide && (
                <Text
                  variant="caption"
                  color="textSecondary"
                  numberOfLines={2}
                  style={styles.sourceText}
                >
                  {joinDetails(formatEventDay(best.event), formatEventTitle(best.event))}
                </Text>
              )}
            </View>
          </View>
          <View style={!isWide && styles.trailingImprovement}>
            <ImprovementLabel isLarge percent={improvementPercent} />
            <Text variant="caption" color="textSecondary" align={isWide ? 'left' : 'right'}>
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
  figureRow: { flexDirection: 'row', alignItems: 'center', columnGap: 6 },
  figureColumn: { flexGrow: 1, justifyContent: 'space-between' },
  best: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  wideBest: { gap: 2 },
  source: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  sourceText: { flex: 1 },
  trailingImprovement: { flex: 1, minWidth: 104, alignItems: 'flex-end' },
  wideRing: { flexGrow: 1 },
  wideContent: { flexDirection: 'row', padding: 0 },
  wideFigures: { width: 240, gap: 6, padding: 16 },
  wideChart: { flex: 1, paddingHorizontal: 16, paddingBottom: 12 },
});
