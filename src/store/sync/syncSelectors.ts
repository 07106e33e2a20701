import { createAppSelector } from '../createAppSelector';
import { selectScreenshotsByAssetId } from '../library/librarySelectors';
import type { RootState } from '../types';

const selectUnstoredSkippedAssets = createAppSelector(
  [state => state.settings.skippedAssets, selectScreenshotsByAssetId],
  (skippedAssets, records) =>
    skippedAssets.filter(({ assetId }) => !records.has(assetId)),
);

/** Returns the assets that auto-sync skipped for lack of quota and that still have no record. */
export function selectSkippedAssets(state: RootState) {
  const { skippedAssets } = state.settings;
  // The usual empty list needs no index of the library.
  return skippedAssets.length === 0
    ? skippedAssets
    : selectUnstoredSkippedAssets(state);
}
