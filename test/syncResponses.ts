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

/** Gives every change `result`. Accepted changes are returned as stored rows and tombstones. */
export function buildPushResponse(
  changes: SyncChange[],
  result: Omit<SyncResult, 'clientId'> = { status: 200 },
): SyncPushResponse {
  const acceptedChanges = result.status === 200 ? changes : [];
  const savedChanges = acceptedChanges.filter((change) => change.op !== 'delete');
  return {
    results: changes.map(({ clientId }) => ({ clientId, ...result })),
    rows: Object.fromEntries(
      [...groupBy(savedChanges, (change) => change.table)].map(([table, group]) => [
        table,
        group.map((change) => change.payload),
      ]),
    ),
    tombstones: acceptedChanges.flatMap(({ table, op, payload, changedAt }) =>
      op === 'delete' && table !== 'events' ? [{ table, id: String(payload.id), changedAt }] : [],
    ),
    cursorBefore: 'after a change by another phone',
    cursorAfter: 'after this batch',
    serverTime: new Date().toISOString(),
  };
}
