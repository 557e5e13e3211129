import {useState} from 'react';
import {useAppDispatch} from '../../core/hooks';
import {useServices} from '../../core/ServicesContext';
import {api, hasErrorCode, isApiError, type Provider} from '../../services/api';
import {signIn} from '../../services/session/thunks';
import {showErrorToast} from '../../utils/toast';

export const useSignIn = () => {
  const dispatch = useAppDispatch();
  const {platform} = useServices();
  const optionsQuery = api.useGetSignInOptionsQuery({platform});
  const [pendingProviderId, setPendingProviderId] = useState<string>();
  const [isSuspended, setIsSuspended] = useState(false);

  const signInWith = async (provider: Provider) => {
    setPendingProviderId(provider.id);
    setIsSuspended(false);
    try {
      await dispatch(signIn(provider));
    } catch (error) {
      setIsSuspended(hasErrorCode(error, 'account_suspended'));
      // Any other value was thrown by the provider's library.
      showErrorToast(isApiError(error) ? error : {code: 'sign_in_refused'});
    }
    setPendingProviderId(undefined);
  };

  return {optionsQuery, pendingProviderId, isSuspended, signInWith};
};
