import type { AreaRoutes } from '../types';

export const memberRoutes: AreaRoutes = {};
