import type { InfiniteData, UseQueryOptions } from '@tanstack/react-query';

import { getApi, readData } from './client';
import { createPagedQuery, flattenPages, type Page, type PagedQueryOptions } from './pagedQuery';
import { queryClient } from './queryClient';
import type {
  LockerList,
  LockerMessage,
  Message,
  MessageDetail,
  MessageFilter,
  MessageInput,
  ReminderResult,
} from './schema';

const ROOT_KEY = 'messages';

export function getMessagesQuery(
  filter: MessageFilter,
  search: string,
): PagedQueryOptions<Message> {
  return {
    ...createPagedQuery([ROOT_KEY, 'list', filter, search], (page) =>
      getApi().GET('/messages', {
        params: { query: { ...page, filter, search: search || undefined } },
      }),
    ),
    meta: { isPersisted: search === '' },
  };
}

export function getMessageQuery(id: string): UseQueryOptions<MessageDetail> {
  return {
    queryKey: [ROOT_KEY, 'detail', id],
    queryFn: () => readData(getApi().GET('/messages/{id}', { params: { path: { id } } })),
  };
}

export function getUnreadCountsQuery(): UseQueryOptions<LockerList> {
  return {
    queryKey: [ROOT_KEY, 'unreadCounts'],
    queryFn: () => readData(getApi().GET('/lockers')),
  };
}

export function getLockerQuery(athleteId: string): PagedQueryOptions<LockerMessage> {
  return createPagedQuery([ROOT_KEY, 'locker', athleteId], (query) =>
    getApi().GET('/lockers/{athleteId}/messages', { params: { path: { athleteId }, query } }),
  );
}

export function getLockerMessageQuery(
  athleteId: string,
  id: string,
): UseQueryOptions<LockerMessage> {
  const params = { path: { athleteId, id } };
  return {
    queryKey: [ROOT_KEY, 'lockerMessage', athleteId, id],
    queryFn: () => readData(getApi().GET('/lockers/{athleteId}/messages/{id}', { params })),
    // The copy in the list opens at once, also offline.
    initialData: () => {
      const { queryKey } = getLockerQuery(athleteId);
      const locker = queryClient.getQueryData<InfiniteData<Page<LockerMessage>>>(queryKey);
      return locker && flattenPages(locker).find(({ message }) => message.id === id);
    },
  };
}

export function refetchMessages(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [ROOT_KEY] });
}

export function sendMessage(body: MessageInput): Promise<Message> {
  return readData(getApi().POST('/messages', { body }));
}

export function remindUnreadRecipients(id: string): Promise<ReminderResult> {
  return readData(getApi().POST('/messages/{id}/reminders', { params: { path: { id } } }));
}

export function closePoll(id: string): Promise<void> {
  return readData(getApi().POST('/polls/{id}/close', { params: { path: { id } } }));
}

export function markMessageRead(id: string, athleteId: string): Promise<void> {
  const params = { path: { id, athleteId } };
  return readData(getApi().PUT('/messages/{id}/read-receipts/{athleteId}', { params }));
}

export function castVote(id: string, athleteId: string, optionIndex: number): Promise<void> {
  const params = { path: { id, athleteId } };
  return readData(getApi().PUT('/polls/{id}/votes/{athleteId}', { params, body: { optionIndex } }));
}
