import { createVideoPlayer, type VideoPlayer } from 'expo-video';

import type { LocalMedia } from '@/lib/media';
import { createMutex } from '@/lib/mutex';

import type { FrameImage, FrameOptions } from './mediaTypes';

const LOAD_TIMEOUT_MS = 20_000;

// A phone has few video decoders, and each player holds one.
const runExclusive = createMutex();

function waitUntilLoaded(player: VideoPlayer): Promise<void> {
  let timeoutId: ReturnType<typeof setTimeout>;
  return new Promise<void>((resolve, reject) => {
    timeoutId = setTimeout(
      () => reject(new Error(`The video did not load in ${LOAD_TIMEOUT_MS} ms`)),
      LOAD_TIMEOUT_MS,
    );
    player.addListener('statusChange', ({ status, error }) => {
      if (status === 'readyToPlay') resolve();
      if (status === 'error') reject(new Error(`The video did not load: ${error?.message}`));
    });
  }).finally(() => clearTimeout(timeoutId));
}

function readVideo<Result>(
  uri: string,
  read: (player: VideoPlayer) => Promise<Result>,
): Promise<Result> {
  return runExclusive(async () => {
    const player = createVideoPlayer(null);
    try {
      // Android's default of 20 s per player exhausts the heap with a few 4K clips.
      player.bufferOptions = { preferredForwardBufferDuration: 1, minBufferForPlayback: 0.5 };
      await Promise.all([waitUntilLoaded(player), player.replaceAsync(uri)]);
      return await read(player);
    } finally {
      player.release();
    }
  });
}

export function extractVideoFrames(
  uri: string,
  { frameCount, maxEdge }: FrameOptions,
): Promise<FrameImage[]> {
  return readVideo(uri, (player) =>
    player.generateThumbnailsAsync(
      Array.from({ length: frameCount }, (_, index) => (player.duration * index) / frameCount),
      { maxWidth: maxEdge, maxHeight: maxEdge },
    ),
  );
}

export function measureVideo(
  uri: string,
): Promise<Pick<LocalMedia, 'width' | 'height' | 'durationMs'>> {
  return readVideo(uri, async (player) => {
    // A thumbnail is upright, whereas the track's size ignores the rotation.
    const [frame] = await player.generateThumbnailsAsync([0]);
    const durationMs = Math.round(player.duration * 1000);
    return { width: frame?.width ?? 0, height: frame?.height ?? 0, durationMs };
  });
}
