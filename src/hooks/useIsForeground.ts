import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

const subscribeToAppState = (onChange: () => void) => {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
};

export const useIsForeground = () =>
  useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState !== 'background',
  );
