import { object, string } from 'yup';

import type {
  AmbiguousDate,
  Event,
  MarkImportChoices,
  MarkImportPreview,
  ResultCorrection,
  ResultMeet,
  ResultQuestion,
  ResultRow,
  ResultRowStatus,
  ResultTeam,
} from '@/api/schema';

import { addDays, getZonedInstant } from './dates';
import { groupBy } from './groupBy';

const SECTION_ORDER = [
  'questions',
  'invalid',
  'matches',
  'ready',
  'unanswered',
  'recorded',
  'skipped',
  'setAside',
] as const;

export type ResultsSectionKey = (typeof SECTION_ORDER)[number];

/** Something that the coach decides once for many rows. */
export type ResultsDecision = { key: string } & (
  | { kind: 'teams'; teams: ResultTeam[] }
  | { kind: 'dateOrder'; date: AmbiguousDate }
  | { kind: 'meet'; meet: ResultMeet }
  | { kind: 'question'; question: ResultQuestion }
);

export type ResultsItem = ResultsDecision | { key: string; kind: 'row'; row: ResultRow };

export interface ResultRowValues {
  athleteId: string;
  disciplineId: string;
  mark: string;
  wind: string;
  date: string;
}

export type ResultRowChange = Omit<ResultCorrection, 'fileIndex' | 'rowNumber'>;

const requiredText = string().trim().required('required');

export const resultRowSchema = object({
  athleteId: requiredText,
  disciplineId: requiredText,
  mark: requiredText,
});
export const newMeetSchema = object({ title: requiredText.max(200, 'too_long') });

function listDecisions({
  teams,
  ambiguousDate,
  meets,
  questions,
}: MarkImportPreview): ResultsDecision[] {
  // A file that covers whole seasons names many meets that get nothing new.
  const relevantMeets = meets.filter((meet) => meets.length === 1 || meet.readyCount > 0);
  return [
    ...relevantMeets.map((meet) => ({ key: meet.key, kind: 'meet', meet }) as const),
    ...(teams.length > 0 ? [{ key: 'teams', kind: 'teams', teams } as const] : []),
    ...(ambiguousDate
      ? [{ key: 'dateOrder', kind: 'dateOrder', date: ambiguousDate } as const]
      : []),
    ...questions.map((question) => ({ key: question.key, kind: 'question', question }) as const),
  ];
}

export function isDecided(decision: ResultsDecision, choices: MarkImportChoices): boolean {
  switch (decision.kind) {
    case 'teams':
      return decision.teams.some((team) => team.isOwn);
    case 'dateOrder':
      return choices.dateOrder !== undefined;
    case 'meet':
      return decision.meet.state !== 'unresolved';
    case 'question':
      return decision.question.answer !== undefined;
  }
}

function getSectionKey(item: ResultsItem, choices: MarkImportChoices): ResultsSectionKey {
  if (item.kind !== 'row') return isDecided(item, choices) ? 'matches' : 'questions';
  return item.row.status === 'unconfirmed' ? 'invalid' : item.row.status;
}

export function isImprovedRecord(row: ResultRow): boolean {
  return row.isPR === true && !row.isFirstMark;
}

/** Returns the sections that have items: what needs the coach first, and PRs before other marks. */
export function groupResultsItems(
  preview: MarkImportPreview,
  choices: MarkImportChoices,
): { key: ResultsSectionKey; data: ResultsItem[] }[] {
  const rows = [
    ...preview.rows.filter(isImprovedRecord),
    ...preview.rows.filter((row) => !isImprovedRecord(row)),
  ];
  const items: ResultsItem[] = [
    ...listDecisions(preview),
    ...rows.map((row) => ({ key: `${row.fileIndex}:${row.rowNumber}`, kind: 'row', row }) as const),
  ];
  const itemsBySection = groupBy(items, (item) => getSectionKey(item, choices));
  return SECTION_ORDER.flatMap((key) => {
    const data = itemsBySection.get(key);
    return data ? [{ key, data }] : [];
  });
}

/** Counts the rows that are left out only because nobody has answered or corrected them. */
export function countOpenRows({ rows }: MarkImportPreview): number {
  const openStatuses: ResultRowStatus[] = ['unanswered', 'unconfirmed', 'invalid'];
  return rows.filter((row) => openStatuses.includes(row.status)).length;
}

export function isMeetRequired({ meets }: MarkImportPreview): boolean {
  return meets.some((meet) => meet.state === 'unresolved' && meet.readyCount > 0);
}

export function correctResultRow(
  choices: MarkImportChoices,
  { fileIndex, rowNumber }: ResultRow,
  change: ResultRowChange,
): MarkImportChoices {
  const corrections = choices.corrections ?? [];
  const previous = corrections.find(
    (other) => other.fileIndex === fileIndex && other.rowNumber === rowNumber,
  );
  const correction = { ...previous, ...change, fileIndex, rowNumber };
  return { corrections: [...corrections.filter((other) => other !== previous), correction] };
}

export function getResultRowValues({
  athleteId = '',
  disciplineId = '',
  cells,
}: ResultRow): ResultRowValues {
  return { athleteId, disciplineId, ...cells };
}

/**
 * Returns only the edited fields, so that the others keep following the answers to questions.
 * Saving an implausible mark as it is confirms it.
 */
export function getResultRowChange(row: ResultRow, values: ResultRowValues): ResultRowChange {
  const initialValues = getResultRowValues(row);
  const change: ResultRowChange = { isSkipped: false };
  for (const field of Object.keys(values) as (keyof ResultRowValues)[]) {
    if (values[field] !== initialValues[field]) change[field] = values[field];
  }
  if (change.mark !== undefined || change.disciplineId !== undefined) change.isConfirmed = false;
  else if (row.status === 'unconfirmed') change.isConfirmed = true;
  return change;
}

export function listOwnTeams(teams: ResultTeam[], choices: MarkImportChoices): string[] {
  return choices.teams ?? teams.filter((team) => team.isOwn).map((team) => team.name);
}

/** Returns the meets up to `today` and the practices of `date`, the latest first. */
export function listSelectableEvents(
  eventsByStart: readonly Event[],
  { date, today, timeZone }: { date: string; today: string; timeZone: string },
): Event[] {
  const getStartMs = (day: string): number => Date.parse(getZonedInstant(day, '00:00', timeZone));
  const dateStartMs = getStartMs(date);
  const dateEndMs = getStartMs(addDays(date, 1));
  const todayEndMs = getStartMs(addDays(today, 1));
  return eventsByStart
    .filter(({ kind, startsAt }) => {
      const startMs = Date.parse(startsAt);
      return kind === 'meet' ? startMs < todayEndMs : startMs >= dateStartMs && startMs < dateEndMs;
    })
    .reverse();
}
