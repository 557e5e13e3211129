import type {PlatformServices} from '../../src/platform';
import {createFakeLinks} from '../fakes/links';
import {authorize} from './authorize';
import {cameraService, capturePhoto} from './camera';
import {enterForeground, getAppVersion, setCameraPermission} from './device';
import {images, pickImageFile} from './images';
import {API_PATH, LINK_PARAMETER, type DeviceCommand} from './protocol';
import {createPreviewPush, setNotificationPermission} from './push';
import {files, storage, tokenStorage} from './storage';
import {createParagraph, showSystemSheet} from './systemSheet';

const openSocket: PlatformServices['openSocket'] = (
  url,
  accessToken,
  listeners,
) => {
  const socket = new WebSocket(`${url}?token=${accessToken}`);
  socket.onopen = () => listeners.onOpen();
  socket.onmessage = event => listeners.onMessage(event.data);
  socket.onclose = event => listeners.onClose(event.code);
  return socket;
};

const shareText = async (message: string) => {
  const action = await showSystemSheet({
    title: 'Share',
    content: createParagraph(message),
    actions: ['Close', 'Copy'],
  });
  if (action === 'Copy') {
    await navigator.clipboard.writeText(message);
  }
};

const openSystemSettings = async () => {
  const action = await showSystemSheet({
    title: 'System settings',
    content: createParagraph('Choose what Sweatproof may use.'),
    actions: ['Close', 'Allow camera', 'Allow notifications'],
  });
  if (action === 'Allow camera') {
    setCameraPermission('granted');
  } else if (action === 'Allow notifications') {
    setNotificationPermission('granted');
  }
  enterForeground();
};

/** Removes the link from the address, so that a reload is a plain launch. */
const takeInitialLink = () => {
  const link = new URLSearchParams(window.location.search).get(LINK_PARAMETER);
  window.history.replaceState(null, '', '/');
  return link;
};

export const createPreviewServices = (): PlatformServices => {
  const links = createFakeLinks(takeInitialLink());
  window.addEventListener('message', (event: MessageEvent<DeviceCommand>) => {
    if (event.data.type === 'openLink') {
      links.emitUrl(event.data.url);
    } else if (event.data.type === 'enterForeground') {
      enterForeground();
    }
  });
  return {
    apiUrl: window.location.origin + API_PATH,
    appVersion: getAppVersion(),
    platform: 'ios',
    storage,
    tokenStorage,
    camera: cameraService,
    imagePicker: {
      pickFromLibrary: pickImageFile,
      takePhoto: () => capturePhoto('rear'),
    },
    images,
    files,
    push: createPreviewPush(),
    links,
    authorize,
    openSocket,
    shareText,
    openSystemSettings,
    playHaptic: () => {},
    hideSplashScreen: async () => {},
  };
};
