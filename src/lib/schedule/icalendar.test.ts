import type { Event } from '@/api/schema';
import { buildEvent } from '@test/builders';

import { formatCalendarFile } from './icalendar';

function readProperty(overrides: Partial<Event>, name: string): string | undefined {
  const unfoldedText = formatCalendarFile('Striders', [buildEvent(overrides)]).replaceAll(
    '\r\n ',
    '',
  );
  return new RegExp(`^${name}:(.*)\r$`, 'm').exec(unfoldedText)?.[1];
}

test('writes times in UTC', () => {
  expect(readProperty({ startsAt: '2027-03-16T16:30:00.250-05:00' }, 'DTSTART')).toBe(
    '20270316T213000Z',
  );
});

test('escapes text, so that it cannot start a property', () => {
  expect(readProperty({ location: 'A\\B; C, D\r\nEND:VEVENT' }, 'LOCATION')).toBe(
    String.raw`A\\B\; C\, D\nEND:VEVENT`,
  );
});

test('folds lines at 75 bytes without losing a character', () => {
  const title = 'Peña 🏃 '.repeat(20);
  const lines = formatCalendarFile('Striders', [buildEvent({ title })]).split('\r\n');
  expect(Math.max(...lines.map((line) => Buffer.byteLength(line)))).toBeLessThanOrEqual(75);
  expect(readProperty({ title }, 'SUMMARY')).toBe(title);
});

test('marks a cancelled event', () => {
  expect(readProperty({ isCancelled: true }, 'STATUS')).toBe('CANCELLED');
});

test('gives a later version a higher sequence', () => {
  const readSequence = (changedAt: string) => Number(readProperty({ changedAt }, 'SEQUENCE'));
  expect(readSequence('2027-03-16T10:00:01Z')).toBeGreaterThan(
    readSequence('2027-03-16T10:00:00Z'),
  );
});
