import {useIsFocused, useNavigationState} from '@react-navigation/native';
import {useEffect, useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {useAppDispatch} from '../../core/hooks';
import {chatHidden, chatShown} from '../../services/chat/chatStatusSlice';

const subscribeToAppState = (onChange: () => void) => {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
};

const isAppInForeground = () => AppState.currentState !== 'background';

/**
 * Tells the store which chat is on screen. `isOpen` stays true while another
 * screen, such as the image viewer, covers the tab.
 */
export const useChatVisibility = (leagueId: string) => {
  const dispatch = useAppDispatch();
  const isInForeground = useSyncExternalStore(
    subscribeToAppState,
    isAppInForeground,
  );
  const isSelectedTab = useNavigationState(
    state => state.routes[state.index]?.name === 'Chat',
  );
  const isOnScreen = useIsFocused() && isInForeground;

  useEffect(() => {
    if (isOnScreen) {
      dispatch(chatShown(leagueId));
      return () => {
        dispatch(chatHidden());
      };
    }
  }, [dispatch, isOnScreen, leagueId]);

  return {isOpen: isSelectedTab && isInForeground, isOnScreen};
};
