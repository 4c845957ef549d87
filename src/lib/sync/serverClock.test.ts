import {
  estimateServerNowMs,
  INITIAL_SERVER_CLOCK,
  type TimedResponse,
  updateServerClock,
} from './serverClock';

const SERVER_MS = Date.parse('2026-05-12T18:00:00Z');
const DAY_MS = 24 * 60 * 60 * 1000;

function buildResponse(serverMs: number, deletionTimesMs: number[] = []): TimedResponse {
  return {
    serverTime: new Date(serverMs).toISOString(),
    tombstones: deletionTimesMs.map((timeMs) => ({
      table: 'marks',
      id: 'mark',
      changedAt: new Date(timeMs).toISOString(),
    })),
  };
}

test('the offset is measured at the middle of the round trip', () => {
  const clock = updateServerClock(INITIAL_SERVER_CLOCK, buildResponse(SERVER_MS), 1000, 3000);
  expect(estimateServerNowMs(clock, 7000)).toBe(SERVER_MS + 5000);
});

test('a round trip above 10 s leaves the offset unchanged', () => {
  const clock = updateServerClock(INITIAL_SERVER_CLOCK, buildResponse(SERVER_MS), 0, 10_001);
  expect(clock.serverOffsetMs).toBe(0);
});

test('the estimate follows the last response after the phone clock was set back', () => {
  const response = buildResponse(SERVER_MS);
  const clock = updateServerClock(INITIAL_SERVER_CLOCK, response, SERVER_MS, SERVER_MS);
  expect(estimateServerNowMs(clock, SERVER_MS - DAY_MS)).toBe(SERVER_MS + 1);
});

test('the estimate follows a tombstone that is ahead of the server', () => {
  const response = buildResponse(SERVER_MS, [SERVER_MS + 30_000]);
  const clock = updateServerClock(INITIAL_SERVER_CLOCK, response, SERVER_MS, SERVER_MS);
  expect(estimateServerNowMs(clock, SERVER_MS)).toBe(SERVER_MS + 30_001);
});

test('the estimate recovers after a server clock that was a day ahead is corrected', () => {
  const wrongClock = { serverOffsetMs: DAY_MS, latestSeenAtMs: SERVER_MS + DAY_MS };
  const clock = updateServerClock(wrongClock, buildResponse(SERVER_MS), SERVER_MS, SERVER_MS);
  expect(estimateServerNowMs(clock, SERVER_MS + 180_000)).toBe(SERVER_MS + 180_000);
});
