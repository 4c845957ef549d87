import type { Event, Mark } from '@/api/schema';

import type { MarkNotation } from './markInput';

function findLastEntered(marks: readonly Mark[]): Mark | undefined {
  let lastMark: Mark | undefined;
  for (const mark of marks) {
    if (!lastMark || Date.parse(mark.createdAt) > Date.parse(lastMark.createdAt)) lastMark = mark;
  }
  return lastMark;
}

/**
 * Repeats the units of the discipline's last mark, and the timing of its last mark at `eventId`.
 * Otherwise it returns meters and automatic timing, which store exactly what was typed.
 */
export function getDefaultNotation(
  disciplineMarks: readonly Mark[],
  eventId: string | undefined,
): MarkNotation {
  const eventMarks = disciplineMarks.filter((mark) => mark.eventId === eventId);
  return {
    isHandTimed: findLastEntered(eventMarks)?.isHandTimed ?? false,
    isImperial: findLastEntered(disciplineMarks)?.isImperial ?? false,
  };
}

/** `events` are the earliest first. Returns those that start before `endMs`, the latest first. */
export function listHeldEvents(events: readonly Event[], endMs: number): Event[] {
  return events
    .filter((event) => !event.isCancelled && Date.parse(event.startsAt) < endMs)
    .reverse();
}

/** Moves the items that satisfy `isPreferred` to the front, keeping the order otherwise. */
export function moveToFront<Item>(
  items: readonly Item[],
  isPreferred: (item: Item) => boolean,
): Item[] {
  return [...items.filter(isPreferred), ...items.filter((item) => !isPreferred(item))];
}
