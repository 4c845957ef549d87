import type { Season } from '@/api/schema';

import { addDays, getZonedInstant } from './dates';

/** Unix times in milliseconds. `startMs` is inclusive and `endMs` is exclusive. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

export const ALL_TIME: TimeRange = { startMs: -Infinity, endMs: Infinity };

/** Returns the range from the first to the last midnight of `season` in `timeZone`. */
export function getSeasonRange(
  { startsOn, endsOn }: Pick<Season, 'startsOn' | 'endsOn'>,
  timeZone: string,
): TimeRange {
  return {
    startMs: Date.parse(getZonedInstant(startsOn, '00:00', timeZone)),
    endMs: Date.parse(getZonedInstant(addDays(endsOn, 1), '00:00', timeZone)),
  };
}

export function isInRange(instantMs: number, { startMs, endMs }: TimeRange): boolean {
  return instantMs >= startMs && instantMs < endMs;
}

/**
 * Returns the latest season that has started by `today` (YYYY-MM-DD in the club's time zone), even
 * if it has ended. If none has started, returns the earliest.
 */
export function findCurrentSeason(seasons: readonly Season[], today: string): Season | undefined {
  const sortedSeasons = [...seasons].sort(
    (a, b) => Date.parse(b.startsOn) - Date.parse(a.startsOn),
  );
  return sortedSeasons.find((season) => season.startsOn <= today) ?? sortedSeasons.at(-1);
}

/** `firstDate` is the first day of a month, as YYYY-MM-DD. */
export function getMonthRange(firstDate: string, timeZone: string): TimeRange {
  const nextFirstDate = `${addDays(firstDate, 31).slice(0, 7)}-01`;
  return getSeasonRange({ startsOn: firstDate, endsOn: addDays(nextFirstDate, -1) }, timeZone);
}
