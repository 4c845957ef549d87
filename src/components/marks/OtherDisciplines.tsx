import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMarkLabels } from '@/hooks/useMarkLabels';
import type { SeasonSummary } from '@/lib/markSeries';

import { SeasonTrend } from './SeasonTrend';
import { GroupIconTile } from '../GroupIconTile';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

interface OtherDisciplinesProps {
  summaries: readonly SeasonSummary[];
  onSelect: (disciplineId: string) => void;
}

export function OtherDisciplines({
  summaries,
  onSelect,
}: OtherDisciplinesProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDiscipline } = useMarkLabels();
  if (summaries.length === 0) return null;
  return (
    <Section title={t('marks.otherDisciplines')}>
      <ListCard>
        {summaries.map((summary) => (
          <ListRow
            key={summary.discipline.id}
            title={formatDiscipline(summary.discipline)}
            subtitle={
              summary.entries.length === 1
                ? t('marks.singleMark')
                : t('marks.markCount', { count: summary.entries.length })
            }
            leading={<GroupIconTile group={summary.discipline.group} />}
            trailing={<SeasonTrend summary={summary} />}
            hasChevron={false}
            onPress={() => onSelect(summary.discipline.id)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
