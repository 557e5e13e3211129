import type {StartListening} from '../../core/types';

export const addNotificationListeners = (_startListening: StartListening) => {};
