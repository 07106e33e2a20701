import type { ComponentProps, ReactNode } from 'react';
import { Collapse } from '../Collapse/Collapse';
import { List } from './List';
import { useLeavingItems } from './useLeavingItems';

interface ListEntry {
  key: string;
  /** Rows are recycled among entries of the same kind. */
  kind: string;
}

interface AnimatedListProps<Entry> extends Pick<
  ComponentProps<typeof List>,
  'header' | 'ListFooterComponent'
> {
  entries: readonly Entry[];
  /** When this value changes, the entries are replaced without animation. */
  viewKey: string;
  renderEntry: (entry: Entry) => ReactNode;
}

const getKey = ({ key }: ListEntry) => key;
const getKind = ({ kind }: ListEntry) => kind;

/** A `List` whose removed entries collapse instead of vanishing. */
export function AnimatedList<Entry extends ListEntry>({
  entries,
  viewKey,
  renderEntry,
  ...listProps
}: AnimatedListProps<Entry>) {
  return (
    <List
      data={useLeavingItems(entries, viewKey)}
      keyExtractor={getKey}
      getItemType={getKind}
      renderItem={({ item }) => (
        <Collapse isCollapsed={item.isLeaving}>{renderEntry(item)}</Collapse>
      )}
      {...listProps}
    />
  );
}
