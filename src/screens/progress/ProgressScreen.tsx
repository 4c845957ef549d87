import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MarksHiddenState } from '@/components/marks/MarksHiddenState';
import { SeasonSkeleton } from '@/components/marks/SeasonSkeleton';
import { SeasonPicker } from '@/components/SeasonPicker';
import { SyncedDataBoundary } from '@/components/SyncedDataBoundary';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { useIsTablet } from '@/hooks/useIsTablet';
import { useSelectedAthlete } from '@/hooks/useSelectedAthlete';
import { useSelectedSeason } from '@/hooks/useSelectedSeason';
import { useViewer } from '@/hooks/useViewer';

import { AthleteProgress } from './AthleteProgress';
import { ChildPicker } from './ChildPicker';

export function ProgressScreen(): ReactElement {
  const { t } = useTranslation();
  const { user, canSee } = useViewer();
  const isTablet = useIsTablet();
  const athlete = useSelectedAthlete();
  const selection = useSelectedSeason();

  function renderContent(): ReactElement {
    if (!athlete) {
      return (
        <EmptyState
          icon="members"
          title={t('progress.noChildTitle')}
          message={t('progress.noChildMessage')}
        />
      );
    }
    if (!canSee('marks') && !canSee('attendance')) return <MarksHiddenState />;
    return <AthleteProgress athlete={athlete} selection={selection} />;
  }

  return (
    <ScreenLayout
      isScrollable={false}
      isFullWidth={isTablet && canSee('marks')}
      title={t('common.tabs.Progress')}
      overline={<SeasonPicker hasAllTime selection={selection} />}
      actions={athlete && athlete.id !== user.id && <ChildPicker athlete={athlete} />}
    >
      <SyncedDataBoundary
        errorTitle={t('progress.loadFailed')}
        skeleton={<SeasonSkeleton tileCount={3} />}
      >
        {renderContent()}
      </SyncedDataBoundary>
    </ScreenLayout>
  );
}
