import {shallowEqual} from 'react-redux';
import {useAppSelector} from '../../core/hooks';
import {selectUnreadCounts} from './selectors';

/** Unread message counts by league id. */
export const useUnreadCounts = () =>
  useAppSelector(selectUnreadCounts, shallowEqual);
