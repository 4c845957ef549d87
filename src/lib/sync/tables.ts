import type {
  Attendance,
  Club,
  Discipline,
  Event,
  GuardianLink,
  Mark,
  Member,
  PracticeNote,
  Season,
  StopwatchSession,
  VisibilityRule,
  WritableTable,
} from '@/api/schema';

import { memoizeByIdentity } from '../memoize';

export interface RowByTable {
  club: Club;
  seasons: Season;
  visibility: VisibilityRule;
  members: Member;
  guardianLinks: GuardianLink;
  disciplines: Discipline;
  events: Event;
  attendance: Attendance;
  marks: Mark;
  notes: PracticeNote;
  stopwatchSessions: StopwatchSession;
}

export type TableName = keyof RowByTable;
export type SyncedRow = RowByTable[TableName];

/** The rows of one table by event id. Rows without an event are under NO_EVENT. */
export type Partitions<Row> = ReadonlyMap<string, Row[]>;

/** Immutable: an update replaces only the tables, partitions and rows that it changes. */
export type SyncedTables = { readonly [Table in TableName]: Partitions<RowByTable[Table]> };

export const NO_EVENT = 'none';

export const EMPTY_TABLES: SyncedTables = {
  club: new Map(),
  seasons: new Map(),
  visibility: new Map(),
  members: new Map(),
  guardianLinks: new Map(),
  disciplines: new Map(),
  events: new Map(),
  attendance: new Map(),
  marks: new Map(),
  notes: new Map(),
  stopwatchSessions: new Map(),
};

export const TABLE_NAMES = Object.keys(EMPTY_TABLES) as TableName[];

const NO_ROWS: never[] = [];

export function getPartitionKey(row: object): string {
  return (row as { eventId?: string }).eventId ?? NO_EVENT;
}

/** Identifies a row within `table`. Two phones may create one row under different ids. */
export function getRowKey(table: TableName, row: object): string {
  switch (table) {
    case 'visibility':
      return (row as VisibilityRule).resource;
    case 'attendance':
      return `${getPartitionKey(row)}:${(row as Attendance).athleteId}`;
    case 'notes':
      return `${getPartitionKey(row)}:${(row as PracticeNote).authorId}`;
    default:
      return (row as { id: string }).id;
  }
}

export function getPartitionRows<Row>(partitions: Partitions<Row>, partitionKey: string): Row[] {
  return partitions.get(partitionKey) ?? NO_ROWS;
}

const flattenPartitions = memoizeByIdentity((partitions: Partitions<unknown>) =>
  [...partitions.values()].flat(),
);

/** Returns the same array for the same `partitions`. */
export function getAllRows<Row>(partitions: Partitions<Row>): Row[] {
  return flattenPartitions(partitions) as Row[];
}

const indexPartitions = memoizeByIdentity(
  (partitions: Partitions<{ id: string }>) =>
    new Map(getAllRows(partitions).map((row) => [row.id, row])),
);

/** Returns the same map for the same `partitions`. */
export function getRowsById<Row extends { id: string }>(
  partitions: Partitions<Row>,
): ReadonlyMap<string, Row> {
  return indexPartitions(partitions) as Map<string, Row>;
}

/** Returns the row of `table` that has the key of `row`. */
export function findRow<Table extends WritableTable>(
  tables: SyncedTables,
  table: Table,
  row: { id: string },
): RowByTable[Table] | undefined {
  const partitions: Partitions<RowByTable[Table]> = tables[table];
  const rowKey = getRowKey(table, row);
  if (rowKey === row.id) return getRowsById(partitions).get(row.id);
  return getPartitionRows(partitions, getPartitionKey(row)).find(
    (candidate) => getRowKey(table, candidate) === rowKey,
  );
}
