import { isUnauthorizedError } from '@/api/errors';
import { computeRetryDelayMs } from '@/lib/backoff';
import { createMutex } from '@/lib/mutex';
import type { SyncState } from '@/lib/sync/types';

const WRITE_DEBOUNCE_MS = 500;

export interface SyncRuntime {
  getNowMs: () => number;
  /** Returns a number in [0, 1). */
  getRandom: () => number;
  createId: () => string;
  /** Returns the function that cancels the timer. */
  startTimer: (callback: () => void, delayMs: number) => () => void;
}

/** Runs one sync at a time, and retries a failed one with backoff. */
export class SyncScheduler {
  status: Pick<SyncState, 'isSyncing' | 'syncError' | 'nextRetryAtMs'> = {
    isSyncing: false,
    syncError: null,
    nextRetryAtMs: null,
  };
  private readonly runExclusive = createMutex();
  private queuedSync: Promise<boolean> | undefined;
  private cancelTimer: (() => void) | undefined;
  private failureCount = 0;
  private isStopped = false;

  constructor(
    private readonly runtime: SyncRuntime,
    private readonly flushAndPull: () => Promise<void>,
    private readonly onChange: () => void,
  ) {}

  /** Resolves to the success of a sync that starts after this call. Waiting callers share one sync. */
  requestSync(): Promise<boolean> {
    this.queuedSync ??= this.runExclusive(() => {
      this.queuedSync = undefined;
      return this.runSync();
    });
    return this.queuedSync;
  }

  /** During a backoff the write waits for the retry, and later edits of its row can still replace it. */
  scheduleAfterWrite(): void {
    if (this.status.nextRetryAtMs === null && !isUnauthorizedError(this.status.syncError))
      this.scheduleSync(WRITE_DEBOUNCE_MS);
  }

  stop(): void {
    this.isStopped = true;
    this.cancelTimer?.();
  }

  private async runSync(): Promise<boolean> {
    if (this.isStopped) return false;
    this.cancelTimer?.();
    this.status = { ...this.status, isSyncing: true, nextRetryAtMs: null };
    this.onChange();
    try {
      await this.flushAndPull();
      this.failureCount = 0;
      this.status = { isSyncing: false, syncError: null, nextRetryAtMs: null };
      return true;
    } catch (syncError) {
      // Only a new sign-in helps after a 401, and that creates a new engine.
      const nextRetryAtMs = isUnauthorizedError(syncError) ? null : this.scheduleRetry();
      this.status = { isSyncing: false, syncError, nextRetryAtMs };
      return false;
    } finally {
      this.onChange();
    }
  }

  /** Returns the time of the retry. */
  private scheduleRetry(): number {
    this.failureCount += 1;
    const delayMs = computeRetryDelayMs(this.failureCount, this.runtime.getRandom());
    this.scheduleSync(delayMs);
    return this.runtime.getNowMs() + delayMs;
  }

  private scheduleSync(delayMs: number): void {
    if (this.isStopped) return;
    this.cancelTimer?.();
    this.cancelTimer = this.runtime.startTimer(() => void this.requestSync(), delayMs);
  }
}
