import {Linking} from 'react-native';
import type {LinkService} from '..';

export const linkService: LinkService = {
  getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,

  onUrl(listener) {
    const subscription = Linking.addEventListener('url', ({url}) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};
