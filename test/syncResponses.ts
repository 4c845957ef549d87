import type { SyncChange, SyncPullResponse, SyncPushResponse, SyncResult } from '@/api/schema';
import { groupBy } from '@/lib/groupBy';

export function buildPullResponse(overrides: Partial<SyncPullResponse> = {}): SyncPullResponse {
  return {
    cursor: 'cursor',
    hasMore: false,
    reset: false,
    rows: {},
    tombstones: [],
    serverTime: new Date().toISOString(),
    ...overrides,
  };
}

/** Gives every change `result`. Accepted inserts and updates are returned as the stored rows. */
export function buildPushResponse(
  changes: SyncChange[],
  result: Omit<SyncResult, 'clientId'> = { status: 200 },
): SyncPushResponse {
  const savedChanges = changes.filter((change) => result.status === 200 && change.op !== 'delete');
  return {
    results: changes.map(({ clientId }) => ({ clientId, ...result })),
    rows: Object.fromEntries(
      [...groupBy(savedChanges, (change) => change.table)].map(([table, group]) => [
        table,
        group.map((change) => change.payload),
      ]),
    ),
    tombstones: [],
    serverTime: new Date().toISOString(),
  };
}
