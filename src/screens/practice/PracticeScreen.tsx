import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncedDataBoundary } from '@/components/SyncedDataBoundary';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { useIsTablet } from '@/hooks/useIsTablet';
import { useLoadStatus } from '@/hooks/useSyncStatus';
import { useTodaysPractice } from '@/hooks/useTodaysPractice';
import { useViewer } from '@/hooks/useViewer';
import { showErrorToast } from '@/stores/toastStore';

import { EventPickerSheet } from './EventPickerSheet';
import { EventRecords } from './EventRecords';
import { EventRecordsSkeleton } from './EventRecordsSkeleton';
import { NoPracticeToday } from './NoPracticeToday';
import { PracticeActions } from './PracticeActions';

export function PracticeScreen(): ReactElement {
  const { t } = useTranslation();
  const { club } = useViewer();
  const isTablet = useIsTablet();
  const navigation = useNavigation();
  const { practices, practice, ensurePractice } = useTodaysPractice();
  const [chosenId, setChosenId] = useState<string>();
  // The picker formats many dates, so it mounts at its first use and not at launch.
  const [pickerState, setPickerState] = useState<'unused' | 'open' | 'closed'>('unused');
  const event = practices.find(({ id }) => id === chosenId) ?? practice;
  // The hero card, or its skeleton, takes the place of the screen's header.
  const hasHero = useLoadStatus('today') === 'loading' || event !== undefined;
  const openPicker = (): void => setPickerState('open');

  function openEvent(eventId: string): void {
    if (practices.some(({ id }) => id === eventId)) setChosenId(eventId);
    else navigation.navigate('RollCall', { eventId });
  }

  return (
    <ScreenLayout
      title={hasHero ? undefined : t('common.tabs.Practice')}
      overline={club.name}
      isScrollable={false}
      isFullWidth={hasHero}
      footer={!(isTablet && hasHero) && <PracticeActions eventId={event?.id} />}
    >
      <SyncedDataBoundary scope="today" skeleton={<EventRecordsSkeleton />}>
        {event ? (
          <EventRecords event={event} onOpenPicker={openPicker} />
        ) : (
          <NoPracticeToday
            onStart={() => ensurePractice().catch(showErrorToast)}
            onOpenPicker={openPicker}
          />
        )}
      </SyncedDataBoundary>
      {pickerState !== 'unused' && (
        <EventPickerSheet
          isOpen={pickerState === 'open'}
          onClose={() => setPickerState('closed')}
          selected={event?.id}
          onSelect={openEvent}
        />
      )}
    </ScreenLayout>
  );
}
