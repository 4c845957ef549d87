import * as Keychain from 'react-native-keychain';

import type { TokenStore } from './types';

function getServiceName(key: string): string {
  return `app.splitline.session.${key}`;
}

export const keychainTokenStore: TokenStore = {
  async getToken(key) {
    const credentials = await Keychain.getGenericPassword({ service: getServiceName(key) });
    return credentials ? credentials.password : null;
  },
  async setToken(key, token) {
    await Keychain.setGenericPassword(key, token, {
      service: getServiceName(key),
      // The background sync reads the token while the phone is locked.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async removeToken(key) {
    await Keychain.resetGenericPassword({ service: getServiceName(key) });
  },
};
