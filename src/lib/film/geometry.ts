import type { ClipAlignment, FramePoint } from '@/api/schema';

// The server's internal/composite has the same geometry. testdata/film-geometry.json checks both.

/** A position in a pane, the area that shows one clip. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

const MAX_ZOOM = 4;

export const DEFAULT_ALIGNMENT: ClipAlignment = {
  isMirrored: false,
  quarterTurns: 0,
  zoom: 1,
  center: { x: 0.5, y: 0.5 },
};

const ZOOM_STEPS = [1.5, 2, 3, MAX_ZOOM];

export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.max(minimum, Math.min(maximum, value));
}

export function measureDistance(from: Point, to: Point): number {
  'worklet';
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function isInPane({ x, y }: Point, pane: Size): boolean {
  return x >= 0 && x <= pane.width && y >= 0 && y <= pane.height;
}

/** Returns the point nearest to `center` that keeps the zoomed area inside the frame. */
function clampCenter({ center, zoom }: Pick<ClipAlignment, 'center' | 'zoom'>): FramePoint {
  const margin = 0.5 / zoom;
  return { x: clamp(center.x, margin, 1 - margin), y: clamp(center.y, margin, 1 - margin) };
}

/** Returns the position at which a pane with `alignment` shows `point`. */
export function mapToPane(point: FramePoint, alignment: ClipAlignment, pane: Size): Point {
  const center = clampCenter(alignment);
  let x = (point.x - center.x) * alignment.zoom;
  let y = (point.y - center.y) * alignment.zoom;
  for (let turn = 0; turn < alignment.quarterTurns; turn += 1) [x, y] = [-y, x];
  if (alignment.isMirrored) x = -x;
  return { x: (x + 0.5) * pane.width, y: (y + 0.5) * pane.height };
}

/** Returns the vector from the middle of the pane to `point`, in fractions of the frame. */
function getFrameVector(point: Point, alignment: ClipAlignment, pane: Size): Point {
  let x = point.x / pane.width - 0.5;
  let y = point.y / pane.height - 0.5;
  if (alignment.isMirrored) x = -x;
  for (let turn = 0; turn < alignment.quarterTurns; turn += 1) [x, y] = [y, -x];
  return { x: x / alignment.zoom, y: y / alignment.zoom };
}

/** The inverse of mapToPane. A point outside the frame moves to the frame's edge. */
export function mapToFrame(point: Point, alignment: ClipAlignment, pane: Size): FramePoint {
  const center = clampCenter(alignment);
  const vector = getFrameVector(point, alignment, pane);
  return { x: clamp(center.x + vector.x, 0, 1), y: clamp(center.y + vector.y, 0, 1) };
}

/** Multiplies the zoom by `scale` and moves the picture that was at `from` to `to`. */
export function panAndZoom(
  alignment: ClipAlignment,
  { from, to, scale }: { from: Point; to: Point; scale: number },
  pane: Size,
): ClipAlignment {
  const zoom = clamp(alignment.zoom * scale, 1, MAX_ZOOM);
  const { x, y } = clampCenter(alignment);
  const before = getFrameVector(from, alignment, pane);
  const after = getFrameVector(to, { ...alignment, zoom }, pane);
  const center = { x: x + before.x - after.x, y: y + before.y - after.y };
  return { ...alignment, zoom, center: clampCenter({ center, zoom }) };
}

/** Returns the next preset zoom, or the whole frame after the last one. */
export function cycleZoom(alignment: ClipAlignment): ClipAlignment {
  const zoom = ZOOM_STEPS.find((step) => step > alignment.zoom) ?? 1;
  return { ...alignment, zoom, center: clampCenter({ center: alignment.center, zoom }) };
}

/** Turns the picture clockwise as it is seen. The mirror comes last, and reverses the direction. */
export function rotateClockwise(alignment: ClipAlignment): ClipAlignment {
  const quarterTurns = (alignment.quarterTurns + (alignment.isMirrored ? 3 : 1)) % 4;
  return { ...alignment, quarterTurns };
}

export function toggleMirror(alignment: ClipAlignment): ClipAlignment {
  return { ...alignment, isMirrored: !alignment.isMirrored };
}

export function getRotatedSize({ width, height }: Size, alignment: ClipAlignment): Size {
  return alignment.quarterTurns % 2 === 1 ? { width: height, height: width } : { width, height };
}
