import { useTranslation } from 'react-i18next';

import type { Poll } from '@/api/schema';
import { countDaysBetween, getCalendarDate } from '@/lib/dates';

import { useDateFormatter } from './useDateFormatter';
import { useViewer } from './useViewer';

const DAYS_PER_WEEK = 7;

interface MessageTimes {
  /** "6:10 PM" for today, and otherwise "Yesterday", "Mon" or "May 3". */
  formatShortTime: (instant: string) => string;
  /** "Today, 6:10 PM" or "Mon, 7:42 PM". */
  formatDayAndTime: (instant: string) => string;
  /** "Closes Thu, 8:00 PM". Undefined for a closed poll and for one that stays open. */
  formatClosing: (poll: Pick<Poll, 'closesAt' | 'isClosed'>) => string | undefined;
}

export function useMessageTimes(): MessageTimes {
  const { t } = useTranslation();
  const { formatInstant, formatRelativeDay } = useDateFormatter();
  const { timeZone } = useViewer().club;

  function countDaysFromToday(instant: string): number {
    const today = getCalendarDate(Date.now(), timeZone);
    return countDaysBetween(today, getCalendarDate(instant, timeZone));
  }

  function formatDay(instant: string, dayOffset = countDaysFromToday(instant)): string {
    const isWeekdayClear = (dayOffset > 0 || dayOffset < -1) && Math.abs(dayOffset) < DAYS_PER_WEEK;
    return isWeekdayClear ? formatInstant(instant, 'weekday') : formatRelativeDay(instant);
  }

  return {
    formatShortTime(instant) {
      const dayOffset = countDaysFromToday(instant);
      return dayOffset === 0 ? formatInstant(instant, 'time') : formatDay(instant, dayOffset);
    },
    formatDayAndTime: (instant) => `${formatDay(instant)}, ${formatInstant(instant, 'time')}`,
    formatClosing({ closesAt, isClosed }) {
      if (isClosed || !closesAt) return undefined;
      const time = formatInstant(closesAt, 'time');
      return countDaysFromToday(closesAt) === 0
        ? t('messages.poll.closesToday', { time })
        : t('messages.poll.closesOn', { day: formatDay(closesAt), time });
    },
  };
}
