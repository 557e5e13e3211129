import type {KeyValueStorage} from '../../platform';

export const createChatReducers = (_storage: KeyValueStorage) => ({});
