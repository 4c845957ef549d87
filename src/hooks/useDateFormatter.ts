import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  addDays,
  type DateStyle,
  formatCalendarDate,
  formatInstant,
  formatTimeRange,
  getCalendarDate,
  type Instant,
} from '@/lib/dates';

import { useLocale } from './useLocale';
import { useViewer } from './useViewer';

interface DateFormatter {
  formatInstant: (instant: Instant, style: DateStyle) => string;
  formatTimeRange: (start: Instant, end: Instant) => string;
  /** "Today", "Yesterday", "May 8", or "May 8, 2026" for another year. */
  formatRelativeDay: (instant: Instant) => string;
}

/** Formats in the club's time zone and the app's language. */
export function useDateFormatter(): DateFormatter {
  const { t } = useTranslation();
  const locale = useLocale();
  const { timeZone } = useViewer().club;
  return useMemo(
    () => ({
      formatInstant: (instant, style) => formatInstant(instant, style, locale, timeZone),
      formatTimeRange: (start, end) => formatTimeRange(start, end, locale, timeZone),
      formatRelativeDay: (instant) => {
        const date = getCalendarDate(instant, timeZone);
        const today = getCalendarDate(Date.now(), timeZone);
        if (date === today) return t('common.today');
        if (date === addDays(today, -1)) return t('common.yesterday');
        return formatCalendarDate(
          date,
          date.slice(0, 4) === today.slice(0, 4) ? 'day' : 'dayAndYear',
          locale,
        );
      },
    }),
    [t, locale, timeZone],
  );
}
