import { focusManager, onlineManager } from '@tanstack/react-query';

import { createSessionApi, readData } from '@/api/client';
import type { PushCategory, PushRegistration, Session } from '@/api/schema';
import { getPlatformServices } from '@/platform/platformServices';
import { useAuthStore } from '@/stores/authStore';
import { usePushStore } from '@/stores/pushStore';
import { useSettingsStore } from '@/stores/settingsStore';

export const PUSH_CATEGORIES: readonly PushCategory[] = ['announcements', 'results', 'messages'];

const RETRY_DELAY_MS = 60_000;

/** Shows the system's prompt. The phone is registered once it is accepted. */
export async function requestPushPermission(): Promise<void> {
  usePushStore.setState({
    permission: await getPlatformServices().pushGateway.requestPermission(),
  });
}

/**
 * Keeps the server's copy of this phone's token and toggles current, for the session of every
 * club. Returns the stop function.
 */
export function startPushRegistration(): () => void {
  const { pushGateway } = getPlatformServices();
  const savedBodyBySessionToken = new Map<string, string>();
  let hasPrompted = false;
  let lastUpdate = Promise.resolve();
  let retryTimeoutId: ReturnType<typeof setTimeout> | undefined;

  async function saveRegistration({ token }: Session, body: PushRegistration): Promise<void> {
    if (savedBodyBySessionToken.get(token) === JSON.stringify(body)) return;
    // A request whose response is lost may still have changed the server's copy.
    savedBodyBySessionToken.delete(token);
    await readData(createSessionApi(token).PUT('/me/push-registration', { body }));
    savedBodyBySessionToken.set(token, JSON.stringify(body));
  }

  async function updateRegistrations(): Promise<void> {
    const { sessions } = useAuthStore.getState();
    // After an offline sign-out the server still has the session and would keep sending.
    if (sessions.length === 0) return pushGateway.unregister();

    usePushStore.setState({ permission: await pushGateway.getPermission() });
    if (usePushStore.getState().permission === 'undetermined' && !hasPrompted) {
      hasPrompted = true;
      await requestPushPermission();
    }
    if (usePushStore.getState().permission !== 'granted') return;

    const deviceToken = await pushGateway.register();
    const { mutedPushCategories } = useSettingsStore.getState();
    const categories = PUSH_CATEGORIES.filter((name) => !mutedPushCategories.includes(name));
    await Promise.all(
      sessions.map((session) => saveRegistration(session, { ...deviceToken, categories })),
    );
  }

  function recordOutcome(hasRegistrationFailed: boolean): void {
    usePushStore.setState({ hasRegistrationFailed });
    clearTimeout(retryTimeoutId);
    if (hasRegistrationFailed) retryTimeoutId = setTimeout(queueUpdate, RETRY_DELAY_MS);
  }

  // Updates run one at a time, so the last toggle is the one that the server keeps.
  function queueUpdate(): void {
    lastUpdate = lastUpdate.then(updateRegistrations).then(
      () => recordOutcome(false),
      () => recordOutcome(true),
    );
  }

  const unsubscribeFunctions = [
    useAuthStore.subscribe(queueUpdate),
    useSettingsStore.subscribe(queueUpdate),
    usePushStore.subscribe((state, previous) => {
      if (state.permission !== previous.permission) queueUpdate();
    }),
    focusManager.subscribe((isFocused) => isFocused && queueUpdate()),
    onlineManager.subscribe((isOnline) => isOnline && queueUpdate()),
  ];
  queueUpdate();
  return () => {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    void lastUpdate.then(() => clearTimeout(retryTimeoutId));
  };
}
