import type { QueryClient, QueryFilters } from '@tanstack/react-query';

/** Limits the refetch rate while a whole club votes or reacts at once. */
const MIN_REFETCH_INTERVAL_MS = 500;

/** For each socket event, the first key segment of the queries that it makes stale. */
export const QUERY_ROOTS_BY_EVENT: Record<string, readonly string[]> = {
  'message:new': ['messages'],
  'message:update': ['messages'],
  'poll:vote': ['messages'],
  'read:receipt': ['messages'],
  'post:new': ['posts'],
  'post:update': ['posts'],
  'render:update': ['renderJobs', 'capacity', 'clips'],
  'clip:update': ['clips', 'sharedClips'],
  'signup:update': ['signups'],
  'sync:changed': ['leaderboards'],
};

export const ALL_QUERY_ROOTS = Object.values(QUERY_ROOTS_BY_EVENT).flat();

/** Returns a function that refetches the queries under `roots`, and combines a burst of calls. */
export function createQueryInvalidator(
  client: QueryClient,
): (roots: readonly string[]) => Promise<void> {
  let staleRoots = new Set<unknown>();
  let isRunning = false;

  async function refetchStaleQueries(): Promise<void> {
    const roots = staleRoots;
    staleRoots = new Set();
    const filters: QueryFilters = { predicate: ({ queryKey }) => roots.has(queryKey[0]) };
    // A running fetch may predate the event. It is awaited, because cancelling it at every event
    // would keep a slow connection from ever finishing one.
    await client.refetchQueries({ ...filters, fetchStatus: 'fetching' }, { cancelRefetch: false });
    await client.invalidateQueries(filters);
  }

  return async (roots) => {
    roots.forEach((root) => staleRoots.add(root));
    if (isRunning) return;
    isRunning = true;
    while (staleRoots.size > 0) {
      await refetchStaleQueries();
      await new Promise((resolve) => setTimeout(resolve, MIN_REFETCH_INTERVAL_MS));
    }
    isRunning = false;
  };
}
