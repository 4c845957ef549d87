import type { Lap } from '@/api/schema';

export interface RepTableRow {
  athleteId: string;
  timesMsByRep: Map<number, number>;
  averageMs: number;
  bestMs: number;
}

export interface RepTable {
  repNumbers: number[];
  /** The fastest average first. */
  rows: RepTableRow[];
}

/** Of several laps of one athlete in one rep, the longest is the finish and the others are splits. */
export function buildRepTable(laps: readonly Lap[]): RepTable {
  const timesByAthleteId = new Map<string, Map<number, number>>();
  for (const { athleteId, rep = 1, ms } of laps) {
    if (!athleteId) continue;
    const timesMsByRep = timesByAthleteId.get(athleteId) ?? new Map<number, number>();
    timesMsByRep.set(rep, Math.max(ms, timesMsByRep.get(rep) ?? 0));
    timesByAthleteId.set(athleteId, timesMsByRep);
  }
  const rows = [...timesByAthleteId].map(([athleteId, timesMsByRep]) => {
    const timesMs = [...timesMsByRep.values()];
    const averageMs = timesMs.reduce((totalMs, timeMs) => totalMs + timeMs) / timesMs.length;
    return { athleteId, timesMsByRep, averageMs, bestMs: Math.min(...timesMs) };
  });
  return {
    repNumbers: [...new Set(laps.map((lap) => lap.rep ?? 1))].sort(
      (first, second) => first - second,
    ),
    rows: rows.sort((first, second) => first.averageMs - second.averageMs),
  };
}
