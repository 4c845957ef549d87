import { useTranslation } from 'react-i18next';

import type { ChildData } from '@/api/schema';
import { useExport } from '@/hooks/useExport';
import { useViewer } from '@/hooks/useViewer';
import { getCalendarDate, getTimeOfDay } from '@/lib/dates';
import { formatCsv } from '@/lib/export/csv';
import { formatWind, joinDetails } from '@/lib/markFormat';
import { shareCsv } from '@/services/exports';

import { useRecordFormatter } from './useRecordFormatter';

const COLUMNS = ['kind', 'date', 'record', 'context'] as const;

/** Returns a function that shares a child's profile and records as one CSV file. */
export function useChildDataExport(): (data: ChildData) => void {
  const { t } = useTranslation();
  const { timeZone } = useViewer().club;
  const { formatRecord, formatProfile } = useRecordFormatter();
  const { runExport } = useExport();

  function formatChildDataCsv(data: ChildData): string {
    const profileRows = formatProfile(data).map(({ record, context }) => [
      t('childData.profile.title'),
      undefined,
      record,
      context,
    ]);
    const recordRows = data.groups.flatMap(({ kind, records }) =>
      records.map((childRecord) => {
        const { occurredAt, wind } = childRecord;
        const { record, result, context } = formatRecord(kind, childRecord);
        const windText = wind !== undefined && t('marks.windReading', { wind: formatWind(wind) });
        const date =
          occurredAt &&
          `${getCalendarDate(occurredAt, timeZone)} ${getTimeOfDay(occurredAt, timeZone)}`;
        return [t(`childData.kinds.${kind}`), date, joinDetails(record, result, windText), context];
      }),
    );
    return formatCsv([
      COLUMNS.map((column) => t(`childData.columns.${column}`)),
      ...profileRows,
      ...recordRows,
    ]);
  }

  return (data) =>
    void runExport(() =>
      shareCsv([data.profile.name, t('childData.title')], formatChildDataCsv(data)),
    );
}
