import type {HapticEffect, PlatformServices} from '../../src/platform';
import {
  createFakeCamera,
  createFakeImagePicker,
  createFakeImages,
} from './images';
import {createFakeLinks} from './links';
import {createFakePush} from './push';
import {FakeSocket} from './socket';
import {
  createFakeFileStore,
  createFakeStorage,
  createFakeTokenStorage,
} from './storage';

export * from './images';
export * from './links';
export * from './push';
export * from './socket';
export * from './storage';

/** What the app asked of the services, oldest first. */
interface RecordedCalls {
  sockets: FakeSocket[];
  sharedMessages: string[];
  playedHaptics: HapticEffect[];
}

const createDefaultServices = (calls: RecordedCalls) =>
  ({
    apiUrl: 'http://api.test',
    appVersion: '1.0.0',
    platform: 'ios',
    storage: createFakeStorage(),
    tokenStorage: createFakeTokenStorage(),
    camera: createFakeCamera(),
    imagePicker: createFakeImagePicker(),
    images: createFakeImages(),
    files: createFakeFileStore(),
    push: createFakePush(),
    links: createFakeLinks(),
    authorize: async () => ({idToken: 'id-token', nonce: 'nonce'}),
    openSocket: (url, accessToken, listeners) => {
      const socket = new FakeSocket(url, accessToken, listeners);
      calls.sockets.push(socket);
      return socket;
    },
    shareText: async message => {
      calls.sharedMessages.push(message);
    },
    openSystemSettings: async () => {},
    playHaptic: effect => {
      calls.playedHaptics.push(effect);
    },
    hideSplashScreen: async () => {},
  }) satisfies PlatformServices;

/** Creates in-memory platform services with the handles that tests drive. */
export const createFakeServices = (
  overrides: Partial<PlatformServices> = {},
) => {
  const calls: RecordedCalls = {
    sockets: [],
    sharedMessages: [],
    playedHaptics: [],
  };
  return Object.assign(createDefaultServices(calls), calls, overrides);
};

export type FakeServices = ReturnType<typeof createFakeServices>;
