import { create } from 'zustand';

import type { Session } from '@/api/schema';
import type { SessionSet } from '@/repositories/sessionRepository';

interface AuthState extends SessionSet {
  /** The server refused the active token. Cached data stays usable until the next sign-in. */
  isSessionExpired: boolean;
}

export const useAuthStore = create<AuthState>(() => ({
  sessions: [],
  activeClubId: null,
  isSessionExpired: false,
}));

export function selectActiveSession({ sessions, activeClubId }: SessionSet): Session | undefined {
  return sessions.find((session) => session.club.id === activeClubId);
}
