import { type ApiClient, readData } from './client';
import type { SyncChange, SyncPullResponse, SyncPushResponse } from './schema';

// The client's own timeout ends with the response headers. A stalled body would block every later sync.
const TRANSFER_TIMEOUT_MS = 120_000;

export interface SyncApi {
  pushChanges(changes: SyncChange[]): Promise<SyncPushResponse>;
  pullChanges(cursor: string | undefined): Promise<SyncPullResponse>;
}

export function createSyncApi(api: ApiClient): SyncApi {
  return {
    pushChanges: (body) => readWithTimeout((signal) => api.POST('/sync', { body, signal })),
    pullChanges: (cursor) =>
      readWithTimeout((signal) =>
        api.GET('/sync/changes', { params: { query: { cursor } }, signal }),
      ),
  };
}

async function readWithTimeout<Data>(
  sendRequest: (signal: AbortSignal) => Promise<{ data?: Data }>,
): Promise<Data> {
  const controller = new AbortController();
  const timeoutId = setTimeout(() => controller.abort(), TRANSFER_TIMEOUT_MS);
  try {
    return await readData(sendRequest(controller.signal));
  } finally {
    clearTimeout(timeoutId);
  }
}
