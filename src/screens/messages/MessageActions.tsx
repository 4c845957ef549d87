import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';
import { closePoll, refetchMessages, remindUnreadRecipients } from '@/api/messages';
import type { Message } from '@/api/schema';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { showErrorToast, showToast } from '@/stores/toastStore';

export function hasMessageActions({ poll, readCount, recipientCount }: Message): boolean {
  return poll?.isClosed === false || readCount < recipientCount;
}

export function MessageActions({ message }: { message: Message }): ReactElement {
  const { t } = useTranslation();
  const { poll, readCount, recipientCount } = message;
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);
  const reminder = useMutation({
    mutationFn: remindUnreadRecipients,
    onSuccess: ({ remindedCount }) =>
      showToast({ message: t('messages.detail.reminded', { count: remindedCount }) }),
    onError: showErrorToast,
  });
  const closing = useMutation({
    mutationFn: closePoll,
    onSuccess: () => {
      setIsConfirmationOpen(false);
      return refetchMessages();
    },
  });

  return (
    <>
      <ButtonRow>
        {poll?.isClosed === false && (
          <Button
            label={t('messages.detail.closePoll')}
            onPress={() => setIsConfirmationOpen(true)}
          />
        )}
        {readCount < recipientCount && (
          <Button
            hue="accent"
            icon="bell"
            label={t('messages.detail.remind')}
            isSubmitting={reminder.isPending}
            onPress={() => reminder.mutate(message.id)}
          />
        )}
      </ButtonRow>
      {poll && (
        <ConfirmSheet
          isOpen={isConfirmationOpen}
          onClose={() => setIsConfirmationOpen(false)}
          title={t('messages.detail.closeTitle')}
          message={t('messages.detail.closeMessage')}
          error={closing.error ? getErrorMessage(closing.error) : undefined}
          action={{
            label: t('messages.detail.closePoll'),
            icon: 'lock',
            isSubmitting: closing.isPending,
            onPress: () => closing.mutate(poll.id),
          }}
        />
      )}
    </>
  );
}
