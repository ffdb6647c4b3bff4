import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { KeyValueStorage, SecureStorage } from '../storage';

export function createKeyValueStorage(): KeyValueStorage {
  return createAsyncStorage('dapple');
}

const getServiceName = (key: string) => `app.dapple.${key}`;

export const keychainStorage: SecureStorage = {
  async getSecret(key) {
    const credentials = await getGenericPassword({
      service: getServiceName(key),
    });
    return credentials ? credentials.password : null;
  },
  async setSecret(key, value) {
    const result = await setGenericPassword(key, value, {
      service: getServiceName(key),
      // Pings need the session token while the screen is locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error(`The keychain did not store the secret with key ${key}`);
    }
  },
  async removeSecret(key) {
    await resetGenericPassword({ service: getServiceName(key) });
  },
};
