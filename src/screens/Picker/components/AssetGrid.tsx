import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Images from 'lucide-react-native/icons/images';
import { useMemo } from 'react';
import { Button } from '../../../components/Button/Button';
import { EmptyState } from '../../../components/EmptyState/EmptyState';
import { Column, Row } from '../../../components/Layout/Layout';
import { List } from '../../../components/List/List';
import { LoadingState } from '../../../components/LoadingState/LoadingState';
import { PhotoAccessNotice } from '../../../components/PhotoAccessNotice/PhotoAccessNotice';
import { Text } from '../../../components/Text/Text';
import type { PhotoAsset } from '../../../domain/photoAsset';
import { formatDate, isSameYear } from '../../../format/formatDates';
import { useAppSelector, useNow } from '../../../hooks/useAppSelector';
import { useGetScreenshotsInfiniteQuery } from '../../../store/device/deviceQueries';
import { selectPermissions } from '../../../store/device/deviceSlice';
import { selectScreenshotsByAssetId } from '../../../store/library/librarySelectors';
import {
  buildGridEntries,
  COLUMN_COUNT,
  type GridEntry,
  groupByMonth,
} from '../gridEntries';
import { CELL_GAP, useStyles } from '../PickerScreen.styles';
import { isSelectable, type Selection } from '../selection';
import { AssetCell } from './AssetCell';

interface AssetGridProps {
  selection: Selection;
  onSelect: (assets: readonly PhotoAsset[], isSelected: boolean) => void;
}

export function AssetGrid({ selection, onSelect }: AssetGridProps) {
  const styles = useStyles();
  const now = useNow();
  const records = useAppSelector(selectScreenshotsByAssetId);
  const isLimited = useAppSelector(selectPermissions).photos === 'limited';
  const query = useGetScreenshotsInfiniteQuery(null);
  const entries = useMemo(
    () => buildGridEntries(query.data?.pages ?? []),
    [query.data],
  );
  const filterSelectable = (assets: readonly PhotoAsset[]) =>
    assets.filter(({ assetId }) => isSelectable(records.get(assetId)));

  /** Loads the pages that `month` continues on, then selects all of it. */
  const selectMonth = async (
    month: number,
    {
      data,
      hasNextPage,
      isError,
    }: Pick<typeof query, 'data' | 'hasNextPage' | 'isError'>,
  ): Promise<void> => {
    const months = groupByMonth(data?.pages ?? []);
    if (hasNextPage && !isError && [...months.keys()].at(-1) === month)
      return selectMonth(month, await query.fetchNextPage());
    onSelect(filterSelectable(months.get(month) ?? []), true);
  };

  const renderMonth = ({ month, assets }: GridEntry) => {
    const selectableAssets = filterSelectable(assets);
    const isAllSelected = selectableAssets.every(({ assetId }) =>
      selection.has(assetId),
    );
    const actionLabel = isAllSelected ? 'Deselect all' : 'Select all';
    const monthName = formatDate(
      month,
      isSameYear(month, now) ? 'month' : 'monthYear',
    );
    return (
      <Row gutters wrap spread gap={0} style={styles.monthHeading}>
        <Text role="heading" variant="cardTitle">
          {monthName}
        </Text>
        {selectableAssets.length > 0 && (
          <Button
            label={actionLabel}
            aria-label={`${actionLabel} in ${monthName}`}
            variant="link"
            onPress={() =>
              isAllSelected
                ? onSelect(assets, false)
                : selectMonth(month, query)
            }
          />
        )}
      </Row>
    );
  };

  const renderCell = (asset: PhotoAsset) => {
    const isSelected = selection.has(asset.assetId);
    return (
      <AssetCell
        asset={asset}
        record={records.get(asset.assetId)}
        isSelected={isSelected}
        onToggle={() => onSelect([asset], !isSelected)}
      />
    );
  };

  const renderRow = ({ assets }: GridEntry) => (
    <Row gutters gap={CELL_GAP} style={styles.row}>
      {Array.from({ length: COLUMN_COUNT }, (_, index) => (
        <Column key={index} fill>
          {assets[index] && renderCell(assets[index])}
        </Column>
      ))}
    </Row>
  );

  const renderFooter = () => {
    if (query.isLoading || query.isFetchingNextPage)
      return <LoadingState label="Loading screenshots" />;
    if (query.isError) {
      return (
        <EmptyState
          icon={CircleAlert}
          tone="error"
          title="Couldn't load your screenshots"
          message="Photos didn't respond."
          action={{ label: 'Try again', onPress: () => query.refetch() }}
        />
      );
    }
    return entries.length > 0 ? null : (
      <EmptyState
        icon={Images}
        title="No screenshots found"
        message="Take a screenshot of a booking, a chat or a poster, then come back."
      />
    );
  };

  return (
    <List
      data={entries}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={({ item }) =>
        item.kind === 'month' ? renderMonth(item) : renderRow(item)
      }
      header={isLimited && <PhotoAccessNotice />}
      ListFooterComponent={renderFooter()}
      onEndReachedThreshold={2}
      onEndReached={() => query.hasNextPage && query.fetchNextPage()}
    />
  );
}
