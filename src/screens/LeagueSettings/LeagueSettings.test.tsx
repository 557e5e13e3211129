import {
  act,
  fireEvent,
  screen,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';
import {
  createDashboard,
  createLeague,
  createRoutes,
  DROP_CONNECTION,
  launchApp,
  LEAGUE_ID,
  openTab,
  pressControl,
} from '../../../dev/testing';

const UPDATE_ROUTE = `PATCH /leagues/${LEAGUE_ID}`;
const UPDATED_LEAGUE = createLeague({weeklyGoal: 5});

/** Saves a goal of 5, which the server applies before it answers with `result`. */
const saveGoal = async result => {
  const {server} = await launchApp();
  server.routes[UPDATE_ROUTE] = () => {
    Object.assign(
      server.routes,
      createRoutes(createDashboard({league: UPDATED_LEAGUE})),
    );
    return result;
  };
  await openTab('League');
  await pressControl(/^League settings/);
  await pressControl('5 workouts', 'radio');
  // `pressControl` would wait for the response.
  fireEvent.press(screen.getByRole('button', {name: 'Save changes'}));
};

test('a name typed during a slow save is kept', async () => {
  let sendResponse;
  await saveGoal(new Promise(resolve => (sendResponse = resolve)));
  const field = screen.getByLabelText('League name');
  await act(async () => fireEvent.changeText(field, 'Night Owls'));

  sendResponse(UPDATED_LEAGUE);

  await screen.findByText('League updated');
  expect(field).toHaveDisplayValue('Night Owls');
});

test('a change whose response was lost no longer counts as unsaved', async () => {
  await saveGoal(DROP_CONNECTION);

  await waitForElementToBeRemoved(() => screen.queryByText('Save changes'));
  expect(screen.getByRole('radio', {name: '5 workouts'})).toBeChecked();
});
