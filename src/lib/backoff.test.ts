import { computeRetryDelayMs } from './backoff';

test.each([
  { failureCount: 1, random: 0, expectedMs: 2000 },
  { failureCount: 1, random: 1, expectedMs: 2500 },
  { failureCount: 4, random: 0, expectedMs: 16_000 },
  { failureCount: 5000, random: 0, expectedMs: 240_000 },
  { failureCount: 5000, random: 1, expectedMs: 300_000 },
])(
  'failure $failureCount with jitter $random waits $expectedMs ms',
  ({ failureCount, random, expectedMs }) => {
    expect(computeRetryDelayMs(failureCount, random)).toBe(expectedMs);
  },
);
