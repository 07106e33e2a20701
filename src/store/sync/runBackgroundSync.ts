import { refreshFromDevice } from '../launchApp';
import { runUnattended } from '../notices/runUnattended';
import { processQueue } from '../queue/processQueue';
import type { AppAsyncThunk } from '../types';

/** The body of the periodic background task. `signal` aborts before the OS ends the task. */
export const runBackgroundSync =
  (signal: AbortSignal): AppAsyncThunk =>
  async (dispatch, _getState, { locks }) => {
    await dispatch(refreshFromDevice());
    await dispatch(runUnattended(processQueue(signal)));
    await locks.keychain.waitForUnlock();
  };
