import { useTranslation } from 'react-i18next';

import type { Message } from '@/api/schema';
import { useMember } from '@/hooks/useMembers';

/** Returns "Whole club" or the name of the athlete whom `message` addresses. */
export function useAudienceName(message: Message | undefined): string {
  const { t } = useTranslation();
  const recipient = useMember(message?.recipientId);
  if (!message) return t('messages.detail.title');
  return recipient?.name ?? t(`messages.filters.${message.recipientId ? 'direct' : 'club'}`);
}
