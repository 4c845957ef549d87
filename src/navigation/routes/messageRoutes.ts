import type { AreaRoutes } from '../types';

export const messageRoutes: AreaRoutes = {};
