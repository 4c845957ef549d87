import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportRow } from '@/components/ExportRow';
import { RecordCardSheet } from '@/components/marks/RecordCardSheet';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { IconButton } from '@/components/ui/IconButton';
import { ListCard } from '@/components/ui/ListCard';
import { useExport } from '@/hooks/useExport';
import { useMarkLabels } from '@/hooks/useMarkLabels';
import { formatSeasonName } from '@/i18n/formatSeasonName';
import { joinDetails } from '@/lib/markFormat';
import { buildMarkRows, type MarkRow } from '@/lib/markTable';
import { shareMarksCsv, shareSeasonReport } from '@/services/exports';

import type { Almanac } from './useAlmanac';

interface AlmanacShareButtonProps {
  almanac: Almanac;
  /** The rows of the table while it is shown. Otherwise the CSV has the whole season. */
  tableRows: MarkRow[] | undefined;
}

export function AlmanacShareButton({ almanac, tableRows }: AlmanacShareButtonProps): ReactElement {
  const { t } = useTranslation();
  const { formatDiscipline } = useMarkLabels();
  const [openSheet, setOpenSheet] = useState<'menu' | 'recordCard'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const { runExport } = useExport();
  const { seasonSelection, subject, summaries } = almanac;
  const seasonName = formatSeasonName(seasonSelection.season, t);
  const summary = subject.athlete && subject.disciplineSummaries[0];
  const rowCount =
    tableRows?.length ?? summaries.reduce((count, { entries }) => count + entries.length, 0);

  const exportMarks = (): Promise<void> =>
    runExport((context) =>
      shareMarksCsv(tableRows ?? buildMarkRows(summaries), seasonName, context),
    ).then(closeSheet);
  const exportReport = (): Promise<void> =>
    runExport((context) =>
      shareSeasonReport(subject.athleteSummaries, seasonSelection, context),
    ).then(closeSheet);

  return (
    <>
      <IconButton icon="share" label={t('common.share')} onPress={() => setOpenSheet('menu')} />
      <BottomSheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        title={t('common.share')}
        subtitle={seasonName}
      >
        <ListCard>
          <ExportRow
            kind="marks"
            subtitle={joinDetails(
              t(tableRows ? 'dataExport.asFiltered' : 'almanac.allAthletes'),
              t('dataExport.rowCount', { count: rowCount }),
            )}
            onPress={rowCount > 0 ? exportMarks : undefined}
          />
          {summary && (
            <ExportRow kind="seasonReport" subtitle={summary.athlete.name} onPress={exportReport} />
          )}
          {summary && (
            <ExportRow
              kind="recordCard"
              subtitle={joinDetails(summary.athlete.name, formatDiscipline(summary.discipline))}
              onPress={() => setOpenSheet('recordCard')}
            />
          )}
        </ListCard>
      </BottomSheet>
      {summary && (
        <RecordCardSheet
          isOpen={openSheet === 'recordCard'}
          onClose={closeSheet}
          series={summary}
        />
      )}
    </>
  );
}
