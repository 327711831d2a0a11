import {AppState} from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';

const INTERVAL_MINUTES = 15;

export function registerBackgroundTask(task: () => Promise<void>): void {
  async function handleEvent({
    taskId,
    timeout,
  }: {
    taskId: string;
    timeout: boolean;
  }): Promise<void> {
    // Android also runs the job while the app is in view.
    if (!timeout && AppState.currentState !== 'active') {
      await task();
    }
    BackgroundFetch.finish(taskId);
  }

  BackgroundFetch.registerHeadlessTask(handleEvent);
  BackgroundFetch.configure(
    {
      minimumFetchInterval: INTERVAL_MINUTES,
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
    },
    taskId => handleEvent({taskId, timeout: false}),
    taskId => handleEvent({taskId, timeout: true}),
    // iOS rejects if the user has turned Background App Refresh off.
  ).catch(() => null);
}
