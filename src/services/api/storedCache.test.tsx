import {act, screen, waitFor} from '@testing-library/react-native';
import {
  createDashboard,
  createHome,
  createLeague,
  createProgress,
  createRoutes,
  createSelfie,
  createWeek,
  launchApp,
  LEAGUE_ID,
  MAYA,
  openTab,
} from '../../../dev/testing';
import {refreshAll} from '.';

const launchAndCacheDashboard = async () => {
  const app = await launchApp({
    routes: createRoutes(
      createDashboard({progress: createProgress({count: 2})}),
    ),
  });
  await openTab('League');
  await screen.findByLabelText('2/3 this week');
  return app;
};

test('a cold start shows the cached dashboard before any response', async () => {
  const app = await launchAndCacheDashboard();
  Object.keys(app.server.routes).forEach(
    route => (app.server.routes[route] = () => new Promise(() => {})),
  );

  await app.relaunch();
  await openTab('League');

  expect(screen.getByLabelText('2/3 this week')).toBeOnTheScreen();
});

test('a cold start without a connection keeps the cache for the next one', async () => {
  const app = await launchAndCacheDashboard();
  app.server.isOffline = true;
  const offlineApp = await app.relaunch();
  await screen.findByText(/^Offline/);

  await offlineApp.relaunch();
  await openTab('League');

  expect(screen.getByLabelText('2/3 this week')).toBeOnTheScreen();
});

test('a league that the user has lost leaves the stored cache', async () => {
  const {server, store, persistor, services} = await launchAndCacheDashboard();
  server.routes['GET /leagues'] = createHome([]);
  delete server.routes[`GET /leagues/${LEAGUE_ID}`];

  await act(async () => store.dispatch(refreshAll()));
  await waitFor(() => expect(store.getState().session.leagueIds).toEqual([]));
  await act(() => persistor.flush());

  expect([...services.storage.items.values()].join()).not.toContain(
    'Dawn Patrol',
  );
});

test('the stored queries of 50 full leagues take less than 500 KB', async () => {
  const listCopies = (count, create) =>
    Array.from({length: count}, (_, index) => create(index));
  const member = {
    ...MAYA,
    displayName: 'M'.repeat(30),
    avatarUrl: `/images/${MAYA.id}`,
  };
  const dashboards = listCopies(50, index =>
    createDashboard({
      league: createLeague({
        id: `${LEAGUE_ID.slice(0, -2)}${index + 10}`,
        name: 'L'.repeat(40),
      }),
      standings: listCopies(20, () => ({
        member,
        progress: createProgress(),
        streak: 0,
      })),
      recap: {
        week: createWeek(),
        goalMetMembers: listCopies(20, () => member),
        totalCount: 140,
        selfies: listCopies(20, () => createSelfie()),
      },
    }),
  );
  const routes = Object.assign({}, ...dashboards.map(createRoutes), {
    'GET /leagues': createHome(dashboards),
  });
  const {store, persistor, services} = await launchApp({routes});
  await waitFor(() => {
    const queries = Object.values(store.getState().api.queries);
    expect(
      queries.filter(
        query => query.endpointName === 'getDashboard' && query.data,
      ),
    ).toHaveLength(6);
  });

  await act(() => persistor.flush());

  expect(services.storage.items.get('persist:cache').length).toBeLessThan(
    500_000,
  );
});
