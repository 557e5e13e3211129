import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {TokenStorage} from '..';

const SERVICE = 'app.sweatproof.access-token';
const ACCOUNT = 'accessToken';

// iOS keeps keychain items when the app is deleted, but not AsyncStorage. A
// token without this marker therefore belongs to an earlier installation.
const INSTALLATION_MARKER_KEY = 'installationMarker';

export const tokenStorage: TokenStorage = {
  async load() {
    if ((await AsyncStorage.getItem(INSTALLATION_MARKER_KEY)) === null) {
      await tokenStorage.clear();
      return null;
    }
    const credentials = await getGenericPassword({service: SERVICE});
    return credentials ? credentials.password : null;
  },

  async save(accessToken) {
    const result = await setGenericPassword(ACCOUNT, accessToken, {
      service: SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain did not store the item "${SERVICE}".`);
    }
    await AsyncStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
  },

  async clear() {
    await resetGenericPassword({service: SERVICE});
  },
};
