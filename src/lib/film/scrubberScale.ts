import type { Annotation } from '@/api/schema';

import { getAnnotationPositions, type Timeline } from './timeline';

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

/** The position of a track to which an annotation is pinned. */
export interface Marker {
  annotation: Annotation;
  trackIndex: number;
  position: number;
}

/** Returns a marker for each annotation of `clips`, by track and then by time. */
export function listMarkers(
  timeline: Timeline,
  clips: readonly { annotations: Annotation[] }[],
): Marker[] {
  return clips.flatMap(({ annotations }, trackIndex) =>
    annotations
      .map((annotation) => ({
        annotation,
        trackIndex,
        position: getAnnotationPositions(timeline, trackIndex, annotation.atMs).start,
      }))
      .sort((first, second) => first.position - second.position),
  );
}

/** `scrubberPosition` counts positions from the scrubber's left edge. */
export function findNearestMarker(
  markers: readonly Marker[],
  indents: readonly number[],
  scrubberPosition: number,
  maxDistance: number,
): Marker | undefined {
  const distances = markers.map(({ trackIndex, position }) =>
    Math.abs((indents[trackIndex] ?? 0) + position - scrubberPosition),
  );
  const minDistance = Math.min(...distances);
  return minDistance <= maxDistance ? markers[distances.indexOf(minDistance)] : undefined;
}
