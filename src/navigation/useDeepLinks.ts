import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useAppDispatch} from '../core/hooks';
import {useServices} from '../core/ServicesContext';
import {leagueSelected} from '../services/session/preferencesSlice';
import {parseDeepLink, type DeepLink} from './linking';

/**
 * Opens links and notification taps. `canOpen` is false until the tabs are
 * mounted, so the latest link waits for sign-in and Back leads to the tabs.
 */
export const useDeepLinks = (canOpen: boolean) => {
  const {links, push} = useServices();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [link, setLink] = useState<DeepLink | null>(null);

  useEffect(() => {
    const receiveUrl = (url: string | null) => {
      const parsed = url && parseDeepLink(url);
      if (parsed) {
        setLink(parsed);
      }
    };
    links.getInitialUrl().then(receiveUrl);
    const subscriptions = [links.onUrl(receiveUrl), push.onOpen(receiveUrl)];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [links, push]);

  useEffect(() => {
    if (!link || !canOpen) {
      return;
    }
    setLink(null);
    switch (link.name) {
      case 'invite':
        navigation.navigate('JoinLeague', link.params);
        break;
      case 'request':
        navigation.navigate('SelfieCapture', link.params);
        break;
      case 'selfie':
        navigation.navigate('SelfieDetail', link.params);
        break;
      case 'league':
        dispatch(leagueSelected(link.params.leagueId));
        navigation.navigate('Tabs', {screen: 'League'}, {pop: true});
        break;
      case 'message':
        dispatch(leagueSelected(link.params.leagueId));
        navigation.navigate(
          'Tabs',
          {screen: 'Chat', params: {messageId: link.params.messageId}},
          {pop: true},
        );
        break;
    }
  }, [canOpen, dispatch, link, navigation]);
};
