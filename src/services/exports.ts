import type { RefObject } from 'react';
import type { View } from 'react-native';

import type { Member, Season } from '@/api/schema';
import { formatSeasonName } from '@/i18n/formatSeasonName';
import { type DatedAttendance, summarizeAttendance } from '@/lib/attendanceSummary';
import { getDisciplineName } from '@/lib/disciplines';
import type { ExportContext } from '@/lib/export/context';
import { formatAttendanceCsv, formatMarksCsv, formatRosterCsv } from '@/lib/export/csvTables';
import { renderSeasonReport } from '@/lib/export/seasonReport';
import type { MarkSeries, SeasonSummary } from '@/lib/markSeries';
import type { MarkRow } from '@/lib/markTable';
import type { RosterEntry } from '@/lib/roster';
import type { TimeRange } from '@/lib/seasons';
import { getAllRows, getRowsById } from '@/lib/sync/tables';
import { captureView } from '@/platform/captureView';
import { getPlatformServices } from '@/platform/platformServices';
import { useSyncStore } from '@/stores/syncStore';
import { LIGHT_THEME } from '@/theme/colors';

// A file name is limited to 255 bytes, and a character takes up to 4.
const MAX_BASE_NAME_LENGTH = 62;

function buildFileName(parts: string[], extension: string): string {
  const baseName = Array.from(parts.join(' - ')).slice(0, MAX_BASE_NAME_LENGTH).join('');
  return `${baseName.trim()}.${extension}`;
}

export function shareCsv(nameParts: string[], text: string): Promise<void> {
  const fileName = buildFileName(nameParts, 'csv');
  return getPlatformServices().fileSharer.shareText({ fileName, mimeType: 'text/csv', text });
}

export function shareMarksCsv(
  rows: readonly MarkRow[],
  seasonName: string,
  context: ExportContext,
): Promise<void> {
  return shareCsv(
    [context.t('dataExport.marks'), seasonName, context.club.name],
    formatMarksCsv(rows, context),
  );
}

export function shareAttendanceCsv(
  rows: readonly DatedAttendance[],
  members: readonly Member[],
  seasonName: string,
  context: ExportContext,
): Promise<void> {
  const nameParts = [context.t('dataExport.attendance'), seasonName, context.club.name];
  return shareCsv(nameParts, formatAttendanceCsv(rows, members, context));
}

export function shareRosterCsv(
  roster: readonly RosterEntry[],
  context: ExportContext,
): Promise<void> {
  return shareCsv(
    [context.t('dataExport.roster'), context.club.name],
    formatRosterCsv(roster, context),
  );
}

/** `summaries` are those of one athlete. */
export function shareSeasonReport(
  summaries: readonly SeasonSummary[],
  { season, range }: { season: Season | undefined; range: TimeRange },
  context: ExportContext,
): Promise<void> {
  const athlete = summaries[0]?.athlete;
  if (!athlete) throw new Error('summaries is empty, expected at least one discipline');
  const { tables } = useSyncStore.getState();
  const attendance = context.canSee('attendance')
    ? summarizeAttendance(
        getAllRows(tables.attendance),
        athlete.id,
        getRowsById(tables.events),
        range,
      )
    : undefined;
  const seasonName = formatSeasonName(season, context.t);
  const report = { athlete, seasonName, summaries, attendance, colors: LIGHT_THEME.colors };
  return getPlatformServices().fileSharer.sharePdf({
    fileName: buildFileName([athlete.name, seasonName], 'pdf'),
    html: renderSeasonReport(report, context),
  });
}

export async function shareRecordCard(
  cardRef: RefObject<View | null>,
  { athlete, discipline }: MarkSeries,
  { locale }: ExportContext,
): Promise<void> {
  await getPlatformServices().fileSharer.shareFile({
    fileName: buildFileName([athlete.name, getDisciplineName(discipline, locale)], 'png'),
    mimeType: 'image/png',
    uri: await captureView(cardRef),
  });
}
