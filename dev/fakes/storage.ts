import type {
  FileStore,
  KeyValueStorage,
  TokenStorage,
} from '../../src/platform';

export interface FakeStorage extends KeyValueStorage {
  items: Map<string, string>;
}

export const createFakeStorage = (): FakeStorage => {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => {
      items.set(key, value);
    },
    removeItem: async key => {
      items.delete(key);
    },
  };
};

export interface FakeTokenStorage extends TokenStorage {
  accessToken: string | null;
}

export const createFakeTokenStorage = (
  accessToken: string | null = null,
): FakeTokenStorage => {
  const tokenStorage: FakeTokenStorage = {
    accessToken,
    load: async () => tokenStorage.accessToken,
    save: async savedToken => {
      tokenStorage.accessToken = savedToken;
    },
    clear: async () => {
      tokenStorage.accessToken = null;
    },
  };
  return tokenStorage;
};

export interface FakeFileStore extends FileStore {
  /** The URI that each stored file was saved from, by file name. */
  sourceUris: Map<string, string>;
}

/** Its `appendToForm` adds the URI itself as a text part. */
export const createFakeFileStore = (): FakeFileStore => {
  const sourceUris = new Map<string, string>();
  let savedCount = 0;
  return {
    sourceUris,
    save: async uri => {
      savedCount += 1;
      const fileName = `upload-${savedCount}.jpg`;
      sourceUris.set(fileName, uri);
      return fileName;
    },
    getUri: fileName => `file:///store/${fileName}`,
    remove: async fileName => {
      sourceUris.delete(fileName);
    },
    removeAll: async () => sourceUris.clear(),
    appendToForm: async (form, fieldName, uri) => form.append(fieldName, uri),
  };
};
