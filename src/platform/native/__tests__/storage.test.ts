import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { createKeyValueStorage, keychainStorage } from '../storage';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

test('opens the database that earlier versions wrote', () => {
  createKeyValueStorage();
  expect(createAsyncStorage).toHaveBeenCalledWith('dapple');
});

test('reads a missing secret as null', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue(false);
  expect(await keychainStorage.getSecret('session')).toBeNull();
});

test('stores a secret that is readable when locked and stays on this device', async () => {
  (setGenericPassword as jest.Mock).mockResolvedValue({
    service: 'app.dapple.session',
  });
  await keychainStorage.setSecret('session', 'token');
  expect(setGenericPassword).toHaveBeenCalledWith('session', 'token', {
    service: 'app.dapple.session',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });
});

test('rejects when the keychain refuses a secret', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue(false);
  await expect(keychainStorage.setSecret('session', 'token')).rejects.toThrow(
    'session',
  );
});
