import type { SyncPullResponse } from '@/api/schema';

// A slower round trip, such as one during which the app was suspended, says little about the offset.
const MAX_SAMPLE_DURATION_MS = 10_000;
// The server stores times of up to about a minute ahead. A later one means that its own clock was wrong.
const MAX_LEAD_MS = 120_000;

export interface ServerClock {
  /** The server's time minus the phone's. */
  serverOffsetMs: number;
  /** The latest time of a response or a tombstone. */
  latestSeenAtMs: number;
}

export type TimedResponse = Pick<SyncPullResponse, 'serverTime' | 'tombstones'>;

export const INITIAL_SERVER_CLOCK: ServerClock = { serverOffsetMs: 0, latestSeenAtMs: 0 };

/** `startMs` and `endMs` are the phone's times of the request and of `response`. */
export function updateServerClock(
  clock: ServerClock,
  response: TimedResponse,
  startMs: number,
  endMs: number,
): ServerClock {
  const serverTimeMs = Date.parse(response.serverTime);
  const isUsableSample = endMs >= startMs && endMs - startMs <= MAX_SAMPLE_DURATION_MS;
  const latestSeenAtMs = response.tombstones.reduce(
    (latestMs, { changedAt }) => Math.max(latestMs, Date.parse(changedAt)),
    Math.max(clock.latestSeenAtMs, serverTimeMs),
  );
  return {
    serverOffsetMs: isUsableSample
      ? Math.round(serverTimeMs - (startMs + endMs) / 2)
      : clock.serverOffsetMs,
    latestSeenAtMs: Math.min(latestSeenAtMs, serverTimeMs + MAX_LEAD_MS),
  };
}

/** The result is later than every delete that the phone has seen, whatever `phoneNowMs` is. */
export function estimateServerNowMs(clock: ServerClock, phoneNowMs: number): number {
  return Math.max(phoneNowMs + clock.serverOffsetMs, clock.latestSeenAtMs + 1);
}
