import type { AnnotationChange } from '@/lib/film/clips';

import { readJson, writeJson } from './jsonStorage';
import { getDurableKey, type StorageOwner } from './sessionStorageKeys';

const KEY_NAME = 'annotationChanges';

export async function readAnnotationChanges(owner: StorageOwner): Promise<AnnotationChange[]> {
  return (await readJson<AnnotationChange[]>(getDurableKey(owner, KEY_NAME))) ?? [];
}

export function writeAnnotationChanges(
  owner: StorageOwner,
  changes: AnnotationChange[],
): Promise<void> {
  return writeJson(getDurableKey(owner, KEY_NAME), changes);
}
