import type { Category } from '@snapsprig/contract';
import type { Screenshot } from '../../domain/screenshot';
import { buildSearchText } from '../../domain/search';
import type { AppThunk } from '../types';
import { selectScreenshot } from './librarySelectors';
import { screenshotsSaved } from './librarySlice';

/** Runs `write` on each record, then `commit` on those written, also when a write throws. */
export function writeThenCommit(
  screenshots: readonly Screenshot[],
  write: (screenshot: Screenshot) => void,
  commit: (written: Screenshot[]) => void,
): void {
  const written: Screenshot[] = [];
  try {
    for (const screenshot of screenshots) {
      write(screenshot);
      written.push(screenshot);
    }
  } finally {
    if (written.length > 0) commit(written);
  }
}

/**
 * The only way in which records change. Storage is written first, so that the screen never shows
 * what a process kill would lose.
 */
export const saveScreenshots =
  (screenshots: readonly Screenshot[]): AppThunk =>
  (dispatch, _getState, { repository }) =>
    writeThenCommit(
      screenshots.map(screenshot => ({
        ...screenshot,
        searchText: buildSearchText(screenshot),
      })),
      screenshot => repository.writeScreenshot(screenshot),
      written => dispatch(screenshotsSaved(written)),
    );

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
