/* global jest */
require('jest-fail-on-console')();

// redux-persist clears its write interval one period after the last write, even
// after a flush. That is later than Jest waits for a worker to exit.
const {setInterval} = global;
global.setInterval = (...args) => setInterval(...args).unref();

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
