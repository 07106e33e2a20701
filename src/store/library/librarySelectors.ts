import { holdsLastCopy, type Screenshot } from '../../domain/screenshot';
import { createAppSelector } from '../createAppSelector';
import type { RootState } from '../types';
import { selectScreenshots } from './librarySlice';

const createIndexSelector = (key: 'id' | 'assetId') =>
  createAppSelector([selectScreenshots], screenshots => {
    const index = new Map<string, Screenshot>();
    for (const screenshot of screenshots)
      index.set(screenshot[key], screenshot);
    return index;
  });

const selectScreenshotsById = createIndexSelector('id');
export const selectScreenshotsByAssetId = createIndexSelector('assetId');

export const selectScreenshot = (state: RootState, id: string) =>
  selectScreenshotsById(state).get(id);

export const selectFailedScreenshots = createAppSelector(
  [selectScreenshots],
  screenshots => screenshots.filter(({ status }) => status === 'failed'),
);

export const selectLastCopyCount = (state: RootState) =>
  selectScreenshots(state).filter(holdsLastCopy).length;
