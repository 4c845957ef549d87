import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { memoizeByIdentity } from '@/lib/memoize';
import type { LoadedScope, PendingChange, SyncState } from '@/lib/sync/types';
import { useAuthStore } from '@/stores/authStore';
import { useSyncStore } from '@/stores/syncStore';

export type RequiredScope = Exclude<LoadedScope, 'none'>;

const collectRowIds = memoizeByIdentity(
  (changes: PendingChange[]): ReadonlySet<string> =>
    new Set(changes.map((change) => change.payload.id)),
);

/** True while the row has a change that the server has not acknowledged. */
export function useIsRowPending(rowId: string | undefined): boolean {
  return useSyncStore((state) => collectRowIds(state.pendingChanges).has(rowId ?? ''));
}

/** Several pending changes of one row count once. */
export function selectPendingCount(state: SyncState): number {
  return collectRowIds(state.pendingChanges).size;
}

/** Counts rows of the synced tables only. useUnsentCounts covers every queue. */
export function usePendingCount(): number {
  return useSyncStore(selectPendingCount);
}

/** `failed` means that the phone lacks the rows of `scope` and the last pull failed. */
export function useLoadStatus(scope: RequiredScope = 'all'): 'loading' | 'failed' | 'ready' {
  return useSyncStore(({ loadedScope, syncError }) => {
    if (loadedScope === 'all' || loadedScope === scope) return 'ready';
    return syncError ? 'failed' : 'loading';
  });
}

/** Code outside React reads and subscribes to TanStack Query's `onlineManager` directly. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

/** `unreliable` means that the phone has a connection and the last sync failed. */
export function useConnectionState(): 'online' | 'unreliable' | 'offline' | 'expired' {
  const isOnline = useIsOnline();
  const isSessionExpired = useAuthStore((state) => state.isSessionExpired);
  const hasSyncFailed = useSyncStore((state) => state.syncError !== null);
  if (!isOnline) return 'offline';
  if (isSessionExpired) return 'expired';
  return hasSyncFailed ? 'unreliable' : 'online';
}
