import type { AreaRoutes } from '../types';

export const childDataRoutes: AreaRoutes = {};
