import type { Watch } from '@/lib/stopwatch/watch';

import { readJson, writeJson } from './jsonStorage';
import { getDurableKey, type StorageOwner } from './sessionStorageKeys';

export async function readWatches(owner: StorageOwner): Promise<Watch[]> {
  return (await readJson<Watch[]>(getDurableKey(owner, 'watches'))) ?? [];
}

export function writeWatches(owner: StorageOwner, watches: Watch[]): Promise<void> {
  return writeJson(getDurableKey(owner, 'watches'), watches);
}
