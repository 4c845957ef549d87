import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton } from '@/components/ui/TextButton';
import { useSeasons } from '@/hooks/useClubData';
import { useViewer } from '@/hooks/useViewer';
import { formatSeasonName } from '@/i18n/formatSeasonName';
import { type DatedEvent, filterByDates } from '@/lib/schedule/calendar';

import { useCalendarSharing } from './useCalendarSharing';

/** Shares the season that contains `date`, or else the next one. Absent if that has no events. */
export function ShareSeasonButton({
  events,
  date,
}: {
  events: DatedEvent[];
  date: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const { club } = useViewer();
  const shareCalendar = useCalendarSharing();
  const season = useSeasons()
    .filter(({ endsOn }) => endsOn >= date)
    .at(-1);
  if (!season) return null;
  const seasonEvents = filterByDates(events, season.startsOn, season.endsOn).map(
    ({ event }) => event,
  );
  if (seasonEvents.length === 0) return null;
  return (
    <TextButton
      icon="share"
      label={t('schedule.shareSeason', { season: formatSeasonName(season, t) })}
      onPress={() => shareCalendar(`${club.name} ${season.name}`, seasonEvents)}
    />
  );
}
