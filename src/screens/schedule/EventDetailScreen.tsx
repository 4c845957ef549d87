import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncedDataBoundary } from '@/components/SyncedDataBoundary';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { PrimaryButton } from '@/components/ui/PrimaryButton';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { useEvent, useEventTitleFormatter } from '@/hooks/useEvents';
import { useViewer } from '@/hooks/useViewer';
import type { ScreenProps } from '@/navigation/types';
import { RADII } from '@/theme/layout';

import { EventHero } from './EventHero';
import { EventRecordLinks } from './EventRecordLinks';
import { EventStatusActions } from './EventStatusActions';
import { SignupSheet } from './SignupSheet';
import { SignupSummary } from './SignupSummary';
import { useCalendarSharing } from './useCalendarSharing';
import { useSignupSlots } from './useSignupSlots';

export function EventDetailScreen({ navigation, route }: ScreenProps<'EventDetail'>): ReactElement {
  const { t } = useTranslation();
  const { isStaff } = useViewer();
  const { eventId } = route.params;
  const event = useEvent(eventId);
  const signup = useSignupSlots(event);
  const formatTitle = useEventTitleFormatter();
  const shareCalendar = useCalendarSharing();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (!event) {
    return (
      <ScreenLayout title={t('common.tabs.Schedule')}>
        <SyncedDataBoundary
          scope="today"
          skeleton={<SkeletonBlock height={276} radius={RADII.hero} />}
        >
          <EmptyState
            icon="calendar"
            hue="sprints"
            title={t('schedule.missingTitle')}
            message={t('schedule.missingMessage')}
          />
        </SyncedDataBoundary>
      </ScreenLayout>
    );
  }

  return (
    <ScreenLayout
      title={t(`common.eventKinds.${event.kind}`)}
      actions={
        isStaff && (
          <IconButton
            icon="edit"
            label={t('common.edit')}
            onPress={() => navigation.navigate('EventEditor', { eventId })}
          />
        )
      }
      footer={
        signup.slots.length > 0 && (
          <PrimaryButton
            label={t('schedule.signup.openSheet')}
            icon="list"
            onPress={() => setIsSheetOpen(true)}
          />
        )
      }
    >
      <EventHero event={event} />
      <SignupSummary signup={signup} />
      {isStaff && <EventRecordLinks event={event} />}
      <ListCard>
        <ListRow
          title={t('schedule.shareEvent')}
          subtitle={t('schedule.shareEventCaption')}
          leading={<IconTile icon="calendar" hue="relays" />}
          onPress={() => shareCalendar(formatTitle(event), [event])}
        />
      </ListCard>
      {isStaff && <EventStatusActions event={event} />}
      <SignupSheet signup={signup} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </ScreenLayout>
  );
}
