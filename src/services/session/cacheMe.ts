import {api, type User} from '../api';

/** Shows the user that a mutation returned, without waiting for the refetch. */
export const cacheMe = (user: User) =>
  api.util.updateQueryData('getMe', undefined, () => user);
