import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  DROP_CONNECTION,
  Failure,
  launchApp,
  pressControl,
} from '../../../dev/testing';

const joinLeague = async result => {
  await launchApp({
    routes: {
      'POST /leagues/join-preview': {
        code: 'ABC234',
        name: 'Night Owls',
        weeklyGoal: 3,
        memberCount: 2,
      },
      'POST /leagues/join': result,
    },
  });
  await pressControl('Join with code');
  const field = await screen.findByLabelText('Invite code');
  await act(async () => fireEvent.changeText(field, 'ABC234'));
  await pressControl('Find league');
  await pressControl('Join league');
};

test('a join that failed offline can be retried without another look-up', async () => {
  await joinLeague(DROP_CONNECTION);

  await screen.findByText(/Can’t reach Sweatproof/);
  expect(screen.getByRole('button', {name: 'Join league'})).toBeEnabled();
});

test('a refused join removes the league’s preview', async () => {
  await joinLeague(new Failure(409, 'league_full'));

  await screen.findByText('That league is full.');
  expect(screen.queryByText('Night Owls')).toBeNull();
});
