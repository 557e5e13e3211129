import {afterEach, beforeEach} from '@jest/globals';
import {
  act,
  configure,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';
import {App} from '../../src/App';
import {sessionEnded} from '../../src/core/actions';
import {getStore} from '../../src/core/store';
import type {PlatformServices} from '../../src/platform';
import {createFakeServices, type FakeServices} from '../fakes';
import {startApiServer, type ApiServer, type Route} from './apiServer';
import {createAccessToken, createRoutes, MAYA} from './factories';

interface LaunchOptions {
  /** Added to `createRoutes()`. */
  routes?: Record<string, Route>;
  services?: Partial<PlatformServices>;
  isSignedIn?: boolean;
}

// These tests wait for real HTTP responses, whose updates no `act` call can enclose.
configure({asyncUtilTimeout: 20_000});
beforeEach(() => {
  Object.assign(globalThis, {IS_REACT_ACT_ENVIRONMENT: false});
});

const cleanups: (() => unknown)[] = [];

afterEach(async () => {
  for (const cleanUp of cleanups.splice(0).reverse()) {
    await cleanUp();
  }
});

const mountApp = (services: FakeServices, server: ApiServer) => {
  const {store, persistor} = getStore(services);
  const {unmount} = render(<App services={services} />);

  /** Ends the app like a killed process: what is stored stays as it is. */
  const terminate = async () => {
    await act(() => persistor.flush());
    persistor.pause();
    unmount();
    const {accessToken} = services.tokenStorage;
    store.dispatch(sessionEnded());
    services.tokenStorage.accessToken = accessToken;
  };
  cleanups.push(terminate);

  return {
    services,
    server,
    store,
    persistor,
    /** Starts a new app over the same storage, files, keychain and server. */
    relaunch: async () => {
      cleanups.splice(cleanups.indexOf(terminate), 1);
      await terminate();
      return mountApp({...services}, server);
    },
  };
};

/** Renders the whole app, by default signed in as Maya, over fake services and a local API. */
export const launchApp = async ({
  routes,
  services: overrides,
  isSignedIn = true,
}: LaunchOptions = {}) => {
  const server = await startApiServer({...createRoutes(), ...routes});
  cleanups.push(server.close);
  const services = createFakeServices({apiUrl: server.url, ...overrides});
  if (isSignedIn) {
    await services.tokenStorage.save(createAccessToken(MAYA.id));
  }
  return mountApp(services, server);
};

/** Waits for the control with this role and name, and presses it. */
export const pressControl = async (name: string | RegExp, role = 'button') => {
  const control = await screen.findByRole(role, {name});
  await act(async () => fireEvent.press(control));
};

export const openTab = (name: string) =>
  pressControl(new RegExp(`^${name}(, \\d+ unread)?$`));
