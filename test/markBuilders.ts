import type { Discipline, Event, Mark } from '@/api/schema';
import type { DatedMark } from '@/lib/personalRecords';

export const SPRINT: Discipline = {
  id: 'sprint',
  key: '100m',
  name: '100 m',
  nameEs: '100 m planos',
  unit: 'seconds',
  lowerIsBetter: true,
  group: 'sprints',
  hasWind: true,
  plausibleMin: 9.5,
  plausibleMax: 30,
  sortOrder: 1,
};

export const LONG_JUMP: Discipline = {
  id: 'long-jump',
  key: 'long_jump',
  name: 'Long jump',
  nameEs: 'Salto de longitud',
  unit: 'meters',
  lowerIsBetter: false,
  group: 'jumps',
  hasWind: true,
  sortOrder: 2,
};

let markCount = 0;

/** Builds a mark at a meet of its own. Without `event.startsAt`, each call is one minute later. */
export function buildDatedMark(mark: Partial<Mark>, event: Partial<Event> = {}): DatedMark {
  markCount += 1;
  const startsAt = event.startsAt ?? new Date(Date.UTC(2026, 3, 11, 17, markCount)).toISOString();
  const eventId = event.id ?? `event-${markCount}`;
  return {
    startMs: Date.parse(startsAt),
    event: {
      id: eventId,
      kind: 'meet',
      title: 'Valley Open',
      startsAt,
      endsAt: startsAt,
      location: '',
      isCancelled: false,
      isHidden: false,
      changedAt: startsAt,
      ...event,
    },
    mark: {
      id: `mark-${markCount}`,
      athleteId: 'maya',
      disciplineId: SPRINT.id,
      eventId,
      value: 12.5,
      isHandTimed: false,
      isImperial: false,
      isPR: false,
      createdAt: startsAt,
      changedAt: startsAt,
      ...mark,
    },
  };
}
