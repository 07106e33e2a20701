import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { StackHeader } from '../../components/Header/StackHeader';
import { LoadingState } from '../../components/LoadingState/LoadingState';
import { PHOTO_ACCESS_DENIED_TEXT } from '../../components/PhotoAccessNotice/PhotoAccessNotice';
import { QuotaBadge } from '../../components/QuotaBadge/QuotaBadge';
import { Screen } from '../../components/Screen/Screen';
import type { PhotoAsset } from '../../domain/photoAsset';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useRunThunk } from '../../hooks/useRunThunk';
import {
  grantsAccess,
  type PermissionStatus,
} from '../../services/Permissions';
import { useGetScreenshotsInfiniteQuery } from '../../store/device/deviceQueries';
import { selectPermissions } from '../../store/device/deviceSlice';
import {
  openSystemSettings,
  requestPermission,
} from '../../store/device/deviceThunks';
import { selectScreenshotsByAssetId } from '../../store/library/librarySelectors';
import { AssetGrid } from './components/AssetGrid';
import { ProcessBar } from './components/ProcessBar';
import { listAssets } from './gridEntries';
import { isSelectable, type Selection, updateSelection } from './selection';

function AccessRequest({ status }: { status: PermissionStatus | undefined }) {
  const runThunk = useRunThunk();
  if (status === undefined)
    return <LoadingState label="Checking access to Photos" />;
  const action =
    status === 'denied'
      ? {
          label: 'Open Settings',
          onPress: () => runThunk(openSystemSettings()),
        }
      : {
          label: 'Allow Photos',
          onPress: () => runThunk(requestPermission('photos')),
        };
  return (
    <EmptyState
      {...PHOTO_ACCESS_DENIED_TEXT}
      icon={Images}
      tone="warning"
      action={action}
    />
  );
}

export function PickerScreen() {
  const status = useAppSelector(selectPermissions).photos;
  const records = useAppSelector(selectScreenshotsByAssetId);
  const [selection, setSelection] = useState<Selection>(new Set());
  const hasAccess = grantsAccess(status);
  const { data } = useGetScreenshotsInfiniteQuery(null, { skip: !hasAccess });
  // After the user has selected an asset, it can leave Photos, or auto-sync can queue it.
  const selectedAssets = listAssets(data?.pages ?? []).filter(
    ({ assetId }) =>
      selection.has(assetId) && isSelectable(records.get(assetId)),
  );
  const selectAssets = (assets: readonly PhotoAsset[], isSelected: boolean) =>
    setSelection(current => updateSelection(current, assets, isSelected));

  return (
    <Screen
      isScrollable={!hasAccess}
      header={
        <StackHeader title="Add screenshots" isModal>
          <QuotaBadge />
        </StackHeader>
      }
      footer={
        hasAccess && (
          <ProcessBar
            assets={selectedAssets}
            onDeselect={assets => selectAssets(assets, false)}
          />
        )
      }
    >
      {hasAccess ? (
        <AssetGrid selection={selection} onSelect={selectAssets} />
      ) : (
        <AccessRequest status={status} />
      )}
    </Screen>
  );
}
