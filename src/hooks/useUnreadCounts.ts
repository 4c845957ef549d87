import { useQuery } from '@tanstack/react-query';

import { getUnreadCountsQuery } from '@/api/messages';

/** Returns the number of unread Locker items of the viewer and each linked child, by athlete id. */
export function useUnreadCounts(): ReadonlyMap<string, number> {
  const { data } = useQuery(getUnreadCountsQuery());
  return new Map(data?.items.map(({ athleteId, unreadCount }) => [athleteId, unreadCount]));
}
