import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncedDataBoundary } from '@/components/SyncedDataBoundary';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { useEvent } from '@/hooks/useEvents';
import { useIsTablet } from '@/hooks/useIsTablet';
import type { ScreenProps } from '@/navigation/types';

import { EventRecords } from './EventRecords';
import { EventRecordsSkeleton } from './EventRecordsSkeleton';
import { PracticeActions } from './PracticeActions';

export function RollCallScreen({ route }: ScreenProps<'RollCall'>): ReactElement {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const event = useEvent(route.params.eventId);
  return (
    <ScreenLayout
      title={t(`common.eventKinds.${event?.kind ?? 'practice'}`)}
      isScrollable={false}
      isFullWidth
      footer={event && !isTablet && <PracticeActions eventId={event.id} />}
    >
      <SyncedDataBoundary skeleton={<EventRecordsSkeleton />}>
        {event ? (
          <EventRecords event={event} />
        ) : (
          <EmptyState
            icon="calendar"
            title={t('practice.eventMissing')}
            message={t('common.errors.access_denied')}
          />
        )}
      </SyncedDataBoundary>
    </ScreenLayout>
  );
}
