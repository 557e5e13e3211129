import {useNavigation} from '@react-navigation/native';
import {useAppDispatch} from '../core/hooks';
import {api, type SelfieRequest, type Session} from '../services/api';

/** Returns a function that opens the camera for a request without waiting for the network. */
export const useOpenRequest = (session: Session, request: SelfieRequest) => {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return () => {
    const arg = {requestId: request.id};
    dispatch(
      api.util.upsertQueryEntries([
        {endpointName: 'getRequest', arg, value: session},
      ]),
    );
    navigation.navigate('SelfieCapture', arg);
  };
};
