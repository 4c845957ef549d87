import { delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

import type { KeyValueStore } from '@/platform/types';

/** AsyncStorage uses localStorage in a browser, which is too small for a large club. */
export const indexedDbKeyValueStore: KeyValueStore = {
  getItem: async (key) => (await get<string>(key)) ?? null,
  getItems: async (itemKeys) =>
    (await getMany<string | undefined>(itemKeys)).map((value) => value ?? null),
  setItem: (key, value) => set(key, value),
  setItems: (pairs) => setMany(pairs),
  removeItems: (itemKeys) => delMany(itemKeys),
  listKeys: () => keys<string>(),
};
