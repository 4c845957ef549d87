import { getChangeRowKey, toSyncChange } from './changes';
import { getPartitionKey } from './tables';
import type { PendingChange } from './types';

const MAX_BATCH_CHANGE_COUNT = 1000;
const MAX_BATCH_BYTE_COUNT = 1_000_000;
// iOS opens at most four connections to a host.
const MAX_CONCURRENT_BATCH_COUNT = 4;

/** Splits a prefix of `changes` into batches whose result is the same in any order of arrival. */
export function selectBatches(
  changes: PendingChange[],
  maxBatchChangeCount = MAX_BATCH_CHANGE_COUNT,
): PendingChange[][] {
  const batches: PendingChange[][] = [];
  const writtenRowKeys = new Set<string>();
  let startIndex = 0;
  while (startIndex < changes.length && batches.length < MAX_CONCURRENT_BATCH_COUNT) {
    const batch = limitByteCount(changes.slice(startIndex, startIndex + maxBatchChangeCount));
    if (batches.length > 0 && batch.some((change) => dependsOnRows(change, writtenRowKeys))) break;
    batches.push(batch);
    // A retry goes alone, because concurrent requests may have timed out on a weak signal.
    if (batch.some((change) => change.attempts > 0)) break;
    for (const change of batch) writtenRowKeys.add(getChangeRowKey(change));
    startIndex += batch.length;
  }
  return batches;
}

/** Returns a prefix of `changes` that fits one request, and at least one change. */
function limitByteCount(changes: PendingChange[]): PendingChange[] {
  const byteCount = new TextEncoder().encode(JSON.stringify(changes.map(toSyncChange))).length;
  if (byteCount <= MAX_BATCH_BYTE_COUNT || changes.length === 1) return changes;
  const fittingCount = Math.floor((changes.length * MAX_BATCH_BYTE_COUNT) / byteCount);
  return limitByteCount(changes.slice(0, Math.max(1, fittingCount)));
}

function dependsOnRows(change: PendingChange, rowKeys: Set<string>): boolean {
  const event = { id: getPartitionKey(change.payload) };
  return (
    rowKeys.has(getChangeRowKey(change)) ||
    rowKeys.has(getChangeRowKey({ table: 'events', payload: event }))
  );
}
