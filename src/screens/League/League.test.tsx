import {act, screen, waitFor} from '@testing-library/react-native';
import {RefreshControl} from 'react-native';
import {
  createDashboard,
  createLeague,
  createProgress,
  createRequestedSession,
  createRoutes,
  createSession,
  DROP_CONNECTION,
  Failure,
  getTimeInMinutes,
  JONAS,
  launchApp,
  LEAGUE_ID,
  openTab,
  pressControl,
} from '../../../dev/testing';

const START_ROUTE = `POST /leagues/${LEAGUE_ID}/sessions`;

const openDashboard = async (overrides, routes) => {
  const app = await launchApp({
    routes: {...createRoutes(createDashboard(overrides)), ...routes},
  });
  await openTab('League');
  await screen.findByLabelText(/this week/);
  return app;
};

test('the ring stops at the goal and shows the rest as extras', async () => {
  await openDashboard({
    progress: createProgress({count: 5, extraCount: 2, goalMet: true}),
  });

  expect(screen.getByLabelText('3/3 this week, 2 extra')).toHaveTextContent(
    /\+2/,
  );
});

test('a workout in another league disables Start Workout and is named', async () => {
  const activeSession = createSession({
    leagueId: 'other',
    leagueName: 'Office Lifters',
  });
  await openDashboard({
    canStart: false,
    startBlockedReason: 'session_active',
    activeSession,
  });

  expect(screen.getByRole('button', {name: 'Start Workout'})).toBeDisabled();
  expect(
    screen.getByText('You have a workout in progress in Office Lifters.'),
  ).toBeOnTheScreen();
});

test('a start repeats the kind that was chosen last time', async () => {
  const app = await openDashboard({}, {[START_ROUTE]: createSession()});
  await pressControl('Start Workout');
  await pressControl('Swim', 'radio');
  await app.relaunch();

  await openTab('League');
  await pressControl('Start Workout');
  await pressControl('Start now');

  await waitFor(() =>
    expect(app.server.listRequests(START_ROUTE)).toMatchObject([
      {body: {kind: 'swim'}},
    ]),
  );
});

test('a start that failed offline is retried with the same client id', async () => {
  const {server} = await openDashboard({}, {[START_ROUTE]: DROP_CONNECTION});
  await pressControl('Start Workout');
  await pressControl('Start now');
  await screen.findByText(/Can’t reach Sweatproof/);

  await pressControl('Start now');

  await waitFor(() => expect(server.listRequests(START_ROUTE)).toHaveLength(2));
  const [first, second] = server.listRequests(START_ROUTE);
  expect(second.body.clientId).toBe(first.body.clientId);
});

test('a request from a blocked user keeps its deadline and loses its name', async () => {
  const session = createRequestedSession();
  await openDashboard({
    activeSession: {
      ...session,
      request: {...session.request, requester: undefined},
    },
  });

  expect(
    screen.getByRole('heading', {name: 'Time for a selfie'}),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Take selfie'})).toBeOnTheScreen();
});

test('a cached request shows as missed after its deadline', async () => {
  const session = createRequestedSession();
  await openDashboard({
    activeSession: {
      ...session,
      request: {...session.request, deadlineAt: getTimeInMinutes(-1)},
    },
  });

  expect(screen.getByText('Missed')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Take selfie'})).toBeNull();
});

test('a friend’s cached workout has no countdown after its request window', async () => {
  await openDashboard({
    openSessions: [
      createSession({member: JONAS, requestWindowEndsAt: getTimeInMinutes(-1)}),
    ],
  });

  expect(screen.getByText(/^Started /)).toBeOnTheScreen();
  expect(screen.queryByText(/left to ask/)).toBeNull();
});

test('a refused away mark is rolled back', async () => {
  await openDashboard(
    {},
    {
      [`PUT /leagues/${LEAGUE_ID}/away-weeks/2027-W01`]: new Failure(
        409,
        'week_not_markable',
      ),
    },
  );
  await pressControl(/^Away weeks/);

  await pressControl(/This week/, 'switch');

  await screen.findByText(/can be marked as away/);
  expect(screen.getByRole('switch', {name: /This week/})).not.toBeChecked();
});

test('a met goal is celebrated once', async () => {
  const app = await openDashboard({
    progress: createProgress({count: 3, goalMet: true}),
  });

  await app.relaunch();
  await openTab('League');

  expect(app.services.playedHaptics).toEqual(['success']);
});

test('a member in another time zone sees the reset in their own time', async () => {
  const week = {
    ...createDashboard().week,
    endsAt: new Date(2027, 0, 10, 18, 15).toISOString(),
  };
  await openDashboard({
    league: createLeague({timezone: 'Asia/Kathmandu'}),
    week,
  });

  expect(
    screen.getByText(/Kathmandu time\. That’s .* for you\./),
  ).toBeOnTheScreen();
});

test('pulling to refresh sends one request', async () => {
  const {server, store} = await openDashboard();
  await waitFor(() =>
    expect(
      Object.values(store.getState().api.queries).filter(
        query => query.status === 'pending',
      ),
    ).toEqual([]),
  );
  server.requests.length = 0;

  await act(() =>
    screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh(),
  );

  expect(server.requests.map(request => request.route)).toEqual([
    `GET /leagues/${LEAGUE_ID}`,
  ]);
});
