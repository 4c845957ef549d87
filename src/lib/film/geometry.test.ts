import type { Annotation } from '@/api/schema';

import { labelSchema } from './filmSchemas';
import {
  DEFAULT_ALIGNMENT,
  cycleZoom,
  mapToFrame,
  mapToPane,
  panAndZoom,
  type Point,
  rotateClockwise,
} from './geometry';
import { layOutPanes } from './paneLayout';
import { findAnnotationAt, getArrowHead, getShapeMetrics, placeLabel } from './shapes';
import cases from '../../../testdata/film-geometry.json';

const PANE = { width: 400, height: 200 };

function matchNumbers(values: Point | Record<string, number>): object {
  return Object.fromEntries(
    Object.entries(values).map(([name, value]) => [name, expect.closeTo(value, 2)]),
  );
}

describe('the cases that the server also checks', () => {
  test.each(cases.points)(
    'maps a point to the pane: $name',
    ({ point, alignment, pane, expected }) => {
      expect(mapToPane(point, alignment, pane)).toEqual(matchNumbers(expected));
    },
  );

  test.each(cases.points)(
    'maps a touch back to the frame: $name',
    ({ point, alignment, pane, expected }) => {
      expect(mapToFrame(expected, alignment, pane)).toEqual(matchNumbers(point));
    },
  );

  test.each(cases.metrics)('sizes strokes and labels: $name', ({ pane, expected }) => {
    expect(getShapeMetrics(pane)).toEqual(matchNumbers(expected));
  });

  test.each(cases.arrowHeads)('places an arrow head: $name', ({ pane, tail, tip, expected }) => {
    expect(getArrowHead(tail, tip, getShapeMetrics(pane))).toEqual(expected.map(matchNumbers));
  });

  test.each(cases.labels)('places a label: $name', ({ anchor, label, pane, expected }) => {
    expect(placeLabel(anchor, label, pane)).toEqual(expected);
  });

  test.each(cases.labelTexts.drawable)('accepts the label %s', (text) => {
    expect(labelSchema.isValidSync({ text })).toBe(true);
  });

  test.each(cases.labelTexts.undrawable)('rejects the label %s', (text) => {
    expect(() => labelSchema.validateSync({ text })).toThrow('unsupported_characters');
  });
});

describe('alignment', () => {
  test('a pinch keeps the picture under the fingers', () => {
    const alignment = { ...DEFAULT_ALIGNMENT, isMirrored: true, quarterTurns: 1 };
    const gesture = { from: { x: 150, y: 120 }, to: { x: 170, y: 90 }, scale: 2.5 };
    const touchedPoint = mapToFrame(gesture.from, alignment, PANE);
    expect(mapToPane(touchedPoint, panAndZoom(alignment, gesture, PANE), PANE)).toEqual(
      matchNumbers(gesture.to),
    );
  });

  test('a pan stops at the edge of the frame', () => {
    const gesture = { from: { x: 0, y: 100 }, to: { x: 4000, y: 100 }, scale: 1 };
    expect(panAndZoom({ ...DEFAULT_ALIGNMENT, zoom: 2 }, gesture, PANE).center).toEqual({
      x: 0.25,
      y: 0.5,
    });
  });

  test('the zoom after the last preset shows the whole frame', () => {
    expect(cycleZoom({ ...DEFAULT_ALIGNMENT, zoom: 4, center: { x: 0.2, y: 0.8 } })).toEqual(
      DEFAULT_ALIGNMENT,
    );
  });

  test.each([false, true])('Rotate moves the top to the right with isMirrored %s', (isMirrored) => {
    const alignment = rotateClockwise({ ...DEFAULT_ALIGNMENT, isMirrored });
    expect(mapToPane({ x: 0.5, y: 0 }, alignment, PANE)).toEqual({ x: 400, y: 100 });
  });
});

describe('layOutPanes', () => {
  const portrait = { width: 9, height: 16 };
  const landscape = { width: 16, height: 9 };

  test.each([
    ['portrait clips on a phone', portrait, { width: 358, height: 300 }, 'sideBySide'],
    ['landscape clips on a phone', landscape, { width: 358, height: 300 }, 'stacked'],
    ['landscape clips on a wide tablet', landscape, { width: 1140, height: 440 }, 'sideBySide'],
  ])('%s', (_name, frame, stage, expectedLayout) => {
    expect(layOutPanes([frame, frame], stage, 6).layout).toBe(expectedLayout);
  });
});

describe('findAnnotationAt', () => {
  const options = { alignment: DEFAULT_ALIGNMENT, pane: PANE, maxDistance: 20 };
  const circle: Annotation = {
    id: 'circle',
    atMs: 0,
    shape: 'circle',
    color: '#FFFFFF',
    points: [
      { x: 0.5, y: 0.5 },
      { x: 0.7, y: 0.5 },
    ],
  };
  const line: Annotation = {
    ...circle,
    id: 'line',
    shape: 'line',
    points: [
      { x: 0.75, y: 0 },
      { x: 0.75, y: 1 },
    ],
  };

  test('picks the nearer of two shapes', () => {
    expect(findAnnotationAt({ x: 285, y: 100 }, [circle, line], options)).toBe(circle);
  });

  test('ignores the inside of a circle', () => {
    expect(findAnnotationAt({ x: 200, y: 100 }, [circle, line], options)).toBeUndefined();
  });
});
