import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { TextButton } from '@/components/ui/TextButton';

import type { RecipientEntry } from './useRecipientEntries';

const MAX_ADDED_ROW_COUNT = 50;

interface RecipientListProps {
  entries: RecipientEntry[];
  initialRowCount: number;
  getSubtitle?: (entry: RecipientEntry) => string | undefined;
  renderTrailing?: (entry: RecipientEntry) => ReactNode;
}

/** Shows the first of `entries`, and more of them on request. */
export function RecipientList({
  entries,
  initialRowCount,
  getSubtitle,
  renderTrailing,
}: RecipientListProps): ReactElement {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(initialRowCount);
  const nextRowCount = Math.min(entries.length - rowCount, MAX_ADDED_ROW_COUNT);
  return (
    <ListCard>
      {entries.slice(0, rowCount).map((entry) => (
        <ListRow
          key={entry.athleteId}
          title={entry.athlete.name}
          subtitle={getSubtitle?.(entry)}
          leading={<Avatar name={entry.athlete.name} hue={entry.athlete.group} size={32} />}
          trailing={renderTrailing?.(entry)}
        />
      ))}
      {nextRowCount > 0 && (
        <TextButton
          icon="chevronDown"
          label={t('messages.detail.showMore', { count: nextRowCount })}
          onPress={() => setRowCount(rowCount + MAX_ADDED_ROW_COUNT)}
        />
      )}
    </ListCard>
  );
}
