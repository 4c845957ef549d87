import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { getLeaderboardQuery } from '@/api/leaderboards';
import type { Leaderboard, LeaderboardKind } from '@/api/schema';
import { type SeasonSelection, useSelectedSeason } from '@/hooks/useSelectedSeason';
import { usePendingCount } from '@/hooks/useSyncStatus';

interface LeaderboardState {
  kind: LeaderboardKind;
  selectKind: (kind: LeaderboardKind) => void;
  seasonSelection: SeasonSelection;
  query: UseQueryResult<Leaderboard>;
}

export function useLeaderboard(
  visibleKinds: LeaderboardKind[],
  defaultKind: LeaderboardKind,
): LeaderboardState {
  const [selectedKind, selectKind] = useState(defaultKind);
  const kind = visibleKinds.includes(selectedKind) ? selectedKind : defaultKind;
  const seasonSelection = useSelectedSeason();
  const query = useQuery(getLeaderboardQuery(kind, seasonSelection.season?.id));

  // The server ranks this phone's roll call and marks only once they have synced.
  const { refetch } = query;
  const hasPendingChanges = usePendingCount() > 0;
  const hadPendingChanges = useRef(hasPendingChanges);
  useEffect(() => {
    if (hadPendingChanges.current && !hasPendingChanges) void refetch();
    hadPendingChanges.current = hasPendingChanges;
  }, [hasPendingChanges, refetch]);

  return { kind, selectKind, seasonSelection, query };
}
