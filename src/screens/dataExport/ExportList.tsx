import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AthleteSheet } from '@/components/AthleteSheet';
import { ExportRow } from '@/components/ExportRow';
import { FootnoteCard } from '@/components/FootnoteCard';
import { ListCard } from '@/components/ui/ListCard';
import { Section } from '@/components/ui/Section';
import { useExport } from '@/hooks/useExport';
import type { SeasonSelection } from '@/hooks/useSelectedSeason';
import { useViewer } from '@/hooks/useViewer';
import { formatSeasonName } from '@/i18n/formatSeasonName';
import type { ExportContext } from '@/lib/export/context';
import { listAthletes } from '@/lib/markSeries';
import { buildMarkRows } from '@/lib/markTable';
import {
  shareAttendanceCsv,
  shareMarksCsv,
  shareRosterCsv,
  shareSeasonReport,
} from '@/services/exports';

import { useExportData } from './useExportData';

export function ExportList({ selection }: { selection: SeasonSelection }): ReactElement {
  const { t } = useTranslation();
  const { canSee } = useViewer();
  const { runExport } = useExport();
  const { members, summaries, attendanceRows, roster } = useExportData(selection.range);
  const athletes = useMemo(() => listAthletes(summaries), [summaries]);
  const [isAthleteSheetOpen, setIsAthleteSheetOpen] = useState(false);
  const seasonName = formatSeasonName(selection.season, t);
  const markCount = summaries.reduce((total, summary) => total + summary.entries.length, 0);

  function renderCsvRow(
    kind: 'marks' | 'attendance' | 'roster',
    rowCount: number,
    shareFile: (context: ExportContext) => Promise<void>,
  ): ReactElement {
    return (
      <ExportRow
        kind={kind}
        subtitle={t('dataExport.rowCount', { count: rowCount })}
        onPress={rowCount > 0 ? () => runExport(shareFile) : undefined}
      />
    );
  }

  function exportReport(athleteId: string): void {
    const athleteSummaries = summaries.filter((summary) => summary.athlete.id === athleteId);
    void runExport((context) => shareSeasonReport(athleteSummaries, selection, context));
  }

  return (
    <>
      <Section title={t('dataExport.spreadsheets')}>
        <ListCard>
          {canSee('marks') &&
            renderCsvRow('marks', markCount, (context) =>
              shareMarksCsv(buildMarkRows(summaries), seasonName, context),
            )}
          {canSee('attendance') &&
            renderCsvRow('attendance', attendanceRows.length, (context) =>
              shareAttendanceCsv(attendanceRows, members, seasonName, context),
            )}
          {renderCsvRow('roster', roster.length, (context) => shareRosterCsv(roster, context))}
        </ListCard>
      </Section>
      {canSee('marks') && (
        <Section title={t('dataExport.forOneAthlete')}>
          <ListCard>
            <ExportRow
              kind="seasonReport"
              subtitle={t('dataExport.seasonReportHint')}
              onPress={markCount > 0 ? () => setIsAthleteSheetOpen(true) : undefined}
            />
          </ListCard>
        </Section>
      )}
      <FootnoteCard
        footnotes={[
          { icon: 'documentOutline', text: t('dataExport.formatNote') },
          { icon: 'lockOutline', text: t('dataExport.privacyNote') },
        ]}
      />
      <AthleteSheet
        isOpen={isAthleteSheetOpen}
        onClose={() => setIsAthleteSheetOpen(false)}
        subtitle={t('dataExport.seasonReport')}
        athletes={athletes}
        onSelect={exportReport}
      />
    </>
  );
}
