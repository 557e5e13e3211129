import AsyncStorage from '@react-native-async-storage/async-storage';
import {setGenericPassword} from 'react-native-keychain';
import {tokenStorage} from './tokenStorage';

const mockKeychain = new Map();

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'},
  setGenericPassword: jest.fn(async (username, password, {service}) => {
    mockKeychain.set(service, {username, password});
    return {service, storage: 'keychain'};
  }),
  getGenericPassword: async ({service}) => mockKeychain.get(service) ?? false,
  resetGenericPassword: async ({service}) => mockKeychain.delete(service),
}));

beforeEach(async () => {
  mockKeychain.clear();
  await AsyncStorage.clear();
});

test('loads the saved token', async () => {
  await tokenStorage.save('token');

  expect(await tokenStorage.load()).toBe('token');
});

test('loads null after the token is cleared', async () => {
  await tokenStorage.save('token');
  await tokenStorage.clear();

  expect(await tokenStorage.load()).toBeNull();
});

test('erases the token of an earlier installation', async () => {
  await tokenStorage.save('token');
  await AsyncStorage.clear();

  expect(await tokenStorage.load()).toBeNull();
  expect(mockKeychain.size).toBe(0);
});

test('stores the token on this device only, readable in the background', async () => {
  await tokenStorage.save('token');

  expect(setGenericPassword.mock.lastCall[2]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('rejects when the keychain does not store the token', async () => {
  setGenericPassword.mockResolvedValueOnce(false);

  await expect(tokenStorage.save('token')).rejects.toThrow('did not store');
});
