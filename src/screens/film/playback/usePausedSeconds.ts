import { formatTimelineSeconds, getFrameTimeMs } from '@/lib/film/timeline';

import { usePlaybackState } from './PlaybackProvider';

/** Returns the formatted time of the active clip's frame, or undefined during playback. */
export function usePausedSeconds(): string | undefined {
  return usePlaybackState(({ timeline, activeIndex, isPlaying }) =>
    isPlaying ? undefined : formatTimelineSeconds(timeline, getFrameTimeMs(timeline, activeIndex)),
  );
}
