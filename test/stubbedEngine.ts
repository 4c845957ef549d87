import { jest } from '@jest/globals';

import type { SyncRows } from '@/api/schema';
import type { SyncApi } from '@/api/sync';

import { buildSession } from './builders';
import { EngineHost } from './EngineHost';
import { buildPullResponse, buildPushResponse } from './syncResponses';

/** Returns an engine that has pulled `rows` from a stub, which accepts every change. */
export async function launchStubbedEngine(rows: SyncRows = {}) {
  const session = buildSession();
  const api = {
    pushChanges: jest.fn<SyncApi['pushChanges']>(async (changes) => buildPushResponse(changes)),
    pullChanges: jest.fn<SyncApi['pullChanges']>(async (cursor) =>
      buildPullResponse(cursor ? {} : { reset: true, rows: { club: session.club, ...rows } }),
    ),
  };
  const host = await new EngineHost(session, () => api).launchEngine();
  await host.syncOrThrow();
  api.pullChanges.mockClear();
  return { host, api };
}
