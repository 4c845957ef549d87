import { ApiError, CodedError } from '@/api/errors';
import type { SyncPushResponse, SyncResult, WritableTable } from '@/api/schema';
import type { SyncApi } from '@/api/sync';
import { isRetryableStatus } from '@/lib/backoff';
import { createMutex, type RunExclusive } from '@/lib/mutex';
import { createChanges, type RowEdits, toSyncChange } from '@/lib/sync/changes';
import { type Overlay, overlayChanges } from '@/lib/sync/overlay';
import { estimateServerNowMs, type TimedResponse, updateServerClock } from '@/lib/sync/serverClock';
import {
  INITIAL_SYNC_STATE,
  type PendingChange,
  type RowDraft,
  type SyncState,
} from '@/lib/sync/types';
import type { KeyValueStore } from '@/platform/types';
import { ChangeRepository } from '@/repositories/ChangeRepository';
import { RowCacheRepository } from '@/repositories/RowCacheRepository';
import type { StorageOwner } from '@/repositories/sessionStorageKeys';

import { ChangeQueue } from './ChangeQueue';
import { ServerReplica } from './ServerReplica';
import { type SyncRuntime, SyncScheduler } from './SyncScheduler';

export interface SyncEngineOptions {
  owner: StorageOwner;
  storage: KeyValueStore;
  api: SyncApi;
  runtime: SyncRuntime;
  onStateChange?: (state: SyncState) => void;
  /** Called when a pull takes away data that other caches may hold too. */
  onDataRevoked?: (deletedMemberIds: string[]) => Promise<void>;
  /** Defaults to the server's limit. */
  maxBatchChangeCount?: number;
}

/** Keeps one user's copy of one club in step with the server. */
export class SyncEngine {
  state = INITIAL_SYNC_STATE;
  private readonly cache: RowCacheRepository;
  private readonly queue: ChangeQueue;
  private readonly replica: ServerReplica;
  private readonly scheduler: SyncScheduler;
  private readonly runExclusive = createMutex();
  private overlay: Overlay | undefined;
  private isStopped = false;

  /** Resolves once the queue, the roster and today's records are read. It sends no request. */
  static async open(options: SyncEngineOptions): Promise<SyncEngine> {
    const engine = new SyncEngine(options);
    const storageKeys = await options.storage.listKeys();
    await Promise.all([
      engine.queue.load(storageKeys),
      engine.replica.loadLaunchRows(storageKeys, options.runtime.getNowMs()),
    ]);
    return engine;
  }

  private constructor(private readonly options: SyncEngineOptions) {
    const { storage, owner, runtime, maxBatchChangeCount } = options;
    const onChange = (): void => this.publishState();
    const runStorageTask: RunExclusive = (task) =>
      this.isStopped
        ? Promise.reject(new Error('The sync engine is stopped'))
        : this.runExclusive(task);
    this.cache = new RowCacheRepository(storage, owner);
    this.queue = new ChangeQueue({
      repository: new ChangeRepository(storage, owner),
      runStorageTask,
      evictCache: () => this.cache.evict(),
      onChange,
      maxBatchChangeCount,
    });
    this.replica = new ServerReplica({
      cache: this.cache,
      runStorageTask,
      onChange,
      eraseRevokedData: (deletedMemberIds) => this.eraseRevokedData(deletedMemberIds),
    });
    this.scheduler = new SyncScheduler(runtime, () => this.flushAndPull(), onChange);
  }

  saveRows<Table extends WritableTable>(table: Table, rows: RowDraft<Table>[]): Promise<void> {
    return this.editRows({ table, rows, isDelete: false });
  }

  deleteRows<Table extends WritableTable>(table: Table, rows: RowDraft<Table>[]): Promise<void> {
    return this.editRows({ table, rows, isDelete: true });
  }

  /** Resolves to the success of a flush and a pull that start after this call. */
  sync(): Promise<boolean> {
    return this.scheduler.requestSync();
  }

  async retryChanges(clientIds: string[]): Promise<void> {
    await this.queue.setFailureCodes(new Map(clientIds.map((clientId) => [clientId, undefined])));
    await this.sync();
  }

  discardChanges(clientIds: string[]): Promise<void> {
    return this.queue.removeChanges(clientIds);
  }

  /** Resolves after the storage writes that were already requested. No write follows them. */
  async stop(): Promise<void> {
    this.isStopped = true;
    this.scheduler.stop();
    await this.runExclusive(async () => undefined);
  }

  private async editRows(edits: RowEdits): Promise<void> {
    const { runtime } = this.options;
    const changes = createChanges(edits, {
      pulledTables: this.replica.tables,
      pendingChanges: this.queue.pendingChanges,
      serverNowMs: estimateServerNowMs(this.replica.metadata, runtime.getNowMs()),
      firstSequence: this.queue.nextSequence,
      createId: runtime.createId,
    });
    try {
      await this.queue.addChanges(changes);
    } catch (cause) {
      throw new CodedError(
        'save_failed',
        `Storing ${changes.length} changes of ${edits.table} failed`,
        { cause },
      );
    }
    this.scheduler.scheduleAfterWrite();
  }

  private async flushAndPull(): Promise<void> {
    const { api, runtime } = this.options;
    await this.replica.loadHistory();
    // Later writes schedule their own sync, so continuous typing cannot delay the pull.
    const sequenceLimit = this.queue.nextSequence;
    let isUpToDate = false;
    let batches = await this.queue.takeBatches(sequenceLimit);
    while (batches.length > 0) {
      isUpToDate = await this.flushBatches(batches);
      batches = await this.queue.takeBatches(sequenceLimit);
    }
    if (isUpToDate) return this.replica.storeSyncTime(runtime.getNowMs());
    await this.replica.pullRows(async (cursor) => {
      const page = await this.callServer(() => api.pullChanges(cursor));
      if (!page.hasMore) this.replica.metadata.lastSyncedAtMs = runtime.getNowMs();
      return page;
    });
  }

  /** Sends `batches` concurrently. Resolves to true if a pull would return nothing new. */
  private async flushBatches(batches: PendingChange[][]): Promise<boolean> {
    const responses: SyncPushResponse[] = [];
    const results: SyncResult[] = [];
    const errors: unknown[] = [];
    const sendBatch = async (batch: PendingChange[]): Promise<void> => {
      try {
        const response = await this.callServer(() =>
          this.options.api.pushChanges(batch.map(toSyncChange)),
        );
        responses.push(response);
        results.push(...response.results);
      } catch (error) {
        if (isBatchRejection(error)) results.push(...createRejections(batch, error));
        else errors.push(error);
      }
    };
    await Promise.all(batches.map(sendBatch));

    // The rows are stored before their changes leave the queue.
    const isUpToDate = responses.length > 0 && (await this.replica.applyRows(responses));
    const unsettledCount = await this.settleChanges(batches.flat(), results);
    if (unsettledCount > 0)
      throw errors[0] ?? new Error(`${unsettledCount} changes got no final result`);
    return isUpToDate;
  }

  /** Returns the number of `changes` that remain pending. */
  private async settleChanges(changes: PendingChange[], results: SyncResult[]): Promise<number> {
    const resultsById = new Map(results.map((result) => [result.clientId, result]));
    const finishedChanges: PendingChange[] = [];
    const failureCodes = new Map<string, string>();
    for (const change of changes) {
      const result = resultsById.get(change.clientId);
      if (!result || isRetryableStatus(result.status)) continue;
      if (result.status < 400 || result.code === 'athlete_deleted') finishedChanges.push(change);
      else failureCodes.set(change.clientId, result.code ?? 'unknown');
    }
    await this.queue.removeChanges(finishedChanges.map((change) => change.clientId));
    await this.queue.setFailureCodes(failureCodes);
    return changes.length - finishedChanges.length - failureCodes.size;
  }

  /** Sends a request, and updates the server's clock from its response. */
  private async callServer<Body extends TimedResponse>(
    sendRequest: () => Promise<Body>,
  ): Promise<Body> {
    if (this.isStopped) throw new Error('The sync engine is stopped');
    const { getNowMs } = this.options.runtime;
    const startMs = getNowMs();
    const body = await sendRequest();
    // A captive portal can answer 200 with JSON of its own.
    if (Number.isNaN(Date.parse(body.serverTime)))
      throw new CodedError('network', 'The response has no serverTime');
    const { metadata } = this.replica;
    Object.assign(metadata, updateServerClock(metadata, body, startMs, getNowMs()));
    return body;
  }

  private async eraseRevokedData(deletedMemberIds: string[]): Promise<void> {
    const revokedChanges = this.queue.failedChanges.filter(
      ({ payload }) => 'athleteId' in payload && deletedMemberIds.includes(payload.athleteId),
    );
    await this.queue.removeChanges(revokedChanges.map((change) => change.clientId));
    await this.options.onDataRevoked?.(deletedMemberIds);
  }

  private publishState(): void {
    const { pendingChanges, failedChanges } = this.queue;
    this.overlay = overlayChanges(this.replica.tables, pendingChanges, this.overlay);
    this.state = {
      ...this.scheduler.status,
      tables: this.overlay.tables,
      pendingChanges,
      failedChanges,
      loadedScope: this.replica.loadedScope,
      lastSyncedAtMs: this.replica.metadata.lastSyncedAtMs,
      isStorageFull: this.cache.isEvicted,
    };
    if (!this.isStopped) this.options.onStateChange?.(this.state);
  }
}

/** True if the server itself refused the whole request for good. A proxy's 4xx has no code. */
function isBatchRejection(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status !== 401 &&
    error.code !== 'unknown' &&
    !isRetryableStatus(error.status)
  );
}

function createRejections(batch: PendingChange[], { status, code }: ApiError): SyncResult[] {
  return batch.map(({ clientId }) => ({ clientId, status, code }));
}
