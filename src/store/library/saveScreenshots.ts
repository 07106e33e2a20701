import type { Category } from '@snapsprig/contract';
import type { Screenshot } from '../../domain/screenshot';
import { buildSearchText } from '../../domain/search';
import type { AppThunk } from '../types';
import { selectScreenshot } from './librarySelectors';
import { screenshotsSaved } from './librarySlice';

/**
 * The only way in which records change. Storage is written first, so that the screen never shows
 * what a process kill would lose.
 */
export const saveScreenshots =
  (screenshots: readonly Screenshot[]): AppThunk =>
  (dispatch, _getState, { repository }) => {
    const written: Screenshot[] = [];
    try {
      for (const screenshot of screenshots) {
        const record = {
          ...screenshot,
          searchText: buildSearchText(screenshot),
        };
        repository.writeScreenshot(record);
        written.push(record);
      }
    } finally {
      if (written.length > 0) dispatch(screenshotsSaved(written));
    }
  };

type ScreenshotUpdate = (screenshot: Screenshot) => Partial<Screenshot>;

/** Applies `update` to the current version of each record. Skips records that were deleted. */
export const updateScreenshots =
  (ids: readonly string[], update: ScreenshotUpdate): AppThunk =>
  (dispatch, getState) => {
    const screenshots = ids.flatMap(
      id => selectScreenshot(getState(), id) ?? [],
    );
    dispatch(
      saveScreenshots(
        screenshots.map(screenshot => ({
          ...screenshot,
          ...update(screenshot),
        })),
      ),
    );
  };

export const updateScreenshot = (id: string, update: ScreenshotUpdate) =>
  updateScreenshots([id], update);

export const setCategory = (id: string, category: Category) =>
  updateScreenshot(id, () => ({ category, categoryEditedByUser: true }));
