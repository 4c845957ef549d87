import { removeAthletes } from '@/lib/stopwatch/removeAthletes';
import type { Watch } from '@/lib/stopwatch/watch';
import { getPlatformServices } from '@/platform/platformServices';
import { removeAthleteDrafts } from '@/repositories/messageDraftRepository';
import type { StorageOwner } from '@/repositories/sessionStorageKeys';
import { readWatches, writeWatches } from '@/repositories/stopwatchRepository';
import { deleteUpload, readUploads } from '@/repositories/uploadRepository';
import { useStopwatchStore } from '@/stores/stopwatchStore';
import { findUpload } from '@/stores/uploadStore';

import { discardUpload } from './uploads/uploads';

/** Erases the unsent work of `owner` that concerns the deleted `childIds`, and the last export. */
export async function eraseLocalChildData(
  owner: StorageOwner,
  childIds: string[],
  isActiveSession: boolean,
): Promise<void> {
  if (childIds.length === 0) return;
  await Promise.all([
    removeAthleteDrafts(owner, childIds),
    eraseUnsavedLaps(owner, childIds, isActiveSession),
    eraseQueuedClips(owner, childIds),
    getPlatformServices().fileSharer.clearSharedFiles(),
  ]);
}

async function eraseUnsavedLaps(
  owner: StorageOwner,
  childIds: string[],
  isActiveSession: boolean,
): Promise<void> {
  const removeChildren = (watch: Watch): Watch => removeAthletes(watch, childIds);
  const { isLoaded, watches } = useStopwatchStore.getState();
  if (isActiveSession && isLoaded) {
    useStopwatchStore.setState({ watches: watches.map(removeChildren) });
    return;
  }
  const storedWatches = await readWatches(owner);
  if (storedWatches.length > 0) await writeWatches(owner, storedWatches.map(removeChildren));
}

async function eraseQueuedClips(owner: StorageOwner, childIds: string[]): Promise<void> {
  for (const upload of await readUploads(owner)) {
    const { id, target } = upload;
    if (target.type !== 'clip' || !childIds.includes(target.athleteId ?? '')) continue;
    // Only the active session has a running queue, whose transfer must be aborted too.
    await (findUpload(id) ? discardUpload(id) : deleteUpload(owner, upload));
  }
}
