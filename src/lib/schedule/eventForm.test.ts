import {
  changeKind,
  changeStartDate,
  createEventFormValues,
  type EventFormValues,
  eventSchema,
  parseMiles,
} from './eventForm';

const MEET = { ...createEventFormValues('meet', '2027-05-15'), title: 'Valley Open' };

test.each([
  ['42', 42],
  ['12,5', 12.5],
  [' ', undefined],
  ['1,200', NaN],
  ['-3', NaN],
])('parses the miles %j as %s', (text, expected) => {
  expect(parseMiles(text)).toBe(expected);
});

test.each<[Partial<EventFormValues>, string, string]>([
  [{ title: ' ' }, 'title', 'required'],
  [{ endTime: '08:00' }, 'endTime', 'end_before_start'],
  [{ endDate: '2027-05-14' }, 'endDate', 'end_before_start'],
  [{ miles: 'far' }, 'miles', 'invalid_miles'],
  [{ miles: '25001' }, 'miles', 'invalid_miles'],
  [{ isRepeating: true, repeatUntil: '2028-05-16' }, 'repeatUntil', 'invalid_repeat_end'],
])('rejects %j at %s', async (overrides, path, message) => {
  await expect(eventSchema.validate({ ...MEET, ...overrides })).rejects.toMatchObject({
    path,
    message,
  });
});

test('accepts an earlier end time on a later day', () => {
  expect(eventSchema.isValidSync({ ...MEET, endDate: '2027-05-16', endTime: '08:00' })).toBe(true);
});

test('keeps a chosen time when the kind changes', () => {
  expect(changeKind({ ...MEET, startTime: '07:00' }, 'practice').startTime).toBe('07:00');
});

test.each([
  ['follows the date while it is not shown', false, '2027-07-03', '2027-08-28'],
  ['stays once it is shown', true, '2027-07-03', '2027-07-10'],
  ['follows a date that passes it', true, '2027-09-04', '2027-10-30'],
])('the end of a repeat %s', (_, isRepeating, startDate, expected) => {
  expect(changeStartDate({ ...MEET, isRepeating }, startDate).repeatUntil).toBe(expected);
});
