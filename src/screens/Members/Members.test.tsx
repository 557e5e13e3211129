import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  createDashboard,
  createLeague,
  createProgress,
  createRoutes,
  DROP_CONNECTION,
  JONAS,
  launchApp,
  LEAGUE_ID,
  MAYA,
  pressControl,
} from '../../../dev/testing';
import {createAccountRoutes, openMembers} from '../../../dev/testing/account';

const LEAGUE_PATH = `/leagues/${LEAGUE_ID}`;

const launchMembers = async ({
  dashboard = createDashboard(),
  routes = {},
} = {}) => {
  const app = await launchApp({
    routes: {...createRoutes(dashboard), ...createAccountRoutes(), ...routes},
  });
  await openMembers();
  return app;
};

const chooseAction = async (name: string) => {
  await pressControl('Options for Jonas');
  await pressControl(name);
};

const queryButton = (name: string | RegExp) =>
  screen.queryByRole('button', {name});

test('lists each member with their streak and status', async () => {
  const standings = [
    {member: MAYA, progress: createProgress(), streak: 6},
    {member: JONAS, progress: createProgress({away: true}), streak: 0},
  ];

  await launchMembers({dashboard: createDashboard({standings})});

  expect(
    await screen.findByRole('button', {
      name: 'Maya (you), 6-week streak, Owner',
    }),
  ).toBeOnTheScreen();
  expect(queryButton('Jonas, No streak, Away')).toBeOnTheScreen();
});

test('leaves out former members', async () => {
  const members = [MAYA, {id: JONAS.id, status: 'former'}].map(person => ({
    person,
    role: 'member',
    joinedAt: '2026-06-01T08:00:00Z',
  }));

  await launchMembers({routes: {[`GET ${LEAGUE_PATH}/members`]: {members}}});

  expect(await screen.findByText(/^1 of 20 spots taken/)).toBeOnTheScreen();
  expect(queryButton(/Former member/)).toBeNull();
});

test('offers no menu on the viewer’s own row', async () => {
  await launchMembers();

  await screen.findByRole('button', {name: 'Options for Jonas'});

  expect(queryButton('Options for Maya')).toBeNull();
});

test('offers none of the owner’s actions to a member', async () => {
  const league = createLeague({role: 'member', ownerId: JONAS.id});
  await launchMembers({dashboard: createDashboard({league})});
  await screen.findByRole('button', {name: 'Options for Jonas'});
  expect(queryButton(/^League settings/)).toBeNull();

  await pressControl('Options for Jonas');

  await screen.findByRole('button', {name: 'Report'});
  expect(queryButton(/Make owner|Remove from league/)).toBeNull();
});

test('the owner opens League settings', async () => {
  await launchMembers();

  await pressControl(/^League settings/);

  expect(
    await screen.findByRole('heading', {name: 'League settings'}),
  ).toBeOnTheScreen();
});

test('the owner removes a member', async () => {
  await launchMembers({
    routes: {[`DELETE ${LEAGUE_PATH}/members/${JONAS.id}`]: null},
  });
  await chooseAction('Remove from league');

  await pressControl('Remove');

  expect(await screen.findByText('Jonas was removed')).toBeOnTheScreen();
});

test('the owner hands the league over', async () => {
  const route = `PUT ${LEAGUE_PATH}/owner`;
  const {server} = await launchMembers({routes: {[route]: createLeague()}});
  await chooseAction('Make owner');

  await pressControl('Hand over league');

  await screen.findByText('Jonas is now the owner');
  expect(server.listRequests(route)[0]?.body).toEqual({userId: JONAS.id});
});

test('leaving returns to Home', async () => {
  await launchMembers({routes: {[`POST ${LEAGUE_PATH}/leave`]: null}});
  await pressControl('Leave league');
  await screen.findByRole('heading', {name: 'Leave Dawn Patrol?'});

  await pressControl('Leave league');

  expect(await screen.findByRole('button', {name: 'Home'})).toBeSelected();
});

test('blocking marks the member', async () => {
  await launchMembers();
  await chooseAction('Block');
  await screen.findByRole('heading', {name: 'Block Jonas?'});

  await pressControl('Block');

  expect(
    await screen.findByRole('button', {name: /^Jonas.*Blocked/}),
  ).toBeOnTheScreen();
});

test('a blocked member can be unblocked', async () => {
  await launchMembers({routes: createAccountRoutes({blockedIds: [JONAS.id]})});

  await chooseAction('Unblock');

  expect(
    await screen.findByRole('button', {name: 'Jonas, No streak'}),
  ).toBeOnTheScreen();
});

describe('the report sheet', () => {
  const fillReport = async (note: string, routes = {}) => {
    const app = await launchMembers({
      routes: {'POST /reports': null, ...routes},
    });
    await chooseAction('Report');
    await pressControl('Harassment', 'radio');
    await act(async () =>
      fireEvent.changeText(screen.getByLabelText('Note (optional)'), note),
    );
    return app;
  };

  test('needs a reason', async () => {
    await launchMembers();

    await chooseAction('Report');

    expect(
      await screen.findByRole('button', {name: 'Send report'}),
    ).toBeDisabled();
  });

  test('sends the reason and the trimmed note', async () => {
    const {server} = await fillReport(' Rude replies\n');

    await pressControl('Send report');

    await screen.findByText(/Report sent/);
    expect(server.listRequests('POST /reports')[0]?.body).toEqual({
      leagueId: LEAGUE_ID,
      targetType: 'member',
      targetId: JONAS.id,
      reason: 'harassment',
      note: 'Rude replies',
    });
  });

  test('offers to block the reported member', async () => {
    await fillReport('');

    await pressControl('Send report');

    expect(
      await screen.findByRole('heading', {name: 'Block Jonas?'}),
    ).toBeOnTheScreen();
  });

  test('refuses a note of 501 characters', async () => {
    const {server} = await fillReport('a'.repeat(501));

    await pressControl('Send report');

    expect(
      await screen.findByRole('alert', {name: /Keep it to 500/}),
    ).toBeOnTheScreen();
    expect(server.listRequests('POST /reports')).toEqual([]);
  });

  test('keeps the note when sending fails', async () => {
    await fillReport('Rude replies', {'POST /reports': DROP_CONNECTION});

    await pressControl('Send report');

    await screen.findByText(/Can’t reach/);
    expect(screen.getByDisplayValue('Rude replies')).toBeOnTheScreen();
  });
});
