import { LeaderboardsScreen } from '@/screens/leaderboards/LeaderboardsScreen';

import type { AreaRoutes } from '../types';

export const leaderboardRoutes: AreaRoutes = { stack: { Leaderboards: LeaderboardsScreen } };
