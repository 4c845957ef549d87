import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { devicePushGateway } from './devicePushGateway';

jest.mock('expo-notifications', () => ({
  getPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const PUSH_DATA = { clubId: 'striders', screen: 'post', itemId: 'relay' };

afterEach(() => jest.restoreAllMocks());

// The statuses are those of expo-notifications' native modules.
test.each([
  ['iOS before the prompt', 'undetermined', 'undetermined', false, true],
  ['Android 13 before the prompt', 'undetermined', 'denied', false, true],
  ['an accepted prompt', 'granted', 'granted', true, true],
  ['a final refusal', 'denied', 'denied', false, false],
  ['Android with notifications switched off', 'denied', 'denied', true, true],
])('the permission for %s is %s', async (_name, expected, status, granted, canAskAgain) => {
  const response = { status, granted, canAskAgain } as Notifications.NotificationPermissionsStatus;
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue(response);

  expect(await devicePushGateway.getPermission()).toBe(expected);
});

test.each([
  ['ios', { content: { data: null }, trigger: { payload: { aps: {}, ...PUSH_DATA } } }],
  ['android', { content: { data: { 'google.message_id': '1', ...PUSH_DATA } }, trigger: {} }],
] as const)('reports the push that launched the app on %s', (platform, request) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const response = { notification: { request } } as unknown as Notifications.NotificationResponse;
  jest.mocked(Notifications.getLastNotificationResponse).mockReturnValue(response);
  const handleTap = jest.fn();

  devicePushGateway.onTap(handleTap);

  expect(handleTap.mock.calls).toEqual([[expect.objectContaining(PUSH_DATA)]]);
});
