import {
  ACCESSIBLE,
  getGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {KeyStore} from '@services/types';

const SERVICE_NAME = 'com.tallylark.app.databaseKey';
const ACCOUNT_NAME = 'database';

export const keyStore: KeyStore = {
  async readKey() {
    const credentials = await getGenericPassword({service: SERVICE_NAME});
    return credentials === false ? null : credentials.password;
  },
  async writeKey(key) {
    // No accessControl: a key bound to a passcode or biometrics is destroyed when they change.
    const result = await setGenericPassword(ACCOUNT_NAME, key, {
      service: SERVICE_NAME,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (result === false) {
      throw new Error(`setGenericPassword failed for service ${SERVICE_NAME}`);
    }
  },
};
