import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getSharedClipsQuery, refreshFilm } from '@/api/clips';
import type { SharedClip } from '@/api/schema';

import { useViewer } from './useViewer';

const NO_CLIPS: SharedClip[] = [];

/** Returns the clips in the Lockers of the viewer and the viewer's children, newest first. */
export function useSharedClips(): { sharedClips: SharedClip[]; refetch: () => Promise<void> } {
  const canSeeClips = useViewer().canSee('clips');
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = useInfiniteQuery({
    ...getSharedClipsQuery(),
    enabled: canSeeClips,
  });

  // The unread count needs every page.
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);

  return { sharedClips: (canSeeClips && data) || NO_CLIPS, refetch: refreshFilm };
}
