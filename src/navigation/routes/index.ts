import { accountRoutes } from './accountRoutes';
import { childDataRoutes } from './childDataRoutes';
import { dataExportRoutes } from './dataExportRoutes';
import { filmRoutes } from './filmRoutes';
import { importRoutes } from './importRoutes';
import { leaderboardRoutes } from './leaderboardRoutes';
import { markRoutes } from './markRoutes';
import { memberRoutes } from './memberRoutes';
import { messageRoutes } from './messageRoutes';
import { practiceRoutes } from './practiceRoutes';
import { scheduleRoutes } from './scheduleRoutes';
import { stopwatchRoutes } from './stopwatchRoutes';
import { timelineRoutes } from './timelineRoutes';
import type { AreaRoutes } from '../types';

const AREAS = [
  accountRoutes,
  childDataRoutes,
  dataExportRoutes,
  filmRoutes,
  importRoutes,
  leaderboardRoutes,
  markRoutes,
  memberRoutes,
  messageRoutes,
  practiceRoutes,
  scheduleRoutes,
  stopwatchRoutes,
  timelineRoutes,
];

export const TAB_SCREENS: NonNullable<AreaRoutes['tabs']> = Object.assign(
  {},
  ...AREAS.map((area) => area.tabs),
);
export const STACK_SCREENS: NonNullable<AreaRoutes['stack']> = Object.assign(
  {},
  ...AREAS.map((area) => area.stack),
);
