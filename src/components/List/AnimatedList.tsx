import { type ReactElement, type ReactNode, useRef } from 'react';
import { FlatList } from 'react-native';
import { Collapse } from '../Collapse/Collapse';
import { type LeavingItem, useLeavingItems } from './useLeavingItems';
import { useListProps } from './useListProps';

/** The height of the mounted rows, as a multiple of the list's own. */
const WINDOW_SIZE = 3;

interface AnimatedListProps<Entry> {
  entries: readonly Entry[];
  /** When this value changes, the entries are replaced without animation. */
  viewKey: string;
  /** The number of entries that fill the first screen. */
  initialEntryCount: number;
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
  const shownEntries = useLeavingItems(entries, viewKey);
  return (
    <FlatList
      ref={listRef}
      data={shownEntries}
      renderItem={({ item }) => (
        <Collapse isCollapsed={item.isLeaving}>{renderEntry(item)}</Collapse>
      )}
      initialNumToRender={initialEntryCount}
      maxToRenderPerBatch={initialEntryCount}
      windowSize={WINDOW_SIZE}
      ListFooterComponent={footer}
      {...listProps}
    />
  );
}
