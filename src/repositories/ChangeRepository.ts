import type { PendingChange } from '@/lib/sync/types';
import type { KeyValueStore } from '@/platform/types';

import { getDurableKey, type StorageOwner } from './sessionStorageKeys';

/** Stores each pending change under its sequence number, so replacing one is a single write. */
export class ChangeRepository {
  private readonly keyPrefix: string;

  constructor(
    private readonly storage: KeyValueStore,
    owner: StorageOwner,
  ) {
    this.keyPrefix = getDurableKey(owner, 'change:');
  }

  /** `storageKeys` lists every key of the storage. */
  async readChanges(storageKeys: readonly string[]): Promise<PendingChange[]> {
    const texts = await this.storage.getItems(
      storageKeys.filter((key) => key.startsWith(this.keyPrefix)),
    );
    return texts
      .flatMap((text) => (text === null ? [] : [JSON.parse(text) as PendingChange]))
      .sort((a, b) => a.sequence - b.sequence);
  }

  writeChanges(changes: PendingChange[]): Promise<void> {
    return this.storage.setItems(
      changes.map((change) => [this.keyPrefix + change.sequence, JSON.stringify(change)]),
    );
  }

  removeChanges(changes: PendingChange[]): Promise<void> {
    return this.storage.removeItems(changes.map((change) => this.keyPrefix + change.sequence));
  }
}
