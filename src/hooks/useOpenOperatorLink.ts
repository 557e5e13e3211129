import {Linking} from 'react-native';
import {useServices} from '../core/ServicesContext';
import {api, type SignInOptions} from '../services/api';
import {showToast} from '../utils/toast';

export type OperatorLink = Exclude<keyof SignInOptions, 'providers'>;

/** Returns a function that opens the operator's terms, privacy or contact address. */
export const useOpenOperatorLink = () => {
  const {platform} = useServices();
  const [getSignInOptions] = api.useLazyGetSignInOptionsQuery();
  return async (link: OperatorLink) => {
    const url = (await getSignInOptions({platform}, true).unwrap())[link];
    // A phone without a mail app rejects a `mailto:` URL.
    await Linking.openURL(url).catch(() =>
      showToast('error', `Couldn’t open ${url.replace(/^mailto:/, '')}`),
    );
  };
};
