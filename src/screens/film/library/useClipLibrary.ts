import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { getClipsQuery } from '@/api/clips';
import { loadNextPage } from '@/api/pagedQuery';
import { useIsTablet } from '@/hooks/useIsTablet';
import { usePendingUploads } from '@/hooks/usePendingUploads';
import { convertUploadToClip, type LibraryClip } from '@/lib/film/clips';

// On a phone the first rows leave room for the renders below them.
const PHONE_INITIAL_ROW_COUNT = 2;
const ADDED_ROW_COUNT = 8;

interface ClipLibrary {
  query: {
    data: LibraryClip[][] | undefined;
    error: Error | null;
    errorUpdatedAt: number;
    isFetching: boolean;
    refetch: () => unknown;
  };
  hasMore: boolean;
  showMore: () => void;
}

/** Returns rows of `columnCount` clips: those that wait on the phone, then the server's. */
export function useClipLibrary(athleteId: string | undefined, columnCount: number): ClipLibrary {
  const uploads = usePendingUploads('clip');
  const allClipsQuery = useInfiniteQuery(getClipsQuery());
  const query = useInfiniteQuery(getClipsQuery(athleteId));
  const [rowLimit, setRowLimit] = useState(
    useIsTablet() ? ADDED_ROW_COUNT : PHONE_INITIAL_ROW_COUNT,
  );

  // Until a filter's own list has loaded, as when offline, the unfiltered list stands in.
  const storedClips = query.data ?? allClipsQuery.data;
  const clips = [
    ...uploads.map(convertUploadToClip),
    ...(storedClips ?? []).filter((clip) => !uploads.some(({ id }) => id === clip.id)),
  ].filter((clip) => !athleteId || clip.athleteId === athleteId);
  const rowCount = Math.ceil(clips.length / columnCount);
  const rows = Array.from({ length: Math.min(rowCount, rowLimit) }, (_, rowIndex) =>
    clips.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );

  const { error, errorUpdatedAt, isFetching, refetch } = query;
  return {
    query: {
      data: storedClips || uploads.length > 0 ? rows : undefined,
      error,
      errorUpdatedAt,
      isFetching,
      refetch,
    },
    hasMore: rowCount > rowLimit || query.hasNextPage,
    showMore() {
      setRowLimit(rows.length + ADDED_ROW_COUNT);
      if (rows.length + ADDED_ROW_COUNT >= rowCount) loadNextPage(query);
    },
  };
}
