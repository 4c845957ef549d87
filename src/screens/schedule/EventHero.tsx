import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { Event } from '@/api/schema';
import { HeroCard } from '@/components/ui/HeroCard';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useEventTitleFormatter } from '@/hooks/useEvents';
import { useIsRowPending } from '@/hooks/useSyncStatus';
import { useToday } from '@/hooks/useToday';
import { useViewer } from '@/hooks/useViewer';
import { countDaysBetween } from '@/lib/dates';
import { type DatedEvent, toDatedEvent } from '@/lib/schedule/calendar';
import { createStyleHook } from '@/theme/createStyleHook';
import type { IconName } from '@/theme/icons';
import { useTheme } from '@/theme/ThemeContext';

import { capitalizeText } from './capitalizeText';
import { EVENT_HUES } from './eventHues';
import { InactiveEventBadge } from './InactiveEventBadge';

const LANE_RADII = [48, 68, 88, 108, 128, 148];
const RUNNER_POSITIONS = [
  { cx: 90, cy: 46 },
  { cx: 67, cy: 82 },
  { cx: 101, cy: 82 },
];

function formatRelativeDay(
  { startDate, endDate }: DatedEvent,
  today: string,
  t: TFunction,
): string {
  if (startDate > today) return t('schedule.inDays', { count: countDaysBetween(today, startDate) });
  if (endDate < today) return t('schedule.daysAgo', { count: countDaysBetween(endDate, today) });
  return t('common.today');
}

export function EventHero({ event }: { event: Event }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, hues } = useTheme();
  const { formatInstant, formatTimeRange } = useDateFormatter();
  const formatTitle = useEventTitleFormatter();
  const today = useToday();
  const isPending = useIsRowPending(event.id);
  const datedEvent = toDatedEvent(event, useViewer().club.timeZone);
  const { startsAt, endsAt, location, milesFromHome } = event;
  const isActive = !event.isCancelled && !event.isHidden;
  const hue = isActive ? EVENT_HUES[event.kind] : 'neutral';
  const timeText =
    datedEvent.startDate === datedEvent.endDate
      ? `${formatInstant(startsAt, 'fullWeekday')} · ${formatTimeRange(startsAt, endsAt)}`
      : [startsAt, endsAt]
          .map(
            (instant) =>
              `${formatInstant(instant, 'weekdayAndDay')}, ${formatInstant(instant, 'time')}`,
          )
          .join(' – ');

  function renderDetail(icon: IconName, text: string): ReactElement {
    return (
      <View style={styles.detail}>
        <Icon name={icon} size={18} color={hue} />
        <Text selectable style={styles.detailText}>
          {text}
        </Text>
      </View>
    );
  }

  return (
    <HeroCard hue={hue} contentStyle={styles.card}>
      <View style={styles.banner}>
        <Svg aria-hidden width={152} height={148} fill="none" style={styles.lanes}>
          {LANE_RADII.map((radius) => (
            <Circle
              key={radius}
              cx={152}
              cy={-2}
              r={radius}
              stroke={hues[hue].border}
              strokeWidth={1.5}
            />
          ))}
          {RUNNER_POSITIONS.map((position) => (
            <Circle key={position.cx} {...position} r={5} fill={colors[hue]} />
          ))}
        </Svg>
        {isActive ? (
          <Text variant="overline" color={hue}>
            {formatRelativeDay(datedEvent, today, t)}
          </Text>
        ) : (
          <InactiveEventBadge event={event} />
        )}
        <Text variant="numeralL" color={isActive ? 'text' : 'textSecondary'}>
          {formatInstant(
            startsAt,
            datedEvent.startDate.slice(0, 4) === today.slice(0, 4) ? 'day' : 'dayAndYear',
          )}
        </Text>
      </View>
      <View style={styles.details}>
        <Text role="heading" variant="title">
          {formatTitle(event)}
        </Text>
        {renderDetail('clockOutline', capitalizeText(timeText))}
        {location !== '' && renderDetail('location', location)}
        {milesFromHome !== undefined &&
          renderDetail('bus', t('schedule.milesFromHome', { count: milesFromHome }))}
        {event.seriesId && renderDetail('repeat', t('schedule.repeatsWeekly'))}
        {isPending && renderDetail('uploadOutline', t('schedule.notSynced'))}
      </View>
    </HeroCard>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { padding: 0 },
  banner: {
    minHeight: 124,
    justifyContent: 'flex-end',
    gap: 2,
    padding: 14,
    overflow: 'hidden',
    backgroundColor: colors.surfaceRaised,
  },
  lanes: { position: 'absolute', top: 0, right: 0 },
  details: { gap: 6, padding: 14 },
  detail: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  detailText: { flex: 1 },
}));
