import {act, screen, waitFor} from '@testing-library/react-native';
import {
  createDashboard,
  createProgress,
  createRoutes,
  Failure,
  launchApp,
  LEAGUE_ID,
} from '../../../dev/testing';

const createHeartbeat = overrides => ({
  type: 'heartbeat',
  serverTime: new Date().toISOString(),
  visibilityVersion: 1,
  sequences: {},
  ...overrides,
});

const waitForQueries = store =>
  waitFor(() =>
    expect(
      Object.values(store.getState().api.queries).filter(
        query => query.status === 'pending',
      ),
    ).toEqual([]),
  );

/** Launches the app and then changes the count on the server without telling the app. */
const launchStaleApp = async () => {
  const app = await launchApp();
  await screen.findByText('0/3');
  const emitFrame = frame =>
    act(async () => app.services.sockets[0].emitFrame(frame));
  act(() => app.services.sockets[0].emitOpen());
  await emitFrame(createHeartbeat());
  await waitForQueries(app.store);
  Object.assign(
    app.server.routes,
    createRoutes(createDashboard({progress: createProgress({count: 1})})),
  );
  return {...app, emitFrame};
};

test.each([
  [
    'a workout event',
    {
      type: 'selfie.approved',
      leagueId: LEAGUE_ID,
      sequence: 1,
      refId: 'selfie-1',
    },
  ],
  [
    'a gap before a chat event',
    {
      type: 'message.deleted',
      leagueId: LEAGUE_ID,
      sequence: 9,
      messageId: 'message-1',
    },
  ],
  [
    'a heartbeat with a later sequence',
    createHeartbeat({sequences: {[LEAGUE_ID]: 9}}),
  ],
  [
    'a heartbeat on a later day',
    createHeartbeat({
      serverTime: new Date(Date.now() + 86_400_000).toISOString(),
    }),
  ],
  [
    'a higher visibility version',
    {type: 'visibility.changed', visibilityVersion: 2},
  ],
])('%s refreshes what is shown', async (_name, frame) => {
  const {emitFrame} = await launchStaleApp();

  await emitFrame(frame);

  expect(await screen.findByText('1/3')).toBeOnTheScreen();
});

test('a higher visibility version erases downloaded images', async () => {
  const {emitFrame, services} = await launchStaleApp();

  await emitFrame({type: 'visibility.changed', visibilityVersion: 2});

  expect(services.images.clearCacheCount).toBeGreaterThan(0);
});

test('a heartbeat repeats a refetch that failed', async () => {
  const {emitFrame, server, store} = await launchStaleApp();
  const home = server.routes['GET /leagues'];
  server.routes['GET /leagues'] = new Failure(503, 'unavailable');
  const heartbeat = createHeartbeat({sequences: {[LEAGUE_ID]: 9}});
  await emitFrame(heartbeat);
  await waitForQueries(store);
  server.routes['GET /leagues'] = home;

  await emitFrame(heartbeat);

  expect(await screen.findByText('1/3')).toBeOnTheScreen();
});

const RETAINED_ROUTES = [
  'GET /me',
  'GET /leagues',
  `GET /leagues/${LEAGUE_ID}`,
  `GET /leagues/${LEAGUE_ID}/members`,
  `GET /leagues/${LEAGUE_ID}/activity`,
];

test.each([
  ['once if Home has', 2, [1, 1, 1, 1, 1]],
  ['again if Home is behind', 3, [1, 2, 2, 2, 2]],
])(
  'a launch fetches the stored queries %s the sequence of the first heartbeat',
  async (_name, sequence, expectedCounts) => {
    const app = await launchStaleApp();
    let sendHome;
    const homeResponse = new Promise(resolve => (sendHome = resolve));
    const home = app.server.routes['GET /leagues'];
    app.server.routes['GET /leagues'] = () => homeResponse;
    app.server.requests.length = 0;
    const {server, services, store} = await app.relaunch();
    await screen.findByText('0/3');

    await act(async () =>
      services.sockets
        .at(-1)
        .emitFrame(createHeartbeat({sequences: {[LEAGUE_ID]: sequence}})),
    );
    sendHome(home);
    await screen.findByText('1/3');
    await waitForQueries(store);

    expect(
      RETAINED_ROUTES.map(route => server.listRequests(route).length),
    ).toEqual(expectedCounts);
  },
);
