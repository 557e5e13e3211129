import NetInfo from '@react-native-community/netinfo';
import {useEffect} from 'react';
import {AppState} from 'react-native';
import type {Persistor} from 'redux-persist';
import {appResumed} from '../core/actions';
import {useAppDispatch} from '../core/hooks';
import {serverUnreachable} from '../services/sync/connectionSlice';

// By default NetInfo probes a third party's server to test reachability.
NetInfo.configure({reachabilityShouldRun: () => false});

/** Tells the store when the app or the network comes and goes. */
export const useAppLifecycle = (persistor: Persistor) => {
  const dispatch = useAppDispatch();

  useEffect(() => {
    let wasInBackground = AppState.currentState === 'background';
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'background') {
        wasInBackground = true;
        persistor.flush();
      } else if (status === 'active' && wasInBackground) {
        wasInBackground = false;
        dispatch(appResumed());
      }
    });
    return () => subscription.remove();
  }, [dispatch, persistor]);

  useEffect(() => {
    let wasDisconnected = false;
    return NetInfo.addEventListener(({isConnected}) => {
      if (isConnected === false) {
        dispatch(serverUnreachable());
      } else if (wasDisconnected) {
        dispatch(appResumed());
      }
      wasDisconnected = isConnected === false;
    });
  }, [dispatch]);
};
