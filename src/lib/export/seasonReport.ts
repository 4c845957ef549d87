import type { Event, Member } from '@/api/schema';

import type { ExportContext } from './context';
import { html, type Markup } from './markup';
import { renderReportChart } from './reportChart';
import { renderReportStyles, type ReportColors } from './reportStyles';
import { type AttendanceSummary, formatAttendedRatio } from '../attendanceSummary';
import { formatCalendarDate } from '../dates';
import { getDisciplineName } from '../disciplines';
import { getEventDate } from '../eventDates';
import { formatImprovement, formatMark, formatWind, joinDetails } from '../markFormat';
import {
  computeMeanImprovement,
  countRecords,
  findRecords,
  type SeasonSummary,
  sortByMarkCount,
} from '../markSeries';
import { buildMarkRows, type MarkRow } from '../markTable';

const MAX_CHART_COUNT = 6;
const CHART_COUNT_WITH_LIST = 4;
const LIST_COLUMN_COUNT = 3;
const MAX_LIST_LENGTH = 48;
// The lines of text that fit on the page below one, two and three rows of charts.
const FREE_LINE_COUNTS = [22, 12, 0];
const CONTENT_WIDTH = 680;

export interface SeasonReport {
  athlete: Member;
  seasonName: string;
  summaries: readonly SeasonSummary[];
  /** Undefined when the viewer may not see attendance. */
  attendance: AttendanceSummary | undefined;
  colors: ReportColors;
}

function renderMetric(value: string | number, label: string): Markup {
  return html`<div>
    <p class="figure">${value}</p>
    <p class="detail">${label}</p>
  </div>`;
}

function renderCard(
  summary: SeasonSummary,
  chartWidth: number,
  color: string,
  { t, locale, club }: ExportContext,
): Markup {
  const { discipline, entries, best } = summary;
  const { record, bestOfficial } = findRecords(summary);
  const formatDay = (event: Event): string =>
    formatCalendarDate(getEventDate(event, club), 'day', locale);
  const details = joinDetails(
    t('marks.markCount', { count: entries.length }),
    record && t('marks.record', { mark: formatMark(record.mark, discipline) }),
    bestOfficial && t('marks.bestOfficial', { mark: formatMark(bestOfficial.mark, discipline) }),
  );
  return html`<div class="card" style="color: ${color}">
    <h2>${joinDetails(getDisciplineName(discipline, locale), t('marks.seasonBest'))}</h2>
    <div class="split">
      <p class="figure">${formatMark(best.mark, discipline)}</p>
      <b class="gain">${formatImprovement(summary.improvementPercent)}</b>
    </div>
    <p class="detail">${details}</p>
    ${renderReportChart(summary, chartWidth, formatDay)}
  </div>`;
}

function renderSeasonBests(
  summaries: readonly SeasonSummary[],
  { t, locale }: ExportContext,
): Markup {
  const omittedCount = summaries.length - MAX_LIST_LENGTH;
  const title = joinDetails(
    t('marks.otherDisciplines'),
    omittedCount > 0 && t('dataExport.omittedDisciplines', { omittedCount }),
  );
  const items = summaries.slice(0, MAX_LIST_LENGTH).map(
    ({ discipline, best }) =>
      html`<div class="split">
        <p>${getDisciplineName(discipline, locale)}</p>
        <b>${formatMark(best.mark, discipline)}</b>
      </div>`,
  );
  return html`<section>
    <h2>${title}</h2>
    <div class="grid others">${items}</div>
  </section>`;
}

function renderMarkTable(rows: readonly MarkRow[], { t, locale, club }: ExportContext): Markup {
  const badge = html`<mark>${t('common.personalRecordShort')}</mark>`;
  const tableRows = rows.map(
    ({ mark, event, discipline, recordStatus }) =>
      html`<tr>
        <td class="detail">
          ${formatCalendarDate(getEventDate(event, club), 'dayAndYear', locale)}
        </td>
        <td colspan="2">${event.title || t(`common.eventKinds.${event.kind}`)}</td>
        <td colspan="2">${getDisciplineName(discipline, locale)}</td>
        <td class="detail">${mark.wind !== undefined && `${formatWind(mark.wind)} m/s`}</td>
        <td>${recordStatus === 'current' && badge}${formatMark(mark, discipline)}</td>
      </tr>`,
  );
  return html`<section>
    <h2>${t('marks.latestMarks')}</h2>
    <table>
      ${tableRows}
    </table>
  </section>`;
}

/** Returns a one-page HTML document. The disciplines with the most marks get the charts. */
export function renderSeasonReport(report: SeasonReport, context: ExportContext): string {
  const { athlete, seasonName, attendance, colors } = report;
  const { t, locale, club } = context;
  const summaries = sortByMarkCount(report.summaries);
  const chartCount = summaries.length > MAX_CHART_COUNT ? CHART_COUNT_WITH_LIST : summaries.length;
  const chartWidth = chartCount === 1 ? CONTENT_WIDTH : CONTENT_WIDTH / 2 - 16;
  const cards = summaries
    .slice(0, chartCount)
    .map((summary) => renderCard(summary, chartWidth, colors[summary.discipline.group], context));
  const listedSummaries = summaries.slice(chartCount);
  const listLineCount =
    listedSummaries.length && 1 + Math.ceil(listedSummaries.length / LIST_COLUMN_COUNT);
  const freeLineCount = (FREE_LINE_COUNTS[Math.ceil(chartCount / 2) - 1] ?? 0) - listLineCount;

  return html`<!doctype html>
    <html lang="${locale}">
      <head>
        <meta charset="utf-8" />
        <title>${joinDetails(athlete.name, seasonName)}</title>
        ${renderReportStyles(colors)}
      </head>
      <body>
        <header>
          <h2>${joinDetails(club.name, seasonName)}</h2>
          <h1>${athlete.name}</h1>
        </header>
        <div class="grid metrics">
          ${renderMetric(countRecords(summaries), t('progress.recordCount'))}
          ${renderMetric(formatImprovement(computeMeanImprovement(summaries)), t('progress.meanImprovement'))}
          ${attendance && renderMetric(formatAttendedRatio(attendance), t('progress.practices'))}
        </div>
        <div class="grid charts">${cards}</div>
        ${listedSummaries.length > 0 && renderSeasonBests(listedSummaries, context)}
        ${freeLineCount > 0 && renderMarkTable(buildMarkRows(summaries).slice(0, freeLineCount), context)}
        <footer class="split detail">
          <p>${t('dataExport.reportLegend')}</p>
          <b>Splitline</b>
        </footer>
      </body>
    </html>`.source;
}
