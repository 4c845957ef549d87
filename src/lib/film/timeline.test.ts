import { getScrubberLength, getStripIndents, listTickSeconds } from './scrubberScale';
import {
  type ClipTiming,
  createTimeline,
  getAnnotationPositions,
  getFrameIndex,
  getFrameTimeMs,
  getOffsetMs,
  getOverlap,
  listVisibleAnnotations,
  moveTracks,
  shiftOffset,
  type Timeline,
} from './timeline';
import cases from '../../../testdata/film-geometry.json';

const CLIP_AT_30_FPS = { frameRate: 30, durationMs: 4000 };
const CLIP_AT_60_FPS = { frameRate: 60, durationMs: 4000 };

function buildTimeline(
  positions: number[],
  timings: ClipTiming[] = [CLIP_AT_30_FPS, CLIP_AT_60_FPS],
): Timeline {
  return positions.reduce(
    (timeline, position, trackIndex) => moveTracks(timeline, position, trackIndex),
    createTimeline(timings),
  );
}

function listPositions(timeline: Timeline): number[] {
  return timeline.tracks.map((track) => track.position);
}

function stepRepeatedly(timeline: Timeline, direction: number, stepCount: number): Timeline {
  return Array.from({ length: stepCount }).reduce<Timeline>(
    (current) => moveTracks(current, direction),
    timeline,
  );
}

describe('the cases that the server also checks', () => {
  test.each(cases.timelines)(
    'pairs the frames: $name',
    ({ timings, offsetMs, timeline: expected }) => {
      const timeline = buildTimeline(expected.startPositions, timings);
      const { start, end } = getOverlap(timeline, 0);
      expect([getOffsetMs(timeline), timeline.frameRate, end - start]).toEqual([
        offsetMs,
        expected.frameRate,
        expected.length,
      ]);
    },
  );

  test.each(cases.annotationPositions)(
    'times an annotation: $name',
    ({ timings, atMs, expected }) => {
      expect(getAnnotationPositions(createTimeline(timings), 0, atMs)).toEqual(expected);
    },
  );
});

test('stepping a 30 fps and a 60 fps clip 100 frames forward and back leaves the offset unchanged', () => {
  const start = buildTimeline([3, 10]);
  const forward = stepRepeatedly(start, 1, 100);
  expect([getFrameIndex(forward, 0), getFrameIndex(forward, 1)]).toEqual([51, 110]);
  expect(getOffsetMs(forward)).toBe(getOffsetMs(start));
  expect(stepRepeatedly(forward, -1, 100)).toEqual(start);
});

test('both clips stop when one of them ends', () => {
  expect(listPositions(stepRepeatedly(buildTimeline([0, 200]), 1, 100))).toEqual([39, 239]);
});

test('shifting a clip before its start moves the other clip forward', () => {
  expect(listPositions(shiftOffset(buildTimeline([0, 0]), -1, 1))).toEqual([1, 0]);
});

test('a corrected frame rate keeps the time of each clip', () => {
  const previous = buildTimeline([15, 30], [CLIP_AT_30_FPS, CLIP_AT_30_FPS]);
  expect(listPositions(createTimeline([CLIP_AT_30_FPS, CLIP_AT_60_FPS], previous))).toEqual([
    30, 60,
  ]);
});

test.each([24, 25, 30, 60, 240])(
  'a new annotation is visible at once on every frame at %d fps',
  (frameRate) => {
    for (let position = 0; position < 120; position += 1) {
      const timeline = buildTimeline([position], [{ frameRate, durationMs: 4000 }, CLIP_AT_60_FPS]);
      expect(
        listVisibleAnnotations(timeline, 0, [{ atMs: getFrameTimeMs(timeline, 0) }]),
      ).toHaveLength(1);
    }
  },
);

test('the strip of the clip that is behind is indented by the offset', () => {
  const timeline = buildTimeline([84, 96]);
  expect(getStripIndents(timeline, true)).toEqual([12, 0]);
  expect(getScrubberLength(timeline, true)).toBe(252);
});

test('a long clip gets ticks at round intervals', () => {
  expect(listTickSeconds(95, 8)).toEqual([0, 30, 60, 90]);
});
