import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import type { SheetOption } from '@/components/ui/OptionSheet';
import { useLocale } from '@/hooks/useLocale';
import { useMarkLabels } from '@/hooks/useMarkLabels';
import { useViewer } from '@/hooks/useViewer';
import { formatCalendarDate } from '@/lib/dates';
import { getEventDate } from '@/lib/eventDates';
import type { MarkRow } from '@/lib/markTable';

interface EventFilterOptions {
  /** Each value is the first date of a month that has marks. */
  monthOptions: SheetOption[];
  /** Each value is an event kind, or the id of a meet that has marks. */
  sourceOptions: SheetOption[];
}

export function useEventFilterOptions(rows: readonly MarkRow[]): EventFilterOptions {
  const { t } = useTranslation();
  const locale = useLocale();
  const { club } = useViewer();
  const labels = useMarkLabels();
  return useMemo(() => {
    const events = [...new Set(rows.map((row) => row.event))];
    const firstDates = new Set(
      events.map((event) => `${getEventDate(event, club).slice(0, 7)}-01`),
    );
    const meetOptions = events
      .filter((event) => event.kind === 'meet')
      .map((meet) => ({
        value: meet.id,
        label: labels.formatEventTitle(meet),
        caption: labels.formatEventDay(meet),
        leading: <IconTile icon="flagOutline" />,
      }));
    return {
      monthOptions: [...firstDates].map((value) => ({
        value,
        label: formatCalendarDate(value, 'monthAndYear', locale),
      })),
      sourceOptions: [
        {
          value: 'meet',
          label: t('almanac.filters.meet'),
          leading: <IconTile icon="flag" hue="throws" />,
        },
        {
          value: 'practice',
          label: t('almanac.filters.practice'),
          leading: <IconTile icon="timer" hue="sprints" />,
        },
        ...meetOptions,
      ],
    };
  }, [rows, club, locale, labels, t]);
}
