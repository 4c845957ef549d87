import type { AreaRoutes } from '../types';

export const stopwatchRoutes: AreaRoutes = {};
