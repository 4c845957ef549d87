import type { AreaRoutes } from '../types';

export const timelineRoutes: AreaRoutes = {};
