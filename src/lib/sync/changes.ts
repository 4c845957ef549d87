import type { SyncChange, WritableTable } from '@/api/schema';

import { findRow, getPartitionKey, getRowKey, type SyncedTables } from './tables';
import type { PendingChange, WritableRow } from './types';

export interface RowEdits {
  table: WritableTable;
  rows: { id: string }[];
  isDelete: boolean;
}

export interface EditContext {
  pulledTables: SyncedTables;
  pendingChanges: PendingChange[];
  serverNowMs: number;
  firstSequence: number;
  createId: () => string;
}

export function getChangeRowKey({
  table,
  payload,
}: {
  table: WritableTable;
  payload: object;
}): string {
  return `${table}:${getRowKey(table, payload)}`;
}

export function isBulkFill(row: WritableRow): boolean {
  return 'isBulkFill' in row && row.isBulkFill;
}

export function getLastChangesByRow(changes: PendingChange[]): Map<string, PendingChange> {
  return new Map(changes.map((change) => [getChangeRowKey(change), change]));
}

/** Each `changedAt` is at least 1 ms after every version of its row that the phone holds. */
export function createChanges(
  { table, rows, isDelete }: RowEdits,
  context: EditContext,
): PendingChange[] {
  const lastChanges = getLastChangesByRow(context.pendingChanges);
  return rows.map((row, index) => {
    const rowKey = getChangeRowKey({ table, payload: row });
    const lastChange = lastChanges.get(rowKey);
    const pulledRow = findRow(context.pulledTables, table, row);
    const earliestTimesMs = [lastChange, pulledRow].map((version) =>
      version ? Date.parse(version.changedAt) + 1 : 0,
    );
    const changedAt = new Date(Math.max(context.serverNowMs, ...earliestTimesMs)).toISOString();
    const isExisting = lastChange
      ? lastChange.op !== 'delete' || table === 'events'
      : pulledRow !== undefined;
    const saveOperation = isExisting ? 'update' : 'insert';
    const change = {
      clientId: context.createId(),
      table,
      op: isDelete ? 'delete' : saveOperation,
      payload: {
        ...row,
        ...(isDelete && table === 'events' && { isHidden: true }),
        id: (pulledRow ?? lastChange?.payload ?? row).id,
        changedAt,
      },
      changedAt,
      sequence: context.firstSequence + index,
      attempts: 0,
    } as PendingChange;
    lastChanges.set(rowKey, change);
    return change;
  });
}

/** Returns `newChanges`, of which each that replaces a change in `queue` has that change's sequence. */
export function coalesceChanges(
  queue: PendingChange[],
  newChanges: PendingChange[],
): PendingChange[] {
  const lastChanges = getLastChangesByRow(queue);
  return newChanges.map((change) => {
    const previous = lastChanges.get(getChangeRowKey(change));
    if (!previous || !canReplace(previous, change)) return change;
    const op = previous.op === 'insert' && change.op === 'update' ? 'insert' : change.op;
    return { ...change, op, sequence: previous.sequence };
  });
}

function canReplace(previous: PendingChange, change: PendingChange): boolean {
  if (previous.attempts > 0 || previous.failureCode) return false;
  // The server ignores the insert of an event that exists, and would ignore the edit with it.
  if (previous.table === 'events' && previous.op === 'insert') return false;
  // The server may ignore a bulk fill, so it cannot stand in for a tap or a tap's delete.
  if (isBulkFill(change.payload) && !isBulkFill(previous.payload)) return false;
  // The insert of the row's new event may come after `previous` in the queue.
  return getPartitionKey(previous.payload) === getPartitionKey(change.payload);
}

export function toSyncChange({
  clientId,
  table,
  op,
  payload,
  changedAt,
}: PendingChange): SyncChange {
  return { clientId, table, op, payload, changedAt };
}
