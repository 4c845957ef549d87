import { StopwatchScreen } from '@/screens/stopwatch/StopwatchScreen';
import { StopwatchSessionScreen } from '@/screens/stopwatch/StopwatchSessionScreen';

import type { AreaRoutes } from '../types';

export const stopwatchRoutes: AreaRoutes = {
  stack: { Stopwatch: StopwatchScreen, StopwatchSession: StopwatchSessionScreen },
};
