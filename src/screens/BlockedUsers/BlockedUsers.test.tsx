import {screen} from '@testing-library/react-native';
import {
  DROP_CONNECTION,
  JONAS,
  launchApp,
  pressControl,
} from '../../../dev/testing';
import {createAccountRoutes, openSettings} from '../../../dev/testing/account';

const openBlockedUsers = async (routes = {}) => {
  await launchApp({
    routes: {...createAccountRoutes({blockedIds: [JONAS.id]}), ...routes},
  });
  await openSettings();
  await pressControl(/^Blocked users/);
};

test('unblocking the last person leaves the empty state', async () => {
  await openBlockedUsers();

  await pressControl('Unblock Jonas');

  expect(
    await screen.findByRole('heading', {name: 'Nobody is blocked'}),
  ).toBeOnTheScreen();
});

test('a failed unblock keeps the person in the list', async () => {
  await openBlockedUsers({[`DELETE /me/blocks/${JONAS.id}`]: DROP_CONNECTION});

  await pressControl('Unblock Jonas');

  expect(await screen.findByText(/Can’t reach/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Unblock Jonas'})).toBeEnabled();
});

test('someone who shares no league can be unblocked as a former member', async () => {
  await openBlockedUsers({
    'GET /me/blocks': {people: [{id: JONAS.id, status: 'former'}]},
  });

  expect(
    await screen.findByRole('button', {name: 'Unblock Former member'}),
  ).toBeOnTheScreen();
});

test('a list that fails to load offers Retry', async () => {
  await openBlockedUsers({'GET /me/blocks': DROP_CONNECTION});

  expect(await screen.findByRole('button', {name: 'Retry'})).toBeOnTheScreen();
});
