import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useEvents, useEventTitleFormatter } from '@/hooks/useEvents';
import { useToday } from '@/hooks/useToday';
import { useViewer } from '@/hooks/useViewer';
import { addDays, getZonedInstant } from '@/lib/dates';

const MAX_OPTION_COUNT = 40;

interface EventPickerSheetProps {
  isOpen: boolean;
  onClose: () => void;
  selected: string | undefined;
  onSelect: (eventId: string) => void;
}

/** Lists today's and the most recent practices and meets, the latest first. */
export function EventPickerSheet(sheetProps: EventPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useViewer().club;
  const { formatInstant } = useDateFormatter();
  const formatEventTitle = useEventTitleFormatter();
  const events = useEvents();
  const today = useToday();
  const options = useMemo(() => {
    const todayEndMs = Date.parse(getZonedInstant(addDays(today, 1), '00:00', timeZone));
    return events
      .filter((event) => !event.isCancelled && Date.parse(event.startsAt) < todayEndMs)
      .slice(-MAX_OPTION_COUNT)
      .reverse()
      .map((event) => ({
        value: event.id,
        label: formatEventTitle(event),
        caption: `${formatInstant(event.startsAt, 'weekdayAndDay')} · ${formatInstant(event.startsAt, 'time')}`,
        leading:
          event.kind === 'meet' ? (
            <IconTile icon="flag" hue="throws" />
          ) : (
            <IconTile icon="stopwatch" hue="sprints" />
          ),
      }));
  }, [events, today, timeZone, formatEventTitle, formatInstant]);
  return (
    <OptionSheet
      {...sheetProps}
      title={t('practice.picker.title')}
      subtitle={t('practice.picker.subtitle')}
      emptyMessage={t('practice.picker.empty')}
      options={options}
    />
  );
}
