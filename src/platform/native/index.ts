import AsyncStorage from '@react-native-async-storage/async-storage';
import {Linking, Platform, Share} from 'react-native';
import BootSplash from 'react-native-bootsplash';
import {getVersion} from 'react-native-device-info';
import type {PlatformServices} from '..';
import {authorize} from './authorize';
import {cameraService} from './camera';
import {getApiUrl} from './config';
import {fileStore} from './fileStore';
import {playHaptic} from './haptics';
import {imagePicker} from './imagePicker';
import {imageService} from './images';
import {linkService} from './links';
import {createPushService} from './push';
import {openSocket} from './socket';
import {tokenStorage} from './tokenStorage';

/** Call once, at the top level of the entry point: it registers background handlers. */
export function createNativeServices(): PlatformServices {
  return {
    apiUrl: getApiUrl(),
    appVersion: getVersion(),
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    // Unlike `createAsyncStorage`, the default store is excluded from iCloud backups.
    storage: AsyncStorage,
    tokenStorage,
    camera: cameraService,
    imagePicker,
    images: imageService,
    files: fileStore,
    push: createPushService(),
    links: linkService,
    authorize,
    openSocket,
    playHaptic,
    async shareText(message) {
      await Share.share({message});
    },
    openSystemSettings: () => Linking.openSettings(),
    hideSplashScreen: () => BootSplash.hide({fade: true}),
  };
}
