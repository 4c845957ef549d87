/* eslint-disable @typescript-eslint/no-require-imports -- Each launch loads new copies of the modules. */
import type { Session, SyncChange } from '@/api/schema';
import { buildMark, buildSession } from '@test/builders';
import { createMemoryKeyValueStore, installMemoryServices } from '@test/memoryServices';
import { buildPullResponse, buildPushResponse } from '@test/syncResponses';

const [session, otherClubSession] = [buildSession(), buildSession()];
let storageEntries: Map<string, string>;
let services: ReturnType<typeof installMemoryServices>;
let serverState: 'online' | 'offline' | 'session_expired' | 'session_revoked';
let requests: { path: string; token: string | undefined; body: unknown }[];
let isNextPullReset: boolean;

async function handleRequest(request: Request) {
  if (serverState === 'offline') throw new TypeError('Network request failed');
  if (serverState !== 'online') return Response.json({ code: serverState }, { status: 401 });
  const path = new URL(request.url).pathname;
  const body: unknown = JSON.parse((await request.text()) || 'null');
  requests.push({
    path,
    body,
    token: request.headers.get('Authorization')?.replace('Bearer ', ''),
  });
  if (path === '/sync') return Response.json(buildPushResponse(body as SyncChange[]));
  return Response.json(buildPullResponse({ reset: isNextPullReset, rows: { club: session.club } }));
}

function listRequests(path: string, { token }: Session = session) {
  return requests.filter((request) => request.path === path && request.token === token);
}

function countStorageKeys(keyPart: string) {
  return [...storageEntries.keys()].filter((key) => key.includes(keyPart)).length;
}

/** Runs the pending requests and the debounced and throttled work. */
async function runPendingWork() {
  for (let index = 0; index < 30; index++) await jest.advanceTimersByTimeAsync(50);
}

/** Simulates a new process that has only the storage and the keychain of the previous one. */
function loadModules() {
  jest.clearAllTimers();
  jest.resetModules();
  require('@/platform/platformServices').setPlatformServices(services);
  const modules = {
    ...(require('./session') as typeof import('./session')),
    ...(require('./syncedData') as typeof import('./syncedData')),
    ...(require('./syncTriggers') as typeof import('./syncTriggers')),
    ...(require('@/api/queryClient') as typeof import('@/api/queryClient')),
    ...(require('@/i18n/i18n') as typeof import('@/i18n/i18n')),
    ...(require('@/stores/authStore') as typeof import('@/stores/authStore')),
  };
  // Loading Expo installs its own fetch.
  global.fetch = handleRequest as typeof fetch;
  return modules;
}

jest.mock('./sessionServices', () => ({
  SESSION_SERVICES: [
    require('./queryPersistence').startQueryPersistence,
    require('./localeSync').startLocaleSync,
  ],
}));

async function launchApp() {
  const app = loadModules();
  await app.restoreSessions();
  app.enableSessionServices();
  await app.syncSessions();
  await runPendingWork();
  return app;
}

async function signInAndGoOffline(sessions = [session]) {
  const app = await launchApp();
  await app.addSessions(sessions, session.club.id);
  await runPendingWork();
  serverState = 'offline';
  return app;
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  storageEntries = new Map();
  services = installMemoryServices({ keyValueStore: createMemoryKeyValueStore(storageEntries) });
  [serverState, requests, isNextPullReset] = ['online', [], false];
});

afterEach(() => jest.useRealTimers());

test("sign-out erases the cache and keeps the queue for the user's next sign-in", async () => {
  const app = await signInAndGoOffline();
  await app.saveRow('marks', buildMark());
  await app.signOut();
  await runPendingWork();
  expect(countStorageKeys(':cache:')).toBe(0);

  serverState = 'online';
  const nextSession = { ...session, token: 'next token' };
  await app.addSessions([nextSession], session.club.id);
  await runPendingWork();
  expect(listRequests('/sync', nextSession)).toHaveLength(1);
});

test("another user of the club does not send the previous user's queue", async () => {
  const app = await signInAndGoOffline();
  await app.saveRow('marks', buildMark());
  await app.signOut();

  serverState = 'online';
  await app.addSessions([buildSession({ club: session.club })], session.club.id);
  await runPendingWork();
  expect(requests.map(({ path }) => path)).not.toContain('/sync');
  expect(countStorageKeys(':change:')).toBe(1);
});

test('an offline sign-out ends the server session once, at a later launch', async () => {
  await (await signInAndGoOffline()).signOut();
  await runPendingWork();
  serverState = 'online';
  await launchApp();
  await launchApp();
  expect(listRequests('/auth/logout')).toHaveLength(1);
});

test('a revoked session is signed out, with its cache erased and its queue kept', async () => {
  const app = await signInAndGoOffline();
  serverState = 'session_revoked';
  await app.saveRow('marks', buildMark());
  await runPendingWork();
  expect(app.useAuthStore.getState().sessions).toEqual([]);
  expect([countStorageKeys(':cache:'), countStorageKeys(':change:')]).toEqual([0, 1]);
});

test('an expired session stays signed in', async () => {
  const app = await signInAndGoOffline();
  serverState = 'session_expired';
  await app.syncNow();
  expect(app.useAuthStore.getState()).toMatchObject({
    sessions: [session],
    isSessionExpired: true,
  });
});

test('a headless launch sends the queue of a club that is not active', async () => {
  const app = await signInAndGoOffline([session, otherClubSession]);
  await app.saveRow('marks', buildMark());
  await app.switchClub(otherClubSession.club.id);
  await runPendingWork();

  serverState = 'online';
  expect(await loadModules().syncInBackground()).toBe(true);
  expect(listRequests('/sync')).toHaveLength(1);
});

test('a language that was chosen offline is saved on the server once', async () => {
  await (await signInAndGoOffline()).i18n.changeLanguage('es');
  const app = await launchApp();
  await app.i18n.changeLanguage('es');
  await runPendingWork();

  serverState = 'online';
  for (let syncIndex = 0; syncIndex < 2; syncIndex++) {
    await app.syncNow();
    await runPendingWork();
  }
  expect(listRequests('/me/locale')).toMatchObject([{ body: { locale: 'es' } }]);
});

describe('the query cache', () => {
  test('is restored offline, also after a refetch has failed', async () => {
    const { queryClient } = await signInAndGoOffline();
    queryClient.setQueryData(['posts'], ['Bus at 7']);
    await queryClient.prefetchQuery({
      queryKey: ['posts'],
      queryFn: () => Promise.reject(new Error('offline')),
    });
    await runPendingWork();
    expect((await launchApp()).queryClient.getQueryData(['posts'])).toEqual(['Bus at 7']);
  });

  test('keeps only the most recent queries that fit its limit', async () => {
    const { queryClient } = await signInAndGoOffline();
    for (const name of ['older', 'newer']) {
      queryClient.setQueryData([name], 'x'.repeat(300_000));
      await runPendingWork();
    }
    const restoredQueries = (await launchApp()).queryClient.getQueryCache().getAll();
    expect(restoredQueries.map((query) => query.queryKey)).toEqual([['newer']]);
  });

  test('is cleared in memory and in storage by a reset', async () => {
    const app = await signInAndGoOffline();
    app.queryClient.setQueryData(['posts'], ['Bus at 7']);
    await runPendingWork();
    [serverState, isNextPullReset] = ['online', true];
    await app.syncNow();
    await runPendingWork();
    expect(app.queryClient.getQueryData(['posts'])).toBeUndefined();
    expect([...storageEntries.values()].join()).not.toContain('Bus at 7');
  });
});

test('sign-out erases the cached pictures', async () => {
  const app = await signInAndGoOffline();
  const clearDownloadCache = jest.spyOn(services.mediaFiles, 'clearDownloadCache');
  await app.signOut();
  expect(clearDownloadCache).toHaveBeenCalledTimes(1);
});
