import {useIsFocused, useNavigationState} from '@react-navigation/native';
import {useEffect} from 'react';
import {useAppDispatch} from '../../core/hooks';
import {useIsForeground} from '../../hooks/useIsForeground';
import {chatHidden, chatShown} from '../../services/chat/chatStatusSlice';

/**
 * Tells the store which chat is on screen. `isOpen` stays true while another
 * screen, such as the image viewer, covers the tab.
 */
export const useChatVisibility = (leagueId: string) => {
  const dispatch = useAppDispatch();
  const isInForeground = useIsForeground();
  const isSelectedTab = useNavigationState(
    state => state.routes[state.index]?.name === 'Chat',
  );
  const isOpen = isSelectedTab && isInForeground;
  const isOnScreen = useIsFocused() && isOpen;

  useEffect(() => {
    if (isOnScreen) {
      dispatch(chatShown(leagueId));
      return () => {
        dispatch(chatHidden());
      };
    }
  }, [dispatch, isOnScreen, leagueId]);

  return {isOpen, isOnScreen};
};
