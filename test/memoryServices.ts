import type { MediaFiles } from '@/platform/mediaTypes';
import { setPlatformServices } from '@/platform/platformServices';
import type { KeyValueStore, PlatformServices, TokenStore } from '@/platform/types';

import { createFakePushGateway } from '../dev/fakePushGateway';

export function createMemoryKeyValueStore(entries = new Map<string, string>()): KeyValueStore {
  return {
    getItem: async (key) => entries.get(key) ?? null,
    getItems: async (keys) => keys.map((key) => entries.get(key) ?? null),
    setItem: async (key, value) => void entries.set(key, value),
    setItems: async (pairs) => pairs.forEach(([key, value]) => entries.set(key, value)),
    removeItems: async (keys) => keys.forEach((key) => entries.delete(key)),
    listKeys: async () => [...entries.keys()],
  };
}

function createMemoryTokenStore(): TokenStore {
  const tokens = new Map<string, string>();
  return {
    getToken: async (clubId) => tokens.get(clubId) ?? null,
    setToken: async (clubId, token) => void tokens.set(clubId, token),
    removeToken: async (clubId) => void tokens.delete(clubId),
  };
}

/** Its uploads get no response. `stagedFileNames` is the content of the staging directory. */
export function createMemoryMediaFiles(
  stagedFileNames = new Set<string>(),
  directoryUri = 'file:///uploads',
): MediaFiles {
  return {
    async stageFile(_sourceUri, fileName) {
      stagedFileNames.add(fileName);
      return `${directoryUri}/${fileName}`;
    },
    findStagedUri: async (fileName) =>
      stagedFileNames.has(fileName) ? `${directoryUri}/${fileName}` : null,
    deleteStagedFile: async (fileName) => void stagedFileNames.delete(fileName),
    uploadFile: () => Promise.reject(new Error('The network is unavailable')),
    resolveVideoSource: async (source) => source,
    extractVideoFrames: async () => [],
    clearDownloadCache: async () => undefined,
    clearPickerCache: async () => undefined,
  };
}

/** Installs empty in-memory storage. A test passes any other service that it needs. */
export function installMemoryServices(overrides: Partial<PlatformServices> = {}) {
  const services = {
    apiUrl: 'http://localhost',
    keyValueStore: createMemoryKeyValueStore(),
    tokenStore: createMemoryTokenStore(),
    mediaFiles: createMemoryMediaFiles(),
    fileSharer: { clearSharedFiles: async () => {} },
    pushGateway: createFakePushGateway(createMemoryKeyValueStore()),
    DateTimePicker: () => null,
    ...overrides,
  } as PlatformServices;
  setPlatformServices(services);
  return services;
}
