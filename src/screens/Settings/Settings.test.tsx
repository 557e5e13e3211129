import {act, screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {
  createDashboard,
  createHome,
  createLeague,
  createUser,
  Failure,
  launchApp,
  LEAGUE_ID,
  pressControl,
} from '../../../dev/testing';
import {
  createAccountRoutes,
  createDeferred,
  openSettings,
  SIGN_IN_OPTIONS,
} from '../../../dev/testing/account';
import {api} from '../../services/api';
import {draftChanged} from '../../services/chat/draftsSlice';

const LEAVE_ROUTE = `POST /leagues/${LEAGUE_ID}/leave`;

const launchSettings = async (routes = {}) => {
  const app = await launchApp({routes: {...createAccountRoutes(), ...routes}});
  await openSettings();
  return app;
};

const createHomeRoute = (...leagues: Parameters<typeof createLeague>[0][]) => ({
  'GET /leagues': createHome(
    leagues.map(league => createDashboard({league: createLeague(league)})),
  ),
});

const getSwitch = () => screen.getByRole('switch', {name: /Workout alerts/});

test('turns workout alerts off', async () => {
  await launchSettings();

  await pressControl(/Workout alerts/, 'switch');

  expect(await screen.findByText('Workout alerts are off')).toBeOnTheScreen();
  expect(getSwitch()).not.toBeChecked();
});

test('moves the switch at once, and back with a toast when saving fails', async () => {
  const response = createDeferred();
  await launchSettings({'PATCH /me': () => response.promise});

  await pressControl(/Workout alerts/, 'switch');
  await waitFor(() => expect(getSwitch()).not.toBeChecked());
  await act(async () => response.resolve(new Failure(500, 'internal')));

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  await waitFor(() => expect(getSwitch()).toBeChecked());
});

test('a second press of the switch does not overtake a slow first one', async () => {
  const delay = createDeferred();
  const savedValues = [];
  const {store} = await launchSettings({
    'PATCH /me': async ({body}) => {
      if (!body.workoutNotif) {
        await delay.promise;
      }
      savedValues.push(body.workoutNotif);
      return createUser(body);
    },
  });
  await pressControl(/Workout alerts/, 'switch');
  await pressControl(/Workout alerts/, 'switch');
  // A request sent by the second press would arrive before this one.
  await act(() => store.dispatch(api.endpoints.listBlocks.initiate()));

  delay.resolve();

  await waitFor(() => expect(savedValues).toEqual([false, true]));
});

test('opens the chat alert mode of a league', async () => {
  await launchSettings(createHomeRoute({chatAlertMode: 'mentions'}));

  await pressControl(/Chat: mentions and replies/);

  expect(
    await screen.findByRole('radio', {name: /Mentions and replies/}),
  ).toBeChecked();
});

test('leaves the league that was picked, after a confirmation', async () => {
  const {server} = await launchSettings({
    ...createHomeRoute({id: 'league-2', name: 'Office Lifters'}, {}),
    [LEAVE_ROUTE]: null,
  });
  await pressControl('Leave league');
  await pressControl(/^Dawn Patrol/);
  await screen.findByRole('heading', {name: 'Leave Dawn Patrol?'});
  expect(server.listRequests(LEAVE_ROUTE)).toEqual([]);

  await pressControl('Leave league');

  expect(await screen.findByText('You left Dawn Patrol')).toBeOnTheScreen();
});

test('counts a repeat that finds no membership as leaving', async () => {
  await launchSettings({[LEAVE_ROUTE]: new Failure(404, 'not_found')});
  await pressControl('Leave league');

  await pressControl('Leave league');

  expect(await screen.findByText('You left Dawn Patrol')).toBeOnTheScreen();
});

test('drops a league from the list when a repeat finds no membership', async () => {
  const {server} = await launchSettings({
    [LEAVE_ROUTE]: new Failure(404, 'not_found'),
  });
  server.routes['GET /leagues'] = () => new Promise(() => {});
  await pressControl('Leave league');

  await pressControl('Leave league');

  await screen.findByText('You left Dawn Patrol');
  expect(screen.queryByText('Your leagues')).toBeNull();
});

test('erases a left league before the refetch returns', async () => {
  const {server, store} = await launchSettings({[LEAVE_ROUTE]: null});
  store.dispatch(draftChanged({leagueId: LEAGUE_ID, text: 'Unsent'}));
  server.routes['GET /leagues'] = () => new Promise(() => {});
  await pressControl('Leave league');

  await pressControl('Leave league');

  await screen.findByText('You left Dawn Patrol');
  expect(store.getState().drafts.byLeagueId).toEqual({});
});

test.each([
  ['the only member', {memberCount: 1}, /deleted for good/],
  ['the owner', {}, /longest-standing member becomes the owner/],
])(
  'tells %s what leaving does to the league',
  async (_case, league, message) => {
    await launchSettings(createHomeRoute(league));

    await pressControl('Leave league');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  },
);

test('opens the operator’s contact address', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await launchSettings();

  await pressControl('Contact us', 'link');

  await waitFor(() =>
    expect(openUrl).toHaveBeenCalledWith(SIGN_IN_OPTIONS.contactUrl),
  );
});

test('shows the version', async () => {
  await launchSettings();

  expect(screen.getByText('Sweatproof 1.0.0')).toBeOnTheScreen();
});

test('signs out after a confirmation', async () => {
  const {services} = await launchSettings({'POST /auth/sign-out': null});
  await pressControl('Sign out');
  await screen.findByRole('heading', {name: 'Sign out?'});

  await pressControl('Sign out');

  expect(
    await screen.findByRole('button', {name: 'Continue with Apple'}),
  ).toBeOnTheScreen();
  expect(services.tokenStorage.accessToken).toBeNull();
});
