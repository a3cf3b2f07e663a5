import {noop} from 'lodash-es';
import {AppState, Platform} from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import type {BackgroundTasks, CrashReporter} from '../types';

/** Automatic rules fall due at most once a day. */
const FETCH_INTERVAL_MINUTES = 60;

function runOnceActive(action: () => void): void {
  if (AppState.currentState === 'active') {
    action();
    return;
  }
  const subscription = AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      subscription.remove();
      action();
    }
  });
}

export function createBackgroundTasks(
  crashReporter: CrashReporter,
): BackgroundTasks {
  return {
    register(task) {
      async function runTask(taskId: string): Promise<void> {
        try {
          await task();
        } catch (error) {
          crashReporter.captureError(error);
        } finally {
          BackgroundFetch.finish(taskId);
        }
      }

      function scheduleFetch(): void {
        BackgroundFetch.configure(
          {
            minimumFetchInterval: FETCH_INTERVAL_MINUTES,
            enableHeadless: true,
            startOnBoot: true,
            stopOnTerminate: false,
          },
          runTask,
          taskId => BackgroundFetch.finish(taskId),
          // iOS rejects when Background App Refresh is off; the task also runs on open.
        ).catch(noop);
      }

      if (Platform.OS === 'ios') {
        scheduleFetch();
        return;
      }
      BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
        timeout ? BackgroundFetch.finish(taskId) : runTask(taskId),
      );
      // A headless start loads the entry file too, and must not reschedule the job that it serves.
      runOnceActive(scheduleFetch);
    },
  };
}
