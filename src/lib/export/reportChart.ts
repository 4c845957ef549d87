import type { Event } from '@/api/schema';

import { html, type Markup } from './markup';
import {
  computeChartLayout,
  formatPolyline,
  getPointOffset,
  selectDatePoints,
} from '../chartLayout';
import type { SeasonSummary } from '../markSeries';

const INSETS = { top: 8, right: 18, bottom: 18, left: 48 };
const PLOT_HEIGHT = 92;
const DATE_LABEL_WIDTH = 48;
const MARKER_RADII = { none: 2.5, earlier: 3.5, current: 5.5 };

/** Draws the season chart as inline SVG, `width` units wide. The style sheet supplies the colors. */
export function renderReportChart(
  { entries, discipline }: SeasonSummary,
  width: number,
  formatDay: (event: Event) => string,
): Markup {
  const size = { width: width - INSETS.left - INSETS.right, height: PLOT_HEIGHT };
  const { points, valueTicks } = computeChartLayout(entries, discipline);
  const baseline = [points.at(-1), points[0]].flatMap((point) => (point ? { ...point, y: 0 } : []));

  const gridLines = valueTicks.map(({ y, label }) => {
    const { top } = getPointOffset({ x: 0, y }, size);
    return html`<line x2="${size.width}" y1="${top}" y2="${top}" /><text
        x="${-INSETS.left}"
        y="${top + 3}"
        >${label}</text
      >`;
  });
  const dateLabels = selectDatePoints(points, DATE_LABEL_WIDTH / size.width).map(
    ({ x, entry }) =>
      html`<text x="${x * size.width}" y="${PLOT_HEIGHT + 15}" text-anchor="middle"
        >${formatDay(entry.event)}</text
      >`,
  );
  const markers = points.map((point) => {
    const { left, top } = getPointOffset(point, size);
    const status = point.entry.recordStatus;
    return html`<circle class="${status}" cx="${left}" cy="${top}" r="${MARKER_RADII[status]}" />`;
  });

  const height = INSETS.top + PLOT_HEIGHT + INSETS.bottom;
  return html`<svg height="${height}" viewBox="${-INSETS.left} ${-INSETS.top} ${width} ${height}">
    ${gridLines}${dateLabels}
    <polygon points="${formatPolyline([...points, ...baseline], size)}" />
    <polyline points="${formatPolyline(points, size)}" />
    ${markers}
  </svg>`;
}
