import { PracticeNotesScreen } from '@/screens/practice/PracticeNotesScreen';
import { PracticeScreen } from '@/screens/practice/PracticeScreen';
import { RollCallScreen } from '@/screens/practice/RollCallScreen';
import { SyncStatusScreen } from '@/screens/syncStatus/SyncStatusScreen';

import type { AreaRoutes } from '../types';

export const practiceRoutes: AreaRoutes = {
  tabs: { Practice: PracticeScreen },
  stack: {
    RollCall: RollCallScreen,
    PracticeNotes: PracticeNotesScreen,
    SyncStatus: SyncStatusScreen,
  },
};
