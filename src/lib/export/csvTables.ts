import type { Member } from '@/api/schema';

import type { ExportContext } from './context';
import { formatCsv } from './csv';
import type { DatedAttendance } from '../attendanceSummary';
import { getDisciplineName } from '../disciplines';
import { getEventDate } from '../eventDates';
import { groupBy } from '../groupBy';
import { formatMark } from '../markFormat';
import type { MarkRow } from '../markTable';
import type { RosterEntry } from '../roster';

// A spreadsheet would turn a bare 12.50 into 12.5, and 2:05.34 into a time of day.
function formatMarkCell({ mark, discipline }: MarkRow): string {
  const text = formatMark(mark, discipline);
  return /\d$/.test(text) ? `${text} s` : text;
}

/** The results import reads these columns, in both languages. */
export function formatMarksCsv(
  rows: readonly MarkRow[],
  { t, locale, club }: ExportContext,
): string {
  const recordLabel = t('common.personalRecordShort');
  const kindNames = t('common.eventKinds', { returnObjects: true });
  return formatCsv([
    [
      t('marks.athlete'),
      t('marks.discipline'),
      t('marks.mark'),
      t('marks.wind'),
      t('marks.date'),
      t('dataExport.columns.meet'),
      t('dataExport.columns.type'),
      recordLabel,
    ],
    ...rows.map((row) => [
      row.athlete.name,
      getDisciplineName(row.discipline, locale),
      formatMarkCell(row),
      row.mark.wind,
      getEventDate(row.event, club),
      row.event.title,
      kindNames[row.event.kind],
      row.recordStatus === 'current' ? recordLabel : undefined,
    ]),
  ]);
}

/** `members` are in name order. Rows are ordered by event, then by name. */
export function formatAttendanceCsv(
  rows: readonly DatedAttendance[],
  members: readonly Member[],
  { t, club }: ExportContext,
): string {
  const columns = t('dataExport.columns', { returnObjects: true });
  const kindNames = t('common.eventKinds', { returnObjects: true });
  const groupNames = t('common.groups', { returnObjects: true });
  const statusNames = t('practice.statuses', { returnObjects: true });
  const rowsByAthleteId = groupBy(rows, (row) => row.attendance.athleteId);
  const sortedRows = members
    .flatMap((athlete) => rowsByAthleteId.get(athlete.id)?.map((row) => ({ athlete, row })) ?? [])
    .sort((a, b) => a.row.startMs - b.row.startMs);
  return formatCsv([
    [
      t('marks.date'),
      columns.title,
      columns.type,
      t('marks.athlete'),
      columns.group,
      columns.status,
    ],
    ...sortedRows.map(({ athlete, row: { event, attendance } }) => [
      getEventDate(event, club),
      event.title,
      kindNames[event.kind],
      athlete.name,
      athlete.group && groupNames[athlete.group],
      statusNames[attendance.status],
    ]),
  ]);
}

/** The roster import reads every column but the last, in both languages. */
export function formatRosterCsv(roster: readonly RosterEntry[], { t }: ExportContext): string {
  const columns = t('dataExport.columns', { returnObjects: true });
  return formatCsv([
    [
      columns.name,
      columns.email,
      columns.role,
      columns.group,
      columns.language,
      columns.guardianName,
      columns.guardianEmail,
      columns.otherGuardians,
    ],
    ...roster.map(({ member, relatives }) => {
      const [guardian, ...otherGuardians] = member.role === 'athlete' ? relatives : [];
      return [
        member.name,
        member.email,
        t(`common.roles.${member.role}`),
        member.group && t(`common.groups.${member.group}`),
        t(`common.languages.${member.locale}`),
        guardian?.name,
        guardian?.email,
        otherGuardians.map(({ name }) => name).join(', '),
      ];
    }),
  ]);
}
