import type { RunExclusive } from '@/lib/mutex';
import { selectBatches } from '@/lib/sync/batches';
import { coalesceChanges } from '@/lib/sync/changes';
import type { PendingChange } from '@/lib/sync/types';
import type { ChangeRepository } from '@/repositories/ChangeRepository';

interface ChangeQueueOptions {
  repository: ChangeRepository;
  runStorageTask: RunExclusive;
  /** Frees storage. It is called inside a storage task. */
  evictCache: () => Promise<void>;
  onChange: () => void;
  maxBatchChangeCount?: number;
}

/** The pending and failed changes of one user, in memory and in storage. */
export class ChangeQueue {
  /** Includes the changes whose storage write is in progress. */
  pendingChanges: PendingChange[] = [];
  failedChanges: PendingChange[] = [];
  nextSequence = 1;
  private storedChanges: PendingChange[] = [];
  private readonly unstoredWrites = new Set<PendingChange[]>();

  constructor(private readonly options: ChangeQueueOptions) {}

  async load(storageKeys: readonly string[]): Promise<void> {
    this.storedChanges = await this.options.repository.readChanges(storageKeys);
    this.nextSequence = (this.storedChanges.at(-1)?.sequence ?? 0) + 1;
    this.publishChanges();
  }

  /** Lists `changes` as pending at once. If they cannot be stored, removes them and rejects. */
  async addChanges(changes: PendingChange[]): Promise<void> {
    this.nextSequence += changes.length;
    this.unstoredWrites.add(changes);
    this.publishChanges();
    try {
      await this.options.runStorageTask(async () => {
        await this.storeChanges(coalesceChanges(this.storedChanges, changes));
        this.unstoredWrites.delete(changes);
      });
    } finally {
      this.unstoredWrites.delete(changes);
      this.publishChanges();
    }
  }

  /** Returns the next stored changes below `sequenceLimit`, and counts an attempt for each. */
  takeBatches(sequenceLimit: number): Promise<PendingChange[][]> {
    return this.options.runStorageTask(async () => {
      const batches = selectBatches(
        this.storedChanges.filter(
          (change) => !change.failureCode && change.sequence < sequenceLimit,
        ),
        this.options.maxBatchChangeCount,
      );
      this.mergeChanges(
        batches.flat().map((change) => ({ ...change, attempts: change.attempts + 1 })),
      );
      return batches;
    });
  }

  async removeChanges(clientIds: string[]): Promise<void> {
    if (clientIds.length === 0) return;
    const removedIds = new Set(clientIds);
    await this.options.runStorageTask(async () => {
      await this.options.repository.removeChanges(
        this.storedChanges.filter((change) => removedIds.has(change.clientId)),
      );
      this.storedChanges = this.storedChanges.filter((change) => !removedIds.has(change.clientId));
      this.publishChanges();
    });
  }

  /** `failureCodes` is keyed by clientId. An undefined code makes a failed change pending again. */
  async setFailureCodes(failureCodes: Map<string, string | undefined>): Promise<void> {
    if (failureCodes.size === 0) return;
    await this.options.runStorageTask(async () => {
      await this.storeChanges(
        this.storedChanges
          .filter((change) => failureCodes.has(change.clientId))
          .map((change) => ({ ...change, failureCode: failureCodes.get(change.clientId) })),
      );
      this.publishChanges();
    });
  }

  private async storeChanges(changes: PendingChange[]): Promise<void> {
    const { repository, evictCache } = this.options;
    try {
      await repository.writeChanges(changes).catch(async () => {
        await evictCache();
        await repository.writeChanges(changes);
      });
    } catch (error) {
      await this.rollBack(changes);
      throw error;
    }
    this.mergeChanges(changes);
  }

  /** On iOS, a write of several keys that fails may have stored some of them. */
  private async rollBack(changes: PendingChange[]): Promise<void> {
    const storedBySequence = new Map(this.storedChanges.map((change) => [change.sequence, change]));
    await this.options.repository.removeChanges(
      changes.filter(({ sequence }) => !storedBySequence.has(sequence)),
    );
    await this.options.repository.writeChanges(
      changes.flatMap(({ sequence }) => storedBySequence.get(sequence) ?? []),
    );
  }

  private mergeChanges(changes: PendingChange[]): void {
    // A Map keeps the position of a replaced key, and a new sequence exceeds all stored ones.
    const changesBySequence = new Map(
      [...this.storedChanges, ...changes].map((change) => [change.sequence, change]),
    );
    this.storedChanges = [...changesBySequence.values()];
  }

  private publishChanges(): void {
    const changes = this.storedChanges.concat(...this.unstoredWrites);
    this.pendingChanges = changes.filter((change) => !change.failureCode);
    this.failedChanges = changes.filter((change) => change.failureCode);
    this.options.onChange();
  }
}
