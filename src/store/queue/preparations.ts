import { selectScreenshot } from '../library/librarySelectors';
import type { AppThunk, AppAsyncThunk } from '../types';
import {
  type PreparationResult,
  prepareUploads,
  releaseTiles,
} from './prepareUploads';
import { selectIdsToPrepare } from './queueSelectors';

/** Returns the uploads of a job, and starts preparing them unless that has begun. */
export const getPreparation =
  (screenshotId: string): AppAsyncThunk<PreparationResult> =>
  async (dispatch, getState, { preparations }) => {
    const existing = preparations.get(screenshotId);
    if (existing) return existing.result;

    const screenshot = selectScreenshot(getState(), screenshotId);
    if (!screenshot) return { kind: 'inaccessible' };
    const controller = new AbortController();
    const result = dispatch(prepareUploads(screenshot, controller.signal));
    preparations.set(screenshotId, { controller, result });
    return result;
  };

/** Prepares the uploads of the jobs that run or are next, and releases all others. */
export const updatePreparations =
  (): AppThunk =>
  (dispatch, getState, { preparations }) => {
    const neededIds = selectIdsToPrepare(getState());
    for (const [id, { controller, result }] of preparations) {
      if (neededIds.includes(id)) continue;
      preparations.delete(id);
      controller.abort();
      void result.then(
        preparation =>
          preparation.kind === 'ok' && releaseTiles(preparation.tiles),
      );
    }
    for (const id of neededIds) void dispatch(getPreparation(id));
  };
