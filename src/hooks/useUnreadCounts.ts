import { useQuery } from '@tanstack/react-query';

import { getUnreadCountsQuery } from '@/api/messages';

import { useSharedClips } from './useSharedClips';

/** Returns the number of unread Locker items of the viewer and each linked child, by athlete id. */
export function useUnreadCounts(): ReadonlyMap<string, number> {
  const { data } = useQuery(getUnreadCountsQuery());
  const { sharedClips } = useSharedClips();
  const counts = new Map(data?.items.map(({ athleteId, unreadCount }) => [athleteId, unreadCount]));
  for (const { athleteId, isRead } of sharedClips) {
    if (!isRead) counts.set(athleteId, (counts.get(athleteId) ?? 0) + 1);
  }
  return counts;
}
