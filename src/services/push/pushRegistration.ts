import { focusManager, onlineManager } from '@tanstack/react-query';

import { getPlatformServices } from '@/platform/platformServices';
import type { PushToken } from '@/platform/pushGateway';
import { useAuthStore } from '@/stores/authStore';
import { usePushStore } from '@/stores/pushStore';
import { useSettingsStore } from '@/stores/settingsStore';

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
  let registeredFingerprint: string | undefined;
  let hasPrompted = false;
  let lastUpdate = Promise.resolve();
  let retryTimeoutId: ReturnType<typeof setTimeout> | undefined;

  async function registerIfChanged(pushToken: PushToken): Promise<void> {
    const fingerprint = JSON.stringify([
      pushToken,
      useAuthStore.getState().sessions.map(({ token }) => token),
      useSettingsStore.getState().mutedPushCategories,
    ]);
    if (fingerprint === registeredFingerprint) return;
    // A request whose response is lost may still have changed the server's copy.
    registeredFingerprint = undefined;
    await pushGateway.register(pushToken);
    registeredFingerprint = fingerprint;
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

    await registerIfChanged(await pushGateway.getToken());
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
