import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { SyncedDataBoundary } from '@/components/SyncedDataBoundary';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { useTodaysPractice } from '@/hooks/useTodaysPractice';
import { showErrorToast } from '@/stores/toastStore';

import { EventPickerSheet } from './EventPickerSheet';
import { EventRecords, EventRecordsSkeleton } from './EventRecords';
import { NoPracticeToday } from './NoPracticeToday';
import { PracticeActions } from './PracticeActions';

export function PracticeScreen(): ReactElement {
  const navigation = useNavigation();
  const { practices, practice, ensurePractice } = useTodaysPractice();
  const [chosenId, setChosenId] = useState<string>();
  // The picker formats many dates, so it mounts at its first use and not at launch.
  const [pickerState, setPickerState] = useState<'unused' | 'open' | 'closed'>('unused');
  const event = practices.find(({ id }) => id === chosenId) ?? practice;
  const openPicker = (): void => setPickerState('open');

  function openEvent(eventId: string): void {
    if (practices.some(({ id }) => id === eventId)) setChosenId(eventId);
    else navigation.navigate('RollCall', { eventId });
  }

  return (
    <ScreenLayout isScrollable={false} isFullWidth footer={<PracticeActions eventId={event?.id} />}>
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
