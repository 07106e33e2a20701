import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { Category } from '@snapsprig/contract';
import Images from 'lucide-react-native/icons/images';
import { useCallback, useMemo } from 'react';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { TabHeader } from '../../components/Header/TabHeader';
import { List } from '../../components/List/List';
import { usePagedItems } from '../../components/List/usePagedItems';
import { QueueBanner } from '../../components/QueueBanner/QueueBanner';
import { QuotaBadge } from '../../components/QuotaBadge/QuotaBadge';
import { Screen } from '../../components/Screen/Screen';
import { ScreenshotRow } from '../../components/ScreenshotRow/ScreenshotRow';
import { SearchButton } from '../../components/SearchField/SearchField';
import { hasResult, type Screenshot } from '../../domain/screenshot';
import { formatDate } from '../../format/formatDates';
import { useAddScreenshotsAction } from '../../hooks/useAddScreenshotsAction';
import { useAppSelector, useNow } from '../../hooks/useAppSelector';
import type { TabParamList } from '../../navigation/routes';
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
  const screenshots = useAppSelector(selectScreenshots);
  const isEmpty = screenshots.length === 0;
  const category = isEmpty ? null : (route.params?.category ?? null);
  const setCategory = useCallback(
    (nextCategory: Category | null) =>
      navigation.setParams({ category: nextCategory }),
    [navigation],
  );

  const visibleScreenshots = useMemo(
    () =>
      category === null
        ? screenshots
        : screenshots.filter(
            screenshot =>
              screenshot.category === category && hasResult(screenshot),
          ),
    [category, screenshots],
  );

  const pagedScreenshots = usePagedItems(visibleScreenshots);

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
        viewKey={category ?? 'all'}
        keyExtractor={getKey}
        renderItem={renderRow}
        header={header}
        ListEmptyComponent={emptyState}
      />
    </Screen>
  );
}
