import { useMemo, useState } from 'react';

import type { Season } from '@/api/schema';
import { ALL_TIME, findCurrentSeason, getSeasonRange, type TimeRange } from '@/lib/seasons';

import { useSeasons } from './useClubData';
import { useToday } from './useToday';
import { useViewer } from './useViewer';

/** Selects every date, including those outside any season. */
export const ALL_TIME_ID = 'allTime';

export interface SeasonSelection {
  /** Undefined for all time, and before the first pull. */
  season: Season | undefined;
  range: TimeRange;
  selectSeason: (seasonId: string) => void;
}

/** Holds the season that a screen shows. It starts as the current one. */
export function useSelectedSeason(): SeasonSelection {
  const { timeZone } = useViewer().club;
  const seasons = useSeasons();
  const today = useToday();
  const [seasonId, selectSeason] = useState<string>();
  const season =
    seasonId === ALL_TIME_ID
      ? undefined
      : (seasons.find(({ id }) => id === seasonId) ?? findCurrentSeason(seasons, today));
  return useMemo(
    () => ({ season, range: season ? getSeasonRange(season, timeZone) : ALL_TIME, selectSeason }),
    [season, timeZone],
  );
}
