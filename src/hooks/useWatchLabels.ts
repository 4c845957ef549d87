import { useTranslation } from 'react-i18next';

import { formatClock } from '@/lib/stopwatch/timeFormat';
import { getElapsedMs, isWatchRunning, type Watch, type WatchSetup } from '@/lib/stopwatch/watch';

// A longer pause is the end of the workout, not a rest between reps.
const MAX_REST_MS = 60 * 60 * 1000;

type Workout = Pick<WatchSetup, 'mode' | 'title' | 'distanceMeters'>;

interface WatchLabels {
  /** "200 m · Sprints", or the mode for a workout with neither distance nor title. */
  formatWorkout: (workout: Workout) => string;
  formatWatchName: (watch: Watch, index: number) => string;
  /** The running time or the rest time. Undefined when no clock is moving. */
  formatWatchClock: (watch: Watch, nowMs: number) => string | undefined;
}

export function useWatchLabels(): WatchLabels {
  const { t } = useTranslation();

  function formatDistance({ mode, distanceMeters: meters }: Workout): string | undefined {
    return meters
      ? t(mode === 'relay' ? 'stopwatch.relayDistance' : 'stopwatch.distance', { meters })
      : undefined;
  }

  return {
    formatWorkout: (workout) =>
      [formatDistance(workout), workout.title].filter(Boolean).join(' · ') ||
      t(`stopwatch.modes.${workout.mode}`),
    formatWatchName: (watch, index) =>
      watch.title || (formatDistance(watch) ?? t('stopwatch.watchNumber', { number: index + 1 })),
    formatWatchClock: (watch, nowMs) => {
      if (isWatchRunning(watch)) return formatClock(getElapsedMs(watch, nowMs));
      const restMs = nowMs - (watch.reps.at(-1)?.stoppedAtMs ?? 0);
      return watch.mode === 'reps' && restMs < MAX_REST_MS
        ? t('stopwatch.rest', { time: formatClock(restMs) })
        : undefined;
    },
  };
}
