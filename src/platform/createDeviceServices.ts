import { asyncStorageKeyValueStore } from './asyncStorageKeyValueStore';
import { deviceBackgroundScheduler } from './deviceBackgroundScheduler';
import { DeviceDateTimePicker } from './DeviceDateTimePicker';
import { deviceDocumentPicker } from './deviceDocumentPicker';
import { deviceFileSharer } from './deviceFileSharer';
import { deviceMediaFiles } from './deviceMediaFiles';
import { deviceMediaPicker } from './deviceMediaPicker';
import { devicePushGateway } from './devicePushGateway';
import { keychainTokenStore } from './keychainTokenStore';
import type { PushGateway } from './pushGateway';
import type { PlatformServices } from './types';

export function createDeviceServices(
  apiUrl: string,
  registerPushToken: PushGateway['register'],
): PlatformServices {
  return {
    apiUrl,
    keyValueStore: asyncStorageKeyValueStore,
    tokenStore: keychainTokenStore,
    backgroundScheduler: deviceBackgroundScheduler,
    fileSharer: deviceFileSharer,
    documentPicker: deviceDocumentPicker,
    mediaPicker: deviceMediaPicker,
    mediaFiles: deviceMediaFiles,
    pushGateway: { ...devicePushGateway, register: registerPushToken },
    DateTimePicker: DeviceDateTimePicker,
  };
}
