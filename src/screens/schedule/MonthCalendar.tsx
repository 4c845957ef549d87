import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useIsTablet } from '@/hooks/useIsTablet';
import { useLocale } from '@/hooks/useLocale';
import { addMonths, formatCalendarDate } from '@/lib/dates';
import {
  type DatedEvent,
  filterByDates,
  getMonthStart,
  listMonthWeeks,
  listWeekDates,
} from '@/lib/schedule/calendar';
import { MIN_TOUCH_SIZE, PHONE_GUTTER } from '@/theme/layout';

import { CalendarDay, TITLED_DAY_HEIGHT } from './CalendarDay';
import { capitalizeText } from './capitalizeText';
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
  const isTablet = useIsTablet();
  const locale = useLocale();
  const isNarrowWindow = useIsNarrowWindow();
  const monthStart = getMonthStart(selectedDate);

  function shiftMonth(monthCount: number): void {
    const firstDate = addMonths(monthStart, monthCount);
    onSelectDate(firstDate === getMonthStart(today) ? today : firstDate);
  }

  function renderDay(date: string): ReactElement {
    const dayEvents = filterByDates(events, date, date).map(({ event }) => event);
    return (
      <CalendarDay
        key={date}
        date={date}
        events={dayEvents.filter((event) => !event.isCancelled)}
        isInMonth={getMonthStart(date) === monthStart}
        isToday={date === today}
        isSelected={date === selectedDate}
        hasTitles={isTablet}
        onPress={() => onSelectDate(date)}
      />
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
        <View key={dates[0]} style={styles.week}>
          {dates.map(renderDay)}
        </View>
      ))}
    </Card>
  );
}

export function MonthCalendarSkeleton({ date }: { date: string }): ReactElement {
  const height = useIsTablet() ? TITLED_DAY_HEIGHT : MIN_TOUCH_SIZE;
  return (
    <Card style={styles.card}>
      <View style={styles.skeletonTitle}>
        <SkeletonBlock width={120} height={18} />
      </View>
      {listMonthWeeks(getMonthStart(date)).map((dates) => (
        <View key={dates[0]} style={[styles.skeletonWeek, { height }]}>
          {dates.map((day) => (
            <SkeletonBlock key={day} width={28} height={28} />
          ))}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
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
  week: { flexDirection: 'row' },
  skeletonTitle: { padding: 14, paddingBottom: 28 },
  skeletonWeek: { flexDirection: 'row', justifyContent: 'space-around' },
});
