// Boots the phone's entry point with only the native libraries mocked. Jest runs
// this file once with the modules of iOS and once with those of Android.
import {startApiServer} from './dev/testing/apiServer';
import {
  createAccessToken,
  createDashboard,
  createRequestedSession,
  createRoutes,
  createSelfie,
  createUser,
  LEAGUE_ID,
  MAYA,
} from './dev/testing/factories';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(async () => ({
    uri: 'file:///cache/resized.jpg',
    width: 1200,
    height: 1600,
  })),
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  exists: async () => true,
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('@invertase/react-native-apple-authentication', () => ({}));
jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/push-notification-ios', () => ({
  abandonPermissions: jest.fn(),
  addEventListener: jest.fn(),
  removeEventListener: jest.fn(),
  requestPermissions: jest.fn(async () => ({alert: true})),
}));
jest.mock('react-native-app-auth', () => ({
  authorize: async () => ({idToken: 'e30.e30.signature'}),
}));
jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(),
  registerHeadlessTask: jest.fn(),
  finish: jest.fn(),
}));
jest.mock('react-native-bootsplash', () => ({hide: jest.fn()}));
jest.mock('react-native-config', () => ({}));
jest.mock('react-native-device-info', () => ({getVersion: () => '1.0.0'}));
jest.mock('react-native-fast-image', () =>
  Object.assign(() => null, {
    clearMemoryCache: jest.fn(),
    clearDiskCache: jest.fn(),
  }),
);
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  setGenericPassword: jest.fn(async () => ({})),
  resetGenericPassword: jest.fn(),
}));
jest.mock('react-native-vision-camera', () => ({
  Camera: () => null,
  CommonResolutions: {},
  usePhotoOutput: () => ({
    capturePhotoToFile: async () => ({filePath: '/tmp/photo.jpg'}),
  }),
  VisionCamera: {
    cameraPermissionStatus: 'not-determined',
    requestCameraPermission: async () => true,
  },
}));

const ACCESS_TOKEN = createAccessToken(MAYA.id);
const PROVIDER = {
  id: 'example',
  name: 'Example',
  kind: 'oidc',
  issuer: 'https://issuer.test',
  clientId: 'client',
  redirectUrl: 'app.sweatproof:/oauth',
  scopes: ['openid'],
};

let server;
let sockets;
let stopApp;

beforeEach(async () => {
  jest.resetModules();
  sockets = [];
  global.WebSocket = class {
    constructor(url, _protocols, options) {
      sockets.push(Object.assign(this, {url, options}));
    }
    close() {}
  };
  const selfie = createSelfie({
    userId: MAYA.id,
    canReview: false,
    session: createRequestedSession({state: 'submitted', selfieId: 'selfie-1'}),
  });
  server = await startApiServer({
    ...createRoutes(),
    'GET /auth/providers': {providers: [PROVIDER]},
    'POST /auth/provider': {accessToken: ACCESS_TOKEN, user: createUser()},
    'POST /requests/request-1/selfie': () => {
      server.routes['GET /requests/request-1'] = selfie.session;
      return selfie;
    },
    'GET /selfies/selfie-1': selfie,
    'GET /selfies/selfie-1/comments': {comments: []},
  });
});

afterEach(() => {
  stopApp();
  server.close();
});

/** Runs index.js in a new module registry and renders the component that it registers. */
const bootApp = () => {
  const {AppRegistry} = require('react-native');
  const testingLibrary = require('@testing-library/react-native/pure');
  global.IS_REACT_ACT_ENVIRONMENT = true;
  require('react-native-config').API_URL = server.url;
  const registerComponent = jest
    .spyOn(AppRegistry, 'registerComponent')
    .mockImplementation(() => {});

  require('./index');
  const Root = registerComponent.mock.lastCall[1]();
  const view = testingLibrary.render(<Root />);

  const {services} = view.UNSAFE_getByType(require('./src/App').App).props;
  stopApp = () => {
    view.unmount();
    require('./src/core/store')
      .getStore(services)
      .store.dispatch(require('./src/core/actions').sessionEnded());
  };
  return {...testingLibrary, view};
};

test('signs in and answers a selfie request', async () => {
  const {act, fireEvent, view} = bootApp();
  const pressButton = async name => {
    const button = await view.findByRole(
      'button',
      {name, disabled: false},
      {timeout: 30_000},
    );
    await act(async () => fireEvent.press(button));
  };

  await pressButton('Continue with Example');
  await view.findByText('Dawn Patrol', {}, {timeout: 30_000});
  expect(sockets[0].options.headers.Authorization).toBe(
    `Bearer ${ACCESS_TOKEN}`,
  );

  Object.assign(
    server.routes,
    createRoutes(createDashboard({activeSession: createRequestedSession()})),
  );
  const event = {
    type: 'request.created',
    leagueId: LEAGUE_ID,
    sequence: 3,
    refId: 'request-1',
  };
  await act(async () => {
    sockets[0].onopen();
    sockets[0].onmessage({data: JSON.stringify(event)});
  });
  await pressButton('Take selfie');
  await pressButton('Take photo');
  await pressButton('Submit');

  expect(
    await view.findByText('In review', {}, {timeout: 30_000}),
  ).toBeTruthy();
  const [sourceUri, storedPath] = require('@dr.pogodin/react-native-fs')
    .moveFile.mock.lastCall;
  expect(sourceUri).toBe('file:///cache/resized.jpg');
  expect(require('@dr.pogodin/react-native-fs').unlink).toHaveBeenCalledWith(
    storedPath,
  );
  expect(server.listRequests('POST /requests/request-1/selfie')).toMatchObject([
    {body: expect.stringContaining('front')},
  ]);
});
