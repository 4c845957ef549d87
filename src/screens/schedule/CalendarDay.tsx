import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Event } from '@/api/schema';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useEventTitleFormatter } from '@/hooks/useEvents';
import { useLocale } from '@/hooks/useLocale';
import { formatCalendarDate } from '@/lib/dates';
import { createStyleHook } from '@/theme/createStyleHook';
import { MIN_TOUCH_SIZE, RADII } from '@/theme/layout';
import { useTheme } from '@/theme/ThemeContext';

import { EVENT_HUES } from './eventHues';
import { KindMarker } from './KindMarker';

export const TITLED_DAY_HEIGHT = 106;
const MAX_TITLE_COUNT = 3;

interface CalendarDayProps {
  date: string;
  events: Event[];
  isInMonth: boolean;
  isToday: boolean;
  isSelected: boolean;
  /** Lists the titles of `events` under the number. */
  hasTitles: boolean;
  onPress: () => void;
}

export function CalendarDay({
  date,
  events,
  isInMonth,
  isToday,
  isSelected,
  hasTitles,
  onPress,
}: CalendarDayProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const locale = useLocale();
  const kinds = [...new Set(events.map((event) => event.kind))];
  const kindNames = kinds.map((kind) => t(`common.eventKinds.${kind}`));
  const hasMeet = kinds.includes('meet');
  const plainColor = isInMonth ? 'text' : 'textSecondary';
  const selectedColor = isSelected ? 'onAccent' : undefined;
  return (
    <Touchable
      aria-label={[
        isToday && t('common.today'),
        formatCalendarDate(date, 'fullDate', locale),
        ...kindNames,
      ]
        .filter(Boolean)
        .join(', ')}
      aria-selected={isSelected}
      haptic="selection"
      onPress={onPress}
      style={[styles.target, hasTitles && styles.titledTarget]}
    >
      <View
        style={[
          styles.day,
          hasMeet && styles.meetDay,
          isToday && styles.today,
          isSelected && styles.selectedDay,
        ]}
      >
        <Text
          variant="numeralS"
          color={selectedColor ?? (hasMeet ? 'throws' : plainColor)}
          maxFontSizeMultiplier={1.4}
          style={styles.number}
        >
          {Number(date.slice(8))}
        </Text>
        <View style={styles.markers}>
          {kinds.map((kind) => (
            <KindMarker key={kind} kind={kind} color={selectedColor} />
          ))}
        </View>
      </View>
      {hasTitles &&
        events
          .slice(0, MAX_TITLE_COUNT)
          .map((event) => (
            <EventTitle key={event.id} event={event} lineCount={events.length > 1 ? 1 : 2} />
          ))}
    </Touchable>
  );
}

function EventTitle({ event, lineCount }: { event: Event; lineCount: number }): ReactElement {
  const styles = useStyles();
  const formatTitle = useEventTitleFormatter();
  const hue = EVENT_HUES[event.kind];
  return (
    <View style={[styles.title, { backgroundColor: useTheme().hues[hue].tint }]}>
      <Text
        variant="badge"
        color={hue}
        align="center"
        numberOfLines={lineCount}
        maxFontSizeMultiplier={1.2}
      >
        {formatTitle(event)}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, hues }) => ({
  target: { flex: 1, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  titledTarget: {
    minHeight: TITLED_DAY_HEIGHT,
    justifyContent: 'flex-start',
    gap: 3,
    paddingVertical: 5,
    paddingHorizontal: 2,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  day: {
    width: 42,
    minHeight: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  meetDay: { backgroundColor: hues.throws.tint },
  today: { borderColor: colors.accent },
  selectedDay: { backgroundColor: colors.accent },
  number: { fontSize: 15 },
  markers: { flexDirection: 'row', alignItems: 'center', gap: 3, height: 12 },
  title: {
    alignSelf: 'stretch',
    paddingVertical: 4,
    paddingHorizontal: 2,
    borderRadius: RADII.segment,
  },
}));
