import type { SyncPullResponse, SyncPushResponse } from '@/api/schema';
import type { RunExclusive } from '@/lib/mutex';
import { applyServerRows } from '@/lib/sync/applyRows';
import { INITIAL_SERVER_CLOCK } from '@/lib/sync/serverClock';
import { EMPTY_TABLES, getAllRows, NO_EVENT, type SyncedTables } from '@/lib/sync/tables';
import type { LoadedScope } from '@/lib/sync/types';
import type { RowCacheRepository, SyncMetadata } from '@/repositories/RowCacheRepository';

// Covers the club's current date in any time zone, without the cost of Intl at launch.
const LAUNCH_EVENT_WINDOW_MS = 25 * 60 * 60 * 1000;

interface ServerReplicaOptions {
  cache: RowCacheRepository;
  runStorageTask: RunExclusive;
  onChange: () => void;
  /** Erases other copies of data that a reset or a member's deletion took away. It precedes the new cursor. */
  eraseRevokedData: (deletedMemberIds: string[]) => Promise<void>;
}

interface PullProgress {
  tables: SyncedTables;
  cursor: string | undefined;
  isReset: boolean;
  deletedMemberIds: string[];
}

/** The phone's copy of the server's rows. */
export class ServerReplica {
  tables = EMPTY_TABLES;
  metadata: SyncMetadata = { ...INITIAL_SERVER_CLOCK, lastSyncedAtMs: null };
  cursor: string | undefined;
  private isHistoryLoaded = false;
  /** The pages of an interrupted pull, from which the next one resumes. */
  private pullProgress: PullProgress | undefined;

  constructor(private readonly options: ServerReplicaOptions) {}

  get loadedScope(): LoadedScope {
    if (this.tables.club.size === 0) return 'none';
    return this.isHistoryLoaded ? 'all' : 'today';
  }

  /** Reads the roster, the schedule and the records of the events near `nowMs`. */
  async loadLaunchRows(storageKeys: readonly string[], nowMs: number): Promise<void> {
    const { cache, onChange } = this.options;
    this.metadata = await cache.open(storageKeys);
    const rosterTables = await cache.readRows(
      EMPTY_TABLES,
      (partitionKey) => partitionKey === NO_EVENT,
    );
    const eventIds = getAllRows(rosterTables.events)
      .filter((event) => Math.abs(Date.parse(event.startsAt) - nowMs) <= LAUNCH_EVENT_WINDOW_MS)
      .map((event) => event.id);
    this.tables = await cache.readRows(rosterTables, (partitionKey) =>
      eventIds.includes(partitionKey),
    );
    onChange();
  }

  /** Reads the remaining rows. It must have resolved before `applyRows` or `pullRows` is called. */
  async loadHistory(): Promise<void> {
    if (this.isHistoryLoaded) return;
    this.tables = await this.options.cache.readRows(this.tables, () => true);
    this.cursor = await this.options.runStorageTask(() => this.options.cache.readCursor());
    this.isHistoryLoaded = true;
    this.options.onChange();
  }

  /**
   * Stores the rows that concurrent pushes returned, in the order of their cursors. Resolves to
   * false if anything else changed before or between those pushes, so that a pull must follow.
   */
  async applyRows(responses: SyncPushResponse[]): Promise<boolean> {
    this.pullProgress = undefined;
    const unapplied = new Set(responses);
    const findNext = (): SyncPushResponse | undefined =>
      [...unapplied].find(({ cursorBefore }) => cursorBefore === this.cursor);
    for (let response = findNext(); response; response = findNext()) {
      this.tables = applyServerRows(this.tables, response);
      this.cursor = response.cursorAfter;
      unapplied.delete(response);
    }
    this.tables = [...unapplied].reduce(applyServerRows, this.tables);
    await this.storeRows();
    return unapplied.size === 0;
  }

  storeSyncTime(syncedAtMs: number): Promise<void> {
    this.metadata.lastSyncedAtMs = syncedAtMs;
    return this.storeRows();
  }

  /** Publishes the pages together after the last one, so no screen shows half of a reset. */
  async pullRows(
    fetchPage: (cursor: string | undefined) => Promise<SyncPullResponse>,
  ): Promise<void> {
    let progress = this.pullProgress ?? {
      tables: this.tables,
      cursor: this.cursor,
      isReset: false,
      deletedMemberIds: [],
    };
    for (let hasMore = true; hasMore;) {
      const page = await fetchPage(progress.cursor);
      progress = addPage(progress, page);
      this.pullProgress = progress;
      hasMore = page.hasMore;
    }

    const isFirstPull = this.loadedScope === 'none';
    if ((progress.isReset && !isFirstPull) || progress.deletedMemberIds.length > 0)
      await this.options.eraseRevokedData(progress.deletedMemberIds);
    if (progress.isReset)
      await this.options.runStorageTask(() => this.options.cache.removeCursor());
    this.pullProgress = undefined;
    this.tables = progress.tables;
    this.cursor = progress.cursor;
    this.options.onChange();
    await this.storeRows();
  }

  private storeRows(): Promise<void> {
    const { cache, runStorageTask } = this.options;
    return runStorageTask(async () => {
      const writeRows = (): Promise<void> =>
        cache.writeRows(this.tables, this.cursor, this.metadata);
      try {
        await writeRows();
      } catch {
        await cache.evict();
        // The queue must drain even if the roster does not fit. `isEvicted` reports the failure.
        await Promise.allSettled([writeRows()]);
      }
    });
  }
}

function addPage(progress: PullProgress, page: SyncPullResponse): PullProgress {
  const isReset = page.reset || progress.cursor === undefined;
  const deletedMemberIds = page.tombstones
    .filter(({ table }) => table === 'members')
    .map(({ id }) => id);
  return {
    tables: applyServerRows(isReset ? EMPTY_TABLES : progress.tables, page),
    cursor: page.cursor,
    isReset: progress.isReset || isReset,
    deletedMemberIds: [...progress.deletedMemberIds, ...deletedMemberIds],
  };
}
