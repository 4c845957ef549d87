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
import { joinDetails } from '@/lib/markFormat';

import { AttendanceRing } from './AttendanceRing';
import { AttendanceTotals } from './AttendanceTotals';
import { NotesButton } from './NotesButton';

interface EventHeroProps {
  event: Event;
  /** Uses smaller type, and shows the notes button in place of the ring. */
  isCompact: boolean;
  onOpenPicker?: () => void;
}

export function EventHero({ event, isCompact, onOpenPicker }: EventHeroProps): ReactElement {
  const { t } = useTranslation();
  const { club, canSee } = useViewer();
  const { formatInstant, formatTimeRange } = useDateFormatter();
  const formatEventTitle = useEventTitleFormatter();
  const isToday = useToday() === getCalendarDate(event.startsAt, club.timeZone);
  const hasRollCall = useActiveAthletes().length > 0 && canSee('attendance');
  const hue = event.kind === 'meet' ? 'throws' : 'accent';

  const description = (
    <>
      <View style={styles.dateLine}>
        <Text variant="overline" color={hue} style={styles.date}>
          {isToday
            ? `${t('common.today')} · ${formatInstant(event.startsAt, 'weekdayAndDay')}`
            : formatInstant(event.startsAt, 'fullDate')}
        </Text>
        {onOpenPicker && <Icon name="chevronDown" size={15} color={hue} />}
      </View>
      <Text variant={isCompact ? 'heading' : 'title'} numberOfLines={3}>
        {formatEventTitle(event)}
      </Text>
      <Text variant="bodySmall" color="textSecondary">
        {joinDetails(formatTimeRange(event.startsAt, event.endsAt), event.location)}
      </Text>
    </>
  );

  return (
    <HeroCard hue={hue} contentStyle={isCompact ? styles.compactContent : styles.content}>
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
        {isCompact && <NotesButton eventId={event.id} />}
        {!isCompact && hasRollCall && <AttendanceRing eventId={event.id} />}
      </View>
      {hasRollCall && <AttendanceTotals event={event} isCompact={isCompact} />}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10 },
  compactContent: { gap: 6, paddingVertical: 8 },
  top: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  description: { flex: 1, gap: 3 },
  dateLine: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  date: { flexShrink: 1 },
});
