import * as Keychain from 'react-native-keychain';

import type { TokenStore } from './types';

function getServiceName(clubId: string): string {
  return `app.splitline.session.${clubId}`;
}

export const keychainTokenStore: TokenStore = {
  async getToken(clubId) {
    const credentials = await Keychain.getGenericPassword({ service: getServiceName(clubId) });
    return credentials ? credentials.password : null;
  },
  async setToken(clubId, token) {
    await Keychain.setGenericPassword(clubId, token, {
      service: getServiceName(clubId),
      // The background sync reads the token while the phone is locked.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async removeToken(clubId) {
    await Keychain.resetGenericPassword({ service: getServiceName(clubId) });
  },
};
