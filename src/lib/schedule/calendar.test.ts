import { buildEvent } from '@test/builders';

import { filterByDates, listMonthWeeks, toDatedEvent } from './calendar';

test.each([
  ['2027-05-11', 6, '2027-04-25', '2027-06-05'],
  ['2026-02-28', 4, '2026-02-01', '2026-02-28'],
])('covers the month of %s with %i whole weeks', (date, weekCount, firstDate, lastDate) => {
  const dates = listMonthWeeks(date).flat();
  expect([dates.length / 7, dates[0], dates.at(-1)]).toEqual([weekCount, firstDate, lastDate]);
});

test('dates an evening event by the club’s clock, not by UTC', () => {
  const event = buildEvent({ startsAt: '2027-05-12T01:00:00Z' });
  expect(toDatedEvent(event, 'America/Chicago').startDate).toBe('2027-05-11');
});

test('finds a two-day meet on its second day', () => {
  const meet = toDatedEvent(
    buildEvent({ startsAt: '2027-05-15T09:00:00Z', endsAt: '2027-05-16T15:00:00Z' }),
    'UTC',
  );
  expect(filterByDates([meet], '2027-05-16', '2027-05-22')).toEqual([meet]);
});
