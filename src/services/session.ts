import { createApiClient, readData, setActiveCredentials } from '@/api/client';
import type { ApiError } from '@/api/errors';
import { queryClient } from '@/api/queryClient';
import type { Session } from '@/api/schema';
import { getPlatformServices } from '@/platform/platformServices';
import { readSessions, type SessionSet, writeSessions } from '@/repositories/sessionRepository';
import { selectActiveSession, useAuthStore } from '@/stores/authStore';
import { showErrorToast } from '@/stores/toastStore';

import { SESSION_SERVICES } from './sessionServices';

let stopFunctions: (() => void)[] = [];

export async function restoreSessions(): Promise<void> {
  applySessions(await readSessions());
}

/** Stores the sessions of a sign-in, each replacing an earlier one for its club. */
export function addSessions(newSessions: Session[], activeClubId: string): Promise<void> {
  const otherSessions = useAuthStore
    .getState()
    .sessions.filter(({ club }) => !newSessions.some((session) => session.club.id === club.id));
  return saveSessions({ sessions: [...newSessions, ...otherSessions], activeClubId });
}

export function switchClub(activeClubId: string): Promise<void> {
  return saveSessions({ sessions: useAuthStore.getState().sessions, activeClubId });
}

/** Ends the session of every club on this phone. */
export async function signOut(): Promise<void> {
  const { sessions } = useAuthStore.getState();
  await saveSessions({ sessions: [], activeClubId: null });
  await Promise.allSettled(sessions.map(endSessionOnServer));
}

function endSessionOnServer({ token }: Session): Promise<unknown> {
  const api = createApiClient({
    baseUrl: getPlatformServices().apiUrl,
    credentials: { token, onUnauthorized: () => undefined },
  });
  return readData(api.POST('/auth/logout'));
}

async function saveSessions(sessionSet: SessionSet): Promise<void> {
  await writeSessions(sessionSet, useAuthStore.getState());
  applySessions(sessionSet);
}

function applySessions(sessionSet: SessionSet): void {
  const session = selectActiveSession(sessionSet);
  stopFunctions.forEach((stopService) => stopService());
  setActiveCredentials(
    session && {
      token: session.token,
      onUnauthorized: (error) => handleUnauthorized(session, error),
    },
  );
  queryClient.clear();
  useAuthStore.setState({ ...sessionSet, isSessionExpired: false });
  stopFunctions = session ? SESSION_SERVICES.map((startService) => startService(session)) : [];
}

function handleUnauthorized(session: Session, error: ApiError): void {
  if (selectActiveSession(useAuthStore.getState()) !== session) return;
  if (error.code !== 'session_revoked') {
    useAuthStore.setState({ isSessionExpired: true });
    return;
  }
  const sessions = useAuthStore.getState().sessions.filter((other) => other !== session);
  showErrorToast(error);
  saveSessions({ sessions, activeClubId: sessions[0]?.club.id ?? null }).catch(showErrorToast);
}
