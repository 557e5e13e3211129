import type {LinkService} from '../../src/platform';
import {createEmitter} from './emitter';

export interface FakeLinks extends LinkService {
  /** The link that launched the app. Set it before rendering. */
  initialUrl: string | null;
  /** Opens `url` in the running app. */
  emitUrl(url: string): void;
}

export const createFakeLinks = (
  initialUrl: string | null = null,
): FakeLinks => {
  const urls = createEmitter<string>();
  const links: FakeLinks = {
    initialUrl,
    getInitialUrl: async () => links.initialUrl,
    onUrl: urls.subscribe,
    emitUrl: urls.emit,
  };
  return links;
};
