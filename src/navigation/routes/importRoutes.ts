import type { AreaRoutes } from '../types';

export const importRoutes: AreaRoutes = {};
