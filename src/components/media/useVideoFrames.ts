import { skipToken, useQuery } from '@tanstack/react-query';

import type { FrameImage, FrameOptions } from '@/platform/mediaTypes';
import { getPlatformServices } from '@/platform/platformServices';

const UNUSED_FRAMES_LIFETIME_MS = 60_000;

/** Returns frames of the video on this phone at `uri`, or none while they load or if it does not decode. */
export function useVideoFrames(uri: string | undefined, options: FrameOptions): FrameImage[] {
  const query = useQuery({
    queryKey: ['videoFrames', uri, options],
    queryFn: uri
      ? () => getPlatformServices().mediaFiles.extractVideoFrames(uri, options)
      : skipToken,
    staleTime: 'static',
    gcTime: UNUSED_FRAMES_LIFETIME_MS,
    // On a phone a frame is a reference to a native bitmap.
    meta: { isPersisted: false },
  });
  return query.data ?? [];
}
