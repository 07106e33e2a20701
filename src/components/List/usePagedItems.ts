import { useMemo, useState } from 'react';

const PAGE_SIZE = 200;

/**
 * Returns as many of `items` as the user has scrolled toward. A virtualized list mounts few rows,
 * but still lays out or compares all of its data on every change.
 */
export function usePagedItems<Item>(items: readonly Item[]) {
  const [itemCount, setItemCount] = useState(PAGE_SIZE);
  return {
    data: useMemo(() => items.slice(0, itemCount), [itemCount, items]),
    onEndReached: () =>
      setItemCount(
        Math.max(itemCount, Math.min(items.length, itemCount + PAGE_SIZE)),
      ),
    onEndReachedThreshold: 5,
  };
}
