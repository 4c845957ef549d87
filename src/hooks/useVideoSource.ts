import { skipToken, useQuery } from '@tanstack/react-query';

import { getMediaSource } from '@/api/media';
import type { MediaSource } from '@/platform/mediaTypes';
import { getPlatformServices } from '@/platform/platformServices';

import { useReviewedChildId } from './useReviewedChildId';
import { useSession } from './useSession';

interface VideoSourceState {
  /** Null until it is resolved. useVideoPlayer accepts both. */
  source: MediaSource | null;
  isError: boolean;
  retry: () => void;
}

/** Returns the playback rendition of `storageKey`. Pass null for a video that is not ready. */
export function useVideoSource(storageKey: string | null): VideoSourceState {
  const { token } = useSession();
  const childId = useReviewedChildId();
  const query = useQuery({
    queryKey: ['videoSource', storageKey, childId],
    queryFn:
      storageKey === null
        ? skipToken
        : () =>
            getPlatformServices().mediaFiles.resolveVideoSource(
              getMediaSource(token, storageKey, 'full', childId),
            ),
    staleTime: Infinity,
    // The source holds the session token, which is stored only in the keychain.
    meta: { isPersisted: false },
  });
  return { source: query.data ?? null, isError: query.isError, retry: () => void query.refetch() };
}
