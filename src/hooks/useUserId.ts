import {useAppSelector} from '../core/hooks';

/** The signed-in user's id; empty while a screen unmounts after sign-out. */
export const useUserId = () =>
  useAppSelector(state => state.session.userId ?? '');
