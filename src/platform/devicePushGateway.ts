import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { PushData } from '@/api/schema';
import { i18n } from '@/i18n/i18n';
import { isPushData } from '@/lib/pushData';

import type { PushGateway, PushPermission } from './pushGateway';

/** Equals `defaultChannel` of the expo-notifications plugin in app.config.ts. */
const ANDROID_CHANNEL_ID = 'club';

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: i18n.t('notifications.channelName'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function reportData(
  { request }: Notifications.Notification,
  handler: (data: PushData) => void,
): void {
  // On iOS `content.data` is set only for pushes from Expo's own service.
  const data =
    Platform.OS === 'ios'
      ? (request.trigger as Notifications.PushNotificationTrigger | null)?.payload
      : request.content.data;
  if (isPushData(data)) handler(data);
}

function convertPermission({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  // Android 13 and later report the status "denied" before the first prompt.
  return !granted && canAskAgain ? 'undetermined' : status;
}

/** Lacks `register`, which calls the API and is therefore passed in by the entry point. */
export const devicePushGateway: Omit<PushGateway, 'register'> = {
  getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    // Android 13 shows the prompt only for an app that has a channel.
    await createAndroidChannel();
    return convertPermission(await Notifications.requestPermissionsAsync());
  },

  openSettings: () => Linking.openSettings(),

  async getToken() {
    await createAndroidChannel();
    const { data } = await Notifications.getDevicePushTokenAsync();
    return { token: String(data), platform: Platform.OS === 'ios' ? 'ios' : 'android' };
  },

  async unregister() {
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.unregisterForNotificationsAsync();
  },

  onReceive(handler) {
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        // Android shows no banner for a silent notification.
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    const subscription = Notifications.addNotificationReceivedListener((notification) =>
      reportData(notification, handler),
    );
    return () => subscription.remove();
  },

  onTap(handler) {
    function handleResponse({ notification }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      reportData(notification, handler);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },
};
