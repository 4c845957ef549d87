import type { Discipline, Member } from '@/api/schema';

import { type SeasonSummary, sortByMarkCount } from './markSeries';

/** Stands for every athlete or every discipline in SubjectIds. */
export const ALL_ID = 'all';

export interface SubjectIds {
  athleteId?: string;
  disciplineId?: string;
}

export interface AlmanacSubject {
  ids: SubjectIds;
  /** Undefined for the whole club. */
  athlete: Member | undefined;
  /** Undefined for every discipline. */
  discipline: Discipline | undefined;
  /** One per discipline of `athlete`, or every summary for the whole club. */
  athleteSummaries: SeasonSummary[];
  /** Those of `athleteSummaries` in `discipline`, or else in the default discipline. */
  disciplineSummaries: SeasonSummary[];
}

/**
 * An id that is absent, or that has no marks in `summaries`, gets a default: the first athlete, and
 * the discipline of the longest series.
 */
export function resolveSubject(summaries: SeasonSummary[], ids: SubjectIds): AlmanacSubject {
  const athlete =
    ids.athleteId === ALL_ID
      ? undefined
      : (summaries.find((summary) => summary.athlete.id === ids.athleteId) ?? summaries[0])
          ?.athlete;
  const athleteSummaries = summaries.filter((summary) => !athlete || summary.athlete === athlete);
  const chartedDiscipline = (
    athleteSummaries.find((summary) => summary.discipline.id === ids.disciplineId) ??
    sortByMarkCount(athleteSummaries)[0]
  )?.discipline;
  const discipline = ids.disciplineId === ALL_ID ? undefined : chartedDiscipline;
  return {
    ids: { athleteId: athlete?.id ?? ALL_ID, disciplineId: discipline?.id ?? ALL_ID },
    athlete,
    discipline,
    athleteSummaries,
    disciplineSummaries: athleteSummaries.filter(
      (summary) => summary.discipline === chartedDiscipline,
    ),
  };
}
