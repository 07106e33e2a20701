import type { PhotoAsset } from '../../domain/photoAsset';
import { saveSettings } from '../settings/saveSettings';
import { selectSettings } from '../settings/settingsSlice';
import type { AppThunk } from '../types';

/** Keeps auto-sync from queueing or offering `assets` again. */
export const ignoreAssets =
  (assets: readonly PhotoAsset[]): AppThunk =>
  (dispatch, getState) => {
    const { autoSyncEnabledAt, ignoredAssetIds, skippedAssets } =
      selectSettings(getState());
    const assetIds = new Set(assets.map(({ assetId }) => assetId));
    const remainingSkipped = skippedAssets.filter(
      ({ assetId }) => !assetIds.has(assetId),
    );
    // No scan reaches an asset from before `autoSyncEnabledAt`, so such an asset needs no entry.
    const reachableIds = assets
      .filter(
        ({ capturedAt }) =>
          autoSyncEnabledAt !== null && capturedAt > autoSyncEnabledAt,
      )
      .map(({ assetId }) => assetId);

    if (
      reachableIds.length === 0 &&
      remainingSkipped.length === skippedAssets.length
    )
      return;
    dispatch(
      saveSettings({
        ignoredAssetIds: [...new Set([...ignoredAssetIds, ...reachableIds])],
        skippedAssets: remainingSkipped,
      }),
    );
  };
