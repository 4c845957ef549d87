import type { Event } from '@/api/schema';

import { addDays, addMonths, getCalendarDate, getWeekday } from '../dates';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

/** An event with its first and last day in the club's time zone, as YYYY-MM-DD. */
export interface DatedEvent {
  event: Event;
  startDate: string;
  endDate: string;
}

export function toDatedEvent(event: Event, timeZone: string): DatedEvent {
  return {
    event,
    startDate: getCalendarDate(event.startsAt, timeZone),
    endDate: getCalendarDate(event.endsAt, timeZone),
  };
}

export function getMonthStart(date: string): string {
  return `${date.slice(0, 7)}-01`;
}

/** Weeks start on Sunday. */
export function getWeekStart(date: string): string {
  return addDays(date, -getWeekday(date));
}

export function listWeekDates(date: string): string[] {
  const weekStart = getWeekStart(date);
  return WEEKDAYS.map((weekday) => addDays(weekStart, weekday));
}

/** Returns the whole weeks that cover the month of `date`. */
export function listMonthWeeks(date: string): string[][] {
  const monthStart = getMonthStart(date);
  const nextMonthStart = addMonths(monthStart, 1);
  const weeks = [];
  for (
    let weekStart = getWeekStart(monthStart);
    weekStart < nextMonthStart;
    weekStart = addDays(weekStart, 7)
  )
    weeks.push(listWeekDates(weekStart));
  return weeks;
}

/** Returns the events that touch any day from `firstDate` through `lastDate`. */
export function filterByDates(
  events: DatedEvent[],
  firstDate: string,
  lastDate: string,
): DatedEvent[] {
  return events.filter(({ startDate, endDate }) => startDate <= lastDate && endDate >= firstDate);
}
