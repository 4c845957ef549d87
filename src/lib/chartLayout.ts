import type { Discipline } from '@/api/schema';

import { formatSeconds } from './markFormat';
import { toMeters } from './markValues';
import type { HistoryEntry } from './personalRecords';

/** Fractions of the plot area: `x` is 0 at the left and `y` is 0 at the bottom. Better is up. */
export interface ChartPoint {
  x: number;
  y: number;
  entry: HistoryEntry;
}

export interface ChartLayout {
  points: ChartPoint[];
  valueTicks: { y: number; label: string }[];
}

export interface PlotSize {
  width: number;
  height: number;
}

interface ValueAxis {
  /** The size of one axis unit, in the unit of the discipline. */
  resolution: number;
  /** The distances that ticks may have, in axis units. */
  steps: number[];
  formatTick: (tick: number, step: number) => string;
}

const MIN_INTERVAL_COUNT = 2;
const MAX_INTERVAL_COUNT = 4;

const TIME_AXIS: ValueAxis = {
  resolution: 0.01,
  steps: [5, 10, 20, 30, 50, 100, 200, 300, 500, 1000, 1500, 3000, 6000, 12_000, 30_000],
  formatTick: (tick, step) => formatSeconds(tick / 100, step < 100 ? 2 : 0),
};
const METRIC_AXIS: ValueAxis = {
  resolution: 0.01,
  steps: [5, 10, 20, 30, 50, 100, 200, 500],
  formatTick: (tick) => (tick / 100).toFixed(2),
};
const IMPERIAL_AXIS: ValueAxis = {
  resolution: toMeters(0, 1),
  steps: [1, 2, 3, 6, 12, 24, 60, 120],
  formatTick: (tick) => `${Math.floor(tick / 12)}' ${tick % 12}"`,
};

function chooseTicks(
  min: number,
  max: number,
  steps: number[],
): { start: number; end: number; step: number } {
  const countIntervals = (step: number): number => Math.ceil(max / step) - Math.floor(min / step);
  let step = steps.find((size) => countIntervals(size) <= MAX_INTERVAL_COUNT) ?? Math.max(...steps);
  while (countIntervals(step) > MAX_INTERVAL_COUNT) step *= 2;
  const padding = countIntervals(step) < MIN_INTERVAL_COUNT ? 1 : 0;
  return {
    start: Math.max(0, Math.floor(min / step) - padding) * step,
    end: (Math.ceil(max / step) + padding) * step,
    step,
  };
}

/** `entries` are in chronological order. The axis uses the notation of the latest one. */
export function computeChartLayout(
  entries: readonly HistoryEntry[],
  { unit, lowerIsBetter }: Pick<Discipline, 'unit' | 'lowerIsBetter'>,
): ChartLayout {
  const [first] = entries;
  const last = entries.at(-1);
  if (!first || !last) return { points: [], valueTicks: [] };

  const distanceAxis = last.mark.isImperial ? IMPERIAL_AXIS : METRIC_AXIS;
  const axis = unit === 'seconds' ? TIME_AXIS : distanceAxis;
  // Rounding removes the floating-point error that would push a value past its tick.
  const toAxisUnits = ({ mark }: HistoryEntry): number =>
    Math.round((mark.value / axis.resolution) * 1000) / 1000;
  const values = entries.map(toAxisUnits);
  const { start, end, step } = chooseTicks(Math.min(...values), Math.max(...values), axis.steps);
  const getY = (value: number): number =>
    (lowerIsBetter ? end - value : value - start) / (end - start);

  const spanMs = last.startMs - first.startMs;
  return {
    points: entries.map((entry, index) => ({
      entry,
      // The marks of a single event have no time span, so they are spread evenly.
      x: spanMs > 0 ? (entry.startMs - first.startMs) / spanMs : (index + 0.5) / entries.length,
      y: getY(toAxisUnits(entry)),
    })),
    valueTicks: Array.from({ length: (end - start) / step + 1 }, (_, index) => {
      const tick = start + index * step;
      return { y: getY(tick), label: axis.formatTick(tick, step) };
    }),
  };
}

/** Keeps the last point, and going backward each one at least `minGap` left of the previous. */
export function spacePoints(points: readonly ChartPoint[], minGap: number): ChartPoint[] {
  return points.reduceRight<ChartPoint[]>(
    (keptPoints, point) =>
      !keptPoints[0] || keptPoints[0].x - point.x >= minGap ? [point, ...keptPoints] : keptPoints,
    [],
  );
}

/** Returns the points that get a date label: the first, the last, and those that fit between. */
export function selectDatePoints(points: readonly ChartPoint[], minGap: number): ChartPoint[] {
  const [first] = points;
  if (!first) return [];
  const laterPoints = points.filter(
    (point) => point.entry.startMs > first.entry.startMs && point.x - first.x >= minGap,
  );
  return [first, ...spacePoints(laterPoints, minGap)];
}

/** Returns the offset of `point` from the top left corner of the plot area. */
export function getPointOffset(
  { x, y }: Pick<ChartPoint, 'x' | 'y'>,
  { width, height }: PlotSize,
): { left: number; top: number } {
  return { left: x * width, top: (1 - y) * height };
}

// A finger scrubs along the time axis, so height only separates marks of nearly the same date.
const VERTICAL_WEIGHT = 0.2;

export function findNearestPoint(
  points: readonly ChartPoint[],
  touch: { left: number; top: number },
  size: PlotSize,
): ChartPoint | undefined {
  const distances = points.map((point) => {
    const { left, top } = getPointOffset(point, size);
    return Math.hypot(left - touch.left, (top - touch.top) * VERTICAL_WEIGHT);
  });
  return points[distances.indexOf(Math.min(...distances))];
}

/** Returns the `points` attribute of an SVG polyline. */
export function formatPolyline(points: readonly ChartPoint[], size: PlotSize): string {
  return points
    .map((point) => getPointOffset(point, size))
    .map(({ left, top }) => `${left.toFixed(1)},${top.toFixed(1)}`)
    .join(' ');
}
