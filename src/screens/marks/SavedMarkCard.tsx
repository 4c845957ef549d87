import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MarkNumeral } from '@/components/marks/MarkNumeral';
import { RecordMedal } from '@/components/marks/RecordMedal';
import { Divider } from '@/components/ui/Divider';
import { HeroCard } from '@/components/ui/HeroCard';
import { Text } from '@/components/ui/Text';
import { useMarkLabels } from '@/hooks/useMarkLabels';
import { useIsOnline, useIsRowPending } from '@/hooks/useSyncStatus';
import { formatImprovement, formatMargin, formatMark, joinDetails } from '@/lib/markFormat';
import { getMarkOutcome } from '@/lib/markOutcome';
import type { SeasonSummary } from '@/lib/markSeries';
import type { HistoryEntry } from '@/lib/personalRecords';
import { useSyncStore } from '@/stores/syncStore';
import type { ColorName } from '@/theme/colors';

import { formatConversion } from './formatConversion';

interface SavedMarkCardProps {
  entry: HistoryEntry;
  summary: SeasonSummary;
}

export function SavedMarkCard({ entry, summary }: SavedMarkCardProps): ReactElement {
  const { t } = useTranslation();
  const labels = useMarkLabels();
  const { mark, event } = entry;
  const { discipline } = summary;
  const { kind, baseline } = getMarkOutcome(entry, summary);
  const isRecord = kind === 'record';
  const hasBeatenBaseline = isRecord || kind === 'earlierRecord';
  const hue = isRecord ? 'personalRecord' : discipline.group;
  const isPending = useIsRowPending(mark.id);
  const hasSyncError = useSyncStore((state) => Boolean(state.syncError));
  const isSyncDelayed = !useIsOnline() || hasSyncError;

  return (
    <HeroCard testID="saved-mark" hue={hue} contentStyle={styles.card}>
      <View style={styles.headline}>
        {isRecord ? (
          <RecordMedal />
        ) : (
          <RecordMedal hue={hue} icon={kind === 'first' ? 'flag' : 'checkBold'} />
        )}
        <Text variant="overline" color={hue} align="center" style={styles.overline}>
          {t(`marks.saved.headlines.${kind}`)}
        </Text>
        <MarkNumeral mark={mark} discipline={discipline} variant="numeralDisplay" />
        <Text variant="bodySmall" color="textSecondary" align="center">
          {joinDetails(
            discipline.unit === 'meters' && formatConversion(mark, t),
            labels.formatWindReading(mark),
            labels.formatEventDay(event),
          )}
        </Text>
        {isRecord && isPending && isSyncDelayed && (
          <Text variant="caption" color="warning" align="center">
            {t('marks.saved.provisional')}
          </Text>
        )}
      </View>
      {baseline && (
        <>
          <Divider />
          <View style={styles.figures}>
            <Figure
              value={formatMargin(mark, baseline, discipline)}
              label={t(hasBeatenBaseline ? 'marks.saved.margin' : 'marks.saved.recordGap')}
              color={hasBeatenBaseline ? 'personalRecord' : 'text'}
            />
            <Divider isVertical />
            <Figure
              value={formatMark(baseline, discipline)}
              label={t(hasBeatenBaseline ? 'marks.saved.previousBest' : 'common.personalRecord')}
            />
            <Divider isVertical />
            <Figure
              value={formatImprovement(summary.improvementPercent)}
              label={t('marks.saved.seasonGain')}
            />
          </View>
        </>
      )}
    </HeroCard>
  );
}

interface FigureProps {
  value: string;
  label: string;
  color?: ColorName;
}

function Figure({ value, label, color }: FigureProps): ReactElement {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.figure}>
      <Text variant="heading" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  headline: { alignItems: 'center', gap: 4, padding: 14 },
  overline: { marginTop: 8 },
  figures: { flexDirection: 'row' },
  figure: { flex: 1, alignItems: 'center', paddingVertical: 12, paddingHorizontal: 2 },
});
