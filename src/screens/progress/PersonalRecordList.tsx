import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordCardSheet } from '@/components/marks/RecordCardSheet';
import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useMarkLabels } from '@/hooks/useMarkLabels';
import { formatMark, joinDetails } from '@/lib/markFormat';
import { findRecords, type MarkSeries } from '@/lib/markSeries';

/** The all-time PR of each discipline. A row opens its PR card. */
export function PersonalRecordList({
  allSeries,
}: {
  allSeries: MarkSeries[];
}): ReactElement | null {
  const { t } = useTranslation();
  const labels = useMarkLabels();
  const [card, setCard] = useState({ isOpen: false, disciplineId: '' });
  const cardSeries =
    allSeries.find(({ discipline }) => discipline.id === card.disciplineId) ?? allSeries[0];
  if (!cardSeries) return null;

  function renderRecord(series: MarkSeries): ReactElement | undefined {
    const { discipline } = series;
    const { record, bestOfficial } = findRecords(series);
    return (
      record && (
        <ListRow
          key={discipline.id}
          testID="record-row"
          accessibilityHint={t('dataExport.recordCard')}
          title={labels.formatDiscipline(discipline)}
          subtitle={joinDetails(
            labels.formatEventDay(record.event),
            labels.formatEventTitle(record.event),
          )}
          trailing={
            <>
              <Text variant="numeralS" color="personalRecord">
                {formatMark(record.mark, discipline)}
              </Text>
              <Icon name="share" size={18} color="textSecondary" />
            </>
          }
          hasChevron={false}
          onPress={() => setCard({ isOpen: true, disciplineId: discipline.id })}
        >
          {bestOfficial && (
            <Text variant="caption" color="textSecondary">
              {t('marks.bestOfficial', { mark: formatMark(bestOfficial.mark, discipline) })}
            </Text>
          )}
        </ListRow>
      )
    );
  }

  return (
    <Section title={t('progress.records')} caption={t('marks.allTime')}>
      <ListCard>{allSeries.map(renderRecord)}</ListCard>
      <RecordCardSheet
        isOpen={card.isOpen}
        onClose={() => setCard({ ...card, isOpen: false })}
        series={cardSeries}
      />
    </Section>
  );
}
