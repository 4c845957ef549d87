import { randomUUID } from 'node:crypto';

import type { Event } from '@/api/schema';
import { buildEvent } from '@test/builders';

import { getCalendarDate, getTimeOfDay } from '../dates';
import {
  changeStartDate,
  createEventFormValues,
  type EventFormValues,
  toEventFormValues,
} from './eventForm';
import { applyEventEdit, createOccurrences, listFollowingEvents } from './series';

// Daylight-saving time starts there on Sunday, 2027-03-14.
const CHICAGO = 'America/Chicago';
const THURSDAY = 4;

function buildSeries(overrides: Partial<EventFormValues> = {}): Event[] {
  const values = {
    ...createEventFormValues('practice', '2027-03-09'),
    isRepeating: true,
    repeatUntil: '2027-03-16',
    ...overrides,
  };
  return createOccurrences(values, CHICAGO, randomUUID()).map(buildEvent);
}

function editAll(events: Event[], edit: (values: EventFormValues) => EventFormValues): Event[] {
  const initial = toEventFormValues(events[0]!, CHICAGO);
  return events.map((event) => applyEventEdit(event, initial, edit(initial), CHICAGO));
}

function listDates(events: Event[]): string[] {
  return events.map(({ startsAt }) => getCalendarDate(startsAt, CHICAGO));
}

test('keeps a weekly 4:30 PM practice at 4:30 PM across a daylight-saving change', () => {
  expect(buildSeries({ startTime: '16:30' }).map(({ startsAt }) => startsAt)).toEqual([
    '2027-03-09T22:30:00.000Z',
    '2027-03-16T21:30:00.000Z',
  ]);
});

test('repeats on every chosen weekday through the last date', () => {
  expect(listDates(buildSeries({ extraWeekdays: [THURSDAY] }))).toEqual([
    '2027-03-09',
    '2027-03-11',
    '2027-03-16',
  ]);
});

test('gives a single event no series', () => {
  expect(buildSeries({ isRepeating: false }).map(({ seriesId }) => seriesId)).toEqual([undefined]);
});

test('never ends an event before a start in the skipped hour', () => {
  const [event] = buildSeries({
    startDate: '2027-03-14',
    endDate: '2027-03-14',
    startTime: '02:45',
    endTime: '03:15',
  });
  expect(event?.endsAt).toBe(event?.startsAt);
});

test('lists only later events of the same series as following', () => {
  const series = buildSeries({ extraWeekdays: [THURSDAY] });
  expect(listFollowingEvents(series[1]!, [...series, ...buildSeries()])).toEqual([series[2]]);
});

test('gives following events a new time on their own side of a daylight-saving change', () => {
  const events = editAll(buildSeries(), (values) => ({ ...values, startTime: '17:00' }));
  expect(events.map(({ startsAt }) => getTimeOfDay(startsAt, CHICAGO))).toEqual(['17:00', '17:00']);
});

test('keeps the fields of a following event that the edit did not touch', () => {
  const [first, second] = buildSeries();
  const customized = {
    ...second!,
    title: 'Time trials',
    isCancelled: true,
    startsAt: '2027-03-16T15:00:00.000Z',
  };
  const events = editAll([first!, customized], (values) => ({ ...values, location: 'Gym' }));
  expect(events[1]).toEqual({ ...customized, location: 'Gym' });
});

test('moves Tuesdays to Wednesdays and leaves Thursdays', () => {
  const events = editAll(buildSeries({ extraWeekdays: [THURSDAY] }), (values) =>
    changeStartDate(values, '2027-03-10'),
  );
  expect(listDates(events)).toEqual(['2027-03-10', '2027-03-11', '2027-03-17']);
});
