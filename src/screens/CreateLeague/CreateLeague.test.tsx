import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  createLeague,
  DROP_CONNECTION,
  launchApp,
  LEAGUE_ID,
  pressControl,
} from '../../../dev/testing';

const fillForm = async (name, result) => {
  const app = await launchApp({routes: {'POST /leagues': result}});
  await pressControl('Create league');
  const field = await screen.findByLabelText('League name');
  await act(async () => fireEvent.changeText(field, name));
  return app;
};

test.each([
  ['   ', 'Give your league a name.'],
  ['💪'.repeat(41), 'Keep it to 40 characters.'],
])('the name %j is refused beside its field', async (name, expectedMessage) => {
  const {server} = await fillForm(name);

  await pressControl('Create league');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(server.listRequests('POST /leagues')).toEqual([]);
});

test('a failed save keeps the name', async () => {
  await fillForm('Night Owls', DROP_CONNECTION);

  await pressControl('Create league');

  await screen.findByText(/Can’t reach Sweatproof/);
  expect(screen.getByLabelText('League name')).toHaveDisplayValue('Night Owls');
});

test('a retry that returns the league of a lost response applies the edited name', async () => {
  const {server} = await fillForm('Night Owls', createLeague());
  server.routes[`PATCH /leagues/${LEAGUE_ID}`] = ({body}) => createLeague(body);

  await pressControl('Create league');

  expect(await screen.findByText('Night Owls is ready')).toBeOnTheScreen();
});

test('going back with a typed name asks first', async () => {
  await fillForm('Night Owls');

  await pressControl('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('the shared invite holds the code and the link', async () => {
  const {services} = await fillForm('Dawn Patrol', ({body}) =>
    createLeague(body),
  );
  await pressControl('Create league');

  await pressControl('Share invite');

  expect(services.sharedMessages).toEqual([
    'Join Dawn Patrol on Sweatproof with code K7M2QX\nhttps://sweatproof.test/invite/K7M2QX',
  ]);
});
