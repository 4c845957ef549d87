import { assignLeg, RELAY_LEGS, type Watch } from './watch';

/**
 * Returns `watch` without the tiles and reps of `athleteIds`. Their relay legs stay without a
 * runner, because the later legs are computed from them.
 */
export function removeAthletes(watch: Watch, athleteIds: string[]): Watch {
  const isRemoved = (athleteId = ''): boolean => athleteIds.includes(athleteId);
  const nextWatch = RELAY_LEGS.filter((leg) => isRemoved(watch.athleteIdsByLeg[leg])).reduce(
    (result, leg) => assignLeg(result, leg, undefined),
    watch,
  );
  return {
    ...nextWatch,
    athleteIds: nextWatch.athleteIds.filter((athleteId) => !isRemoved(athleteId)),
    laps: nextWatch.laps.filter((lap) => !isRemoved(lap.athleteId)),
  };
}
