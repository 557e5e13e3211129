import {exists, mkdir, moveFile, unlink} from '@dr.pogodin/react-native-fs';
import {fileStore} from './fileStore';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  unlink: jest.fn(),
}));

// The global FormData is Node's, which has no file URI parts.
const {default: FormData} = jest.requireActual(
  'react-native/Libraries/Network/FormData',
);

afterEach(() => jest.resetAllMocks());

test('moves a saved file to the path of its URI', async () => {
  const fileName = await fileStore.save('file:///tmp/a.jpg');

  const [source, destination] = moveFile.mock.lastCall;
  expect(source).toBe('file:///tmp/a.jpg');
  expect(fileStore.getUri(fileName)).toBe(`file://${destination}`);
});

test('gives each saved file its own name', async () => {
  const firstFileName = await fileStore.save('file:///tmp/a.jpg');

  expect(await fileStore.save('file:///tmp/a.jpg')).not.toBe(firstFileName);
});

test('excludes its directory from backups', async () => {
  await fileStore.save('file:///tmp/a.jpg');

  expect(mkdir).toHaveBeenCalledWith('/documents/uploads', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('removes one file', async () => {
  await fileStore.remove('a.jpg');

  expect(unlink).toHaveBeenCalledWith('/documents/uploads/a.jpg');
});

test('removes all files', async () => {
  await fileStore.removeAll();

  expect(unlink).toHaveBeenCalledWith('/documents/uploads');
});

test('succeeds in removing a missing file', async () => {
  unlink.mockRejectedValue(new Error('File does not exist'));
  exists.mockResolvedValue(false);

  await expect(fileStore.remove('a.jpg')).resolves.toBeUndefined();
});

test('rejects when a file remains after its removal', async () => {
  unlink.mockRejectedValue(new Error('Permission denied'));
  exists.mockResolvedValue(true);

  await expect(fileStore.remove('a.jpg')).rejects.toThrow('Permission denied');
});

test('refuses to append a file that does not exist', async () => {
  exists.mockResolvedValue(false);

  await expect(
    fileStore.appendToForm(new FormData(), 'photo', 'file:///documents/a.jpg'),
  ).rejects.toThrow('does not exist');
});

test('appends a JPEG file part to a form', async () => {
  exists.mockResolvedValue(true);
  const form = new FormData();

  await fileStore.appendToForm(form, 'photo', 'file:///documents/a.jpg');

  expect(form.getParts()).toMatchObject([
    {
      uri: 'file:///documents/a.jpg',
      headers: {
        'content-disposition': 'form-data; name="photo"; filename="image.jpg"',
        'content-type': 'image/jpeg',
      },
    },
  ]);
});
