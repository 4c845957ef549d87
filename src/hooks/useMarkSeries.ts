import { useMemo } from 'react';

import type { Mark } from '@/api/schema';
import { groupIntoSeries, type MarkSeries } from '@/lib/markSeries';

import { useDisciplines } from './useClubData';
import { useEventsById } from './useEvents';
import { useMembers } from './useMembers';
import { useMarks } from './useRecords';

/** `marks` must hold every mark of the athletes in it, because a PR spans all seasons. */
export function useMarkSeries(marks: readonly Mark[]): MarkSeries[] {
  const members = useMembers();
  const disciplines = useDisciplines();
  const eventsById = useEventsById();
  return useMemo(
    () => groupIntoSeries(marks, { members, disciplines, eventsById }),
    [marks, members, disciplines, eventsById],
  );
}

export function useAthleteSeries(athleteId: string | undefined): MarkSeries[] {
  const marks = useMarks();
  return useMarkSeries(
    useMemo(() => marks.filter((mark) => mark.athleteId === athleteId), [marks, athleteId]),
  );
}
