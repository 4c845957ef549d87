import { focusManager, onlineManager } from '@tanstack/react-query';

import { subscribeToConnectivity, subscribeToForeground } from '@/platform/deviceStatus';
import { getPlatformServices } from '@/platform/platformServices';

import { restoreSessions, syncSessions } from './session';

/**
 * Feeds TanStack Query's onlineManager and focusManager from the device, and syncs now, on each
 * reconnection and on each return to the foreground. Returns the stop function.
 */
export function startSyncTriggers(): () => void {
  const syncIfTrue = (condition: boolean): void => {
    if (condition) void syncSessions();
  };
  const stopFunctions = [
    subscribeToConnectivity(getPlatformServices().apiUrl, (isOnline) =>
      onlineManager.setOnline(isOnline),
    ),
    subscribeToForeground((isInForeground) => focusManager.setFocused(isInForeground)),
    onlineManager.subscribe(syncIfTrue),
    focusManager.subscribe(syncIfTrue),
  ];
  void syncSessions();
  return () => stopFunctions.forEach((stopListening) => stopListening());
}

/** The system may have launched the app only for this, in which case nothing is mounted or restored. */
export async function syncInBackground(): Promise<boolean> {
  await restoreSessions();
  return syncSessions();
}
