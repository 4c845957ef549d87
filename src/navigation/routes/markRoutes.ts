import type { AreaRoutes } from '../types';

export const markRoutes: AreaRoutes = {};
