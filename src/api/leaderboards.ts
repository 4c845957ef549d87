import { queryOptions, type UseQueryOptions } from '@tanstack/react-query';

import { getApi, readData } from './client';
import type { Leaderboard, LeaderboardKind } from './schema';

/** Without `seasonId`, the server ranks the current season. */
export function getLeaderboardQuery(
  kind: LeaderboardKind,
  seasonId: string | undefined,
): UseQueryOptions<Leaderboard> {
  return queryOptions<Leaderboard>({
    queryKey: ['leaderboards', kind, seasonId ?? null],
    queryFn: ({ signal }) =>
      readData(
        getApi().GET('/leaderboards/{kind}', {
          params: { path: { kind }, query: { seasonId } },
          signal,
        }),
      ),
  });
}
