import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Discipline, Event, Mark } from '@/api/schema';
import { formatCalendarDate } from '@/lib/dates';
import { getDisciplineName } from '@/lib/disciplines';
import { getEventDate } from '@/lib/eventDates';
import { formatWind } from '@/lib/markFormat';

import { useEventTitleFormatter } from './useEvents';
import { useLocale } from './useLocale';
import { useViewer } from './useViewer';

// A season can cross New Year, so the age of a date decides whether it needs its year.
const MAX_AGE_WITHOUT_YEAR_MS = 300 * 24 * 60 * 60 * 1000;

export interface MarkLabels {
  formatDiscipline: (discipline: Discipline) => string;
  formatEventTitle: (event: Event) => string;
  /** "May 8", or "May 8, 2026" for an old event. */
  formatEventDay: (event: Event) => string;
  /** "wind +1.2 m/s", or undefined without a reading. */
  formatWindReading: (mark: Mark) => string | undefined;
}

export function useMarkLabels(): MarkLabels {
  const { t } = useTranslation();
  const locale = useLocale();
  const { club } = useViewer();
  const formatEventTitle = useEventTitleFormatter();
  return useMemo(
    () => ({
      formatDiscipline: (discipline) => getDisciplineName(discipline, locale),
      formatEventTitle,
      formatEventDay: (event) => {
        const isOld = Date.now() - Date.parse(event.startsAt) > MAX_AGE_WITHOUT_YEAR_MS;
        return formatCalendarDate(getEventDate(event, club), isOld ? 'dayAndYear' : 'day', locale);
      },
      formatWindReading: ({ wind }) =>
        wind === undefined ? undefined : t('marks.windReading', { wind: formatWind(wind) }),
    }),
    [t, locale, club, formatEventTitle],
  );
}
