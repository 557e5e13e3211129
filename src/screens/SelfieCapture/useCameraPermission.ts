import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {useServices} from '../../core/ServicesContext';
import type {PermissionStatus} from '../../platform';

/** Prompts if the user was never asked, and checks again on return from system settings. */
export const useCameraPermission = () => {
  const {camera} = useServices();
  const [permission, setPermission] = useState<PermissionStatus>();

  useEffect(() => {
    const obtainPermission = async () => {
      const status = await camera.getPermission();
      setPermission(
        status === 'undetermined' ? await camera.requestPermission() : status,
      );
    };
    obtainPermission();
    // Android's prompt also changes the app's state, so this must not prompt again.
    const subscription = AppState.addEventListener('change', async appState => {
      if (appState === 'active') {
        setPermission(await camera.getPermission());
      }
    });
    return () => subscription.remove();
  }, [camera]);

  return permission;
};
