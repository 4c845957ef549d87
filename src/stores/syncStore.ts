import { create } from 'zustand';

import { INITIAL_SYNC_STATE, type SyncState } from '@/lib/sync/types';

/** The state that the active session's sync engine publishes. */
export const useSyncStore = create<SyncState>(() => INITIAL_SYNC_STATE);
