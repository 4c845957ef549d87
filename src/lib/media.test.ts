import { findLimitErrorCode, formatVideoDuration, type LocalMedia } from './media';

const VIDEO: LocalMedia = {
  uri: 'file:///clip.mov',
  kind: 'video',
  width: 4096,
  height: 2160,
  durationMs: 600_040,
  byteCount: 2 ** 30,
};

test.each<[string, Partial<LocalMedia>, string | null]>([
  ['a video at every limit', {}, null],
  ['a video above 1 GB', { byteCount: 2 ** 30 + 1 }, 'video_too_large'],
  ['a video above 10 minutes', { durationMs: 602_000 }, 'video_too_long'],
  ['an 8K video', { width: 7680, height: 4320 }, 'video_resolution_too_high'],
  ['a photo of 25 MB', { kind: 'photo', byteCount: 25 * 2 ** 20 }, null],
  ['a photo above 25 MB', { kind: 'photo', byteCount: 25 * 2 ** 20 + 1 }, 'photo_too_large'],
])('checks %s against the limits', (_name, changes, expectedCode) => {
  expect(findLimitErrorCode({ ...VIDEO, ...changes })).toBe(expectedCode);
});

test.each([
  [300, '0:01'],
  [6000, '0:06'],
  [59_600, '1:00'],
  [600_000, '10:00'],
])('formats a duration of %d ms as %s', (durationMs, expected) => {
  expect(formatVideoDuration(durationMs)).toBe(expected);
});
