import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {imagePicker} from './imagePicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

describe.each([
  ['pickFromLibrary', launchImageLibrary],
  ['takePhoto', launchCamera],
])('%s', (method, launchPicker) => {
  test("resolves to the image's URI", async () => {
    launchPicker.mockResolvedValue({assets: [{uri: 'file:///tmp/a.heic'}]});

    expect(await imagePicker[method]()).toBe('file:///tmp/a.heic');
  });

  test('resolves to null on cancellation', async () => {
    launchPicker.mockResolvedValue({didCancel: true});

    expect(await imagePicker[method]()).toBeNull();
  });

  test('rejects when the response holds an error code', async () => {
    launchPicker.mockResolvedValue({errorCode: 'permission'});

    await expect(imagePicker[method]()).rejects.toThrow('errorCode=permission');
  });
});
