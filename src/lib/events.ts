import { v5 } from 'uuid';

import type { Club, Event, EventKind } from '@/api/schema';

import { addDays, getCalendarDate, getZonedInstant } from './dates';
import type { RowDraft } from './sync/types';

const UNSCHEDULED_PRACTICE_DURATION_MS = 90 * 60 * 1000;

export function sortEventsByStart(events: Event[]): Event[] {
  return events
    .map((event) => ({ event, startMs: Date.parse(event.startsAt) }))
    .sort((a, b) => a.startMs - b.startMs || (a.event.id < b.event.id ? -1 : 1))
    .map(({ event }) => event);
}

/** Returns the events of `kind` that start on `date` (YYYY-MM-DD) and are not cancelled. */
export function filterHeldEvents(
  events: Event[],
  kind: EventKind,
  date: string,
  timeZone: string,
): Event[] {
  const dayStartMs = Date.parse(getZonedInstant(date, '00:00', timeZone));
  const dayEndMs = Date.parse(getZonedInstant(addDays(date, 1), '00:00', timeZone));
  return events.filter((event) => {
    if (event.kind !== kind || event.isCancelled) return false;
    const startMs = Date.parse(event.startsAt);
    return startMs >= dayStartMs && startMs < dayEndMs;
  });
}

/** Returns the first of the sorted `practices` that is under way, or else the one nearest in time. */
export function findCurrentPractice(practices: Event[], nowMs: number): Event | undefined {
  const getDistanceMs = ({ startsAt, endsAt }: Event): number =>
    Math.max(Date.parse(startsAt) - nowMs, nowMs - Date.parse(endsAt), 0);
  return [...practices].sort((a, b) => getDistanceMs(a) - getDistanceMs(b))[0];
}

/** The id depends only on the club and the date, so offline coaches create the same event. */
export function createUnscheduledPractice(club: Club, nowMs: number): RowDraft<'events'> {
  return {
    id: v5(getCalendarDate(nowMs, club.timeZone), club.id),
    kind: 'practice',
    title: '',
    location: '',
    startsAt: new Date(nowMs).toISOString(),
    endsAt: new Date(nowMs + UNSCHEDULED_PRACTICE_DURATION_MS).toISOString(),
    isCancelled: false,
    isHidden: false,
  };
}
