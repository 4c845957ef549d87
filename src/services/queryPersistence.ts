import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import {
  type PersistedClient,
  type Persister,
  persistQueryClient,
} from '@tanstack/react-query-persist-client';

import { getErrorCode } from '@/api/errors';
import { QUERY_CACHE_MAX_AGE_MS, queryClient } from '@/api/queryClient';
import type { Session } from '@/api/schema';
import { getPlatformServices } from '@/platform/platformServices';
import { getCacheKey } from '@/repositories/sessionStorageKeys';
import { showErrorToast } from '@/stores/toastStore';

// The cache shares the phone's storage with the queue, and must fit one Android row.
const MAX_CACHE_LENGTH = 400_000;

const activePersisters = new Map<Session, Persister>();

function getStorageKey(session: Session): string {
  return getCacheKey(session, 'queries');
}

/** Restores the query cache of `session` and stores its changes. Returns the stop function. */
export function startQueryPersistence(session: Session): () => void {
  const { keyValueStore } = getPlatformServices();
  let isStopped = false;
  const persister = createAsyncStoragePersister({
    key: getStorageKey(session),
    serialize: serializeRecentQueries,
    // A read or a throttled write can finish after the session has ended.
    storage: {
      getItem: (key) => keyValueStore.getItem(key).then((text) => (isStopped ? null : text)),
      setItem: (key, text) => (isStopped ? undefined : keyValueStore.setItem(key, text)),
      removeItem: (key) => keyValueStore.removeItems([key]),
    },
  });
  const [unsubscribe, restoration] = persistQueryClient({
    queryClient,
    persister,
    maxAge: QUERY_CACHE_MAX_AGE_MS,
    dehydrateOptions: { shouldDehydrateQuery: isPersisted, shouldDehydrateMutation: () => false },
  });
  restoration.catch(showErrorToast);
  activePersisters.set(session, persister);
  return () => {
    isStopped = true;
    unsubscribe();
    activePersisters.delete(session);
  };
}

/** Erases the stored queries of `session`, and those in memory if it is the active session. */
export async function clearQueryCache(session: Session): Promise<void> {
  // The cached pictures belong to the items of those queries.
  getPlatformServices().mediaFiles.clearDownloadCache().catch(showErrorToast);
  const persister = activePersisters.get(session);
  if (!persister) return getPlatformServices().keyValueStore.removeItems([getStorageKey(session)]);
  void queryClient.resetQueries();
  await persister.removeClient();
}

/** A query whose refetch failed offline still has data, which TanStack's default would drop. */
function isPersisted({ state, meta }: Query): boolean {
  return (
    state.data !== undefined &&
    meta?.isPersisted !== false &&
    getErrorCode(state.error) !== 'access_denied'
  );
}

/** Keeps the most recently fetched queries that fit MAX_CACHE_LENGTH. */
function serializeRecentQueries(client: PersistedClient): string {
  let remainingLength = MAX_CACHE_LENGTH;
  const queries = client.clientState.queries
    .map((query) => ({
      ...query,
      state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
    }))
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (length > remainingLength) return false;
      remainingLength -= length;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}
