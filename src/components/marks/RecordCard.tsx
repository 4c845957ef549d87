import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useMarkLabels } from '@/hooks/useMarkLabels';
import { useViewer } from '@/hooks/useViewer';
import { formatMargin, joinDetails } from '@/lib/markFormat';
import { findRecords, type MarkSeries } from '@/lib/markSeries';
import { createStyleHook } from '@/theme/createStyleHook';

import { MarkNumeral } from './MarkNumeral';
import { RecordMedal } from './RecordMedal';
import { Badge } from '../ui/Badge';
import { HeroCard } from '../ui/HeroCard';
import { Logo } from '../ui/Logo';
import { Text } from '../ui/Text';

export function RecordCard({ series }: { series: MarkSeries }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { club } = useViewer();
  const labels = useMarkLabels();
  const { formatInstant } = useDateFormatter();
  const { athlete, discipline } = series;
  const { record } = findRecords(series);
  if (!record) return null;

  const { mark, event, previousBest } = record;
  return (
    <View style={styles.card}>
      <HeroCard hue="personalRecord" contentStyle={styles.content}>
        <RecordMedal />
        <Text variant="title" align="center" style={styles.name}>
          {athlete.name}
        </Text>
        <Text variant="overline" color="personalRecord" align="center">
          {joinDetails(labels.formatDiscipline(discipline), t('common.personalRecord'))}
        </Text>
        <MarkNumeral mark={mark} discipline={discipline} variant="numeralDisplay" />
        {previousBest && (
          <Badge
            hue="accent"
            icon="trendingUp"
            label={formatMargin(mark, previousBest, discipline)}
          />
        )}
        <Text variant="caption" color="textSecondary" align="center">
          {labels.formatEventTitle(event)}
          {'\n'}
          {joinDetails(formatInstant(event.startsAt, 'dayAndYear'), labels.formatWindReading(mark))}
        </Text>
      </HeroCard>
      <View style={styles.footer}>
        <Text variant="label" style={styles.clubName}>
          {club.name}
        </Text>
        <Logo size={24} />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { gap: 10, padding: 12, backgroundColor: colors.background },
  content: { alignItems: 'center', gap: 6 },
  name: { marginTop: 2 },
  footer: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 8 },
  clubName: { flex: 1 },
}));
