import type { Category } from '@snapsprig/contract';
import {
  hasResult,
  holdsLastCopy,
  type Screenshot,
} from '../../domain/screenshot';
import { searchScreenshots } from '../../domain/search';
import { createAppSelector } from '../createAppSelector';
import type { RootState } from '../types';
import { createFilterSelector } from './createChunkedSelector';
import { selectScreenshots } from './librarySlice';

export function selectScreenshot(
  { library }: RootState,
  id: string,
): Screenshot | undefined {
  return library.screenshots[library.indexesById[id] ?? -1];
}

export const selectScreenshotsByAssetId = createAppSelector(
  [selectScreenshots],
  screenshots =>
    new Map(screenshots.map(screenshot => [screenshot.assetId, screenshot])),
);

export const selectFailedScreenshots = createFilterSelector(
  ({ status }) => status === 'failed',
);

export const selectLastCopyCount = (state: RootState) =>
  selectScreenshots(state).filter(holdsLastCopy).length;

/** A record has no category before its first result. A `category` of null selects every record. */
export const selectScreenshotsInCategory = createAppSelector(
  [selectScreenshots, (_state, category: Category | null) => category],
  (screenshots, category) =>
    category === null
      ? screenshots
      : screenshots.filter(
          screenshot =>
            screenshot.category === category && hasResult(screenshot),
        ),
);

export const selectSearchResults = createAppSelector(
  [selectScreenshots, (_state, terms: readonly string[]) => terms],
  searchScreenshots,
);
