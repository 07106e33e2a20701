import { memo, type ReactElement, type ReactNode, useRef } from 'react';
import { FlatList } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Collapse } from '../Collapse/Collapse';
import { type LeavingItem, useLeavingItems } from './useLeavingItems';
import { useListProps } from './useListProps';
import { usePagedItems } from './usePagedItems';

/** The height of the mounted rows, as a multiple of the list's own. */
const WINDOW_SIZE = 3;

/** An entry that is inserted above the visible ones does not move them, unless the list is at its top. */
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: 1 };

interface AnimatedRowProps {
  entry: LeavingItem<object>;
  renderContent: () => ReactNode;
}

const AnimatedRow = memo(
  function AnimatedRow({ entry, renderContent }: AnimatedRowProps) {
    return <Collapse isCollapsed={entry.isLeaving}>{renderContent()}</Collapse>;
  },
  (previous, next) => shallowEqual(previous.entry, next.entry),
);

interface AnimatedListProps<Entry> {
  entries: readonly Entry[];
  /** When this value changes, the entries are replaced without animation. */
  viewKey: string;
  /** The number of entries that fill the first screen. */
  initialEntryCount: number;
  /** Must depend on nothing but `entry`: a row renders again only when its fields change. */
  renderEntry: (entry: Entry) => ReactNode;
  header: ReactNode;
  footer?: ReactElement | null;
}

/**
 * A virtualized list whose removed entries collapse. Its rows are not recycled, so they follow a
 * collapsing neighbor on every frame and stay in reading order for keyboards and screen readers.
 */
export function AnimatedList<Entry extends { key: string }>({
  entries,
  viewKey,
  initialEntryCount,
  renderEntry,
  header,
  footer,
}: AnimatedListProps<Entry>) {
  const listRef = useRef<FlatList<LeavingItem<Entry>>>(null);
  const listProps = useListProps(listRef, header);
  const { data, ...pagingProps } = usePagedItems(entries);
  const shownEntries = useLeavingItems(data, viewKey);
  return (
    <FlatList
      ref={listRef}
      data={shownEntries}
      renderItem={({ item }) => (
        <AnimatedRow entry={item} renderContent={() => renderEntry(item)} />
      )}
      initialNumToRender={initialEntryCount}
      maxToRenderPerBatch={initialEntryCount}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      windowSize={WINDOW_SIZE}
      ListFooterComponent={footer}
      {...listProps}
      {...pagingProps}
    />
  );
}
