import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Event } from '@/api/schema';
import { HeroCard } from '@/components/ui/HeroCard';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useEventTitleFormatter } from '@/hooks/useEvents';
import { useActiveAthletes } from '@/hooks/useMembers';
import { useToday } from '@/hooks/useToday';
import { useViewer } from '@/hooks/useViewer';
import { getCalendarDate } from '@/lib/dates';

import { AttendanceRing } from './AttendanceRing';
import { AttendanceTotals } from './AttendanceTotals';

interface EventHeroProps {
  event: Event;
  onOpenPicker?: () => void;
}

export function EventHero({ event, onOpenPicker }: EventHeroProps): ReactElement {
  const { t } = useTranslation();
  const { club, canSee } = useViewer();
  const { formatInstant, formatTimeRange } = useDateFormatter();
  const formatEventTitle = useEventTitleFormatter();
  const isToday = useToday() === getCalendarDate(event.startsAt, club.timeZone);
  const hasRollCall = useActiveAthletes().length > 0 && canSee('attendance');
  const hue = event.kind === 'meet' ? 'throws' : 'accent';

  const description = (
    <>
      <Text variant="overline" color={hue}>
        {isToday
          ? `${t('common.today')} · ${formatInstant(event.startsAt, 'weekdayAndDay')}`
          : formatInstant(event.startsAt, 'fullDate')}
      </Text>
      <View style={styles.titleLine}>
        <Text variant="title" numberOfLines={3} style={styles.title}>
          {formatEventTitle(event)}
        </Text>
        {onOpenPicker && <Icon name="chevronDown" size={18} color="textSecondary" />}
      </View>
      <Text variant="bodySmall" color="textSecondary">
        {[formatTimeRange(event.startsAt, event.endsAt), event.location]
          .filter(Boolean)
          .join(' · ')}
      </Text>
    </>
  );

  return (
    <HeroCard hue={hue} contentStyle={styles.content}>
      <View style={styles.top}>
        {onOpenPicker ? (
          <Touchable
            testID="event-picker"
            accessibilityHint={t('practice.openAnother')}
            onPress={onOpenPicker}
            style={styles.description}
          >
            {description}
          </Touchable>
        ) : (
          <View style={styles.description}>{description}</View>
        )}
        {hasRollCall && <AttendanceRing eventId={event.id} />}
      </View>
      {hasRollCall && <AttendanceTotals event={event} />}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10 },
  top: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  description: { flex: 1, gap: 3 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  title: { flexShrink: 1 },
});
