import {
  addDays,
  addMonths,
  countDaysBetween,
  formatCalendarDate,
  formatTimeOfDay,
  formatTimeRange,
  getCalendarDate,
  getTimeOfDay,
  getWeekday,
  getZonedInstant,
} from './dates';

const CHICAGO = 'America/Chicago';

test('reads the date and time on the club’s clock', () => {
  const instant = '2027-05-12T03:30:00Z';
  expect([getCalendarDate(instant, CHICAGO), getTimeOfDay(instant, CHICAGO)]).toEqual([
    '2027-05-11',
    '22:30',
  ]);
});

test.each([
  ['standard time', '2027-03-13', '16:30', '2027-03-13T22:30:00.000Z'],
  ['daylight-saving time', '2027-03-14', '16:30', '2027-03-14T21:30:00.000Z'],
  ['the skipped hour, one hour later', '2027-03-14', '02:30', '2027-03-14T08:30:00.000Z'],
  ['the repeated hour, at its first occurrence', '2027-11-07', '01:30', '2027-11-07T06:30:00.000Z'],
])('resolves a wall-clock time in %s', (_, date, time, expected) => {
  expect(getZonedInstant(date, time, CHICAGO)).toBe(expected);
});

test.each([
  ['en', '21:30', '4:30–6:00\u00a0PM'],
  ['en', '14:00', '9:00\u00a0AM–6:00\u00a0PM'],
  ['es', '21:30', '16:30–18:00'],
] as const)('formats a time range in %s from %s UTC', (locale, startTime, expected) => {
  expect(
    formatTimeRange(`2027-05-11T${startTime}:00Z`, '2027-05-11T23:00:00Z', locale, CHICAGO),
  ).toBe(expected);
});

test('formats midnight on a 12-hour clock in English', () => {
  expect(formatTimeOfDay('00:05', 'en')).toBe('12:05\u00a0AM');
});

test('formats a Spanish date without an abbreviation period', () => {
  expect(formatCalendarDate('2027-05-15', 'fullDate', 'es')).toBe('sáb, 15 may 2027');
});

test('adds days across a year end', () => {
  expect(addDays('2027-12-31', 1)).toBe('2028-01-01');
});

test('adds a month without overflowing a shorter one', () => {
  expect(addMonths('2028-01-31', 1)).toBe('2028-02-29');
});

test('counts whole days across a daylight-saving change', () => {
  expect(countDaysBetween('2027-03-13', '2027-03-15')).toBe(2);
});

test('numbers Sunday as weekday 0', () => {
  expect(getWeekday('2027-05-16')).toBe(0);
});

describe('on a device that lacks the club’s time zone', () => {
  const MISSING_ZONES = ['America/Ciudad_Juarez', 'America/Future_City'];

  beforeEach(() => {
    const { DateTimeFormat } = Intl;
    jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
      if (MISSING_ZONES.includes(options?.timeZone ?? '')) throw new RangeError('Invalid timeZone');
      return new DateTimeFormat(locale, { timeZone: 'Asia/Tokyo', ...options });
    });
  });

  afterEach(() => jest.restoreAllMocks());

  test('reads a time in an equivalent zone', () => {
    expect(getTimeOfDay('2027-05-11T22:30:00Z', 'America/Ciudad_Juarez')).toBe('16:30');
  });

  test('reads a time in the device’s zone if there is no equivalent', () => {
    expect(getTimeOfDay('2027-05-11T07:30:00Z', 'America/Future_City')).toBe('16:30');
  });

  test('resolves a wall-clock time in the device’s zone if there is no equivalent', () => {
    expect(getZonedInstant('2027-05-11', '16:30', 'America/Future_City')).toBe(
      '2027-05-11T07:30:00.000Z',
    );
  });
});
