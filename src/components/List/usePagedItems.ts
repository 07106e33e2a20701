import { useMemo, useState } from 'react';

const PAGE_SIZE = 200;

/**
 * Returns as many of `items` as the user has scrolled toward since `viewKey` last changed.
 * A virtualized list mounts few rows,
 * but still lays out or compares all of its data on every change.
 */
export function usePagedItems<Item>(items: readonly Item[], viewKey = '') {
  const [extent, setExtent] = useState({ viewKey, itemCount: PAGE_SIZE });
  const itemCount = extent.viewKey === viewKey ? extent.itemCount : PAGE_SIZE;
  return {
    data: useMemo(() => items.slice(0, itemCount), [itemCount, items]),
    onEndReached: () => {
      if (itemCount < items.length)
        setExtent({ viewKey, itemCount: itemCount + PAGE_SIZE });
    },
    onEndReachedThreshold: 5,
  };
}
