import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { isNetworkError } from '@/api/errors';
import { getLockerMessageQuery, markMessageRead, refetchMessages } from '@/api/messages';
import type { LockerMessage } from '@/api/schema';
import { showErrorToast } from '@/stores/toastStore';

/** Loads a Locker message and marks it read. Offline, the receipt waits for the connection. */
export function useOpenedMessage(
  athleteId: string,
  messageId: string,
): UseQueryResult<LockerMessage> {
  const query = useQuery(getLockerMessageQuery(athleteId, messageId));
  const { mutate: sendReceipt } = useMutation({
    mutationFn: (ids: { messageId: string; athleteId: string }) =>
      markMessageRead(ids.messageId, ids.athleteId),
    networkMode: 'online',
    retry: (_failureCount, error) => isNetworkError(error),
    onSuccess: refetchMessages,
    onError: showErrorToast,
  });
  const isUnread = query.data !== undefined && !query.data.recipient.readAt;
  useEffect(() => {
    if (isUnread) sendReceipt({ messageId, athleteId });
  }, [isUnread, messageId, athleteId, sendReceipt]);
  return query;
}
