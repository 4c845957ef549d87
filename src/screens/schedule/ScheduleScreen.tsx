import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { upcomingSlotsQuery } from '@/api/signups';
import { SyncedDataBoundary } from '@/components/SyncedDataBoundary';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { useToday } from '@/hooks/useToday';
import { useViewer } from '@/hooks/useViewer';
import { groupBy } from '@/lib/groupBy';
import type { DatedEvent } from '@/lib/schedule/calendar';

import { CalendarView, CalendarViewSkeleton } from './CalendarView';
import { EventList } from './EventList';
import { EventRow } from './EventRow';
import { useDatedEvents } from './useDatedEvents';

export function ScheduleScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { club, isStaff } = useViewer();
  const today = useToday();
  const events = useDatedEvents();
  const slotsByEventId = groupBy(useQuery(upcomingSlotsQuery).data ?? [], (slot) => slot.eventId);
  const [isListShown, setIsListShown] = useState(false);
  const [selectedDate = today, setSelectedDate] = useState<string>();
  const isEmpty = events.length === 0;

  function openEditor(): void {
    navigation.navigate('EventEditor', { date: isListShown ? today : selectedDate });
  }

  function renderEvent(datedEvent: DatedEvent): ReactElement {
    const { id } = datedEvent.event;
    return <EventRow key={id} {...datedEvent} today={today} slots={slotsByEventId.get(id)} />;
  }

  return (
    <ScreenLayout
      title={t('common.tabs.Schedule')}
      overline={club.name}
      isFullWidth
      isScrollable={!isListShown || isEmpty}
      actions={
        <>
          {!isEmpty && (
            <IconButton
              icon={isListShown ? 'calendarOutline' : 'list'}
              label={t(isListShown ? 'schedule.showCalendar' : 'schedule.showList')}
              onPress={() => setIsListShown(!isListShown)}
            />
          )}
          {isStaff && (
            <IconButton icon="add" hue="accent" label={t('schedule.add')} onPress={openEditor} />
          )}
        </>
      }
    >
      <SyncedDataBoundary scope="today" skeleton={<CalendarViewSkeleton date={today} />}>
        {isEmpty && (
          <EmptyState
            icon="calendar"
            hue="sprints"
            title={t('schedule.emptyTitle')}
            message={t(isStaff ? 'schedule.emptyForStaff' : 'schedule.emptyForFamily')}
            action={
              isStaff
                ? { label: t('schedule.addFirst'), icon: 'add', onPress: openEditor }
                : undefined
            }
          />
        )}
        {!isEmpty && isListShown && (
          <EventList events={events} today={today} renderEvent={renderEvent} />
        )}
        {!isEmpty && !isListShown && (
          <CalendarView
            events={events}
            today={today}
            selectedDate={selectedDate}
            onSelectDate={setSelectedDate}
            renderEvent={renderEvent}
          />
        )}
      </SyncedDataBoundary>
    </ScreenLayout>
  );
}
