import { EventDetailScreen } from '@/screens/schedule/EventDetailScreen';
import { EventEditorScreen } from '@/screens/schedule/EventEditorScreen';
import { ScheduleScreen } from '@/screens/schedule/ScheduleScreen';

import type { AreaRoutes } from '../types';

export const scheduleRoutes: AreaRoutes = {
  tabs: { Schedule: ScheduleScreen },
  stack: { EventDetail: EventDetailScreen, EventEditor: EventEditorScreen },
};
