import type { AreaRoutes } from '../types';

export const filmRoutes: AreaRoutes = {};
