import { weakMapMemoize } from '@reduxjs/toolkit';
import { foldText } from '@snapsprig/contract';
import { toTimestamp } from './dates';
import { getOrigins, type ItemOrigin } from './screenshot';

const MIN_TEXT_SIMILARITY = 0.6;
const SAME_DUE_BONUS = 0.01;

const splitWords = weakMapMemoize(
  ({ text }: ItemOrigin) =>
    new Set(foldText(text).match(/[^\s.,:;!?()"-]+/g) ?? [text]),
);

/** Returns the Dice coefficient of the two sets of words, from 0 to 1. */
function getTextSimilarity(first: ItemOrigin, second: ItemOrigin): number {
  const firstWords = splitWords(first);
  const secondWords = splitWords(second);
  const sharedCount = [...firstWords].filter(word =>
    secondWords.has(word),
  ).length;
  return (2 * sharedCount) / (firstWords.size + secondWords.size);
}

function hasSameDate(first: ItemOrigin, second: ItemOrigin): boolean {
  return first.date === null || second.date === null
    ? first.date === second.date
    : toTimestamp(first.date) === toTimestamp(second.date);
}

/** Scores two origins as the same item. Zero means different items. */
type OriginScorer = (first: ItemOrigin, second: ItemOrigin) => number;

/** The text identifies a task, and the due date breaks a tie. */
export const scoreTaskOrigins: OriginScorer = (first, second) => {
  const similarity = getTextSimilarity(first, second);
  if (similarity < MIN_TEXT_SIMILARITY) return 0;
  return similarity + (hasSameDate(first, second) ? SAME_DUE_BONUS : 0);
};

/** A model words a title differently from one reply to the next, so the start identifies an event. */
export const scoreEventOrigins: OriginScorer = (first, second) =>
  hasSameDate(first, second) ? 1 + getTextSimilarity(first, second) : 0;

interface MergeRules<Item> {
  isKept: (item: Item) => boolean;
  scoreOrigins: OriginScorer;
  deletedOrigins?: readonly ItemOrigin[];
}

/**
 * Returns the kept items of `previous`, then those of `detected` that match no kept or deleted one.
 * Items are paired one to one, best match first. An item that replaces another takes over its id,
 * which an open sheet or an Undo can still refer to.
 */
export function mergeItems<
  Item extends { id: string; origin: ItemOrigin | null },
>(
  previous: readonly Item[],
  detected: readonly Item[],
  { isKept, scoreOrigins, deletedOrigins = [] }: MergeRules<Item>,
): Item[] {
  const unmatchedOrigins = new Set([
    ...getOrigins(previous),
    ...deletedOrigins,
  ]);
  const pairs = detected
    .flatMap(item =>
      [...unmatchedOrigins].map(origin => ({
        item,
        origin,
        score: item.origin ? scoreOrigins(item.origin, origin) : 0,
      })),
    )
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score);

  const matches = new Map<Item, ItemOrigin>();
  for (const { item, origin } of pairs) {
    if (!matches.has(item) && unmatchedOrigins.delete(origin))
      matches.set(item, origin);
  }

  const offered = detected.flatMap(item => {
    if (!matches.has(item)) return item;
    const replaced = previous.find(
      ({ origin }) => origin === matches.get(item),
    );
    return replaced && !isKept(replaced) ? { ...item, id: replaced.id } : [];
  });
  return [...previous.filter(isKept), ...offered];
}
