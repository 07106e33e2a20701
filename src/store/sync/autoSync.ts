import { DAY_MS, toInstant, toTimestamp } from '../../domain/dates';
import { rethrowAs } from '../../domain/OperationError';
import { grantsAccess } from '../../services/Permissions';
import { selectPermissions } from '../device/deviceSlice';
import { requestPermission, requirePermission } from '../device/deviceThunks';
import { listAssetsAfter } from '../device/listAssetsAfter';
import {
  selectEntitlementStatus,
  selectIsPro,
} from '../entitlement/entitlementSelectors';
import { selectScreenshotsByAssetId } from '../library/librarySelectors';
import { noticeRaised } from '../notices/noticesSlice';
import { enqueueAssets } from '../queue/enqueueAssets';
import { selectAvailableQuota } from '../queue/queueSelectors';
import { saveSettings } from '../settings/saveSettings';
import { selectSettings } from '../settings/settingsSlice';
import type { AppAsyncThunk } from '../types';
import { selectSkippedAssets } from './syncSelectors';

/** A screenshot can reach the library well after its capture time, as when a cloud library syncs. */
const SCAN_OVERLAP_MS = DAY_MS;

export const QUOTA_NOTICE = {
  title: 'Auto-sync is paused',
  body: 'You have used all your free extractions.',
};

/** Turning auto-sync on starts from now, so that it never uploads the backlog. */
export const setAutoSync =
  (isEnabled: boolean): AppAsyncThunk =>
  async (dispatch, getState, { clock }) => {
    if (!isEnabled)
      return dispatch(
        saveSettings({ autoSync: false, autoSyncEnabledAt: null }),
      );

    await dispatch(requirePermission('photos'));
    const now = toInstant(clock.now());
    dispatch(
      saveSettings({ autoSync: true, autoSyncEnabledAt: now, lastSyncAt: now }),
    );
    // The only notification is the quota notice, which Pro never gets.
    if (!selectIsPro(getState()))
      await dispatch(requestPermission('notifications'));
  };

const showQuotaNoticeOnce =
  (): AppAsyncThunk =>
  async (dispatch, getState, { notifier }) => {
    if (selectSettings(getState()).hasShownQuotaNotice) return;
    dispatch(saveSettings({ hasShownQuotaNotice: true }));
    if (getState().device.isForeground)
      dispatch(noticeRaised('quota-exhausted'));
    else await notifier.showNotification(QUOTA_NOTICE);
  };

/** Queues the screenshots taken since the last scan, and records those that exceed the quota. */
export const scanForScreenshots =
  (): AppAsyncThunk =>
  (dispatch, getState, { clock, locks, photoLibrary }) =>
    locks.sync.runExclusive(async () => {
      const { autoSync, autoSyncEnabledAt, lastSyncAt } =
        selectSettings(getState());
      const photoAccess = selectPermissions(getState()).photos;
      const canScan =
        grantsAccess(photoAccess) &&
        selectEntitlementStatus(getState()) === 'ready';
      if (!autoSync || autoSyncEnabledAt === null || !canScan) return;

      const scannedAt = toInstant(clock.now());
      const capturedAfter = Math.max(
        toTimestamp(autoSyncEnabledAt),
        toTimestamp(lastSyncAt ?? autoSyncEnabledAt) - SCAN_OVERLAP_MS,
      );
      const assets = await listAssetsAfter(photoLibrary, capturedAfter).catch(
        rethrowAs('photos'),
      );

      const state = getState();
      // The user turned auto-sync off, or deleted all data, during the scan.
      if (state.settings.autoSyncEnabledAt !== autoSyncEnabledAt) return;

      const skippedAssets = selectSkippedAssets(state);
      const excludedIds = new Set([
        ...state.settings.ignoredAssetIds,
        ...skippedAssets.map(({ assetId }) => assetId),
      ]);
      const newAssets = assets.filter(
        ({ assetId }) =>
          !excludedIds.has(assetId) &&
          !selectScreenshotsByAssetId(state).has(assetId),
      );
      const overQuotaAssets = newAssets.splice(selectAvailableQuota(state));

      dispatch(enqueueAssets(newAssets));
      dispatch(
        saveSettings({
          // Limited access hides new screenshots, which a scan under full access must still reach.
          lastSyncAt: photoAccess === 'granted' ? scannedAt : lastSyncAt,
          skippedAssets: [...overQuotaAssets, ...skippedAssets],
        }),
      );
      if (overQuotaAssets.length > 0) await dispatch(showQuotaNoticeOnce());
    });
