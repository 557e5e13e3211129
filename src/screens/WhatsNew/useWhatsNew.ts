import {
  getFocusedRouteNameFromRoute,
  useNavigation,
  useNavigationState,
} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useAppDispatch, useAppSelector} from '../../core/hooks';
import {useServices} from '../../core/ServicesContext';
import {api} from '../../services/api';
import {selectActiveSession} from '../../services/notifications/activeSession';

const isNewerVersion = (version: string, otherVersion: string) =>
  version.localeCompare(otherVersion, 'en', {numeric: true}) > 0;

/** Whether neither this device nor the account has seen this version's introduction. */
const useIsIntroUnseen = () => {
  const {appVersion} = useServices();
  const {data: me} = api.useGetMeQuery();
  const [updateMe] = api.useUpdateMeMutation();
  const isOffline = useAppSelector(state => state.connection.isOffline);
  const isDismissed = useAppSelector(
    state => state.preferences.seenIntroVersion === appVersion,
  );
  const isAccountBehind =
    me !== undefined && isNewerVersion(appVersion, me.lastSeenIntroVersion);

  useEffect(() => {
    if (isDismissed && isAccountBehind && !isOffline) {
      updateMe({userUpdate: {lastSeenIntroVersion: appVersion}});
    }
  }, [isDismissed, isAccountBehind, isOffline, updateMe, appVersion]);

  return isAccountBehind && !isDismissed;
};

const useIsHomeFocused = () =>
  useNavigationState(({routes, index}) => {
    const route = routes[index];
    return (
      route?.name === 'Tabs' &&
      (getFocusedRouteNameFromRoute(route) ?? 'Home') === 'Home'
    );
  });

/**
 * Opens the introduction once after an update. It waits for Home, so that it
 * covers no deep link's target, and for the end of any selfie request.
 */
export const useWhatsNew = () => {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isUnseen = useIsIntroUnseen();
  const isHomeFocused = useIsHomeFocused();
  const isSelfieRequested = useAppSelector(
    state => selectActiveSession(state)?.state === 'requested',
  );
  const [hasRefreshed, setHasRefreshed] = useState(false);

  // The stored copies may predate a request, or a dismissal on another device.
  useEffect(() => {
    if (isUnseen) {
      const options = {subscribe: false, forceRefetch: true};
      Promise.all([
        dispatch(api.endpoints.getHome.initiate(undefined, options)),
        dispatch(api.endpoints.getMe.initiate(undefined, options)),
      ]).then(() => setHasRefreshed(true));
    }
  }, [dispatch, isUnseen]);

  const shouldOpen =
    isUnseen && hasRefreshed && isHomeFocused && !isSelfieRequested;
  useEffect(() => {
    if (shouldOpen) {
      navigation.navigate('WhatsNew');
    }
  }, [navigation, shouldOpen]);
};
