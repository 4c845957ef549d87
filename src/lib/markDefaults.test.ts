import { buildMark } from '@test/builders';

import { getDefaultNotation } from './markDefaults';

test('the first time at an event is automatic', () => {
  const markAtOtherEvent = buildMark({ isHandTimed: true });
  expect(getDefaultNotation([markAtOtherEvent], 'event').isHandTimed).toBe(false);
});

test('a later time at one meet repeats the timing of the previous one', () => {
  const marks = [buildMark({ eventId: 'event', isHandTimed: true })];
  expect(getDefaultNotation(marks, 'event').isHandTimed).toBe(true);
});

test('a distance repeats the units of the last one entered', () => {
  const marks = [
    buildMark({ isImperial: true, createdAt: '2026-05-02T00:00:00Z' }),
    buildMark({ isImperial: false, createdAt: '2026-05-01T00:00:00Z' }),
  ];
  expect(getDefaultNotation(marks, undefined).isImperial).toBe(true);
});
