import type { TrainingGroup } from '@/api/schema';

import { Markup } from './markup';

export type ReportColors = Record<
  | TrainingGroup
  | 'text'
  | 'textSecondary'
  | 'border'
  | 'surface'
  | 'background'
  | 'accent'
  | 'personalRecord'
  | 'personalRecordFill',
  string
>;

/**
 * Every block has a fixed height and every line is clipped, so the report stays below 880 px. iOS
 * prints a Letter page with these margins about 900 px high, and Android 960 px.
 */
export function renderReportStyles(colors: ReportColors): Markup {
  return new Markup(`<style>
    @page { size: letter; margin: 0.5in; }
    * { box-sizing: border-box; margin: 0; min-width: 0; -webkit-print-color-adjust: exact; }
    html { background: ${colors.surface}; color-scheme: only light; }
    body { color: ${colors.text}; font: 11px/16px -apple-system, Roboto, Helvetica, Arial, sans-serif; }
    h1, h2, p, td { overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
    h1 { font-size: 28px; line-height: 36px; letter-spacing: -0.5px; }
    h2 { font-size: 10px; letter-spacing: 1.4px; text-transform: uppercase; }
    header { padding-bottom: 6px; border-bottom: 3px solid ${colors.accent}; }
    header h2, .gain { color: ${colors.accent}; }
    .grid { display: grid; gap: 8px; margin-top: 8px; }
    .metrics { grid-auto-flow: column; grid-auto-columns: 1fr; }
    .metrics div { padding: 6px 12px; border-radius: 10px; background: ${colors.background}; }
    .charts { grid-template-columns: repeat(auto-fit, minmax(40%, 1fr)); }
    .others { grid-template-columns: repeat(3, 1fr); gap: 0 20px; margin-top: 2px; }
    .card { padding: 10px 12px; border: 1px solid ${colors.border}; border-radius: 12px; }
    .split { display: flex; align-items: baseline; justify-content: space-between; gap: 8px; }
    .split b { flex: none; }
    .figure { color: ${colors.text}; font-size: 20px; font-weight: 700; line-height: 26px; }
    .gain { font-size: 14px; }
    .detail, section > h2 { color: ${colors.textSecondary}; }
    section, footer { margin-top: 10px; }
    table { width: 100%; border-collapse: collapse; table-layout: fixed; font: inherit; }
    td { padding: 2px 4px 2px 0; border-bottom: 1px solid ${colors.border}; }
    td:last-child { font-weight: 700; text-align: right; }
    mark { margin-right: 6px; padding: 1px 4px; border-radius: 4px; background: ${colors.personalRecordFill}; font-size: 9px; }
    svg { display: block; width: 100%; margin-top: 4px; }
    svg text { fill: ${colors.textSecondary}; font-size: 9px; }
    line { stroke: ${colors.border}; stroke-dasharray: 3 4; }
    polygon { fill: currentColor; fill-opacity: 0.08; }
    polyline { fill: none; stroke: currentColor; stroke-width: 2; stroke-linejoin: round; }
    circle { fill: currentColor; }
    circle.earlier { fill: ${colors.surface}; stroke: ${colors.personalRecord}; stroke-width: 1.5; }
    circle.current { fill: ${colors.personalRecordFill}; stroke: ${colors.personalRecord}; }
  </style>`);
}
