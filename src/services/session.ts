import { type ApiCredentials, createSessionApi, setActiveCredentials } from '@/api/client';
import type { ApiError } from '@/api/errors';
import { queryClient } from '@/api/queryClient';
import type { Session } from '@/api/schema';
import { createMutex } from '@/lib/mutex';
import { getPlatformServices } from '@/platform/platformServices';
import {
  eraseOtherCaches,
  readSessions,
  type SessionSet,
  writeSessions,
} from '@/repositories/sessionRepository';
import { selectActiveSession, useAuthStore } from '@/stores/authStore';
import { showErrorToast } from '@/stores/toastStore';

import { SESSION_SERVICES } from './sessionServices';
import { enqueueSignOuts, flushSignOuts } from './signOutQueue';
import { activateEngine, syncAllClubs, updateEngines } from './sync/engines';

const runExclusive = createMutex();
let isRestored = false;
let areServicesEnabled = false;
let stopFunctions: (() => void)[] = [];

/** Reads the stored sessions and the rows that their first screen needs. A second call does nothing. */
export function restoreSessions(): Promise<void> {
  return runExclusive(async () => {
    if (!isRestored) await applySessions(await readSessions());
    isRestored = true;
  });
}

/** Runs SESSION_SERVICES for the active session from now on. A background launch does not call it. */
export function enableSessionServices(): void {
  if (areServicesEnabled) return;
  areServicesEnabled = true;
  startServices();
}

/** Stores the sessions of a sign-in, each replacing an earlier one for its club. */
export function addSessions(newSessions: Session[], activeClubId: string): Promise<void> {
  const newClubIds = newSessions.map(({ club }) => club.id);
  return updateSessions(({ sessions }) => ({
    sessions: [...newSessions, ...sessions.filter(({ club }) => !newClubIds.includes(club.id))],
    activeClubId,
  }));
}

export function switchClub(activeClubId: string): Promise<void> {
  return updateSessions(({ sessions }) => ({ sessions, activeClubId }));
}

/** Ends the session of every club on this phone, and on the server as soon as it is reachable. */
export function signOut(): Promise<void> {
  return updateSessions(() => ({ sessions: [], activeClubId: null }));
}

/** Sends everything that waits for the server. Resolves to false if a club failed to sync. */
export async function syncSessions(): Promise<boolean> {
  const [isSynced] = await Promise.all([syncAllClubs(), flushSignOuts().catch(showErrorToast)]);
  return isSynced;
}

async function updateSessions(update: (current: SessionSet) => SessionSet): Promise<void> {
  await runExclusive(async () => {
    const previous = useAuthStore.getState();
    const next = update(previous);
    const endedSessions = previous.sessions.filter((session) => !next.sessions.includes(session));
    await enqueueSignOuts(endedSessions.map(({ token }) => token));
    await writeSessions(next, previous);
    await applySessions(next);
    if (endedSessions.length > 0) {
      const { mediaFiles, fileSharer } = getPlatformServices();
      Promise.all([
        mediaFiles.clearDownloadCache(),
        mediaFiles.clearPickerCache(),
        fileSharer.clearSharedFiles(),
      ]).catch(showErrorToast);
    }
  });
  void syncSessions();
}

async function applySessions(sessionSet: SessionSet): Promise<void> {
  await updateEngines(sessionSet.sessions, (session) =>
    createSessionApi(session.token, getCredentials(session).onUnauthorized),
  );
  const session = selectActiveSession(sessionSet);
  if (session === selectActiveSession(useAuthStore.getState())) {
    useAuthStore.setState(sessionSet);
  } else {
    stopFunctions.forEach((stopService) => stopService());
    setActiveCredentials(session && getCredentials(session));
    queryClient.clear();
    activateEngine(session);
    useAuthStore.setState({ ...sessionSet, isSessionExpired: false });
    startServices();
  }
  // At launch, this completes a sign-out that was interrupted.
  await eraseOtherCaches(sessionSet.sessions);
}

function startServices(): void {
  const session = selectActiveSession(useAuthStore.getState());
  stopFunctions =
    session && areServicesEnabled
      ? SESSION_SERVICES.map((startService) => startService(session))
      : [];
}

function getCredentials(session: Session): ApiCredentials {
  return { token: session.token, onUnauthorized: (error) => handleUnauthorized(session, error) };
}

function handleUnauthorized(session: Session, error: ApiError): void {
  const authState = useAuthStore.getState();
  const isActive = selectActiveSession(authState) === session;
  if (error.code !== 'session_revoked') {
    if (isActive) useAuthStore.setState({ isSessionExpired: true });
    return;
  }
  if (!authState.sessions.includes(session)) return;
  if (isActive) showErrorToast(error);
  updateSessions((current) => {
    const sessions = current.sessions.filter((other) => other !== session);
    const activeSession = selectActiveSession({ ...current, sessions }) ?? sessions[0];
    return { sessions, activeClubId: activeSession?.club.id ?? null };
  }).catch(showErrorToast);
}
