import { clamp } from './geometry';

// The server's internal/composite has the same arithmetic. testdata/film-geometry.json checks both.

export const MAX_COMPOSITE_DURATION_MS = 120_000;
const ANNOTATION_DURATION_MS = 1000;

export interface ClipTiming {
  /** A whole number of frames per second. */
  frameRate: number;
  durationMs: number;
}

/** One clip of a Timeline. A position is a time in the clip, counted at the timeline's frame rate. */
export interface Track {
  frameRate: number;
  /** The number of positions. */
  length: number;
  position: number;
}

/** Positions are integers, so no sequence of steps can change the offset by rounding. */
export interface Timeline {
  /** The highest frame rate of the tracks. */
  frameRate: number;
  tracks: Track[];
}

function convertMsToFrames(ms: number, frameRate: number): number {
  return Math.round((ms * frameRate) / 1000);
}

function convertFramesToMs(frameCount: number, frameRate: number): number {
  return Math.round((frameCount * 1000) / frameRate);
}

/** Each track starts at the time that it has in `previous`, or at 0. */
export function createTimeline(timings: readonly ClipTiming[], previous?: Timeline): Timeline {
  const frameRate = Math.max(...timings.map((timing) => timing.frameRate));
  const tracks = timings.map((timing, trackIndex) => {
    const frameCount = Math.max(1, convertMsToFrames(timing.durationMs, timing.frameRate));
    const length = Math.ceil((frameCount * frameRate) / timing.frameRate);
    const position = previous
      ? Math.round((getTrack(previous, trackIndex).position * frameRate) / previous.frameRate)
      : 0;
    return { frameRate: timing.frameRate, length, position: Math.min(position, length - 1) };
  });
  return { frameRate, tracks };
}

export function getTrack(timeline: Timeline, trackIndex: number): Track {
  const track = timeline.tracks[trackIndex];
  if (!track) throw new Error(`trackIndex ${trackIndex} is not below ${timeline.tracks.length}`);
  return track;
}

/**
 * Moves the track at `trackIndex`, or every track, by `distance` positions. They stop together
 * when one of them reaches its start or its end.
 */
export function moveTracks(timeline: Timeline, distance: number, trackIndex?: number): Timeline {
  const movedTracks = trackIndex === undefined ? timeline.tracks : [getTrack(timeline, trackIndex)];
  const allowedDistance = clamp(
    distance,
    Math.max(...movedTracks.map((track) => -track.position)),
    Math.min(...movedTracks.map((track) => track.length - 1 - track.position)),
  );
  if (allowedDistance === 0) return timeline;
  const tracks = timeline.tracks.map((track) =>
    movedTracks.includes(track) ? { ...track, position: track.position + allowedDistance } : track,
  );
  return { ...timeline, tracks };
}

export function isAtEnd(timeline: Timeline, trackIndex?: number): boolean {
  return moveTracks(timeline, 1, trackIndex) === timeline;
}

/** Moves one of two tracks by a position. At its start or end, the other moves the opposite way. */
export function shiftOffset(timeline: Timeline, direction: 1 | -1, trackIndex: number): Timeline {
  const shifted = moveTracks(timeline, direction, trackIndex);
  return shifted === timeline ? moveTracks(timeline, -direction, 1 - trackIndex) : shifted;
}

/** Returns the time of the second track minus the time of the first. */
export function getOffsetMs(timeline: Timeline): number {
  const offset = getTrack(timeline, 1).position - getTrack(timeline, 0).position;
  return convertFramesToMs(offset, timeline.frameRate);
}

/** Returns the half-open range of the track's positions at which every track has a frame. */
export function getOverlap(timeline: Timeline, trackIndex: number): { start: number; end: number } {
  return {
    start: getTrack(moveTracks(timeline, -Infinity), trackIndex).position,
    end: getTrack(moveTracks(timeline, Infinity), trackIndex).position + 1,
  };
}

export function getOverlapMs(timeline: Timeline): number {
  const { start, end } = getOverlap(timeline, 0);
  return convertFramesToMs(end - start, timeline.frameRate);
}

/** Returns the index of the clip's own frame that a track shows. */
export function getFrameIndex(timeline: Timeline, trackIndex: number): number {
  const { position, frameRate } = getTrack(timeline, trackIndex);
  return Math.floor((position * frameRate) / timeline.frameRate);
}

/** Returns the timestamp of the frame that a track shows, to which a new annotation is pinned. */
export function getFrameTimeMs(timeline: Timeline, trackIndex: number): number {
  const { frameRate } = getTrack(timeline, trackIndex);
  return convertFramesToMs(getFrameIndex(timeline, trackIndex), frameRate);
}

/** Returns the half-open range of the track's positions that show an annotation pinned to `atMs`. */
export function getAnnotationPositions(
  timeline: Timeline,
  trackIndex: number,
  atMs: number,
): { start: number; end: number } {
  const { frameRate } = getTrack(timeline, trackIndex);
  const startFrame = convertMsToFrames(atMs, frameRate);
  const endFrame = startFrame + convertMsToFrames(ANNOTATION_DURATION_MS, frameRate);
  return {
    start: Math.ceil((startFrame * timeline.frameRate) / frameRate),
    end: Math.ceil((endFrame * timeline.frameRate) / frameRate),
  };
}

/** Returns the annotations that a track shows, in the order in which they are drawn. */
export function listVisibleAnnotations<Item extends { atMs: number }>(
  timeline: Timeline,
  trackIndex: number,
  annotations: readonly Item[],
): Item[] {
  const { position } = getTrack(timeline, trackIndex);
  return annotations
    .filter(({ atMs }) => {
      const { start, end } = getAnnotationPositions(timeline, trackIndex, atMs);
      return start <= position && position < end;
    })
    .sort((first, second) => first.atMs - second.atMs);
}

/** Formats `ms` as seconds, with enough decimals to tell two neighboring frames apart. */
export function formatTimelineSeconds({ frameRate }: Timeline, ms: number): string {
  return (ms / 1000).toFixed(frameRate > 100 ? 3 : 2);
}
