import { registerRootComponent } from 'expo';

import { createApp } from '@/createApp';
import { createDeviceServices } from '@/platform/createDeviceServices';
import { registerPushToken } from '@/services/push/registerPushToken';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the bundle is built');

registerRootComponent(createApp(createDeviceServices(apiUrl, registerPushToken)));
