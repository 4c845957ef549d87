import { startTransition, useEffect, useState } from 'react';

import type { SyncState } from '@/lib/sync/types';
import { useSyncStore } from '@/stores/syncStore';

/**
 * Selects from the sync state at low priority, so that a summary does not delay the frame that shows
 * a tap. `selectValue` must be a stable function.
 */
export function useDeferredSyncState<Value>(selectValue: (state: SyncState) => Value): Value {
  const [value, setValue] = useState(() => selectValue(useSyncStore.getState()));
  useEffect(() => {
    const updateValue = (state: SyncState): void =>
      startTransition(() => setValue(selectValue(state)));
    updateValue(useSyncStore.getState());
    return useSyncStore.subscribe(updateValue);
  }, [selectValue]);
  return value;
}
