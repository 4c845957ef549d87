import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SeasonPicker } from '@/components/SeasonPicker';
import { SyncedDataBoundary } from '@/components/SyncedDataBoundary';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useSelectedSeason } from '@/hooks/useSelectedSeason';

import { ExportList } from './ExportList';

export function DataExportScreen(): ReactElement {
  const { t } = useTranslation();
  const selection = useSelectedSeason();
  return (
    <ScreenLayout
      title={t('more.dataExport.title')}
      overline={<SeasonPicker hasAllTime selection={selection} />}
    >
      <SyncedDataBoundary skeleton={<SkeletonRows rowCount={4} />}>
        <ExportList selection={selection} />
      </SyncedDataBoundary>
    </ScreenLayout>
  );
}
