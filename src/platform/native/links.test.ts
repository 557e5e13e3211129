import {Linking} from 'react-native';
import {linkService} from './links';

const INVITE_URL = 'sweatproof://join/K7M2QX';

test.each([
  [INVITE_URL, INVITE_URL],
  [undefined, null],
])('maps the launch URL %s to %s', async (launchUrl, expected) => {
  Linking.getInitialURL.mockResolvedValue(launchUrl);

  expect(await linkService.getInitialUrl()).toBe(expected);
});

test('reports a URL that opens the running app', () => {
  const listener = jest.fn();
  linkService.onUrl(listener);

  const [, handleEvent] = Linking.addEventListener.mock.lastCall;
  handleEvent({url: INVITE_URL});

  expect(listener).toHaveBeenCalledWith(INVITE_URL);
});

test('removes its subscription', () => {
  const subscription = {remove: jest.fn()};
  Linking.addEventListener.mockReturnValueOnce(subscription);

  const unsubscribe = linkService.onUrl(jest.fn());
  unsubscribe();

  expect(subscription.remove).toHaveBeenCalled();
});
