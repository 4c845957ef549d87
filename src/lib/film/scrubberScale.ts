import type { Timeline } from './timeline';

/** Returns the number of positions by which each track's strip is moved to the right. */
export function getStripIndents({ tracks }: Timeline, isLinked: boolean): number[] {
  const maxPosition = Math.max(...tracks.map((track) => track.position));
  return tracks.map((track) => (isLinked ? maxPosition - track.position : 0));
}

/** Returns the number of positions that the width of the scrubber stands for. */
export function getScrubberLength(timeline: Timeline, isLinked: boolean): number {
  const indents = getStripIndents(timeline, isLinked);
  return Math.max(...timeline.tracks.map((track, index) => (indents[index] ?? 0) + track.length));
}

const TICK_INTERVALS_SECONDS = [1, 2, 5, 10, 30, 60, 120];
const MAX_TICK_INTERVAL_SECONDS = 300;

/** Returns round times from 0 to `durationSeconds`, about `maxTickCount` of them at most. */
export function listTickSeconds(durationSeconds: number, maxTickCount: number): number[] {
  const interval =
    TICK_INTERVALS_SECONDS.find((seconds) => durationSeconds / seconds < maxTickCount) ??
    MAX_TICK_INTERVAL_SECONDS;
  const tickCount = Math.floor(durationSeconds / interval) + 1;
  return Array.from({ length: tickCount }, (_, index) => index * interval);
}
