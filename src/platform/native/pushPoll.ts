import {Platform} from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';

/** The shortest interval that Android's job scheduler accepts. */
const POLL_INTERVAL_MINUTES = 15;

/**
 * Runs `poll` periodically on Android, also after the app was closed or the
 * phone restarted. Call it from the entry point. iOS has APNs instead.
 */
export async function registerBackgroundPoll(
  poll: () => Promise<void>,
): Promise<void> {
  if (Platform.OS !== 'android') {
    return;
  }
  const runTask = async (taskId: string) => {
    // The next poll repeats a failed one.
    await Promise.allSettled([poll()]);
    BackgroundFetch.finish(taskId);
  };
  BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
    timeout ? BackgroundFetch.finish(taskId) : runTask(taskId),
  );
  await BackgroundFetch.configure(
    {
      minimumFetchInterval: POLL_INTERVAL_MINUTES,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
      enableHeadless: true,
      stopOnTerminate: false,
      startOnBoot: true,
    },
    runTask,
    taskId => BackgroundFetch.finish(taskId),
  );
}
