import Constants from 'expo-constants';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';

import { createApp } from '@/createApp';
import { createDeviceServices } from '@/platform/createDeviceServices';
import type { PlatformServices } from '@/platform/types';
import { registerPushToken } from '@/services/push/registerPushToken';

import { BrowserDateTimePicker } from './browser/BrowserDateTimePicker';
import { browserDocumentPicker } from './browser/browserDocumentPicker';
import { browserMediaPicker } from './browser/browserMediaPicker';
import { downloadFileSharer } from './browser/downloadFileSharer';
import { indexedDbKeyValueStore } from './browser/indexedDbKeyValueStore';
import { indexedDbMediaFiles } from './browser/indexedDbMediaFiles';
import { intervalBackgroundScheduler } from './browser/intervalBackgroundScheduler';
import { localStorageTokenStore } from './browser/localStorageTokenStore';
import { createFakePushGateway } from './fakePushGateway';

const API_PORT = process.env.EXPO_PUBLIC_API_PORT ?? '8080';

function createBrowserServices(): PlatformServices {
  return {
    // End-to-end tests store the address of their own server under this key.
    apiUrl: localStorage.getItem('splitline.apiUrl') ?? `http://${location.hostname}:${API_PORT}`,
    keyValueStore: indexedDbKeyValueStore,
    tokenStore: localStorageTokenStore,
    backgroundScheduler: intervalBackgroundScheduler,
    fileSharer: downloadFileSharer,
    documentPicker: browserDocumentPicker,
    mediaPicker: browserMediaPicker,
    mediaFiles: indexedDbMediaFiles,
    pushGateway: createFakePushGateway(indexedDbKeyValueStore),
    DateTimePicker: BrowserDateTimePicker,
  };
}

function createPhoneServices(): PlatformServices {
  const bundlerHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  const services = createDeviceServices(`http://${bundlerHost}:${API_PORT}`, registerPushToken);
  return { ...services, pushGateway: createFakePushGateway(services.keyValueStore) };
}

export function createDevApp(): ComponentType {
  return createApp(Platform.OS === 'web' ? createBrowserServices() : createPhoneServices());
}
