import { useMemo } from 'react';

import type { Season } from '@/api/schema';
import { useSeasons } from '@/hooks/useClubData';
import { useAthleteSeries } from '@/hooks/useMarkSeries';
import { useMarks } from '@/hooks/useRecords';
import { useViewer } from '@/hooks/useViewer';
import { getEventDate } from '@/lib/eventDates';
import { type SeasonSummary, summarizeSeason } from '@/lib/markSeries';
import type { HistoryEntry } from '@/lib/personalRecords';
import { ALL_TIME, getSeasonRange } from '@/lib/seasons';

interface SavedMark {
  entry: HistoryEntry;
  /** The season that contains the mark. Without one, `summary` covers all time. */
  season: Season | undefined;
  summary: SeasonSummary;
}

export function useSavedMark(markId: string): SavedMark | undefined {
  const { club } = useViewer();
  const seasons = useSeasons();
  const marks = useMarks();
  const mark = useMemo(() => marks.find(({ id }) => id === markId), [marks, markId]);
  const athleteSeries = useAthleteSeries(mark?.athleteId);
  return useMemo(() => {
    const series = athleteSeries.find(({ discipline }) => discipline.id === mark?.disciplineId);
    const entry = series?.history.find((candidate) => candidate.mark === mark);
    if (!series || !entry) return undefined;
    const date = getEventDate(entry.event, club);
    const season = seasons.find(({ startsOn, endsOn }) => startsOn <= date && date <= endsOn);
    const [summary] = summarizeSeason(
      [series],
      season ? getSeasonRange(season, club.timeZone) : ALL_TIME,
    );
    return summary && { entry, season, summary };
  }, [athleteSeries, mark, seasons, club]);
}
