import { groupBy } from '@/lib/groupBy';
import { INITIAL_SERVER_CLOCK, type ServerClock } from '@/lib/sync/serverClock';
import {
  getRowKey,
  NO_EVENT,
  type SyncedRow,
  type SyncedTables,
  TABLE_NAMES,
  type TableName,
} from '@/lib/sync/tables';
import type { KeyValueStore } from '@/platform/types';

import { getCacheKey, type StorageOwner } from './sessionStorageKeys';

// Android cannot read a value above 2 MB, and one UTF-16 unit takes up to 3 bytes there.
const MAX_CHUNK_LENGTH = 600_000;
// Bounds the JSON work between two storage calls, during which no tap is handled.
const PARTITIONS_PER_CALL = 16;

export interface SyncMetadata extends ServerClock {
  lastSyncedAtMs: number | null;
}

interface StoredPartition {
  table: TableName;
  partitionKey: string;
  chunkKeys: string[];
  /** The stored rows, or undefined before they are read and while they are being written. */
  rows?: SyncedRow[];
}

/** Stores the pulled rows under `rows:<table>:<event id>:<chunk index>`, and their cursor. */
export class RowCacheRepository {
  /** After `evict`, neither the cursor nor any event's records are written again. */
  isEvicted = false;
  private hasUnreadableRows = false;
  private readonly partitions = new Map<string, StoredPartition>();

  constructor(
    private readonly storage: KeyValueStore,
    private readonly owner: StorageOwner,
  ) {}

  /** `storageKeys` lists every key of the storage. */
  async open(storageKeys: readonly string[]): Promise<SyncMetadata> {
    const keyPrefix = this.getKey('rows:');
    for (const key of storageKeys.filter((storageKey) => storageKey.startsWith(keyPrefix))) {
      const [table, partitionKey] = key.slice(keyPrefix.length).split(':') as [TableName, string];
      this.getPartition(table, partitionKey).chunkKeys.push(key);
    }
    const text = await this.storage.getItem(this.getKey('syncMetadata'));
    return text
      ? (JSON.parse(text) as SyncMetadata)
      : { ...INITIAL_SERVER_CLOCK, lastSyncedAtMs: null };
  }

  /** Returns `tables` plus the unread partitions whose key `isIncluded` accepts. */
  async readRows(
    tables: SyncedTables,
    isIncluded: (partitionKey: string) => boolean,
  ): Promise<SyncedTables> {
    const unread = [...this.partitions.values()].filter(
      ({ rows, partitionKey }) => !rows && isIncluded(partitionKey),
    );
    for (const slice of splitIntoSlices(unread))
      await Promise.all(slice.map((partition) => this.readPartition(partition)));

    let result = tables;
    for (const [table, partitions] of groupBy(unread, (partition) => partition.table)) {
      const rowsByPartition = new Map<string, SyncedRow[]>(tables[table]);
      for (const { partitionKey, rows } of partitions) {
        if (rows?.length) rowsByPartition.set(partitionKey, rows);
      }
      result = { ...result, [table]: rowsByPartition };
    }
    return result;
  }

  /** Call it after all rows are read. Returns undefined if they are incomplete. */
  async readCursor(): Promise<string | undefined> {
    if (this.hasUnreadableRows) await this.removeCursor();
    return (await this.storage.getItem(this.getKey('cursor'))) ?? undefined;
  }

  removeCursor(): Promise<void> {
    return this.storage.removeItems([this.getKey('cursor')]);
  }

  /** Writes the partitions that differ from the stored ones, and `cursor` last. */
  async writeRows(
    tables: SyncedTables,
    cursor: string | undefined,
    metadata: SyncMetadata,
  ): Promise<void> {
    for (const table of TABLE_NAMES) {
      for (const partitionKey of tables[table].keys()) this.getPartition(table, partitionKey);
    }
    const outdated = [...this.partitions.values()].filter(
      ({ table, partitionKey, chunkKeys, rows }) => {
        if (this.isEvicted && partitionKey !== NO_EVENT) return false;
        const currentRows = tables[table].get(partitionKey);
        return currentRows ? currentRows !== rows : chunkKeys.length > 0;
      },
    );
    // The time of a tombstone must be stored before its row disappears.
    await this.storage.setItem(this.getKey('syncMetadata'), JSON.stringify(metadata));
    for (const slice of splitIntoSlices(outdated)) await this.writePartitions(slice, tables);
    if (cursor && !this.isEvicted) await this.storage.setItem(this.getKey('cursor'), cursor);
  }

  /** Frees storage: removes the cursor, then every cache of the owner except the roster's. */
  async evict(): Promise<void> {
    await this.removeCursor();
    this.isEvicted = true;
    const evictedKeys = (await this.storage.listKeys()).filter(
      (key) =>
        key.startsWith(this.getKey('')) &&
        key !== this.getKey('syncMetadata') &&
        !key.includes(`:${NO_EVENT}:`),
    );
    await this.storage.removeItems(evictedKeys);
  }

  private async readPartition(partition: StoredPartition): Promise<void> {
    try {
      const texts = await this.storage.getItems(partition.chunkKeys);
      const rows = texts.flatMap((text) => JSON.parse(text ?? '[]') as SyncedRow[]);
      // An interrupted write can leave one row in two chunks.
      partition.rows =
        texts.length > 1
          ? [...new Map(rows.map((row) => [getRowKey(partition.table, row), row])).values()]
          : rows;
    } catch {
      // Without a cursor, the next pull fetches every row again.
      this.hasUnreadableRows = true;
    }
  }

  private async writePartitions(
    partitions: StoredPartition[],
    tables: SyncedTables,
  ): Promise<void> {
    const updates = partitions.map((partition) => {
      const { table, partitionKey } = partition;
      const rows = tables[table].get(partitionKey);
      const chunks = (rows ? serializeRows(rows) : []).map((text, index): [string, string] => [
        this.getKey(`rows:${table}:${partitionKey}:${index}`),
        text,
      ]);
      const chunkKeys = chunks.map(([key]) => key);
      const staleKeys = partition.chunkKeys.filter((key) => !chunkKeys.includes(key));
      Object.assign(partition, { chunkKeys: [...chunkKeys, ...staleKeys], rows: undefined });
      return { partition, rows, chunks, chunkKeys, staleKeys };
    });
    // Rows shift between chunks, so an interrupted write could lose one that no later pull repeats.
    if (partitions.some(({ chunkKeys }) => chunkKeys.length > 1)) await this.removeCursor();
    await this.storage.removeItems(updates.flatMap(({ staleKeys }) => staleKeys));
    await this.storage.setItems(updates.flatMap(({ chunks }) => chunks));
    for (const { partition, chunkKeys, rows } of updates)
      Object.assign(partition, { chunkKeys, rows });
  }

  private getPartition(table: TableName, partitionKey: string): StoredPartition {
    const name = `${table}:${partitionKey}`;
    const partition = this.partitions.get(name) ?? { table, partitionKey, chunkKeys: [] };
    this.partitions.set(name, partition);
    return partition;
  }

  private getKey(name: string): string {
    return getCacheKey(this.owner, name);
  }
}

/** Returns JSON arrays that together hold `rows`. */
function serializeRows(rows: SyncedRow[]): string[] {
  const text = JSON.stringify(rows);
  if (text.length <= MAX_CHUNK_LENGTH || rows.length === 1) return [text];
  const middleIndex = Math.ceil(rows.length / 2);
  return [...serializeRows(rows.slice(0, middleIndex)), ...serializeRows(rows.slice(middleIndex))];
}

function splitIntoSlices(partitions: StoredPartition[]): StoredPartition[][] {
  return Array.from({ length: Math.ceil(partitions.length / PARTITIONS_PER_CALL) }, (_, index) =>
    partitions.slice(index * PARTITIONS_PER_CALL, (index + 1) * PARTITIONS_PER_CALL),
  );
}
