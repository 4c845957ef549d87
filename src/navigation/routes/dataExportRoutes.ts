import type { AreaRoutes } from '../types';

export const dataExportRoutes: AreaRoutes = {};
