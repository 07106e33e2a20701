import { useState } from 'react';

type Ranks = ReadonlyMap<string, number>;

const NO_RANKS: Ranks = new Map();

/** Sorts `items` by rank, and ranks those that have none after all others. */
function sortByRank<Item extends { id: string }>(
  items: readonly Item[],
  knownRanks: Ranks,
) {
  const slots: (Item | undefined)[] = new Array<undefined>(knownRanks.size);
  let extendedRanks: Map<string, number> | undefined;
  for (const item of items) {
    const rank = knownRanks.get(item.id);
    if (rank === undefined)
      (extendedRanks ??= new Map(knownRanks)).set(item.id, slots.length);
    slots[rank ?? slots.length] = item;
  }
  return {
    ordered: slots.filter(item => item !== undefined),
    ranks: extendedRanks ?? knownRanks,
  };
}

/**
 * While `isLocked`, keeps `items` in the order in which they appeared: a new one goes to the end,
 * and one that Undo brings back returns to its position.
 */
export function useStableOrder<Item extends { id: string }>(
  items: Item[],
  isLocked: boolean,
): Item[] {
  const createOrdering = (ranks: Ranks) => ({
    items,
    isLocked,
    ...(isLocked
      ? sortByRank(items, ranks)
      : { ordered: items, ranks: NO_RANKS }),
  });
  const [ordering, setOrdering] = useState(() => createOrdering(NO_RANKS));
  if (ordering.items !== items || ordering.isLocked !== isLocked)
    setOrdering(createOrdering(ordering.ranks));
  return ordering.ordered;
}
