import type {
  FileStore,
  KeyValueStorage,
  TokenStorage,
} from '../../src/platform';
import {DEVICE_KEYS} from './protocol';

// Everything is in sessionStorage, so that each tab is a phone of its own.

const FILE_KEY_PREFIX = 'file:';

export const storage: KeyValueStorage = {
  getItem: async key => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async key => sessionStorage.removeItem(key),
};

export const tokenStorage: TokenStorage = {
  load: () => storage.getItem(DEVICE_KEYS.accessToken),
  save: accessToken => storage.setItem(DEVICE_KEYS.accessToken, accessToken),
  clear: () => storage.removeItem(DEVICE_KEYS.accessToken),
};

/** Stores the data URLs that the camera and the resizer produce. */
export const files: FileStore = {
  save: async uri => {
    const fileName = `${crypto.randomUUID()}.jpg`;
    sessionStorage.setItem(FILE_KEY_PREFIX + fileName, uri);
    return fileName;
  },
  getUri: fileName => sessionStorage.getItem(FILE_KEY_PREFIX + fileName) ?? '',
  remove: fileName => storage.removeItem(FILE_KEY_PREFIX + fileName),
  removeAll: async () =>
    Object.keys(sessionStorage)
      .filter(key => key.startsWith(FILE_KEY_PREFIX))
      .forEach(key => sessionStorage.removeItem(key)),
  appendToForm: async (form, fieldName, uri) => {
    const response = await fetch(uri);
    form.append(fieldName, await response.blob(), 'image.jpg');
  },
};
