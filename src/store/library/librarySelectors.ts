import { holdsLastCopy, type Screenshot } from '../../domain/screenshot';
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
