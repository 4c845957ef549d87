import { createClip } from '@/api/clips';
import { getErrorCode } from '@/api/errors';
import { createPost } from '@/api/timeline';
import type { PendingUpload } from '@/lib/uploads';
import { showErrorToast } from '@/stores/toastStore';

/** Ends the upload of a deleted athlete's clip like a success, which removes the video from the phone. */
function dropIfAthleteDeleted(error: unknown): void {
  if (getErrorCode(error) !== 'athlete_deleted') throw error;
  showErrorToast(error);
}

/**
 * Creates the item of an upload whose files are stored. Each case must be idempotent by `id`, and
 * should resolve after its list has refetched, because the pending entry then disappears.
 */
export function createTarget({ id, target, files, createdAt }: PendingUpload): Promise<void> {
  const mediaKeys = files.map((file) => file.storageKey);
  switch (target.type) {
    case 'post':
      return createPost({
        id,
        body: target.body,
        isAnnouncement: target.isAnnouncement,
        mediaKeys,
      });
    case 'clip': {
      const [storageKey = ''] = mediaKeys;
      const { title, athleteId } = target;
      return createClip({ id, storageKey, title, athleteId, createdAt }).catch(
        dropIfAthleteDeleted,
      );
    }
  }
}
