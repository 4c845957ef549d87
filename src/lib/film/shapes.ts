import type { Annotation, AnnotationShape, ClipAlignment } from '@/api/schema';

import { clamp, mapToPane, measureDistance, type Point, type Size } from './geometry';

const STROKE_WIDTH_RATIO = 0.011;
const FONT_SIZE_RATIO = 0.052;
const ARROW_HEAD_LENGTH_RATIO = 0.06;
const ARROW_HEAD_ANGLE = Math.PI / 6;
const AVERAGE_GLYPH_WIDTH_RATIO = 0.55;

/** The dimensions of a text label, as multiples of its font size. */
const LABEL_RATIOS = { height: 1.9, padding: 0.7, radius: 0.5 };
export const LABEL_TEXT_COLOR = '#101C26';

/** These are stored with each annotation, so they do not follow the theme. */
export const ANNOTATION_COLORS = {
  yellow: '#FFD84D',
  white: '#FFFFFF',
  red: '#FF6B6B',
  green: '#3FE0B6',
  blue: '#62D0EE',
};

export type AnnotationColorName = keyof typeof ANNOTATION_COLORS;

export interface ShapeMetrics {
  strokeWidth: number;
  fontSize: number;
  arrowHeadLength: number;
  labelHeight: number;
  labelPadding: number;
  labelRadius: number;
}

export function getShapeMetrics(pane: Size): ShapeMetrics {
  const unit = Math.sqrt(pane.width * pane.height);
  const fontSize = unit * FONT_SIZE_RATIO;
  return {
    strokeWidth: unit * STROKE_WIDTH_RATIO,
    fontSize,
    arrowHeadLength: unit * ARROW_HEAD_LENGTH_RATIO,
    labelHeight: fontSize * LABEL_RATIOS.height,
    labelPadding: fontSize * LABEL_RATIOS.padding,
    labelRadius: fontSize * LABEL_RATIOS.radius,
  };
}

/** Returns the outer ends of the two strokes that meet at `tip`. */
export function getArrowHead(tail: Point, tip: Point, metrics: ShapeMetrics): Point[] {
  'worklet';
  const length = Math.min(metrics.arrowHeadLength, measureDistance(tail, tip) / 2);
  const shaftAngle = Math.atan2(tail.y - tip.y, tail.x - tip.x);
  return [shaftAngle - ARROW_HEAD_ANGLE, shaftAngle + ARROW_HEAD_ANGLE].map((angle) => ({
    x: tip.x + length * Math.cos(angle),
    y: tip.y + length * Math.sin(angle),
  }));
}

/** Returns the SVG path of a line, an arrow or a circle. It runs on the UI thread during a drag. */
export function buildShapePath(
  shape: AnnotationShape,
  start: Point,
  end: Point,
  metrics: ShapeMetrics,
): string {
  'worklet';
  if (shape === 'circle') {
    const radius = measureDistance(start, end);
    const arc = `a${radius},${radius} 0 1,0`;
    return `M${start.x - radius},${start.y} ${arc} ${2 * radius},0 ${arc} ${-2 * radius},0`;
  }
  const strokeStarts = shape === 'arrow' ? [start, ...getArrowHead(start, end, metrics)] : [start];
  return strokeStarts.map(({ x, y }) => `M${x},${y} L${end.x},${end.y}`).join(' ');
}

/** Shrinks and moves a label that is centered on `anchor` until it is inside `pane`. */
export function placeLabel(
  anchor: Point,
  label: Size,
  pane: Size,
): { center: Point; scale: number } {
  const scale = Math.min(1, pane.width / label.width);
  const halfWidth = (label.width * scale) / 2;
  const halfHeight = (label.height * scale) / 2;
  return {
    center: {
      x: clamp(anchor.x, halfWidth, pane.width - halfWidth),
      y: clamp(anchor.y, halfHeight, pane.height - halfHeight),
    },
    scale,
  };
}

/** Returns the first and the last point of `annotation` in a pane. A text has only one. */
export function getEndpoints(
  annotation: Pick<Annotation, 'points'>,
  alignment: ClipAlignment,
  pane: Size,
): [Point, Point] {
  const [start, end] = annotation.points.map((point) => mapToPane(point, alignment, pane));
  if (!start) throw new Error('annotation.points is empty');
  return [start, end ?? start];
}

function measureDistanceToSegment(point: Point, start: Point, end: Point): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const dotProduct = (point.x - start.x) * deltaX + (point.y - start.y) * deltaY;
  const fraction = clamp(dotProduct / (deltaX ** 2 + deltaY ** 2 || 1), 0, 1);
  return measureDistance(point, { x: start.x + fraction * deltaX, y: start.y + fraction * deltaY });
}

/** Estimates the label's width from the length of `text`, which is precise enough for a touch. */
function measureDistanceToLabel(point: Point, text: string, anchor: Point, pane: Size): number {
  const { fontSize, labelPadding, labelHeight } = getShapeMetrics(pane);
  const width = text.length * AVERAGE_GLYPH_WIDTH_RATIO * fontSize + 2 * labelPadding;
  const { center } = placeLabel(anchor, { width, height: labelHeight }, pane);
  return measureDistanceToSegment(
    point,
    { x: center.x - width / 2, y: center.y },
    { x: center.x + width / 2, y: center.y },
  );
}

/** Returns the annotation that is drawn nearest to `point`, if one is within `maxDistance`. */
export function findAnnotationAt(
  point: Point,
  annotations: readonly Annotation[],
  { alignment, pane, maxDistance }: { alignment: ClipAlignment; pane: Size; maxDistance: number },
): Annotation | undefined {
  const distances = annotations.map((annotation) => {
    const [start, end] = getEndpoints(annotation, alignment, pane);
    if (annotation.text) return measureDistanceToLabel(point, annotation.text, start, pane);
    return annotation.shape === 'circle'
      ? Math.abs(measureDistance(start, point) - measureDistance(start, end))
      : measureDistanceToSegment(point, start, end);
  });
  const minDistance = Math.min(...distances);
  return minDistance <= maxDistance ? annotations[distances.lastIndexOf(minDistance)] : undefined;
}
