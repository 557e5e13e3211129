import {persistSlice} from '../../core/persistence';
import type {KeyValueStorage} from '../../platform';
import {chatSlice} from './chatSlice';
import {chatStatusSlice} from './chatStatusSlice';
import {draftsSlice} from './draftsSlice';
import {outboxSlice} from './outboxSlice';
import {storedWindowsTransform} from './storedWindows';

const WRITE_INTERVAL = 300;

export const createChatReducers = (storage: KeyValueStorage) => ({
  chat: persistSlice(storage, chatSlice.reducer, {
    key: 'chat',
    transforms: [storedWindowsTransform],
    throttle: WRITE_INTERVAL,
  }),
  chatStatus: chatStatusSlice.reducer,
  drafts: persistSlice(storage, draftsSlice.reducer, {
    key: 'drafts',
    throttle: WRITE_INTERVAL,
  }),
  outbox: persistSlice(storage, outboxSlice.reducer, {key: 'outbox'}),
});
