import {useNavigation} from '@react-navigation/native';
import {useAppDispatch} from '../core/hooks';
import {api, type Selfie} from '../services/api';

/** Returns a function that opens a listed selfie without waiting for the network. */
export const useOpenSelfie = () => {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return (selfie: Selfie) => {
    const arg = {selfieId: selfie.id};
    dispatch(
      api.util.upsertQueryEntries([
        {endpointName: 'getSelfie', arg, value: selfie},
      ]),
    );
    navigation.navigate('SelfieDetail', arg);
  };
};
