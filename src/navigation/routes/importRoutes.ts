import { ResultsImportScreen } from '@/screens/imports/results/ResultsImportScreen';
import { RosterImportScreen } from '@/screens/imports/roster/RosterImportScreen';

import type { AreaRoutes } from '../types';

export const importRoutes: AreaRoutes = {
  stack: { RosterImport: RosterImportScreen, ResultsImport: ResultsImportScreen },
};
