import type { Event, Mark } from '@/api/schema';
import type { DatedMark } from '@/lib/personalRecords';

import { buildDiscipline, buildEvent, buildMark } from './builders';

export const SPRINT = buildDiscipline({ plausibleMin: 9.5, plausibleMax: 30 });

export const LONG_JUMP = buildDiscipline({
  key: 'long_jump',
  name: 'Long jump',
  nameEs: 'Salto de longitud',
  unit: 'meters',
  lowerIsBetter: false,
  group: 'jumps',
  sortOrder: 2,
});

let markCount = 0;

/** Builds a mark at a meet of its own. Without `event.startsAt`, each call is one minute later. */
export function buildDatedMark(mark: Partial<Mark>, event: Partial<Event> = {}): DatedMark {
  markCount += 1;
  const startsAt = event.startsAt ?? new Date(Date.UTC(2026, 3, 11, 17, markCount)).toISOString();
  const meet = buildEvent({ kind: 'meet', title: 'Valley Open', startsAt, ...event });
  return {
    startMs: Date.parse(startsAt),
    event: meet,
    mark: buildMark({ disciplineId: SPRINT.id, eventId: meet.id, createdAt: startsAt, ...mark }),
  };
}
