import type {
  PermissionStatus,
  PushService,
  WorkoutStatus,
} from '../../src/platform';
import type {Notification} from '../../src/services/api/api.gen';
import {createEmitter} from './emitter';

export interface FakePush extends PushService {
  permission: PermissionStatus;
  /** What the user answers to the system's prompt. */
  promptResult: PermissionStatus;
  isRegistered: boolean;
  /** The system's notification list, oldest first. */
  displayed: Notification[];
  badgeCount: number;
  workout: WorkoutStatus | null;
  emitToken(token: string): void;
  /** Simulates a tap. Before the app listens, it is the tap of a cold start. */
  emitOpen(url: string): void;
}

export const createNotification = (
  overrides: Partial<Notification> = {},
): Notification => ({
  id: 'league-1:7',
  type: 'message.new',
  channel: 'chat',
  leagueId: 'league-1',
  sequence: 7,
  subjectId: 'message-1',
  title: 'Jonas · Dawn Patrol',
  body: 'Track at six?',
  url: 'sweatproof://leagues/league-1/messages/message-1',
  createdAt: '2027-01-04T09:00:00Z',
  ...overrides,
});

export const createFakePush = (): FakePush => {
  const tokens = createEmitter<string>();
  const openedUrls = createEmitter<string>();
  let isObserved = false;
  let launchUrl: string | undefined;
  const push: FakePush = {
    permission: 'granted',
    promptResult: 'granted',
    isRegistered: false,
    displayed: [],
    badgeCount: 0,
    workout: null,
    getPermission: async () => push.permission,
    register: async () => {
      if (push.permission === 'undetermined') {
        push.permission = push.promptResult;
      }
      push.isRegistered = true;
      return push.permission;
    },
    unregister: () => {
      push.isRegistered = false;
    },
    onToken: tokens.subscribe,
    onOpen: listener => {
      if (!isObserved && launchUrl) {
        listener(launchUrl);
      }
      isObserved = true;
      return openedUrls.subscribe(listener);
    },
    display: async notification => {
      push.displayed.push(notification);
    },
    listDisplayed: async () => [...push.displayed],
    remove: async notificationIds => {
      push.displayed = push.displayed.filter(
        ({id}) => !notificationIds.includes(id),
      );
    },
    setBadgeCount: async count => {
      push.badgeCount = count;
    },
    showWorkout: async status => {
      push.workout = status;
    },
    hideWorkout: async () => {
      push.workout = null;
    },
    emitToken: tokens.emit,
    emitOpen: url => {
      launchUrl = url;
      openedUrls.emit(url);
    },
  };
  return push;
};
