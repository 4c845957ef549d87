import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from './types';

// AsyncStorage rejects an empty list, so each batch method returns early for one.
export const asyncStorageKeyValueStore: KeyValueStore = {
  getItem: (key) => AsyncStorage.getItem(key),
  async getItems(keys) {
    if (keys.length === 0) return [];
    const valuesByKey = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => valuesByKey.get(key) ?? null);
  },
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  async setItems(pairs) {
    if (pairs.length > 0) await AsyncStorage.multiSet(pairs);
  },
  async removeItems(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
  listKeys: () => AsyncStorage.getAllKeys(),
};
