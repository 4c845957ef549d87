import { randomUUID } from 'node:crypto';

import type { SyncApi } from '@/api/sync';
import { getAllRows, type Partitions, type RowByTable, type TableName } from '@/lib/sync/tables';
import type { StorageOwner } from '@/repositories/sessionStorageKeys';
import { SyncEngine } from '@/services/sync/SyncEngine';

import { FaultyStorage } from './FaultyStorage';

/** Runs a sync engine on in-memory storage. Its timers are recorded and never fire by themselves. */
export class EngineHost {
  engine!: SyncEngine;
  readonly storage = new FaultyStorage();
  clockSkewMs = 0;
  /** Takes effect at the next launch. */
  maxBatchChangeCount: number | undefined;
  timer: { callback: () => void; delayMs: number } | undefined;
  revocationCount = 0;

  constructor(
    private readonly owner: StorageOwner,
    private readonly createApi: () => SyncApi,
  ) {}

  /** Replaces the engine with one that has only what is in storage. */
  async launchEngine() {
    await this.engine?.stop();
    this.storage.writesUntilCrash = Infinity;
    this.engine = await SyncEngine.open({
      owner: this.owner,
      storage: this.storage,
      api: this.createApi(),
      runtime: {
        getNowMs: () => Date.now() + this.clockSkewMs,
        getRandom: () => 0,
        createId: randomUUID,
        startTimer: (callback, delayMs) => {
          this.timer = { callback, delayMs };
          return () => (this.timer = undefined);
        },
      },
      maxBatchChangeCount: this.maxBatchChangeCount,
      onDataRevoked: async () => void (this.revocationCount += 1),
    });
    return this;
  }

  /** Throws the error of a failed sync. */
  async syncOrThrow() {
    if (!(await this.engine.sync())) throw this.engine.state.syncError;
    return this;
  }

  getRows<Table extends TableName>(table: Table) {
    return getAllRows(this.engine.state.tables[table] as Partitions<RowByTable[Table]>);
  }
}
