import { v5 } from 'uuid';

import type { Event } from '@/api/schema';

import { addDays, countDaysBetween, getWeekday, getZonedInstant } from '../dates';
import {
  changeStartDate,
  type EventFormValues,
  listOccurrenceDates,
  parseMiles,
  toEventFormValues,
} from './eventForm';
import type { RowDraft } from '../sync/types';

type EventDetails = Pick<
  Event,
  'kind' | 'title' | 'location' | 'milesFromHome' | 'startsAt' | 'endsAt'
>;

function toEventDetails(values: EventFormValues, timeZone: string): EventDetails {
  const startsAt = getZonedInstant(values.startDate, values.startTime, timeZone);
  const endsAt = getZonedInstant(values.endDate, values.endTime, timeZone);
  return {
    kind: values.kind,
    title: values.title.trim(),
    location: values.location.trim(),
    milesFromHome: values.kind === 'meet' ? parseMiles(values.miles) : undefined,
    startsAt,
    // A start in the hour that daylight saving skips moves forward, possibly past the end.
    endsAt: endsAt < startsAt ? startsAt : endsAt,
  };
}

/**
 * Each occurrence is resolved from its own date, so it keeps its time across a clock change. The ids
 * derive from the UUID `draftId`, so saving the same draft again adds no event.
 */
export function createOccurrences(
  values: EventFormValues,
  timeZone: string,
  draftId: string,
): RowDraft<'events'>[] {
  const dates = listOccurrenceDates(values);
  const seriesId = dates.length > 1 ? draftId : undefined;
  return dates.map((date, index) => ({
    ...toEventDetails(changeStartDate(values, date), timeZone),
    id: v5(String(index), draftId),
    seriesId,
    isCancelled: false,
    isHidden: false,
  }));
}

/** Returns the later occurrences of the series of `event`. */
export function listFollowingEvents(event: Event, events: Event[]): Event[] {
  if (!event.seriesId) return [];
  const startMs = Date.parse(event.startsAt);
  return events.filter(
    (other) => other.seriesId === event.seriesId && Date.parse(other.startsAt) > startMs,
  );
}

/**
 * Applies to `event` only what differs between `initial` and `edited`, so that each occurrence keeps
 * its own other values. A new date moves only the occurrences on the same weekday.
 */
export function applyEventEdit(
  event: Event,
  initial: EventFormValues,
  edited: EventFormValues,
  timeZone: string,
): Event {
  let values = toEventFormValues(event, timeZone);
  for (const field of ['kind', 'title', 'location', 'miles'] as const) {
    if (edited[field] !== initial[field]) values = { ...values, [field]: edited[field] };
  }
  if (getWeekday(values.startDate) === getWeekday(initial.startDate)) {
    values = changeStartDate(
      values,
      addDays(values.startDate, countDaysBetween(initial.startDate, edited.startDate)),
    );
  }
  if (hasDifferentTimes(initial, edited)) {
    const { startTime, endTime, endDate } = changeStartDate(edited, values.startDate);
    values = { ...values, startTime, endTime, endDate };
  }
  return { ...event, ...toEventDetails(values, timeZone) };
}

function hasDifferentTimes(initial: EventFormValues, edited: EventFormValues): boolean {
  const { startTime, endTime, endDate } = changeStartDate(edited, initial.startDate);
  return (
    startTime !== initial.startTime || endTime !== initial.endTime || endDate !== initial.endDate
  );
}
