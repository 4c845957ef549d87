import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getClipQuery } from '@/api/clips';
import { getErrorCode } from '@/api/errors';
import type { Clip } from '@/api/schema';
import { usePendingUploads } from '@/hooks/usePendingUploads';
import { applyAnnotationChanges, convertUploadToClip, type LibraryClip } from '@/lib/film/clips';
import { useAnnotationStore } from '@/stores/annotationStore';

/** Returns a clip from the upload queue or the server, with its unsent annotation changes. */
export function useClip(clipId: string): {
  clip: LibraryClip | undefined;
  query: UseQueryResult<Clip>;
} {
  const upload = usePendingUploads('clip').find(({ id }) => id === clipId);
  const query = useQuery({ ...getClipQuery(clipId), enabled: !upload });
  const changes = useAnnotationStore((state) => state.changes);
  const storedClip = getErrorCode(query.error) === 'access_denied' ? undefined : query.data;
  const clip = useMemo(() => {
    const baseClip = upload ? convertUploadToClip(upload) : storedClip;
    return baseClip && applyAnnotationChanges(baseClip, changes);
  }, [upload, storedClip, changes]);
  return { clip, query };
}
