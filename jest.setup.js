/* global jest */
require('jest-fail-on-console')();

// redux-persist's write interval and the timeouts of abandoned requests outlive
// a test, for longer than Jest waits for a worker to exit.
const {setInterval, setTimeout} = global;
global.setInterval = (...args) => setInterval(...args).unref();
global.setTimeout = (...args) => setTimeout(...args).unref();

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
