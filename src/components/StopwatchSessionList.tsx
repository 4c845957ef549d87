import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StopwatchSession } from '@/api/schema';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useEventStopwatchSessions } from '@/hooks/useRecords';
import { useWatchLabels } from '@/hooks/useWatchLabels';
import { buildRepTable } from '@/lib/stopwatch/repTable';
import { formatLapTime } from '@/lib/stopwatch/timeFormat';
import { RELAY_LEGS, sumLapsMs } from '@/lib/stopwatch/watch';

import { PendingIcon } from './PendingIcon';
import { IconTile } from './ui/IconTile';
import { ListCard } from './ui/ListCard';
import { ListRow } from './ui/ListRow';
import { Section } from './ui/Section';

/** The saved stopwatch sessions of one event. Renders nothing when there are none. */
export function StopwatchSessionList({ eventId }: { eventId: string }): ReactElement | null {
  const { t } = useTranslation();
  const sessions = [...useEventStopwatchSessions(eventId)].sort(
    (first, second) => first.startedAt - second.startedAt,
  );
  if (sessions.length === 0) return null;
  return (
    <Section title={t('stopwatch.session.listTitle')}>
      <ListCard>
        {sessions.map((session) => (
          <SessionRow key={session.id} session={session} />
        ))}
      </ListCard>
    </Section>
  );
}

function SessionRow({ session }: { session: StopwatchSession }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatInstant } = useDateFormatter();
  const { formatWorkout } = useWatchLabels();
  const isRelay = session.mode === 'relay';

  function formatSummary({ laps }: StopwatchSession): string {
    if (!isRelay)
      return t('stopwatch.session.repCount', { count: buildRepTable(laps).repNumbers.length });
    // The sum of an incomplete relay would read as a fast time.
    return laps.length === RELAY_LEGS.length
      ? formatLapTime(sumLapsMs(laps))
      : t('stopwatch.session.timedLegCount', { timed: laps.length, total: RELAY_LEGS.length });
  }

  return (
    <ListRow
      title={formatWorkout(session)}
      subtitle={`${formatInstant(session.startedAt, 'time')} · ${formatSummary(session)}`}
      leading={<IconTile icon={isRelay ? 'relay' : 'timer'} hue={isRelay ? 'relays' : 'sprints'} />}
      trailing={<PendingIcon rowId={session.id} />}
      onPress={() => navigation.navigate('StopwatchSession', { sessionId: session.id })}
    />
  );
}
