import type { WritableTable } from '@/api/schema';

import { groupBy } from '../groupBy';
import { updatePartitions } from './applyRows';
import { getLastChangesByRow } from './changes';
import { findRow, type Partitions, type SyncedRow, type SyncedTables, TABLE_NAMES } from './tables';
import type { PendingChange } from './types';

export interface Overlay {
  pulledTables: SyncedTables;
  changes: PendingChange[];
  /** `pulledTables` with `changes` applied. */
  tables: SyncedTables;
}

/** Applies `changes` to `pulledTables`. A table whose inputs equal those of `previous` keeps its identity. */
export function overlayChanges(
  pulledTables: SyncedTables,
  changes: PendingChange[],
  previous?: Overlay,
): Overlay {
  let tables = pulledTables;
  for (const [table, tableChanges] of groupBy(changes, (change) => change.table)) {
    const previousChanges = previous?.changes.filter((change) => change.table === table) ?? [];
    const isUnchanged =
      previous?.pulledTables[table] === pulledTables[table] &&
      previousChanges.length === tableChanges.length &&
      tableChanges.every((change, index) => change.clientId === previousChanges[index]?.clientId);
    const partitions = isUnchanged
      ? previous.tables[table]
      : overlayTable(pulledTables, table, tableChanges);
    tables = { ...tables, [table]: partitions };
  }
  if (previous && TABLE_NAMES.every((table) => previous.tables[table] === tables[table]))
    tables = previous.tables;
  return { pulledTables, changes, tables };
}

function overlayTable(
  pulledTables: SyncedTables,
  table: WritableTable,
  changes: PendingChange[],
): Partitions<SyncedRow> {
  const rows: SyncedRow[] = [];
  const deletedIds: string[] = [];
  for (const change of getLastChangesByRow(changes).values()) {
    if (isSuperseded(change, pulledTables)) continue;
    if (change.op !== 'delete' || table === 'events') {
      rows.push(change.payload);
      continue;
    }
    const pulledRow = findRow(pulledTables, table, change.payload);
    if (pulledRow) deletedIds.push(pulledRow.id);
  }
  return updatePartitions(table, pulledTables[table], rows, deletedIds);
}

/** True if the server will keep the pulled row whatever the `changedAt` of `change` is. */
function isSuperseded(change: PendingChange, pulledTables: SyncedTables): boolean {
  if (change.table === 'events')
    return change.op === 'insert' && findRow(pulledTables, 'events', change.payload) !== undefined;
  if (change.table !== 'attendance' || !change.payload.isBulkFill) return false;
  return findRow(pulledTables, 'attendance', change.payload)?.isBulkFill === false;
}
