import { requeueInterruptedJob } from '../../domain/screenshot';
import { selectScreenshot } from '../library/librarySelectors';
import { updateScreenshots } from '../library/saveScreenshots';
import type { AppThunk, AppAsyncThunk } from '../types';
import { selectNextJobId, selectTier } from './queueSelectors';
import {
  jobStarted,
  jobStopped,
  queueResumed,
  queueSuspended,
} from './queueSlice';
import { runJob } from './runJob';

/** Aborts the running jobs among `screenshotIds` and frees their slots. A late reply is ignored. */
export const stopJobs =
  (screenshotIds: readonly string[]): AppThunk =>
  (dispatch, _getState, { jobs }) => {
    for (const id of screenshotIds) {
      jobs.get(id)?.controller.abort();
      if (jobs.delete(id)) dispatch(jobStopped(id));
    }
  };

/** Starts one job. A listener dispatches this whenever `selectNextJobId` names a new one. */
export const startNextJob =
  (): AppThunk =>
  (dispatch, getState, { jobs }) => {
    const screenshotId = selectNextJobId(getState());
    const screenshot =
      screenshotId && selectScreenshot(getState(), screenshotId);
    if (!screenshot) return;

    const tier = selectTier(getState());
    const controller = new AbortController();
    // The job starts after it is registered, because its own actions run the listener again.
    const result = Promise.resolve().then(async () => {
      if (!controller.signal.aborted)
        await dispatch(runJob(screenshot, tier, controller.signal));
      if (!controller.signal.aborted) dispatch(stopJobs([screenshotId]));
    });
    jobs.set(screenshotId, { controller, result });
    dispatch(jobStarted({ screenshotId, tier }));
  };

const suspendQueue =
  (): AppThunk =>
  (dispatch, _getState, { jobs }) => {
    const runningIds = [...jobs.keys()];
    dispatch(queueSuspended());
    dispatch(stopJobs(runningIds));
    dispatch(updateScreenshots(runningIds, requeueInterruptedJob));
  };

/**
 * Runs the queue until no job can start. If `signal` aborts first while the app is in the
 * background, the running jobs are queued again and none starts until the queue is resumed.
 */
export const processQueue =
  (signal: AbortSignal): AppAsyncThunk =>
  async (dispatch, getState, { jobs }) => {
    const abortEvent = new Promise(resolve =>
      signal.addEventListener('abort', resolve),
    );
    dispatch(queueResumed());
    while (jobs.size > 0 && !signal.aborted) {
      await Promise.race([
        abortEvent,
        ...[...jobs.values()].map(({ result }) => result),
      ]);
    }
    if (signal.aborted && !getState().device.isForeground)
      dispatch(suspendQueue());
  };
