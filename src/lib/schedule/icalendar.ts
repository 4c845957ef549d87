import type { Event } from '@/api/schema';

const MAX_LINE_BYTE_COUNT = 75;
// SEQUENCE is a 32-bit integer, so it counts seconds from this date instead of from 1970.
const SEQUENCE_EPOCH_MS = Date.UTC(2020, 0, 1);

function formatTimestamp(instant: string): string {
  return new Date(instant).toISOString().replace(/[-:]|\.\d+/g, '');
}

function escapeText(text: string): string {
  return text
    .replace(/[\\;,]/g, '\\$&')
    .replace(/\r\n?|\n/g, '\\n')
    .replace(/[\u0000-\u001f\u007f]/g, ' ');
}

/** Breaks `line` between characters, so that no part exceeds MAX_LINE_BYTE_COUNT in UTF-8. */
function foldLine(line: string): string {
  const encoder = new TextEncoder();
  let foldedLine = '';
  let byteCount = 0;
  for (const character of line) {
    const characterByteCount = encoder.encode(character).length;
    if (byteCount + characterByteCount > MAX_LINE_BYTE_COUNT) {
      foldedLine += '\r\n ';
      byteCount = 1;
    }
    foldedLine += character;
    byteCount += characterByteCount;
  }
  return foldedLine;
}

function listEventLines(event: Event): string[] {
  const sequence = Math.max(
    0,
    Math.floor((Date.parse(event.changedAt) - SEQUENCE_EPOCH_MS) / 1000),
  );
  return [
    'BEGIN:VEVENT',
    `UID:${event.id}`,
    `SEQUENCE:${sequence}`,
    `DTSTAMP:${formatTimestamp(event.changedAt)}`,
    `DTSTART:${formatTimestamp(event.startsAt)}`,
    // DTEND must be later than DTSTART.
    ...(event.endsAt === event.startsAt ? [] : [`DTEND:${formatTimestamp(event.endsAt)}`]),
    `SUMMARY:${escapeText(event.title)}`,
    `LOCATION:${escapeText(event.location)}`,
    `STATUS:${event.isCancelled || event.isHidden ? 'CANCELLED' : 'CONFIRMED'}`,
    'END:VEVENT',
  ];
}

/** Returns an RFC 5545 file. A stable UID and a rising SEQUENCE let a later import update events. */
export function formatCalendarFile(calendarName: string, events: Event[]): string {
  const lines = [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Splitline//Schedule//EN',
    `X-WR-CALNAME:${escapeText(calendarName)}`,
    ...events.flatMap(listEventLines),
    'END:VCALENDAR',
  ];
  return lines.map((line) => `${foldLine(line)}\r\n`).join('');
}
