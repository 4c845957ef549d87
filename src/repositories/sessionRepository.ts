import type { Session } from '@/api/schema';
import { getPlatformServices } from '@/platform/platformServices';

import { readJson, STORAGE_FORMAT_VERSION, writeJson } from './jsonStorage';
import { CACHE_KEY_PREFIX, getCacheKey } from './sessionStorageKeys';

const SESSIONS_KEY = `${STORAGE_FORMAT_VERSION}:sessions`;

export interface SessionSet {
  /** At most one per club. */
  sessions: Session[];
  activeClubId: string | null;
}

/** Tokens are kept in the keychain only. */
interface StoredSessionSet {
  accounts: Omit<Session, 'token'>[];
  activeClubId: string | null;
}

/** A token that the keychain no longer holds is read as '', which the server answers with 401. */
export async function readSessions(): Promise<SessionSet> {
  const stored = await readJson<StoredSessionSet>(SESSIONS_KEY);
  const { tokenStore } = getPlatformServices();
  const sessions = await Promise.all(
    (stored?.accounts ?? []).map(async (account) => ({
      ...account,
      token: (await tokenStore.getToken(account.club.id)) ?? '',
    })),
  );
  return { sessions, activeClubId: stored?.activeClubId ?? null };
}

export async function writeSessions(next: SessionSet, previous: SessionSet): Promise<void> {
  const { tokenStore } = getPlatformServices();
  for (const session of next.sessions) {
    if (!previous.sessions.includes(session))
      await tokenStore.setToken(session.club.id, session.token);
  }
  const stored: StoredSessionSet = {
    accounts: next.sessions.map(({ user, club }) => ({ user, club })),
    activeClubId: next.activeClubId,
  };
  await writeJson(SESSIONS_KEY, stored);
  for (const { club } of previous.sessions) {
    if (!next.sessions.some((session) => session.club.id === club.id))
      await tokenStore.removeToken(club.id);
  }
}

/** Removes the cached data of every user who has none of `sessions`. */
export async function eraseOtherCaches(sessions: Session[]): Promise<void> {
  const { keyValueStore } = getPlatformServices();
  const keptPrefixes = sessions.map((session) => getCacheKey(session, ''));
  const erasedKeys = (await keyValueStore.listKeys()).filter(
    (key) =>
      key.startsWith(CACHE_KEY_PREFIX) && !keptPrefixes.some((prefix) => key.startsWith(prefix)),
  );
  await keyValueStore.removeItems(erasedKeys);
}
