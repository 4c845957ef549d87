import type { Discipline, EventKind, Member } from '@/api/schema';

import type { SeasonSummary } from './markSeries';
import type { HistoryEntry } from './personalRecords';
import { foldText } from './search';
import { isInRange, type TimeRange } from './seasons';

export interface MarkRow extends HistoryEntry {
  athlete: Member;
  discipline: Discipline;
  /** The position of `athlete` in name order. */
  athleteIndex: number;
  createdMs: number;
}

export interface MarkFilter {
  athleteId?: string;
  disciplineId?: string;
  eventKind?: EventKind;
  eventId?: string;
  /** `firstDate` is the month's first day, as YYYY-MM-DD. */
  month?: TimeRange & { firstDate: string };
  isRecordsOnly?: boolean;
}

export type SortColumn = 'date' | 'athlete' | 'discipline' | 'event' | 'wind' | 'mark';

export interface MarkSort {
  column: SortColumn;
  isDescending: boolean;
}

export const DEFAULT_SORT: MarkSort = { column: 'date', isDescending: true };

/** `summaries` are in athlete name order. Returns one row per mark, the latest first. */
export function buildMarkRows(summaries: readonly SeasonSummary[]): MarkRow[] {
  const rows: MarkRow[] = [];
  const athleteIndexes = new Map<Member, number>();
  for (const { athlete, discipline, entries } of summaries) {
    const athleteIndex = athleteIndexes.get(athlete) ?? athleteIndexes.size;
    athleteIndexes.set(athlete, athleteIndex);
    for (const entry of entries) {
      const createdMs = Date.parse(entry.mark.createdAt);
      rows.push({ athlete, discipline, athleteIndex, createdMs, ...entry });
    }
  }
  return rows.sort((a, b) => b.startMs - a.startMs || b.createdMs - a.createdMs);
}

export function filterMarkRows(rows: readonly MarkRow[], filter: MarkFilter): MarkRow[] {
  const { athleteId, disciplineId, eventKind, eventId, month, isRecordsOnly } = filter;
  return rows.filter(
    (row) =>
      (!athleteId || row.athlete.id === athleteId) &&
      (!disciplineId || row.discipline.id === disciplineId) &&
      (!eventKind || row.event.kind === eventKind) &&
      (!eventId || row.event.id === eventId) &&
      (!month || isInRange(row.startMs, month)) &&
      (!isRecordsOnly || row.recordStatus !== 'none'),
  );
}

function createSortKeyGetter(
  rows: readonly MarkRow[],
  column: SortColumn,
): (row: MarkRow) => number {
  switch (column) {
    case 'date':
      return (row) => row.startMs;
    case 'athlete':
      return (row) => row.athleteIndex;
    case 'discipline':
      return (row) => row.discipline.sortOrder;
    case 'wind':
      return (row) => row.mark.wind ?? 0;
    case 'mark':
      return (row) => row.mark.value;
    case 'event': {
      const titles = [...new Set(rows.map((row) => row.event.title))];
      titles.sort((a, b) => (foldText(a) < foldText(b) ? -1 : 1));
      const titleIndexes = new Map(titles.map((title, index) => [title, index]));
      return (row) => titleIndexes.get(row.event.title) ?? 0;
    }
  }
}

// These rows are not comparable with the others, and follow them in either direction.
function isSortedLast(row: MarkRow, column: SortColumn): boolean {
  if (column === 'mark') return row.discipline.unit === 'meters';
  if (column === 'wind') return row.mark.wind === undefined;
  return column === 'event' && row.event.title === '';
}

/** `rows` are the latest first, and rows with equal keys keep that order. */
export function sortMarkRows(
  rows: readonly MarkRow[],
  { column, isDescending }: MarkSort,
): MarkRow[] {
  const getSortKey = createSortKeyGetter(rows, column);
  const direction = isDescending ? -1 : 1;
  return rows
    .map((row) => ({ row, group: Number(isSortedLast(row, column)), key: getSortKey(row) }))
    .sort((a, b) => a.group - b.group || (a.key - b.key) * direction)
    .map(({ row }) => row);
}

/** A second press of a column reverses it. `discipline` makes the first press put its best on top. */
export function getNextSort(sort: MarkSort, column: SortColumn, discipline?: Discipline): MarkSort {
  if (sort.column === column) return { column, isDescending: !sort.isDescending };
  const isHigherBetter = column === 'mark' && discipline?.lowerIsBetter === false;
  return { column, isDescending: column === 'date' || isHigherBetter };
}
