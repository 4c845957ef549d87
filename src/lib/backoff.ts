const MIN_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60 * 1000;
const JITTER_RATIO = 0.25;

/** Doubles from 2 s to 5 min. `failureCount` starts at 1, and `random` is in [0, 1). */
export function computeRetryDelayMs(failureCount: number, random: number): number {
  const shortestDelayMs = Math.min(
    MIN_RETRY_DELAY_MS * 2 ** (failureCount - 1),
    MAX_RETRY_DELAY_MS / (1 + JITTER_RATIO),
  );
  return Math.round(shortestDelayMs * (1 + JITTER_RATIO * random));
}

export function isRetryableStatus(status: number): boolean {
  return status === 408 || status === 429 || status >= 500;
}
