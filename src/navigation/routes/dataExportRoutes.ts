import { DataExportScreen } from '@/screens/dataExport/DataExportScreen';

import type { AreaRoutes } from '../types';

export const dataExportRoutes: AreaRoutes = { stack: { DataExport: DataExportScreen } };
