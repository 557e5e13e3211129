import {act, screen, waitFor} from '@testing-library/react-native';
import {
  createDashboard,
  createProgress,
  createRoutes,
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

/** Launches the app and then changes the count on the server without telling the app. */
const launchStaleApp = async () => {
  const app = await launchApp();
  await screen.findByText('0/3');
  const emitFrame = frame =>
    act(async () => app.services.sockets[0].emitFrame(frame));
  act(() => app.services.sockets[0].emitOpen());
  await emitFrame(createHeartbeat());
  await waitFor(() =>
    expect(
      Object.values(app.store.getState().api.queries).filter(
        query => query.status === 'pending',
      ),
    ).toEqual([]),
  );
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
