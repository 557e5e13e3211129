import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {useAppDispatch} from '../core/hooks';
import {leagueSelected} from '../services/session/preferencesSlice';

/** Returns a function that selects a league and shows its dashboard. */
export const useOpenLeague = () => {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return useCallback(
    (leagueId: string) => {
      dispatch(leagueSelected(leagueId));
      navigation.navigate('Tabs', {screen: 'League'}, {pop: true});
    },
    [dispatch, navigation],
  );
};
