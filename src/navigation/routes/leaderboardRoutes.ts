import type { AreaRoutes } from '../types';

export const leaderboardRoutes: AreaRoutes = {};
