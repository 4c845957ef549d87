import type { Event, Locale, Mark, Member } from '@/api/schema';
import { i18n } from '@/i18n/i18n';
import type { ExportContext } from '@/lib/export/context';
import { groupIntoSeries, summarizeSeason } from '@/lib/markSeries';
import type { DatedMark } from '@/lib/personalRecords';
import { ALL_TIME } from '@/lib/seasons';

import { buildClub, buildDiscipline, buildEvent, buildMark, buildMember } from './builders';

export const MAYA = buildMember();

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
    mark: buildMark({
      athleteId: MAYA.id,
      disciplineId: SPRINT.id,
      eventId: meet.id,
      createdAt: startsAt,
      ...mark,
    }),
  };
}

/** Summarizes `datedMarks` over all time. Marks of an unlisted athlete or discipline are left out. */
export function summarizeMarks(
  datedMarks: DatedMark[],
  members: Member[],
  disciplines = [SPRINT, LONG_JUMP],
) {
  const eventsById = new Map(datedMarks.map(({ event }) => [event.id, event]));
  const marks = datedMarks.map(({ mark }) => mark);
  return summarizeSeason(groupIntoSeries(marks, { members, disciplines, eventsById }), ALL_TIME);
}

export function buildExportContext(locale: Locale = 'en'): ExportContext {
  return { t: i18n.getFixedT(locale), locale, club: buildClub(), canSee: () => true };
}
