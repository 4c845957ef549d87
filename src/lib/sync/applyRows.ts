import type { SyncPushResponse } from '@/api/schema';

import { groupBy } from '../groupBy';
import {
  getPartitionKey,
  getPartitionRows,
  getRowKey,
  type Partitions,
  type SyncedRow,
  type SyncedTables,
  TABLE_NAMES,
  type TableName,
} from './tables';

export type ServerRows = Pick<SyncPushResponse, 'rows' | 'tombstones'>;

/** An edit can move a row of these tables to another event. */
const MOVABLE_TABLES: TableName[] = ['marks', 'stopwatchSessions'];

export function applyServerRows(
  tables: SyncedTables,
  { rows, tombstones }: ServerRows,
): SyncedTables {
  let result = tables;
  for (const table of TABLE_NAMES) {
    const deletedIds = tombstones
      .filter((tombstone) => tombstone.table === table)
      .map(({ id }) => id);
    const partitions = updatePartitions(
      table,
      tables[table],
      [rows[table] ?? []].flat(),
      deletedIds,
    );
    if (partitions !== tables[table]) result = { ...result, [table]: partitions };
  }
  return result;
}

/** Removes `deletedIds`, then upserts `rows`. Returns `partitions` itself if nothing differs. */
export function updatePartitions(
  table: TableName,
  partitions: Partitions<SyncedRow>,
  rows: SyncedRow[],
  deletedIds: string[],
): Partitions<SyncedRow> {
  if (rows.length === 0 && deletedIds.length === 0) return partitions;
  const result = new Map(partitions);
  removeRows(result, deletedIds, MOVABLE_TABLES.includes(table) ? rows : []);
  upsertRows(result, table, rows);
  const isUnchanged =
    result.size === partitions.size &&
    [...result].every(
      ([partitionKey, partitionRows]) => partitions.get(partitionKey) === partitionRows,
    );
  return isUnchanged ? partitions : result;
}

/** Removes `deletedIds` everywhere, and each of `movedRows` from all partitions but its own. */
function removeRows(
  partitions: Map<string, SyncedRow[]>,
  deletedIds: string[],
  movedRows: SyncedRow[],
): void {
  const partitionKeysById = new Map<string, string | null>(deletedIds.map((id) => [id, null]));
  for (const row of movedRows) {
    if ('id' in row) partitionKeysById.set(row.id, getPartitionKey(row));
  }
  if (partitionKeysById.size === 0) return;

  for (const [partitionKey, rows] of partitions) {
    const keptRows = rows.filter((row) => {
      const expectedKey = 'id' in row ? partitionKeysById.get(row.id) : undefined;
      return expectedKey === undefined || expectedKey === partitionKey;
    });
    if (keptRows.length === 0) partitions.delete(partitionKey);
    else if (keptRows.length < rows.length) partitions.set(partitionKey, keptRows);
  }
}

function upsertRows(
  partitions: Map<string, SyncedRow[]>,
  table: TableName,
  rows: SyncedRow[],
): void {
  for (const [partitionKey, newRows] of groupBy(rows, getPartitionKey)) {
    const rowsByKey = new Map(
      getPartitionRows(partitions, partitionKey).map((row) => [getRowKey(table, row), row]),
    );
    let isChanged = false;
    for (const row of newRows) {
      const rowKey = getRowKey(table, row);
      const storedRow = rowsByKey.get(rowKey);
      // A pull can repeat the rows of the flush before it. Keeping them avoids a render and a write.
      if (storedRow && JSON.stringify(storedRow) === JSON.stringify(row)) continue;
      rowsByKey.set(rowKey, row);
      isChanged = true;
    }
    if (isChanged) partitions.set(partitionKey, [...rowsByKey.values()]);
  }
}
