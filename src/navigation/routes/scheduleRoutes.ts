import type { AreaRoutes } from '../types';

export const scheduleRoutes: AreaRoutes = {};
