import { almanac } from './almanac';
import { auth } from './auth';
import { childData } from './childData';
import { club } from './club';
import { common } from './common';
import { dataExport } from './dataExport';
import { film } from './film';
import { leaderboards } from './leaderboards';
import { locker } from './locker';
import { marks } from './marks';
import { media } from './media';
import { members } from './members';
import { messages } from './messages';
import { more } from './more';
import { notifications } from './notifications';
import { practice } from './practice';
import { progress } from './progress';
import { resultsImport } from './resultsImport';
import { rosterImport } from './rosterImport';
import { schedule } from './schedule';
import { settings } from './settings';
import { stopwatch } from './stopwatch';
import { sync } from './sync';
import { timeline } from './timeline';

export const es = {
  almanac,
  auth,
  childData,
  club,
  common,
  dataExport,
  film,
  leaderboards,
  locker,
  marks,
  media,
  members,
  messages,
  more,
  notifications,
  practice,
  progress,
  resultsImport,
  rosterImport,
  schedule,
  settings,
  stopwatch,
  sync,
  timeline,
};
