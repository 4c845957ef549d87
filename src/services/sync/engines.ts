import type { ApiClient } from '@/api/client';
import type { Session } from '@/api/schema';
import { createSyncApi } from '@/api/sync';
import { INITIAL_SYNC_STATE } from '@/lib/sync/types';
import { createId } from '@/platform/createId';
import { getPlatformServices } from '@/platform/platformServices';
import { useSyncStore } from '@/stores/syncStore';

import { eraseLocalChildData } from '../childErasure';
import { clearQueryCache } from '../queryPersistence';
import { SyncEngine } from './SyncEngine';
import type { SyncRuntime } from './SyncScheduler';

const DEVICE_RUNTIME: SyncRuntime = {
  getNowMs: () => Date.now(),
  getRandom: Math.random,
  createId,
  startTimer(callback, delayMs) {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  },
};

/** Every session has an engine, so the queue of a club that is not shown still drains. */
const engines = new Map<Session, SyncEngine>();
let activeSession: Session | undefined;

/** Stops the engines of all other sessions, and opens one for each of `sessions` that has none. */
export async function updateEngines(
  sessions: Session[],
  createApi: (session: Session) => ApiClient,
): Promise<void> {
  for (const [session, engine] of engines) {
    if (sessions.includes(session)) continue;
    engines.delete(session);
    await engine.stop();
  }
  for (const session of sessions.filter((candidate) => !engines.has(candidate))) {
    const engine = await SyncEngine.open({
      owner: session,
      storage: getPlatformServices().keyValueStore,
      api: createSyncApi(createApi(session)),
      runtime: DEVICE_RUNTIME,
      onStateChange(state) {
        if (session === activeSession) useSyncStore.setState(state);
      },
      async onDataRevoked(deletedMemberIds) {
        await clearQueryCache(session);
        await eraseLocalChildData(session, deletedMemberIds, session === activeSession);
      },
    });
    engines.set(session, engine);
  }
}

/** Makes the engine of `session` the one that screens read and write. */
export function activateEngine(session: Session | undefined): void {
  activeSession = session;
  useSyncStore.setState(getActiveEngine()?.state ?? INITIAL_SYNC_STATE);
}

export function getActiveEngine(): SyncEngine | undefined {
  return activeSession && engines.get(activeSession);
}

/** Syncs the active club and every other club that has pending changes. */
export async function syncAllClubs(): Promise<boolean> {
  const results = await Promise.all(
    [...engines]
      .filter(
        ([session, engine]) => session === activeSession || engine.state.pendingChanges.length > 0,
      )
      .map(([, engine]) => engine.sync()),
  );
  return results.every(Boolean);
}
