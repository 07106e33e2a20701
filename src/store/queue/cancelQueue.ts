import { countItems } from '../../domain/review';
import {
  getSettledStatus,
  hasResult,
  type Screenshot,
} from '../../domain/screenshot';
import { deleteScreenshots } from '../library/deleteScreenshots';
import { updateScreenshot } from '../library/saveScreenshots';
import type { AsyncThunk } from '../types';
import { stopJobs } from './processQueue';
import { selectQueuedScreenshots } from './queueSelectors';

const hasContent = (screenshot: Screenshot) =>
  hasResult(screenshot) || countItems(screenshot) > 0;

/** Empties the queue. A record keeps its earlier result and items, and is deleted if it has none. */
export const cancelQueue = (): AsyncThunk => async (dispatch, getState) => {
  const queued = selectQueuedScreenshots(getState());
  for (const { id } of queued.filter(hasContent)) {
    dispatch(
      updateScreenshot(id, screenshot => ({
        status: getSettledStatus(screenshot),
        error: hasResult(screenshot)
          ? null
          : 'You cancelled reading this screenshot.',
      })),
    );
    dispatch(stopJobs([id]));
  }
  await dispatch(
    deleteScreenshots(
      queued.filter(screenshot => !hasContent(screenshot)).map(({ id }) => id),
    ),
  );
};
