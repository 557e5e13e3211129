import {Linking, Platform, Share} from 'react-native';
import BootSplash from 'react-native-bootsplash';
import {createNativeServices} from '.';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('react-native-bootsplash', () => ({hide: jest.fn()}));
jest.mock('react-native-config', () => ({API_URL: 'https://api.example.com'}));
jest.mock('react-native-device-info', () => ({getVersion: () => '1.2.0'}));

// These modules load native code and have their own tests.
jest.mock('./authorize', () => ({}));
jest.mock('./camera', () => ({}));
jest.mock('./fileStore', () => ({}));
jest.mock('./haptics', () => ({}));
jest.mock('./imagePicker', () => ({}));
jest.mock('./images', () => ({}));
jest.mock('./push', () => ({createPushService: jest.fn()}));
jest.mock('./tokenStorage', () => ({}));

afterEach(() => jest.restoreAllMocks());

test("reports the build's server address and version", () => {
  expect(createNativeServices()).toMatchObject({
    apiUrl: 'https://api.example.com',
    appVersion: '1.2.0',
  });
});

test.each(['ios', 'android'])('reports the platform %s', platform => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(createNativeServices().platform).toBe(platform);
});

test('stores a value', async () => {
  const {storage} = createNativeServices();

  await storage.setItem('key', 'value');

  expect(await storage.getItem('key')).toBe('value');
});

test('shares text through the system sheet', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({action: 'dismissedAction'});

  await createNativeServices().shareText('Join my league');

  expect(Share.share).toHaveBeenCalledWith({message: 'Join my league'});
});

test("opens the app's system settings", async () => {
  await createNativeServices().openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('fades the splash screen out', async () => {
  await createNativeServices().hideSplashScreen();

  expect(BootSplash.hide).toHaveBeenCalledWith({fade: true});
});
