import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SignupSlot } from '@/api/schema';
import { PendingIcon } from '@/components/PendingIcon';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useEventTitleFormatter } from '@/hooks/useEvents';
import { joinDetails } from '@/lib/markFormat';
import type { DatedEvent } from '@/lib/schedule/calendar';
import { RADII } from '@/theme/layout';
import { useTheme } from '@/theme/ThemeContext';

import { EVENT_HUES } from './eventHues';
import { InactiveEventBadge } from './InactiveEventBadge';

interface EventRowProps extends DatedEvent {
  today: string;
  slots: SignupSlot[] | undefined;
}

export function EventRow({
  event,
  startDate,
  endDate,
  today,
  slots = [],
}: EventRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hues } = useTheme();
  const { formatInstant, formatTimeRange } = useDateFormatter();
  const formatTitle = useEventTitleFormatter();
  const isActive = !event.isCancelled && !event.isHidden;
  const isToday = startDate <= today && today <= endDate;
  const hue = isActive ? EVENT_HUES[event.kind] : 'neutral';
  const openCount = slots.filter((slot) => !slot.userId).length;
  const [venueName] = event.location.split(',');
  const timeText =
    startDate === endDate
      ? formatTimeRange(event.startsAt, event.endsAt)
      : t('schedule.untilDay', {
          time: formatInstant(event.startsAt, 'time'),
          date: formatInstant(event.endsAt, 'day'),
        });

  return (
    <ListRow
      title={formatTitle(event)}
      titleColor={isActive ? 'text' : 'textSecondary'}
      subtitle={joinDetails(timeText, venueName)}
      leading={
        <View style={[styles.dateTile, { backgroundColor: hues[hue].tint }]}>
          <Text variant="badge" color={hue}>
            {formatInstant(event.startsAt, 'weekday').toUpperCase()}
          </Text>
          <Text variant="numeral" color={hue} style={styles.dayNumber}>
            {Number(startDate.slice(8))}
          </Text>
        </View>
      }
      trailing={
        <>
          <PendingIcon rowId={event.id} />
          {isActive && isToday && <Badge hue="accent" label={t('common.today')} />}
        </>
      }
      hasChevron={isActive && !isToday}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
    >
      {!isActive && <InactiveEventBadge event={event} />}
      {isActive && endDate >= today && openCount > 0 && (
        <Text variant="badge" color="accent" style={styles.openSlots}>
          {t('schedule.signup.openSlots', { openCount, count: slots.length })}
        </Text>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  dateTile: {
    minWidth: 46,
    minHeight: 50,
    marginVertical: 2,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
  dayNumber: { lineHeight: 24 },
  openSlots: { marginTop: 3 },
});
