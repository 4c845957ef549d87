import { createPost } from '@/api/timeline';
import type { PendingUpload } from '@/lib/uploads';

/**
 * Creates the item of an upload whose files are stored. Each case must be idempotent by `id`, and
 * should resolve after its list has refetched, because the pending entry then disappears.
 */
export function createTarget({ id, target, files }: PendingUpload): Promise<void> {
  const mediaKeys = files.map((file) => file.storageKey);
  switch (target.type) {
    case 'post':
      return createPost({
        id,
        body: target.body,
        isAnnouncement: target.isAnnouncement,
        mediaKeys,
      });
  }
}
