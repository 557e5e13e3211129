import {screen} from '@testing-library/react-native';
import {createRoutes, launchApp, pressControl} from '../../dev/testing';

test('a screen that fails to render offers a restart, which recovers', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const routes = createRoutes();
  const {server} = await launchApp({
    routes: {'GET /leagues': {...routes['GET /leagues'], openSessions: null}},
  });
  await screen.findByText('Something went wrong');
  server.routes = routes;

  await pressControl('Restart');

  expect(await screen.findByText('Dawn Patrol')).toBeOnTheScreen();
});
