import type { Club, Event } from '@/api/schema';

import { getCalendarDate } from './dates';
import { memoizeByIdentity } from './memoize';

const getDateLookup = memoizeByIdentity((club: Club) =>
  memoizeByIdentity((event: Event) => getCalendarDate(event.startsAt, club.timeZone)),
);

/** Returns the YYYY-MM-DD of `event` in the club's time zone. It is cached, so rows may call it. */
export function getEventDate(event: Event, club: Club): string {
  return getDateLookup(club)(event);
}

export const getEventStartMs = memoizeByIdentity((event: Event) => Date.parse(event.startsAt));
