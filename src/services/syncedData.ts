import { CodedError } from '@/api/errors';
import type { WritableTable } from '@/api/schema';
import type { RowDraft } from '@/lib/sync/types';

import { getActiveEngine } from './sync/engines';
import type { SyncEngine } from './sync/SyncEngine';

function requireEngine(): SyncEngine {
  const engine = getActiveEngine();
  if (!engine) throw new CodedError('save_failed', 'No session is active');
  return engine;
}

/**
 * Inserts or updates whole rows. The synced hooks show them at once, and the promise resolves once
 * they are stored on the phone. Otherwise it reverts all of them and rejects with `save_failed`.
 */
export async function saveRows<Table extends WritableTable>(
  table: Table,
  drafts: RowDraft<Table>[],
): Promise<void> {
  await requireEngine().saveRows(table, drafts);
}

export function saveRow<Table extends WritableTable>(
  table: Table,
  draft: RowDraft<Table>,
): Promise<void> {
  return saveRows(table, [draft]);
}

/** Behaves as saveRows does. Deleting an event only sets its `isHidden`. */
export async function deleteRows<Table extends WritableTable>(
  table: Table,
  rows: RowDraft<Table>[],
): Promise<void> {
  await requireEngine().deleteRows(table, rows);
}

export function deleteRow<Table extends WritableTable>(
  table: Table,
  row: RowDraft<Table>,
): Promise<void> {
  return deleteRows(table, [row]);
}

/** Runs a flush and a pull that start after this call. Resolves to false if either fails. */
export async function syncNow(): Promise<boolean> {
  return (await getActiveEngine()?.sync()) ?? false;
}

export async function retryFailedChanges(clientIds: string[]): Promise<void> {
  await requireEngine().retryChanges(clientIds);
}

export async function discardFailedChanges(clientIds: string[]): Promise<void> {
  await requireEngine().discardChanges(clientIds);
}
