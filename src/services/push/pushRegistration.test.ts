import type { PushRegistration } from '@/api/schema';
import { DEFAULT_SETTINGS } from '@/repositories/settingsRepository';
import { useAuthStore } from '@/stores/authStore';
import { usePushStore } from '@/stores/pushStore';
import { updateSettings, useSettingsStore } from '@/stores/settingsStore';
import { buildSession } from '@test/builders';
import { installMemoryServices } from '@test/memoryServices';

import { startPushRegistration } from './pushRegistration';

const registrationsByHeader = new Map<string | null, PushRegistration>();
let isServerUp: boolean;
let stopRegistration: () => void;

async function startWithSessions(...tokens: string[]) {
  useAuthStore.setState({ sessions: tokens.map((token) => ({ ...buildSession(), token })) });
  stopRegistration = startPushRegistration();
  await jest.advanceTimersByTimeAsync(1000);
}

beforeEach(() => {
  jest.useFakeTimers();
  installMemoryServices();
  useSettingsStore.setState(DEFAULT_SETTINGS);
  registrationsByHeader.clear();
  isServerUp = true;
  globalThis.fetch = async (input) => {
    if (!isServerUp) throw new TypeError('Network request failed');
    const request = input as Request;
    registrationsByHeader.set(request.headers.get('Authorization'), await request.json());
    return new Response(null, { status: 204 });
  };
});

afterEach(() => {
  stopRegistration();
  jest.useRealTimers();
});

test('registers the phone in every club', async () => {
  await startWithSessions('first', 'second');
  expect([...registrationsByHeader.keys()]).toEqual(['Bearer first', 'Bearer second']);
});

test('a toggle that was changed offline reaches the server later', async () => {
  await startWithSessions('first');
  isServerUp = false;
  await updateSettings({ mutedPushCategories: ['results'] });
  await jest.advanceTimersByTimeAsync(1000);
  expect(usePushStore.getState().hasRegistrationFailed).toBe(true);

  isServerUp = true;
  await jest.advanceTimersByTimeAsync(61_000);

  expect(registrationsByHeader.get('Bearer first')?.categories).toEqual([
    'announcements',
    'messages',
  ]);
  expect(usePushStore.getState().hasRegistrationFailed).toBe(false);
});

test('asks for the permission after the first sign-in', async () => {
  fakePushGateway.permission = 'undetermined';
  await startWithSessions('first');
  expect(registrationsByHeader.size).toBe(1);
});

test('registers nothing while the permission is denied', async () => {
  fakePushGateway.permission = 'denied';
  await startWithSessions('first');
  expect(registrationsByHeader.size).toBe(0);
});

test('signing out invalidates the token on the device', async () => {
  await startWithSessions('first');
  const unregister = jest.spyOn(fakePushGateway, 'unregister');

  useAuthStore.setState({ sessions: [] });
  await jest.advanceTimersByTimeAsync(0);

  expect(unregister).toHaveBeenCalled();
});
