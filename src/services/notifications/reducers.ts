import type {KeyValueStorage} from '../../platform';

export const createNotificationReducers = (_storage: KeyValueStorage) => ({});
