import type { AreaRoutes } from '../types';

export const practiceRoutes: AreaRoutes = {};
