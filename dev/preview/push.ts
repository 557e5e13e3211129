import type {PermissionStatus, PushService} from '../../src/platform';
import {createFakePush} from '../fakes/push';
import {PUSH_KEYS, type PushCommand} from './pushProtocol';
import {createParagraph, showSystemSheet} from './systemSheet';

export const getNotificationPermission = () =>
  (sessionStorage.getItem(PUSH_KEYS.permission) ??
    'granted') as PermissionStatus;

export const setNotificationPermission = (permission: PermissionStatus) =>
  sessionStorage.setItem(PUSH_KEYS.permission, permission);

const promptForPermission = async () => {
  const action = await showSystemSheet({
    title: 'Notifications',
    content: createParagraph(
      'Sweatproof would like to send you notifications.',
    ),
    actions: ['Don’t allow', 'Allow'],
  });
  setNotificationPermission(action === 'Allow' ? 'granted' : 'denied');
};

const getDeviceToken = () => {
  const token =
    sessionStorage.getItem(PUSH_KEYS.token) ??
    crypto.randomUUID().replaceAll('-', '');
  sessionStorage.setItem(PUSH_KEYS.token, token);
  return token;
};

/** An iPhone whose pushes go to the development server's log. */
export const createPreviewPush = (): PushService => {
  const push = createFakePush();
  const launchUrl = sessionStorage.getItem(PUSH_KEYS.launchUrl);
  sessionStorage.removeItem(PUSH_KEYS.launchUrl);
  if (launchUrl) {
    push.emitOpen(launchUrl);
  }
  window.addEventListener('message', (event: MessageEvent<PushCommand>) => {
    if (event.data.type === 'tapNotification') {
      push.emitOpen(event.data.url);
    }
  });
  return {
    ...push,
    getPermission: async () => getNotificationPermission(),
    register: async () => {
      if (getNotificationPermission() === 'undetermined') {
        await promptForPermission();
      }
      push.emitToken(getDeviceToken());
      return getNotificationPermission();
    },
  };
};
