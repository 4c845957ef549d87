import { ApiError, CodedError } from '@/api/errors';
import type { Session, SignupSlotEdits } from '@/api/schema';
import { cacheEventSlots, sendSlotEdits } from '@/api/signups';
import { computeRetryDelayMs, isRetryableStatus } from '@/lib/backoff';
import { createMutex } from '@/lib/mutex';
import { mergeSlotEdits, NO_SLOT_EDITS } from '@/lib/schedule/slotEdits';
import { readJson, writeJson } from '@/repositories/jsonStorage';
import { getDurableKey } from '@/repositories/sessionStorageKeys';
import { type QueuedSlotEdits, useSlotEditStore } from '@/stores/slotEditStore';
import { useSyncStore } from '@/stores/syncStore';
import { showErrorToast } from '@/stores/toastStore';

/** Stores edits to sign-up sheets on the phone, and sends each once the server has its event. */
class SlotEditQueue {
  private readonly runStorageTask = createMutex();
  private readonly runFlushTask = createMutex();
  private entries: QueuedSlotEdits[] | undefined;
  private isStopped = false;
  private failureCount = 0;
  private retryTimeoutId: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly storageKey: string) {}

  /** Resolves to the result of `update`, once that is stored. */
  updateEntries(
    update: (entries: QueuedSlotEdits[]) => QueuedSlotEdits[],
  ): Promise<QueuedSlotEdits[]> {
    return this.runStorageTask(async () => {
      this.entries ??= (await readJson<QueuedSlotEdits[]>(this.storageKey)) ?? [];
      const entries = update(this.entries);
      if (entries !== this.entries) await writeJson(this.storageKey, entries);
      this.entries = entries;
      if (!this.isStopped) useSlotEditStore.setState({ queue: entries });
      return entries;
    });
  }

  requestFlush(): void {
    this.runFlushTask(async () => {
      for (const entry of await this.updateEntries((entries) => entries)) {
        if (!this.isStopped && !entry.failureCode && isEventOnServer(entry.eventId))
          await this.sendEntry(entry);
      }
      this.failureCount = 0;
    }).catch(() => this.scheduleRetry());
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimeoutId);
  }

  private scheduleRetry(): void {
    clearTimeout(this.retryTimeoutId);
    if (this.isStopped) return;
    this.failureCount += 1;
    this.retryTimeoutId = setTimeout(
      () => this.requestFlush(),
      computeRetryDelayMs(this.failureCount, Math.random()),
    );
  }

  /** Entries are compared by identity, so an edit made during the request stays queued. */
  private async sendEntry(sentEntry: QueuedSlotEdits): Promise<void> {
    let replacement: QueuedSlotEdits[] = [];
    try {
      const slots = await sendSlotEdits(sentEntry.eventId, sentEntry.edits);
      if (this.isStopped) return;
      cacheEventSlots(sentEntry.eventId, slots);
    } catch (error) {
      if (this.isStopped || !isRefusal(error)) throw error;
      showErrorToast(error);
      replacement = [{ ...sentEntry, failureCode: error.code }];
    }
    await this.updateEntries((entries) =>
      entries.flatMap((entry) => (entry === sentEntry ? replacement : entry)),
    );
  }
}

function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status !== 401 && !isRetryableStatus(error.status);
}

function isEventOnServer(eventId: string): boolean {
  const { loadedScope, pendingChanges, failedChanges } = useSyncStore.getState();
  const changes = [...pendingChanges, ...failedChanges];
  return (
    loadedScope !== 'none' &&
    !changes.some(({ op, payload }) => op === 'insert' && payload.id === eventId)
  );
}

let activeQueue: SlotEditQueue | undefined;

/** Flushes at the start and after each sync. Returns the stop function. */
export function startSlotEditQueue(session: Session): () => void {
  const queue = new SlotEditQueue(getDurableKey(session, 'slotEdits'));
  activeQueue = queue;
  queue.requestFlush();
  const unsubscribe = useSyncStore.subscribe((state, previousState) => {
    if (state.lastSyncedAtMs !== previousState.lastSyncedAtMs) queue.requestFlush();
  });
  return () => {
    unsubscribe();
    queue.stop();
    activeQueue = undefined;
    useSlotEditStore.setState({ queue: [] });
  };
}

/** Resolves once `additions` are stored on the phone. Otherwise it rejects with `save_failed`. */
export async function enqueueSlotEdits(
  additions: { eventId: string; edits: SignupSlotEdits }[],
): Promise<void> {
  const queue = activeQueue;
  if (!queue) throw new CodedError('save_failed', 'No session is active');
  try {
    await queue.updateEntries((entries) => {
      const entriesByEventId = new Map(entries.map((entry) => [entry.eventId, entry]));
      for (const { eventId, edits } of additions) {
        const earlierEdits = entriesByEventId.get(eventId)?.edits ?? NO_SLOT_EDITS;
        entriesByEventId.set(eventId, { eventId, edits: mergeSlotEdits(earlierEdits, edits) });
      }
      return [...entriesByEventId.values()];
    });
  } catch (cause) {
    throw new CodedError(
      'save_failed',
      `Storing the slot edits of ${additions.length} events failed`,
      { cause },
    );
  }
  queue.requestFlush();
}

export async function discardSlotEdits(eventId: string): Promise<void> {
  await activeQueue?.updateEntries((entries) =>
    entries.filter((entry) => entry.eventId !== eventId),
  );
}

/** Sends the refused edits of `eventIds` again. */
export async function retrySlotEdits(eventIds: string[]): Promise<void> {
  if (eventIds.length > 0)
    await enqueueSlotEdits(eventIds.map((eventId) => ({ eventId, edits: NO_SLOT_EDITS })));
}
