import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getMessageQuery } from '@/api/messages';
import type { Message, MessageDetail } from '@/api/schema';
import { useDateFormatter } from '@/hooks/useDateFormatter';

import { useAudienceName } from './useAudienceName';

interface MessageDetailState {
  query: UseQueryResult<MessageDetail>;
  message: Message | undefined;
  title: string;
  sentText: string | undefined;
}

export function useMessageDetail(messageId: string): MessageDetailState {
  const { t } = useTranslation();
  const { formatInstant } = useDateFormatter();
  const query = useQuery(getMessageQuery(messageId));
  const message = query.data?.message;
  const title = useAudienceName(message);
  const sentText =
    message &&
    t('messages.detail.sent', {
      day: formatInstant(message.createdAt, 'weekdayAndDay'),
      time: formatInstant(message.createdAt, 'time'),
    });
  return { query, message, title, sentText };
}
