import type { ChangeOperation, WritableTable } from '@/api/schema';

import { EMPTY_TABLES, type RowByTable, type SyncedTables } from './tables';

export type WritableRow = RowByTable[WritableTable];

/** A whole row to save. The sync engine sets `changedAt`. */
export type RowDraft<Table extends WritableTable> = Omit<RowByTable[Table], 'changedAt'>;

export type PendingChange = {
  [Table in WritableTable]: {
    clientId: string;
    table: Table;
    op: ChangeOperation;
    payload: RowByTable[Table];
    changedAt: string;
    /** Orders the queue. */
    sequence: number;
    /** The number of requests that have included the change since launch. */
    attempts: number;
    /** The code of the server's 4xx. A failed change is neither shown nor sent. */
    failureCode?: string;
  };
}[WritableTable];

/** `today`: the roster, the schedule and the records of today's events. `all`: every record. */
export type LoadedScope = 'none' | 'today' | 'all';

export interface SyncState {
  /** The pulled rows with `pendingChanges` applied. */
  tables: SyncedTables;
  pendingChanges: PendingChange[];
  failedChanges: PendingChange[];
  loadedScope: LoadedScope;
  isSyncing: boolean;
  /** The failure of the last sync, or null after a success. */
  syncError: unknown;
  lastSyncedAtMs: number | null;
  nextRetryAtMs: number | null;
  /** A storage write failed, so the pulled records are held in memory only. */
  isStorageFull: boolean;
}

export const INITIAL_SYNC_STATE: SyncState = {
  tables: EMPTY_TABLES,
  pendingChanges: [],
  failedChanges: [],
  loadedScope: 'none',
  isSyncing: false,
  syncError: null,
  lastSyncedAtMs: null,
  nextRetryAtMs: null,
  isStorageFull: false,
};
