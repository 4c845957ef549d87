import { useMemo } from 'react';

import type { PendingUpload, UploadType } from '@/lib/uploads';
import { useUploadStore } from '@/stores/uploadStore';

/** Returns the unsent uploads of one type, newest first. Progress does not re-render the caller. */
export function usePendingUploads<Type extends UploadType>(type: Type): PendingUpload<Type>[] {
  const uploads = useUploadStore((state) => state.uploads);
  return useMemo(() => {
    const hasType = (upload: PendingUpload): upload is PendingUpload & PendingUpload<Type> =>
      upload.target.type === type;
    return uploads.filter(hasType).reverse();
  }, [uploads, type]);
}
