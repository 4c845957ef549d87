import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { Touchable } from '@/components/ui/Touchable';
import { useLocale } from '@/hooks/useLocale';
import { addMonths, formatCalendarDate } from '@/lib/dates';
import {
  type DatedEvent,
  filterByDates,
  getMonthStart,
  listMonthWeeks,
  listWeekDates,
} from '@/lib/schedule/calendar';
import { createStyleHook } from '@/theme/createStyleHook';
import { MIN_TOUCH_SIZE, PHONE_GUTTER, RADII } from '@/theme/layout';

import { capitalizeText } from './capitalizeText';
import { KindMarker } from './KindMarker';
import { useIsNarrowWindow, WEEK_ROW_PADDING } from './useIsNarrowWindow';

export interface MonthCalendarProps {
  events: DatedEvent[];
  today: string;
  /** Also decides which month is shown. */
  selectedDate: string;
  onSelectDate: (date: string) => void;
}

export function MonthCalendar({
  events,
  today,
  selectedDate,
  onSelectDate,
}: MonthCalendarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const locale = useLocale();
  const isNarrowWindow = useIsNarrowWindow();
  const monthStart = getMonthStart(selectedDate);

  function shiftMonth(monthCount: number): void {
    const firstDate = addMonths(monthStart, monthCount);
    onSelectDate(firstDate === getMonthStart(today) ? today : firstDate);
  }

  function renderDay(date: string): ReactElement {
    const dayEvents = filterByDates(events, date, date).filter(({ event }) => !event.isCancelled);
    const kinds = [...new Set(dayEvents.map(({ event }) => event.kind))];
    const kindNames = kinds.map((kind) => t(`common.eventKinds.${kind}`));
    const isSelected = date === selectedDate;
    const hasMeet = kinds.includes('meet');
    const plainColor = getMonthStart(date) === monthStart ? 'text' : 'textSecondary';
    const selectedColor = isSelected ? 'onAccent' : undefined;
    return (
      <Touchable
        key={date}
        aria-label={[formatCalendarDate(date, 'fullDate', locale), ...kindNames].join(', ')}
        aria-selected={isSelected}
        haptic="selection"
        onPress={() => onSelectDate(date)}
        style={styles.dayTarget}
      >
        <View
          style={[
            styles.day,
            hasMeet && styles.meetDay,
            date === today && styles.today,
            isSelected && styles.selectedDay,
          ]}
        >
          <Text
            variant="numeralS"
            color={selectedColor ?? (hasMeet ? 'throws' : plainColor)}
            maxFontSizeMultiplier={1.4}
            style={styles.dayNumber}
          >
            {Number(date.slice(8))}
          </Text>
          <View style={styles.markers}>
            {kinds.map((kind) => (
              <KindMarker key={kind} kind={kind} color={selectedColor} />
            ))}
          </View>
        </View>
      </Touchable>
    );
  }

  return (
    <Card style={[styles.card, isNarrowWindow && styles.fullWidthCard]}>
      <View style={styles.row}>
        <Text role="heading" variant="heading" aria-live="polite" style={styles.monthName}>
          {capitalizeText(formatCalendarDate(monthStart, 'monthAndYear', locale))}
        </Text>
        {selectedDate !== today && (
          <TextButton label={t('common.today')} onPress={() => onSelectDate(today)} />
        )}
        <IconButton
          isPlain
          hue="accent"
          icon="back"
          label={t('schedule.previousMonth')}
          onPress={() => shiftMonth(-1)}
        />
        <IconButton
          isPlain
          hue="accent"
          icon="chevronRight"
          label={t('schedule.nextMonth')}
          onPress={() => shiftMonth(1)}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {listWeekDates(monthStart).map((date) => (
          <Text
            key={date}
            variant="badge"
            color="textSecondary"
            align="center"
            style={styles.weekday}
          >
            {formatCalendarDate(date, 'weekday', locale).charAt(0).toUpperCase()}
          </Text>
        ))}
      </View>
      {listMonthWeeks(monthStart).map((dates) => (
        <View key={dates[0]} style={styles.row}>
          {dates.map(renderDay)}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyleHook(({ colors, hues }) => ({
  card: { paddingHorizontal: WEEK_ROW_PADDING, paddingTop: 4, paddingBottom: 6 },
  fullWidthCard: {
    marginHorizontal: -PHONE_GUTTER,
    borderRadius: 0,
    borderLeftWidth: 0,
    borderRightWidth: 0,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  monthName: { flex: 1, paddingLeft: 14 },
  weekday: { flex: 1, paddingBottom: 4 },
  dayTarget: { flex: 1, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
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
  dayNumber: { fontSize: 15 },
  markers: { flexDirection: 'row', alignItems: 'center', gap: 3, height: 12 },
}));
