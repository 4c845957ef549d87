import { i18n } from '@/i18n/i18n';
import { createMutex } from '@/lib/mutex';
import type { UploadDraft } from '@/lib/uploads';
import { getPlatformServices } from '@/platform/platformServices';
import { readJson, writeJson } from '@/repositories/jsonStorage';
import { getCacheKey } from '@/repositories/sessionStorageKeys';
import { showErrorToast, showToast } from '@/stores/toastStore';

import type { UploadQueue } from './UploadQueue';

/** Stored while the camera is open, because Android may then end the app to free memory. */
interface CameraLaunch {
  draft: UploadDraft;
  launchedAtMs: number;
}

// Shared by all queues, because a token renewal starts a new queue on the same storage key.
const runExclusive = createMutex();

function getLaunchKey({ session }: UploadQueue): string {
  return getCacheKey(session, 'cameraLaunch');
}

function removeLaunch(queue: UploadQueue): Promise<void> {
  return getPlatformServices().keyValueStore.removeItems([getLaunchKey(queue)]);
}

/** Runs `launchCamera`, whose file is meant for `draft`, so that recoverCameraLaunch can finish it. */
export async function trackCameraLaunch<Result>(
  queue: UploadQueue,
  draft: UploadDraft,
  launchCamera: () => Promise<Result>,
): Promise<Result> {
  // If Android ended only the activity, the queue has not restarted since the previous launch.
  await recoverCameraLaunch(queue).catch(showErrorToast);
  await writeJson(getLaunchKey(queue), { draft, launchedAtMs: Date.now() } satisfies CameraLaunch);
  return launchCamera().finally(() => removeLaunch(queue).catch(showErrorToast));
}

/** Adds the draft of a camera launch that never returned to `queue`, with the file that it saved. */
export function recoverCameraLaunch(queue: UploadQueue): Promise<void> {
  return runExclusive(async () => {
    const launch = await readJson<CameraLaunch>(getLaunchKey(queue));
    if (!launch) return;
    const { target } = launch.draft;
    const files = launch.draft.files.concat(
      await getPlatformServices().mediaPicker.recoverCameraFiles(launch.launchedAtMs),
    );
    const isPost = target.type === 'post';
    if (files.length > 0 || (isPost && target.body !== '')) {
      // The error code holds a post until its author has checked it.
      await queue.addUpload({ target, files }, isPost ? 'post_interrupted' : null);
      showToast({ message: i18n.t(`media.recovered.${target.type}`) });
    }
    await removeLaunch(queue);
  });
}
