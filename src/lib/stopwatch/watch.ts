import type { Lap, StopwatchMode, StopwatchSession } from '@/api/schema';

export const MAX_WATCH_COUNT = 4;
export const MAX_LAP_COUNT = 2000;
export const RELAY_LEGS = [1, 2, 3, 4];

interface RepTimes {
  /** Unix time. Monotonic clocks pause while the phone sleeps and reset at a reboot. */
  startedAtMs: number;
  stoppedAtMs?: number;
  /** The last lap stopped the rep, so undoing that lap also resumes it. */
  isStoppedByLap?: boolean;
}

export interface WatchSetup extends Pick<StopwatchSession, 'mode' | 'title' | 'distanceMeters'> {
  plannedRepCount?: number;
  /** The tiles of reps mode. */
  athleteIds: string[];
  /** The runners of relay mode, by leg number. */
  athleteIdsByLeg: Record<number, string | undefined>;
}

/** A stopwatch that has not been saved as a session. A relay is one rep with four laps. */
export interface Watch extends WatchSetup {
  id: string;
  eventId?: string;
  reps: RepTimes[];
  /** The next rep waits for Start. */
  isIdle: boolean;
  laps: Lap[];
}

export type WatchStatus = 'idle' | 'running' | 'stopped';

export function createWatch(id: string, mode: StopwatchMode): Watch {
  return { id, mode, athleteIds: [], athleteIdsByLeg: {}, reps: [], isIdle: true, laps: [] };
}

/** Returns a new watch with the setup of `watch`. */
export function resetWatch(watch: Watch, id: string): Watch {
  return { ...watch, id, eventId: undefined, reps: [], isIdle: true, laps: [] };
}

export function getWatchStatus(watch: Watch): WatchStatus {
  if (watch.isIdle) return 'idle';
  return watch.reps.at(-1)?.stoppedAtMs === undefined ? 'running' : 'stopped';
}

export function isWatchRunning(watch: Watch): boolean {
  return getWatchStatus(watch) === 'running';
}

/** Returns the number, from 1, of the rep that is running, stopped or about to start. */
export function getRepNumber(watch: Watch): number {
  return watch.reps.length + (watch.isIdle ? 1 : 0);
}

/** Returns the time of the current rep, rounded up to the hundredth as track times are. */
export function getElapsedMs(watch: Watch, nowMs: number): number {
  const rep = watch.reps.at(-1);
  if (!rep || watch.isIdle) return 0;
  return Math.max(0, Math.ceil(((rep.stoppedAtMs ?? nowMs) - rep.startedAtMs) / 10) * 10);
}

export function sumLapsMs(laps: readonly Lap[]): number {
  return laps.reduce((totalMs, lap) => totalMs + lap.ms, 0);
}

/** Returns undefined for the first lap of a rep, and for a lap that follows another athlete's. */
export function computeSplitMs(lap: Lap, previousLap: Lap | undefined): number | undefined {
  if (!previousLap || previousLap.rep !== lap.rep) return undefined;
  if (lap.athleteId && previousLap.athleteId && lap.athleteId !== previousLap.athleteId)
    return undefined;
  return Math.abs(lap.ms - previousLap.ms);
}

export function listCurrentLaps(watch: Watch): Lap[] {
  const repNumber = getRepNumber(watch);
  return watch.laps.filter((lap) => (lap.rep ?? 1) === repNumber);
}

export function startWatch(watch: Watch, nowMs: number): Watch {
  if (!watch.isIdle) return watch;
  return { ...watch, isIdle: false, reps: [...watch.reps, { startedAtMs: nowMs }] };
}

function replaceRepEnd(watch: Watch, end: Omit<RepTimes, 'startedAtMs'>): Watch {
  const lastIndex = watch.reps.length - 1;
  return {
    ...watch,
    reps: watch.reps.map((rep, index) =>
      index === lastIndex ? { startedAtMs: rep.startedAtMs, ...end } : rep,
    ),
  };
}

export function stopWatch(watch: Watch, nowMs: number): Watch {
  return isWatchRunning(watch) ? replaceRepEnd(watch, { stoppedAtMs: nowMs }) : watch;
}

/** Records a lap. The fourth relay leg, or the last untimed athlete of a rep, stops the watch. */
export function recordLap(watch: Watch, nowMs: number, athleteId?: string): Watch {
  if (!isWatchRunning(watch)) return watch;
  const timedAthleteIds = listCurrentLaps(watch).map((lap) => lap.athleteId);
  if (athleteId && timedAthleteIds.includes(athleteId)) return watch;

  const elapsedMs = getElapsedMs(watch, nowMs);
  const isRelay = watch.mode === 'relay';
  const lap = isRelay
    ? createLeg(watch, elapsedMs)
    : { ms: elapsedMs, rep: getRepNumber(watch), athleteId };
  const isFinalLap = isRelay
    ? watch.laps.length + 1 === RELAY_LEGS.length
    : athleteId !== undefined &&
      watch.athleteIds.every((id) => id === athleteId || timedAthleteIds.includes(id));

  const nextWatch = { ...watch, laps: [...watch.laps, lap] };
  return isFinalLap
    ? replaceRepEnd(nextWatch, { stoppedAtMs: nowMs, isStoppedByLap: true })
    : nextWatch;
}

/** A leg is a difference of rounded cumulative times, so the legs sum to the displayed total. */
function createLeg(watch: Watch, elapsedMs: number): Lap {
  const leg = watch.laps.length + 1;
  return {
    ms: Math.max(0, elapsedMs - sumLapsMs(watch.laps)),
    leg,
    athleteId: watch.athleteIdsByLeg[leg],
  };
}

export function assignLeg(watch: Watch, leg: number, athleteId: string | undefined): Watch {
  return {
    ...watch,
    athleteIdsByLeg: { ...watch.athleteIdsByLeg, [leg]: athleteId },
    laps: watch.laps.map((lap) => (lap.leg === leg ? { ...lap, athleteId } : lap)),
  };
}

/** Readies the next rep. A rep without laps was a false start, and its number is used again. */
export function prepareNextRep(watch: Watch): Watch {
  if (getWatchStatus(watch) !== 'stopped') return watch;
  const reps = listCurrentLaps(watch).length > 0 ? watch.reps : watch.reps.slice(0, -1);
  return { ...watch, reps, isIdle: true };
}

/** Reverts the last lap, stop or prepareNextRep. A start is never undone: its time would be lost. */
export function undoLastAction(watch: Watch): Watch {
  const rep = watch.reps.at(-1);
  if (!rep) return watch;
  if (watch.isIdle) return { ...watch, isIdle: false };
  const hasCurrentLap = listCurrentLaps(watch).length > 0;
  if (rep.stoppedAtMs !== undefined && !(rep.isStoppedByLap && hasCurrentLap))
    return replaceRepEnd(watch, {});
  return hasCurrentLap ? replaceRepEnd({ ...watch, laps: watch.laps.slice(0, -1) }, {}) : watch;
}

export function convertToSession(
  watch: Watch,
  coachId: string,
  eventId: string,
): Omit<StopwatchSession, 'changedAt'> {
  const { id, mode, title, distanceMeters, laps } = watch;
  return {
    id,
    coachId,
    eventId,
    mode,
    title,
    distanceMeters,
    laps,
    startedAt: watch.reps[0]?.startedAtMs ?? 0,
    state: 'saved',
  };
}
