import { useTranslation } from 'react-i18next';

import type { ChildData } from '@/api/schema';
import { useViewer } from '@/hooks/useViewer';
import { getCalendarDate, getTimeOfDay } from '@/lib/dates';
import { formatCsv } from '@/lib/export/csv';
import { getPlatformServices } from '@/platform/platformServices';
import { showErrorToast } from '@/stores/toastStore';

import { useRecordFormatter } from './useRecordFormatter';

const COLUMNS = ['kind', 'date', 'record', 'context'] as const;

/** Returns a function that shares a child's profile and records as one CSV file. */
export function useChildDataExport(): (data: ChildData) => void {
  const { t } = useTranslation();
  const { timeZone } = useViewer().club;
  const { formatRecord, formatProfile } = useRecordFormatter();

  return (data) => {
    const profileRows = formatProfile(data).map(({ record, context }) => [
      t('childData.profile.title'),
      undefined,
      record,
      context,
    ]);
    const recordRows = data.groups.flatMap(({ kind, records }) =>
      records.map((childRecord) => {
        const { occurredAt } = childRecord;
        const { record, context } = formatRecord(kind, childRecord);
        const date =
          occurredAt &&
          `${getCalendarDate(occurredAt, timeZone)} ${getTimeOfDay(occurredAt, timeZone)}`;
        return [t(`childData.kinds.${kind}`), date, record, context];
      }),
    );
    const text = formatCsv([
      COLUMNS.map((column) => t(`childData.columns.${column}`)),
      ...profileRows,
      ...recordRows,
    ]);
    getPlatformServices()
      .fileSharer.shareText({ fileName: `${data.profile.name}.csv`, mimeType: 'text/csv', text })
      .catch(showErrorToast);
  };
}
