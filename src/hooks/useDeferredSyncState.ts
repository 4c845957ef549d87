import { useSyncExternalStore } from 'react';

import type { SyncState } from '@/lib/sync/types';
import { useSyncStore } from '@/stores/syncStore';

const RENDER_DELAY_MS = 100;

function subscribeWithDelay(onChange: () => void): () => void {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = useSyncStore.subscribe(() => {
    timeoutId ??= setTimeout(() => {
      timeoutId = undefined;
      onChange();
    }, RENDER_DELAY_MS);
  });
  return () => {
    unsubscribe();
    clearTimeout(timeoutId);
  };
}

/**
 * Selects from the sync state, and renders a change up to RENDER_DELAY_MS later. Totals and covered
 * screens use it to stay out of the frame that shows a roll-call tap, which a transition does not ensure.
 */
export function useDeferredSyncState<Value>(selectValue: (state: SyncState) => Value): Value {
  return useSyncExternalStore(subscribeWithDelay, () => selectValue(useSyncStore.getState()));
}
