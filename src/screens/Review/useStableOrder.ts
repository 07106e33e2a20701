import { useState } from 'react';

interface Ordering<Item> {
  source: readonly Item[];
  isLocked: boolean;
  /** The position of every item seen since the order was locked, so that Undo restores it. */
  ranks: ReadonlyMap<string, number>;
  ordered: Item[];
}

function createOrdering<Item extends { id: string }>(
  source: readonly Item[],
  isLocked: boolean,
  previous?: Ordering<Item>,
): Ordering<Item> {
  const ranks = new Map(isLocked && previous?.isLocked ? previous.ranks : []);
  const slots: (Item | undefined)[] = new Array<undefined>(ranks.size);
  for (const item of source) {
    const rank = ranks.get(item.id) ?? ranks.size;
    ranks.set(item.id, rank);
    slots[rank] = item;
  }
  return {
    source,
    isLocked,
    ranks,
    ordered: slots.filter(item => item !== undefined),
  };
}

/** While `isLocked`, keeps `items` in the order in which they appeared, with new ones at the end. */
export function useStableOrder<Item extends { id: string }>(
  items: readonly Item[],
  isLocked: boolean,
): Item[] {
  const [ordering, setOrdering] = useState(() =>
    createOrdering(items, isLocked),
  );
  if (ordering.source !== items || ordering.isLocked !== isLocked)
    setOrdering(createOrdering(items, isLocked, ordering));
  return ordering.ordered;
}
