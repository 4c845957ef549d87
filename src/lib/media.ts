import type { MediaKind } from '@/api/schema';

const MAX_PHOTO_BYTES = 25 * 2 ** 20;
const MAX_VIDEO_BYTES = 2 ** 30;
const MAX_VIDEO_PIXEL_COUNT = 9_000_000;
export const MAX_VIDEO_DURATION_MS = 10 * 60 * 1000;
// A camera that stops at MAX_VIDEO_DURATION_MS overshoots by a few frames.
const DURATION_TOLERANCE_MS = 1000;

/** A photo or video on this phone. A value that the picker did not report is 0. */
export interface LocalMedia {
  uri: string;
  kind: MediaKind;
  width: number;
  height: number;
  durationMs: number;
  byteCount: number;
}

/** Returns the code with which the server would refuse `media`, or null if it is within the limits. */
export function findLimitErrorCode(media: LocalMedia): string | null {
  if (media.kind === 'photo') return media.byteCount > MAX_PHOTO_BYTES ? 'photo_too_large' : null;
  if (media.durationMs > MAX_VIDEO_DURATION_MS + DURATION_TOLERANCE_MS) return 'video_too_long';
  if (media.width * media.height > MAX_VIDEO_PIXEL_COUNT) return 'video_resolution_too_high';
  return media.byteCount > MAX_VIDEO_BYTES ? 'video_too_large' : null;
}

/** Formats "0:06" or "10:00". A video shorter than a second reads "0:01". */
export function formatVideoDuration(durationMs: number): string {
  const seconds = Math.max(1, Math.round(durationMs / 1000));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
