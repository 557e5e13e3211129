import {trigger} from 'react-native-haptic-feedback';
import {playHaptic} from './haptics';

jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));

test.each([
  ['tap', 'impactLight'],
  ['impact', 'impactMedium'],
  ['success', 'notificationSuccess'],
])('plays %s as %s', (effect, expectedType) => {
  playHaptic(effect);

  expect(trigger).toHaveBeenLastCalledWith(expectedType);
});
