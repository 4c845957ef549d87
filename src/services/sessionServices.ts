import type { Session } from '@/api/schema';
import { startSelectedChildPersistence } from '@/stores/selectedChildStore';

import { startAnnotationQueue } from './annotations/annotations';
import { startLocaleSync } from './localeSync';
import { startQueryPersistence } from './queryPersistence';
import { startRealtime } from './realtime/realtime';
import { startSlotEditQueue } from './slotEditQueue';
import { startStopwatchPersistence } from './stopwatchPersistence';
import { startUploadQueue } from './uploads/uploads';

/**
 * Starts work for the active session, whose token getApi() already sends. The returned function
 * stops it at sign-out, at a club switch and when the token is replaced.
 */
export type SessionService = (session: Session) => () => void;

export const SESSION_SERVICES: SessionService[] = [
  startQueryPersistence,
  startLocaleSync,
  startUploadQueue,
  startSlotEditQueue,
  startAnnotationQueue,
  startSelectedChildPersistence,
  startRealtime,
  startStopwatchPersistence,
];
