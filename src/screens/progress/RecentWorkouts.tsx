import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { StopwatchSession } from '@/api/schema';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useStopwatchSessions } from '@/hooks/useRecords';
import { useWatchLabels } from '@/hooks/useWatchLabels';
import { joinDetails } from '@/lib/markFormat';
import { isInRange, type TimeRange } from '@/lib/seasons';
import { buildRepTable } from '@/lib/stopwatch/repTable';
import { formatLapTime } from '@/lib/stopwatch/timeFormat';
import { createStyleHook } from '@/theme/createStyleHook';
import { RADII } from '@/theme/layout';

const MAX_WORKOUT_COUNT = 5;

interface RecentWorkoutsProps {
  athleteId: string;
  range: TimeRange;
}

/** The athlete's own rep times and relay legs from the latest stopwatch sessions. */
export function RecentWorkouts({ athleteId, range }: RecentWorkoutsProps): ReactElement | null {
  const { t } = useTranslation();
  const allSessions = useStopwatchSessions();
  const sessions = useMemo(
    () =>
      allSessions
        .map((session) => ({
          ...session,
          laps: session.laps.filter((lap) => lap.athleteId === athleteId),
        }))
        .filter(({ laps, startedAt }) => laps.length > 0 && isInRange(startedAt, range))
        .sort((a, b) => b.startedAt - a.startedAt)
        .slice(0, MAX_WORKOUT_COUNT),
    [allSessions, athleteId, range],
  );
  if (sessions.length === 0) return null;
  return (
    <Section title={t('progress.workouts')}>
      <ListCard>
        {sessions.map((session) => (
          <WorkoutRow key={session.id} session={session} />
        ))}
      </ListCard>
    </Section>
  );
}

/** The laps of `session` are those of one athlete. */
function WorkoutRow({ session }: { session: StopwatchSession }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatWorkout } = useWatchLabels();
  const { formatRelativeDay } = useDateFormatter();
  const reps = session.mode === 'reps' ? buildRepTable(session.laps).rows[0] : undefined;
  const times = reps
    ? [...reps.timesMsByRep]
        .sort(([a], [b]) => a - b)
        .map(([number, ms]) => ({ ms, label: t('stopwatch.rep', { number }) }))
    : session.laps.map(({ ms, leg }) => ({ ms, label: t('stopwatch.legs.leg', { number: leg }) }));
  const statistics = times.length > 1 ? reps : undefined;

  return (
    <ListRow
      testID="workout-row"
      title={formatWorkout(session)}
      leading={
        reps ? <IconTile icon="timer" hue="sprints" /> : <IconTile icon="relay" hue="relays" />
      }
      subtitle={joinDetails(
        formatRelativeDay(session.startedAt),
        statistics && t('progress.average', { time: formatLapTime(statistics.averageMs) }),
        !reps && times.map(({ label }) => label).join(', '),
      )}
    >
      <View style={styles.times}>
        {times.map(({ ms, label }) => {
          const isBest = ms === statistics?.bestMs;
          return (
            <View
              key={label}
              accessible
              aria-label={joinDetails(label, formatLapTime(ms), isBest && t('progress.bestRep'))}
              style={[styles.time, isBest && styles.bestTime]}
            >
              <Text variant="label" color={isBest ? 'accent' : 'text'}>
                {formatLapTime(ms)}
              </Text>
            </View>
          );
        })}
      </View>
    </ListRow>
  );
}

const useStyles = createStyleHook(({ colors, hues }) => ({
  times: { flexDirection: 'row', flexWrap: 'wrap', gap: 4, marginVertical: 6 },
  time: {
    paddingHorizontal: 5,
    paddingVertical: 4,
    borderRadius: RADII.recordBadge,
    borderWidth: 1,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.surfaceRaised,
  },
  bestTime: { borderColor: colors.accent, backgroundColor: hues.accent.tint },
}));
