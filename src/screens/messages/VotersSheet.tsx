import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MessageDetail } from '@/api/schema';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Text } from '@/components/ui/Text';

import { RecipientList } from './RecipientList';
import { useRecipientEntries } from './useRecipientEntries';

interface VotersSheetProps {
  isOpen: boolean;
  onClose: () => void;
  detail: MessageDetail;
  optionIndex: number;
}

export function VotersSheet({
  detail,
  optionIndex,
  ...sheetProps
}: VotersSheetProps): ReactElement {
  const { t } = useTranslation();
  const voters = useRecipientEntries(detail.recipients).filter(
    (entry) => entry.optionIndex === optionIndex,
  );
  return (
    <BottomSheet
      {...sheetProps}
      title={detail.message.poll?.options[optionIndex] ?? ''}
      subtitle={t('messages.poll.voteCount', { count: voters.length })}
    >
      {voters.length === 0 ? (
        <Text color="textSecondary">{t('messages.detail.noVoters')}</Text>
      ) : (
        <RecipientList
          entries={voters}
          initialRowCount={30}
          getSubtitle={({ voterName }) =>
            voterName && t('messages.answeredBy', { name: voterName })
          }
        />
      )}
    </BottomSheet>
  );
}
