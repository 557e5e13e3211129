import {useEffect, useRef, useState} from 'react';
import {useServices} from '../../core/ServicesContext';
import {useIsForeground} from '../../hooks/useIsForeground';
import type {PermissionStatus} from '../../platform';

/** Prompts if the user was never asked, and checks again on return from system settings. */
export const useCameraPermission = () => {
  const {camera} = useServices();
  const isForeground = useIsForeground();
  const [permission, setPermission] = useState<PermissionStatus>();
  // Android's prompt sends the app to the background, which must not prompt again.
  const hasPrompted = useRef(false);

  useEffect(() => {
    const updatePermission = async () => {
      const status = await camera.getPermission();
      if (status === 'undetermined' && !hasPrompted.current) {
        hasPrompted.current = true;
        setPermission(await camera.requestPermission());
      } else {
        setPermission(status);
      }
    };
    if (isForeground) {
      updatePermission();
    }
  }, [camera, isForeground]);

  return permission;
};
