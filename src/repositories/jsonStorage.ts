import { getPlatformServices } from '@/platform/platformServices';

/** Starts every storage key. A change to a stored shape needs a new version and a migration. */
export const STORAGE_FORMAT_VERSION = 'v1';

export async function readJson<Value>(key: string): Promise<Value | null> {
  const text = await getPlatformServices().keyValueStore.getItem(key);
  return text === null ? null : (JSON.parse(text) as Value);
}

export function writeJson(key: string, value: unknown): Promise<void> {
  return getPlatformServices().keyValueStore.setItem(key, JSON.stringify(value));
}
