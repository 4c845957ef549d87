import type { Mark } from '@/api/schema';

import { findRecords, type SeasonSummary } from './markSeries';
import type { HistoryEntry } from './personalRecords';

export interface MarkOutcome {
  kind: 'first' | 'record' | 'earlierRecord' | 'tie' | 'seasonBest' | 'plain';
  /** The mark that a record beat, or the PR that another mark is compared with. */
  baseline: Mark | undefined;
}

/** Classifies `entry`, which has just been added to `summary`. */
export function getMarkOutcome(entry: HistoryEntry, summary: SeasonSummary): MarkOutcome {
  // A late-entered mark competes with later marks too, which `previousBest` does not cover.
  const otherEntries = summary.history.filter((other) => other !== entry);
  const baseline = findRecords({ ...summary, history: otherEntries }).record?.mark;
  if (!baseline) return { kind: 'first', baseline };
  if (entry.mark.value === baseline.value) return { kind: 'tie', baseline };
  if (entry.recordStatus === 'current') return { kind: 'record', baseline };
  if (entry.recordStatus === 'earlier')
    return { kind: 'earlierRecord', baseline: entry.previousBest };
  return {
    kind: entry === summary.best && summary.entries.length > 1 ? 'seasonBest' : 'plain',
    baseline,
  };
}
