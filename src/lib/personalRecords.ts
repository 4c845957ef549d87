import type { Discipline, Event, Mark } from '@/api/schema';

import { compareValues, isWindAided } from './markValues';
import { isInRange, type TimeRange } from './seasons';

type Ranked = Pick<Discipline, 'lowerIsBetter'>;

export interface DatedMark {
  mark: Mark;
  event: Event;
  /** The start of `event`, as Unix time in milliseconds. */
  startMs: number;
}

/** `current` is the PR. `earlier` beat the previous best on its day and has since been beaten. */
export type RecordStatus = 'current' | 'earlier' | 'none';

export interface HistoryEntry extends DatedMark {
  recordStatus: RecordStatus;
  /** The best of the preceding marks; undefined for a first mark. */
  previousBest: Mark | undefined;
}

/** Orders by the start of the event, then by entry time, then by id, as the server does. */
function compareChronologically(first: DatedMark, second: DatedMark): number {
  return (
    first.startMs - second.startMs ||
    Date.parse(first.mark.createdAt) - Date.parse(second.mark.createdAt) ||
    (first.mark.id < second.mark.id ? -1 : 1)
  );
}

/**
 * `datedMarks` are all the marks of one athlete in one discipline, in any order. Returns them in
 * chronological order. `Mark.isPR` is ignored, because it is stale while changes are pending.
 */
export function buildHistory(datedMarks: readonly DatedMark[], discipline: Ranked): HistoryEntry[] {
  const history: HistoryEntry[] = [];
  let best: HistoryEntry | undefined;
  for (const { mark, event, startMs } of [...datedMarks].sort(compareChronologically)) {
    const previousBest = best?.mark;
    const entry: HistoryEntry = { mark, event, startMs, previousBest, recordStatus: 'none' };
    if (!previousBest || compareValues(mark.value, previousBest.value, discipline) < 0) {
      if (previousBest) entry.recordStatus = 'earlier';
      best = entry;
    }
    history.push(entry);
  }
  if (best) best.recordStatus = 'current';
  return history;
}

/** `entries` are in chronological order, so the earlier mark wins a tie. */
export function findBest<Entry extends DatedMark>(
  entries: readonly Entry[],
  discipline: Ranked,
): Entry | undefined {
  let best: Entry | undefined;
  for (const entry of entries) {
    if (!best || compareValues(entry.mark.value, best.mark.value, discipline) < 0) best = entry;
  }
  return best;
}

/** Returns the best mark from a meet, with automatic timing and no excess wind. */
export function findBestOfficial<Entry extends DatedMark>(
  entries: readonly Entry[],
  discipline: Ranked,
): Entry | undefined {
  const officialEntries = entries.filter(
    ({ mark, event }) => event.kind === 'meet' && !mark.isHandTimed && !isWindAided(mark),
  );
  return findBest(officialEntries, discipline);
}

export function filterByRange<Entry extends DatedMark>(
  entries: readonly Entry[],
  range: TimeRange,
): Entry[] {
  return entries.filter((entry) => isInRange(entry.startMs, range));
}

/** `entries` are one season in chronological order. Returns null for fewer than two. */
export function computeImprovementPercent(
  entries: readonly DatedMark[],
  discipline: Ranked,
): number | null {
  const [first] = entries;
  const best = findBest(entries, discipline);
  if (!first || !best || entries.length < 2) return null;
  return (Math.abs(first.mark.value - best.mark.value) / first.mark.value) * 100;
}
