import type { WritableTable } from '@/api/schema';

import { groupBy } from '../groupBy';
import { updatePartitions } from './applyRows';
import { getChangeRowKey, isBulkFill } from './changes';
import { findRow, type Partitions, type SyncedRow, type SyncedTables, TABLE_NAMES } from './tables';
import type { PendingChange, WritableRow } from './types';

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
  for (const rowChanges of groupBy(changes, getChangeRowKey).values()) {
    const pulledRow = rowChanges[0] && findRow(pulledTables, table, rowChanges[0].payload);
    const row = rowChanges.reduce(applyChange, pulledRow);
    if (row) rows.push(row);
    else if (pulledRow) deletedIds.push(pulledRow.id);
  }
  return updatePartitions(table, pulledTables[table], rows, deletedIds);
}

/** Follows those conflict rules of the server that do not depend on `changedAt`. */
function applyChange(row: WritableRow | undefined, change: PendingChange): WritableRow | undefined {
  if (change.table === 'events') return change.op === 'insert' && row ? row : change.payload;
  if (row && isBulkFill(change.payload) && !isBulkFill(row)) return row;
  return change.op === 'delete' ? undefined : change.payload;
}
