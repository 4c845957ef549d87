import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMarkLabels } from '@/hooks/useMarkLabels';
import { formatMark, joinDetails } from '@/lib/markFormat';
import type { SeasonSummary } from '@/lib/markSeries';

import { RecordStatusBadge } from './RecordStatusBadge';
import { PendingIcon } from '../PendingIcon';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

const INITIAL_ROW_COUNT = 4;
const ROW_COUNT_INCREMENT = 20;

interface LatestMarksProps {
  summary: SeasonSummary;
  onOpenMark?: (markId: string) => void;
}

export function LatestMarks({ summary, onOpenMark }: LatestMarksProps): ReactElement {
  const { t } = useTranslation();
  const labels = useMarkLabels();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const { entries, discipline } = summary;
  const latestEntries = entries.slice(-rowCount).reverse();
  return (
    <Section
      title={t('marks.latestMarks')}
      caption={joinDetails(
        labels.formatDiscipline(discipline),
        t('marks.markCount', { count: entries.length }),
      )}
    >
      <ListCard>
        {latestEntries.map(({ mark, event, recordStatus }) => (
          <ListRow
            key={mark.id}
            title={labels.formatEventTitle(event)}
            subtitle={joinDetails(labels.formatEventDay(event), labels.formatWindReading(mark))}
            trailing={
              <>
                <PendingIcon rowId={mark.id} />
                <RecordStatusBadge status={recordStatus} />
                <Text variant="numeralS">{formatMark(mark, discipline)}</Text>
              </>
            }
            hasChevron={false}
            onPress={onOpenMark && (() => onOpenMark(mark.id))}
          />
        ))}
        {entries.length > rowCount && (
          <TextButton
            label={t('marks.showMore')}
            onPress={() => setRowCount(rowCount + ROW_COUNT_INCREMENT)}
          />
        )}
      </ListCard>
    </Section>
  );
}
