import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { Category } from '@snapsprig/contract';
import Images from 'lucide-react-native/icons/images';
import { useCallback } from 'react';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { TabHeader } from '../../components/Header/TabHeader';
import { List } from '../../components/List/List';
import { usePagedItems } from '../../components/List/usePagedItems';
import { QueueBanner } from '../../components/QueueBanner/QueueBanner';
import { QuotaBadge } from '../../components/QuotaBadge/QuotaBadge';
import { Screen } from '../../components/Screen/Screen';
import { ScreenshotRow } from '../../components/ScreenshotRow/ScreenshotRow';
import { SearchButton } from '../../components/SearchField/SearchField';
import type { Screenshot } from '../../domain/screenshot';
import { formatDate } from '../../format/formatDates';
import { useAddScreenshotsAction } from '../../hooks/useAddScreenshotsAction';
import { useAppSelector, useNow } from '../../hooks/useAppSelector';
import type { TabParamList } from '../../navigation/routes';
import { selectScreenshotsInCategory } from '../../store/library/librarySelectors';
import { selectScreenshots } from '../../store/library/librarySlice';
import { CATEGORY_APPEARANCE } from '../../theme/categoryAppearance';
import { CategoryFilter } from './components/CategoryFilter';
import { LibraryNotices } from './components/LibraryNotices';
import { ReviewPrompt } from './components/ReviewPrompt';

const getKey = ({ id }: Screenshot) => id;
const renderRow = ({ item }: { item: Screenshot }) => (
  <ScreenshotRow screenshot={item} />
);

export function LibraryScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabParamList, 'Library'>) {
  const now = useNow();
  const addAction = useAddScreenshotsAction();
  const isEmpty = useAppSelector(
    state => selectScreenshots(state).length === 0,
  );
  const category = isEmpty ? null : (route.params?.category ?? null);
  const setCategory = useCallback(
    (nextCategory: Category | null) =>
      navigation.setParams({ category: nextCategory }),
    [navigation],
  );

  const screenshots = useAppSelector(state =>
    selectScreenshotsInCategory(state, category),
  );
  const viewKey = category ?? 'all';
  const pagedScreenshots = usePagedItems(screenshots, viewKey);

  const header = (
    <>
      <TabHeader
        title="Library"
        caption={formatDate(now, 'longDate')}
        accessory={<QuotaBadge />}
      />
      <LibraryNotices />
      {!isEmpty && (
        <>
          <ReviewPrompt />
          <SearchButton />
          <CategoryFilter category={category} onChange={setCategory} />
          <QueueBanner />
        </>
      )}
    </>
  );
  const emptyState =
    category === null ? (
      <EmptyState
        icon={Images}
        title="No screenshots yet"
        message="Pick a few, and Snapsprig will find the events and tasks in them."
        action={addAction}
      />
    ) : (
      <EmptyState
        icon={CATEGORY_APPEARANCE[category].icon}
        tone={CATEGORY_APPEARANCE[category].tone}
        title={`Nothing in ${CATEGORY_APPEARANCE[category].label}`}
        message="Screenshots are sorted into categories as they are read."
        action={{
          label: 'Show all',
          variant: 'outline',
          onPress: () => setCategory(null),
        }}
      />
    );

  return (
    <Screen>
      <List
        {...pagedScreenshots}
        viewKey={viewKey}
        keyExtractor={getKey}
        renderItem={renderRow}
        header={header}
        ListEmptyComponent={emptyState}
      />
    </Screen>
  );
}
