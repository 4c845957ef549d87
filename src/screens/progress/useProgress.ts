import { type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import { useMemo } from 'react';

import { useEventsById } from '@/hooks/useEvents';
import { useAthleteSeries } from '@/hooks/useMarkSeries';
import { useAttendance } from '@/hooks/useRecords';
import { useViewer } from '@/hooks/useViewer';
import { type AttendanceSummary, summarizeAttendance } from '@/lib/attendanceSummary';
import {
  type MarkSeries,
  type SeasonSummary,
  sortByMarkCount,
  summarizeSeason,
} from '@/lib/markSeries';
import type { TimeRange } from '@/lib/seasons';
import type { TabParamList } from '@/navigation/types';

export interface Progress {
  allSeries: MarkSeries[];
  /** The disciplines of the season, the one with the most marks first. */
  summaries: SeasonSummary[];
  chartedSummary: SeasonSummary | undefined;
  /** Undefined when the viewer may not see attendance. */
  attendance: AttendanceSummary | undefined;
  selectDiscipline: (disciplineId: string) => void;
}

export function useProgress(athleteId: string, range: TimeRange): Progress {
  const navigation = useNavigation();
  const { params } = useRoute<RouteProp<TabParamList, 'Progress'>>();
  const { canSee } = useViewer();
  const eventsById = useEventsById();
  const attendanceRows = useAttendance();
  const allSeries = useAthleteSeries(canSee('marks') ? athleteId : undefined);
  const summaries = useMemo(
    () => sortByMarkCount(summarizeSeason(allSeries, range)),
    [allSeries, range],
  );
  const attendance = useMemo(
    () => summarizeAttendance(attendanceRows, athleteId, eventsById, range),
    [attendanceRows, athleteId, eventsById, range],
  );
  return {
    allSeries,
    summaries,
    chartedSummary:
      summaries.find(({ discipline }) => discipline.id === params?.disciplineId) ?? summaries[0],
    attendance: canSee('attendance') ? attendance : undefined,
    selectDiscipline: (disciplineId) => navigation.setParams({ disciplineId }),
  };
}
