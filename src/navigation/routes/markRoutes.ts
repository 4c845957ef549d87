import { AlmanacScreen } from '@/screens/almanac/AlmanacScreen';
import { DisciplineEditorScreen } from '@/screens/marks/DisciplineEditorScreen';
import { MarkEntryScreen } from '@/screens/marks/MarkEntryScreen';
import { MarkSavedScreen } from '@/screens/marks/MarkSavedScreen';
import { ProgressScreen } from '@/screens/progress/ProgressScreen';

import type { AreaRoutes } from '../types';

export const markRoutes: AreaRoutes = {
  tabs: { Almanac: AlmanacScreen, Progress: ProgressScreen },
  stack: {
    MarkEntry: MarkEntryScreen,
    MarkSaved: MarkSavedScreen,
    DisciplineEditor: DisciplineEditorScreen,
    ChildProgress: ProgressScreen,
  },
};
