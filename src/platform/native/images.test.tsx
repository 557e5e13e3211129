import {render} from '@testing-library/react-native';
import {NativeModules} from 'react-native';
import FastImage from 'react-native-fast-image';
import {imageService} from './images';

jest.mock('react-native-fast-image', () =>
  Object.assign(
    jest.fn(() => null),
    {clearMemoryCache: jest.fn(), clearDiskCache: jest.fn()},
  ),
);
// Only the native module is replaced, so the library orders the arguments.
jest.mock('@bam.tech/react-native-image-resizer', () => {
  require('react-native').NativeModules.ImageResizer = {
    createResizedImage: jest.fn(async () => ({
      path: '/cache/resized.jpg',
      uri: 'file:///cache/resized.jpg',
      name: 'resized.jpg',
      size: 240_000,
      width: 1200,
      height: 1600,
    })),
  };
  return jest.requireActual('@bam.tech/react-native-image-resizer');
});

const IMAGE_URL = 'https://api.example.com/images/1';

function renderImage() {
  render(
    <imageService.AuthenticatedView url={IMAGE_URL} accessToken="token" />,
  );
  return FastImage.mock.lastCall[0];
}

test('resolves to the resized image', async () => {
  expect(await imageService.resize('file:///tmp/a.heic', 1600)).toEqual({
    uri: 'file:///cache/resized.jpg',
    width: 1200,
    height: 1600,
  });
});

test('requests a JPEG that is not enlarged and has no metadata', async () => {
  await imageService.resize('file:///tmp/a.heic', 1600);

  const [, width, height, format, , mode, onlyScaleDown, , , keepMetadata] =
    NativeModules.ImageResizer.createResizedImage.mock.lastCall;
  expect({width, height, format, mode, onlyScaleDown, keepMetadata}).toEqual({
    width: 1600,
    height: 1600,
    format: 'JPEG',
    mode: 'contain',
    onlyScaleDown: true,
    keepMetadata: false,
  });
});

test('sends the access token in a header', () => {
  expect(renderImage().source).toEqual({
    uri: IMAGE_URL,
    headers: {Authorization: 'Bearer token'},
  });
});

test('clears a recycled view when the URL changes', () => {
  expect(renderImage().recyclingKey).toBe(IMAGE_URL);
});

test('clears the memory cache and the disk cache', async () => {
  await imageService.clearCache();

  expect(FastImage.clearMemoryCache).toHaveBeenCalled();
  expect(FastImage.clearDiskCache).toHaveBeenCalled();
});
