import type {PermissionStatus, PushService} from '../../src/platform';
import {createEmitter} from './emitter';

export interface FakePush extends PushService {
  permission: PermissionStatus;
  emitToken(token: string): void;
  /** Simulates a tap on a notification whose deep link is `url`. */
  emitOpen(url: string): void;
}

export const createFakePush = (): FakePush => {
  const tokens = createEmitter<string>();
  const openedUrls = createEmitter<string>();
  const push: FakePush = {
    permission: 'granted',
    getPermission: async () => push.permission,
    register: async () => {
      if (push.permission === 'undetermined') {
        push.permission = 'granted';
      }
      return push.permission;
    },
    onToken: tokens.subscribe,
    onOpen: openedUrls.subscribe,
    emitToken: tokens.emit,
    emitOpen: openedUrls.emit,
  };
  return push;
};
