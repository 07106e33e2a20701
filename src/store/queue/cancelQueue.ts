import { countItems } from '../../domain/review';
import {
  getSettledStatus,
  hasResult,
  isInQueue,
  type Screenshot,
} from '../../domain/screenshot';
import type { Undo } from '../items/undo';
import { deleteScreenshots } from '../library/deleteScreenshots';
import { selectScreenshot } from '../library/librarySelectors';
import { updateScreenshots } from '../library/saveScreenshots';
import type { AppAsyncThunk } from '../types';
import { enqueueAssets } from './enqueueAssets';
import { stopJobs } from './processQueue';
import { selectQueuedScreenshots } from './queueSelectors';

const hasContent = (screenshot: Screenshot) =>
  hasResult(screenshot) ||
  screenshot.categoryEditedByUser ||
  countItems(screenshot) > 0;

/** Empties the queue. A record keeps its earlier result and edits, and is deleted if it has none. */
export const cancelQueue =
  (): AppAsyncThunk<Undo> => async (dispatch, getState) => {
    const queued = selectQueuedScreenshots(getState());
    const keptIds = queued.filter(hasContent).map(({ id }) => id);
    const hasLeftQueue = (id: string) => {
      const screenshot = selectScreenshot(getState(), id);
      return !screenshot || !isInQueue(screenshot);
    };
    try {
      dispatch(
        updateScreenshots(keptIds, screenshot => ({
          status: getSettledStatus(screenshot),
          error: hasResult(screenshot)
            ? null
            : 'You cancelled reading this screenshot.',
        })),
      );
    } finally {
      dispatch(stopJobs(keptIds.filter(hasLeftQueue)));
    }
    await dispatch(
      deleteScreenshots(
        queued
          .filter(screenshot => !hasContent(screenshot))
          .map(({ id }) => id),
      ),
    );
    return enqueueAssets(queued);
  };
