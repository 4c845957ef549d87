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

const NO_ROWS: never[] = [];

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
