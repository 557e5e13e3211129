import {Platform} from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import {registerBackgroundPoll} from './pushPoll';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(),
  registerHeadlessTask: jest.fn(),
  finish: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
});

const runHeadlessTask = event =>
  BackgroundFetch.registerHeadlessTask.mock.lastCall[0](event);

test('schedules nothing on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await registerBackgroundPoll(jest.fn());

  expect(BackgroundFetch.configure).not.toHaveBeenCalled();
});

test('polls while the app is in the background', async () => {
  const poll = jest.fn();
  await registerBackgroundPoll(poll);

  await BackgroundFetch.configure.mock.lastCall[1]('task');

  expect(poll).toHaveBeenCalledTimes(1);
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task');
});

test('finishes a headless task whose poll failed', async () => {
  await registerBackgroundPoll(
    jest.fn().mockRejectedValue(new Error('offline')),
  );

  await runHeadlessTask({taskId: 'task', timeout: false});

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task');
});

test('finishes a timed-out task without polling', async () => {
  const poll = jest.fn();
  await registerBackgroundPoll(poll);

  await runHeadlessTask({taskId: 'task', timeout: true});

  expect(poll).not.toHaveBeenCalled();
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task');
});
