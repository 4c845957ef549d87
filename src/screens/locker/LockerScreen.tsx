import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncedDataBoundary } from '@/components/SyncedDataBoundary';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { useSelectedAthlete } from '@/hooks/useSelectedAthlete';
import { useViewer } from '@/hooks/useViewer';
import { joinDetails } from '@/lib/markFormat';
import { getFirstName } from '@/lib/names';

import { ChildTabs } from './ChildTabs';
import { LockerList } from './LockerList';
import { LockerSkeleton } from './LockerSkeleton';

export function LockerScreen(): ReactElement {
  const { t } = useTranslation();
  const { user, club, children } = useViewer();
  const athlete = useSelectedAthlete();
  const isOwnLocker = user.role === 'athlete';
  return (
    <ScreenLayout
      isScrollable={false}
      title={
        athlete && !isOwnLocker
          ? t('locker.childTitle', { name: getFirstName(athlete.name) })
          : t('common.tabs.Locker')
      }
      overline={isOwnLocker ? club.name : joinDetails(t('common.roles.guardian'), user.name)}
    >
      <SyncedDataBoundary
        scope="today"
        errorTitle={t('locker.loadFailed')}
        skeleton={<LockerSkeleton />}
      >
        {athlete && children.length > 1 && (
          <ChildTabs athletes={children} selectedId={athlete.id} />
        )}
        {athlete ? (
          <LockerList key={athlete.id} athleteId={athlete.id} />
        ) : (
          <EmptyState
            icon="members"
            title={t('locker.noChildTitle')}
            message={t('locker.noChildMessage')}
          />
        )}
      </SyncedDataBoundary>
    </ScreenLayout>
  );
}
