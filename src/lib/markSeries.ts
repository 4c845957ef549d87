import type { Discipline, Event, Mark, Member } from '@/api/schema';

import { getEventStartMs } from './eventDates';
import { compareValues } from './markValues';
import {
  buildHistory,
  computeImprovementPercent,
  type DatedMark,
  filterByRange,
  findBest,
  findBestOfficial,
  type HistoryEntry,
} from './personalRecords';
import type { TimeRange } from './seasons';

/** Every mark of one athlete in one discipline. */
export interface MarkSeries {
  athlete: Member;
  discipline: Discipline;
  history: HistoryEntry[];
}

export interface SeriesSources {
  members: readonly Member[];
  disciplines: readonly Discipline[];
  eventsById: ReadonlyMap<string, Event>;
}

export interface SeasonSummary extends MarkSeries {
  /** The marks of the season, in chronological order. Never empty. */
  entries: HistoryEntry[];
  first: HistoryEntry;
  best: HistoryEntry;
  improvementPercent: number | null;
  /** How many of `entries` beat a previous best. */
  recordCount: number;
}

export interface SeriesRecords {
  record: HistoryEntry | undefined;
  /** Set only when it differs from `record`. */
  bestOfficial: HistoryEntry | undefined;
}

/** Returns the series in the order of `members`, and then of `disciplines`. */
export function groupIntoSeries(
  marks: readonly Mark[],
  { members, disciplines, eventsById }: SeriesSources,
): MarkSeries[] {
  const marksByAthlete = new Map<string, Map<string, DatedMark[]>>();
  for (const mark of marks) {
    const event = eventsById.get(mark.eventId);
    // A paged pull can deliver a mark before its event.
    if (!event) continue;
    const marksByDiscipline = marksByAthlete.get(mark.athleteId) ?? new Map<string, DatedMark[]>();
    const datedMarks = marksByDiscipline.get(mark.disciplineId) ?? [];
    datedMarks.push({ mark, event, startMs: getEventStartMs(event) });
    marksByAthlete.set(mark.athleteId, marksByDiscipline.set(mark.disciplineId, datedMarks));
  }

  return members.flatMap((athlete) => {
    const marksByDiscipline = marksByAthlete.get(athlete.id);
    if (!marksByDiscipline) return [];
    return disciplines.flatMap((discipline) => {
      const datedMarks = marksByDiscipline.get(discipline.id);
      return datedMarks
        ? { athlete, discipline, history: buildHistory(datedMarks, discipline) }
        : [];
    });
  });
}

export function isNewRecord(entry: HistoryEntry): boolean {
  return entry.recordStatus !== 'none' && entry.previousBest !== undefined;
}

export function findRecords({ history, discipline }: MarkSeries): SeriesRecords {
  const record = findBest(history, discipline);
  const bestOfficial = findBestOfficial(history, discipline);
  return { record, bestOfficial: bestOfficial === record ? undefined : bestOfficial };
}

/** Omits each series that has no mark in `range`. */
export function summarizeSeason(
  allSeries: readonly MarkSeries[],
  range: TimeRange,
): SeasonSummary[] {
  return allSeries.flatMap((series) => {
    const entries = filterByRange(series.history, range);
    const [first] = entries;
    const best = findBest(entries, series.discipline);
    if (!first || !best) return [];
    return {
      ...series,
      entries,
      first,
      best,
      improvementPercent: computeImprovementPercent(entries, series.discipline),
      recordCount: entries.filter(isNewRecord).length,
    };
  });
}

export function sortByMarkCount(summaries: readonly SeasonSummary[]): SeasonSummary[] {
  return [...summaries].sort((a, b) => b.entries.length - a.entries.length);
}

export function countRecords(summaries: readonly SeasonSummary[]): number {
  return summaries.reduce((total, summary) => total + summary.recordCount, 0);
}

/** Returns the mean over the disciplines with two or more marks, or null if there is none. */
export function computeMeanImprovement(summaries: readonly SeasonSummary[]): number | null {
  const percents = summaries.flatMap((summary) => summary.improvementPercent ?? []);
  if (percents.length === 0) return null;
  return percents.reduce((total, percent) => total + percent) / percents.length;
}

/** `summaries` share one discipline. Sorts them by season best; equal marks share a rank. */
export function rankBySeasonBest(
  summaries: readonly SeasonSummary[],
): { rank: number; summary: SeasonSummary }[] {
  const sortedSummaries = [...summaries].sort((a, b) =>
    compareValues(a.best.mark.value, b.best.mark.value, a.discipline),
  );
  const values = sortedSummaries.map((summary) => summary.best.mark.value);
  return sortedSummaries.map((summary) => ({
    rank: values.indexOf(summary.best.mark.value) + 1,
    summary,
  }));
}

export function listAthletes(summaries: readonly SeasonSummary[]): Member[] {
  return [...new Set(summaries.map((summary) => summary.athlete))];
}

export function listDisciplines(summaries: readonly SeasonSummary[]): Discipline[] {
  const disciplines = [...new Set(summaries.map((summary) => summary.discipline))];
  return disciplines.sort((a, b) => a.sortOrder - b.sortOrder);
}
