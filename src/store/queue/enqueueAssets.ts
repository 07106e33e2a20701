import { nanoid } from '@reduxjs/toolkit';
import { OperationError } from '../../domain/OperationError';
import {
  type PhotoAsset,
  removeDuplicateAssets,
} from '../../domain/photoAsset';
import {
  createScreenshot,
  isInQueue,
  NEW_JOB_FIELDS,
} from '../../domain/screenshot';
import { selectEntitlementStatus } from '../entitlement/entitlementSelectors';
import { selectScreenshotsByAssetId } from '../library/librarySelectors';
import { saveScreenshots } from '../library/saveScreenshots';
import type { AppThunk } from '../types';
import { selectAvailableQuota, selectQueuedCount } from './queueSelectors';
import { batchStarted } from './queueSlice';

/**
 * Queues all of `assets` and reserves their quota, or queues none. An asset that has a record is
 * retried or re-processed, and one that is already queued is skipped.
 */
export const enqueueAssets =
  (assets: readonly PhotoAsset[]): AppThunk<'queued' | 'over-quota'> =>
  (dispatch, getState) => {
    const state = getState();
    if (selectEntitlementStatus(state) !== 'ready')
      throw new OperationError('keychain');

    const newJobs = removeDuplicateAssets(assets).flatMap(asset => {
      const existing = selectScreenshotsByAssetId(state).get(asset.assetId);
      if (!existing) return createScreenshot(nanoid(), asset);
      return isInQueue(existing) ? [] : { ...existing, ...NEW_JOB_FIELDS };
    });
    if (newJobs.length > selectAvailableQuota(state)) return 'over-quota';

    if (selectQueuedCount(state) === 0) dispatch(batchStarted());
    dispatch(saveScreenshots(newJobs));
    return 'queued';
  };
