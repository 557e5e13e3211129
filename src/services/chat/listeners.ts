import type {StartListening} from '../../core/types';

export const addChatListeners = (_startListening: StartListening) => {};
