import type { KeyValueStore } from '@/platform/types';

/** An in-memory store that can fill up or crash. As on iOS, a write of several keys is not atomic. */
export class FaultyStorage implements KeyValueStore {
  readonly entries = new Map<string, string>();
  /** A write that grows the total length of the values past it fails. */
  capacity = Infinity;
  /** After this many further keys are written or removed, every write fails. */
  writesUntilCrash = Infinity;
  usedLength = 0;

  get hasCrashed() {
    return this.writesUntilCrash < 0;
  }

  async getItem(key: string) {
    return this.entries.get(key) ?? null;
  }

  async getItems(keys: string[]) {
    return keys.map((key) => this.entries.get(key) ?? null);
  }

  async setItem(key: string, value: string) {
    this.writeEntry(key, value);
  }

  async setItems(pairs: [string, string][]) {
    for (const [key, value] of pairs) this.writeEntry(key, value);
  }

  async removeItems(keys: string[]) {
    for (const key of keys) this.writeEntry(key, undefined);
  }

  async listKeys() {
    return [...this.entries.keys()];
  }

  private writeEntry(key: string, value: string | undefined) {
    this.writesUntilCrash -= 1;
    if (this.hasCrashed) throw new Error('The process has crashed');
    const growth = (value?.length ?? 0) - (this.entries.get(key)?.length ?? 0);
    if (growth > 0 && this.usedLength + growth > this.capacity) throw new Error('The disk is full');
    this.usedLength += growth;
    if (value === undefined) this.entries.delete(key);
    else this.entries.set(key, value);
  }
}
