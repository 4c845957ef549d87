import { array, object, string } from 'yup';

import type { Event, EventKind, SignupSlotEdits } from '@/api/schema';

import {
  addDays,
  addMonths,
  countDaysBetween,
  getCalendarDate,
  getTimeOfDay,
  getWeekday,
} from '../dates';
import { NO_SLOT_EDITS } from './slotEdits';

export const MAX_EVENT_TEXT_LENGTH = 200;
const MAX_MILES = 25_000;
const MAX_REPEAT_MONTH_COUNT = 12;
const DEFAULT_REPEAT_DAY_COUNT = 8 * 7;
const DEFAULT_TIMES = {
  practice: { startTime: '16:30', endTime: '18:00' },
  meet: { startTime: '09:00', endTime: '15:00' },
};

export type SeriesScope = 'one' | 'following';

/** Dates are YYYY-MM-DD and times are HH:mm, both on the club's clock. */
export interface EventFormValues {
  kind: EventKind;
  title: string;
  startDate: string;
  startTime: string;
  endDate: string;
  endTime: string;
  location: string;
  miles: string;
  isRepeating: boolean;
  /** Days to repeat on besides the weekday of `startDate`. */
  extraWeekdays: number[];
  repeatUntil: string;
  scope: SeriesScope;
  slotEdits: SignupSlotEdits;
}

/** Accepts a decimal point or comma. Returns undefined for blank text and NaN for invalid text. */
export function parseMiles(text: string): number | undefined {
  const trimmedText = text.trim();
  if (trimmedText === '') return undefined;
  return /^\d*([.,]\d{0,2})?$/.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : NaN;
}

export const eventSchema = object({
  title: string()
    .trim()
    .when('kind', { is: 'meet', then: (title) => title.required('required') }),
  endDate: string()
    .required()
    .test('isOrdered', 'end_before_start', (endDate, { parent }) => endDate >= parent.startDate),
  endTime: string()
    .required()
    .test(
      'isOrdered',
      'end_before_start',
      (endTime, { parent }) => parent.endDate !== parent.startDate || endTime >= parent.startTime,
    ),
  miles: string().test(
    'isDistance',
    'invalid_miles',
    (miles = '', { parent }) => parent.kind !== 'meet' || (parseMiles(miles) ?? 0) <= MAX_MILES,
  ),
  repeatUntil: string()
    .required()
    .test(
      'isInRange',
      'invalid_repeat_end',
      (repeatUntil, { parent }) =>
        !parent.isRepeating ||
        (repeatUntil > parent.startDate &&
          repeatUntil <= addMonths(parent.startDate, MAX_REPEAT_MONTH_COUNT)),
    ),
  slotEdits: object({ savedSlots: array(object({ label: string().trim().required('required') })) }),
});

export function createEventFormValues(kind: EventKind, date: string): EventFormValues {
  return {
    ...DEFAULT_TIMES[kind],
    kind,
    title: '',
    startDate: date,
    endDate: date,
    location: '',
    miles: '',
    isRepeating: false,
    extraWeekdays: [],
    repeatUntil: addDays(date, DEFAULT_REPEAT_DAY_COUNT),
    scope: 'one',
    slotEdits: NO_SLOT_EDITS,
  };
}

export function toEventFormValues(event: Event, timeZone: string): EventFormValues {
  return {
    ...createEventFormValues(event.kind, getCalendarDate(event.startsAt, timeZone)),
    title: event.title,
    startTime: getTimeOfDay(event.startsAt, timeZone),
    endDate: getCalendarDate(event.endsAt, timeZone),
    endTime: getTimeOfDay(event.endsAt, timeZone),
    location: event.location,
    miles: event.milesFromHome?.toString() ?? '',
  };
}

/** Times that are still the defaults of the previous kind become those of `kind`. */
export function changeKind(values: EventFormValues, kind: EventKind): EventFormValues {
  const { startTime, endTime } = DEFAULT_TIMES[values.kind];
  const hasDefaultTimes = values.startTime === startTime && values.endTime === endTime;
  return { ...values, kind, ...(hasDefaultTimes && DEFAULT_TIMES[kind]) };
}

/**
 * Moves the event to `startDate` and keeps its number of days. `repeatUntil` returns to its default
 * unless its field is shown and is still later than `startDate`.
 */
export function changeStartDate(values: EventFormValues, startDate: string): EventFormValues {
  const keepsRepeatEnd = values.isRepeating && values.repeatUntil > startDate;
  return {
    ...values,
    startDate,
    endDate: addDays(startDate, countDaysBetween(values.startDate, values.endDate)),
    repeatUntil: keepsRepeatEnd ? values.repeatUntil : addDays(startDate, DEFAULT_REPEAT_DAY_COUNT),
  };
}

export function hasEventEdits(initial: EventFormValues, edited: EventFormValues): boolean {
  const fields = [
    'kind',
    'title',
    'startDate',
    'startTime',
    'endDate',
    'endTime',
    'location',
    'miles',
  ] as const;
  return fields.some((field) => edited[field] !== initial[field]);
}

export function listOccurrenceDates({
  startDate,
  isRepeating,
  extraWeekdays,
  repeatUntil,
}: EventFormValues): string[] {
  const dates = [startDate];
  const weekdays = [getWeekday(startDate), ...extraWeekdays];
  const latestDate = addMonths(startDate, MAX_REPEAT_MONTH_COUNT);
  if (!isRepeating) return dates;
  for (
    let date = addDays(startDate, 1);
    date <= repeatUntil && date <= latestDate;
    date = addDays(date, 1)
  ) {
    if (weekdays.includes(getWeekday(date))) dates.push(date);
  }
  return dates;
}
