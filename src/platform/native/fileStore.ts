import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {v4 as createUuid} from 'uuid';
import type {FileStore} from '..';

// Not the cache directory, which the OS may empty before the upload succeeds.
const DIRECTORY = `${DocumentDirectoryPath}/uploads`;

async function removePath(path: string): Promise<void> {
  try {
    await unlink(path);
  } catch (error) {
    // `unlink` rejects when the path does not exist.
    if (await exists(path)) {
      throw error;
    }
  }
}

export const fileStore: FileStore = {
  async save(uri) {
    const fileName = `${createUuid()}.jpg`;
    await mkdir(DIRECTORY, {NSURLIsExcludedFromBackupKey: true});
    await moveFile(uri, `${DIRECTORY}/${fileName}`);
    return fileName;
  },

  getUri: fileName => `file://${DIRECTORY}/${fileName}`,

  remove: fileName => removePath(`${DIRECTORY}/${fileName}`),

  removeAll: () => removePath(DIRECTORY),

  async appendToForm(form, fieldName, uri) {
    // Otherwise the request would fail as if the network were down.
    if (!(await exists(uri))) {
      throw new Error(`The file "${uri}" does not exist.`);
    }
    form.append(fieldName, {uri, name: 'image.jpg', type: 'image/jpeg'});
  },
};
