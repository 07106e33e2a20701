import type { PlatformOSType } from 'react-native';
import type BackgroundFetch from 'react-native-background-fetch';

const MIN_INTERVAL_MINUTES = 15;

/**
 * An iOS run and an Android headless run end after about 30 seconds. Android pauses timers while
 * the activity is in the background, where the library's 60 second timeout ends the run.
 */
const TASK_TIMEOUT_MS = 25_000;

export interface BackgroundTask {
  /**
   * Asks the OS for periodic runs. Call it when the UI mounts: in an Android headless launch,
   * scheduling again would end the run that started the process.
   */
  schedule(): void;
}

/** Call it while the entry file is evaluated, so that a launch without UI finds the task. */
export function registerBackgroundTask(
  backgroundFetch: Pick<
    typeof BackgroundFetch,
    'configure' | 'finish' | 'registerHeadlessTask' | 'NETWORK_TYPE_ANY'
  >,
  os: PlatformOSType,
  runTask: (signal: AbortSignal) => Promise<void>,
): BackgroundTask {
  const controllerByTaskId = new Map<string, AbortController>();

  function finishRun(taskId: string) {
    controllerByTaskId.delete(taskId);
    backgroundFetch.finish(taskId);
  }

  function abortRun(taskId: string) {
    controllerByTaskId.get(taskId)?.abort();
    finishRun(taskId);
  }

  async function startRun(taskId: string) {
    const controller = new AbortController();
    controllerByTaskId.set(taskId, controller);
    const timer = setTimeout(() => controller.abort(), TASK_TIMEOUT_MS);
    try {
      await runTask(controller.signal);
    } finally {
      clearTimeout(timer);
      // Every run has the same `taskId`, so a run that the OS timed out must not finish a later one.
      if (controllerByTaskId.get(taskId) === controller) finishRun(taskId);
    }
  }

  backgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) => {
    if (timeout) abortRun(taskId);
    else await startRun(taskId);
  });

  function schedule() {
    backgroundFetch
      .configure(
        {
          minimumFetchInterval: MIN_INTERVAL_MINUTES,
          requiredNetworkType: backgroundFetch.NETWORK_TYPE_ANY,
          stopOnTerminate: false,
          startOnBoot: true,
          enableHeadless: true,
        },
        taskId => void startRun(taskId),
        abortRun,
      )
      .catch(() => {
        // iOS rejects when Background App Refresh is off. Foreground sync is unaffected.
      });
  }

  // A background launch on iOS mounts no UI, and the library holds its run until it is configured.
  if (os === 'ios') schedule();

  return { schedule };
}
