import {screen} from '@testing-library/react-native';
import {
  createDashboard,
  createRoutes,
  createSession,
  getTimeInMinutes,
  JONAS,
  launchApp,
} from '../../../dev/testing';

test('a workout whose request window has closed is not counted as a task', async () => {
  const openSessions = [-1, 10].map(minuteCount =>
    createSession({
      id: `session-${minuteCount}`,
      member: JONAS,
      canRequest: true,
      requestWindowEndsAt: getTimeInMinutes(minuteCount),
    }),
  );

  await launchApp({routes: createRoutes(createDashboard({openSessions}))});

  expect(await screen.findByText('1 thing needs you')).toBeOnTheScreen();
});
