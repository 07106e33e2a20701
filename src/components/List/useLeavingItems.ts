import { useEffect, useState } from 'react';
import { COLLAPSE_DURATION_MS } from '../Collapse/Collapse';

export type LeavingItem<Item> = Item & { isLeaving?: boolean };

/** Returns `items` with each of `previous` that it lacks, marked as leaving, at its former index. */
function retainRemovedItems<Item extends { key: string }>(
  previous: readonly LeavingItem<Item>[],
  items: readonly Item[],
): readonly LeavingItem<Item>[] {
  const keys = new Set(items.map(({ key }) => key));
  const merged: LeavingItem<Item>[] = [];
  let nextIndex = 0;
  for (const previousItem of previous) {
    const item = keys.has(previousItem.key)
      ? items[nextIndex++]
      : { ...previousItem, isLeaving: true };
    if (item) merged.push(item);
  }
  return merged.concat(items.slice(nextIndex));
}

/** Keeps removed list items for as long as `Collapse` needs to animate them out. */
export function useLeavingItems<Item extends { key: string }>(
  items: readonly Item[],
  viewKey: string,
): readonly LeavingItem<Item>[] {
  const [state, setState] = useState<{
    viewKey: string;
    source: readonly Item[];
    shown: readonly LeavingItem<Item>[];
  }>({ viewKey, source: items, shown: items });
  if (state.source !== items || state.viewKey !== viewKey) {
    const shown =
      state.viewKey === viewKey
        ? retainRemovedItems(state.shown, items)
        : items;
    setState({ viewKey, source: items, shown });
  }

  useEffect(() => {
    if (!state.shown.some(({ isLeaving }) => isLeaving)) return;
    const timer = setTimeout(
      () => setState(current => ({ ...current, shown: current.source })),
      COLLAPSE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [state]);

  return state.shown;
}
