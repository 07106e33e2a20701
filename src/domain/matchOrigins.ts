import { foldText } from '@snapsprig/contract';
import { toTimestamp } from './dates';
import type { ItemOrigin } from './screenshot';

const MIN_TEXT_SIMILARITY = 0.6;

/** Returns the Dice coefficient of the two sets of words, from 0 to 1. */
function getTextSimilarity(first: ItemOrigin, second: ItemOrigin): number {
  const splitWords = ({ text }: ItemOrigin) =>
    new Set(
      foldText(text)
        .split(/[\s.,:;!?()"-]+/)
        .filter(Boolean),
    );
  const firstWords = splitWords(first);
  const secondWords = splitWords(second);
  const sharedCount = [...firstWords].filter(word =>
    secondWords.has(word),
  ).length;
  return (2 * sharedCount) / Math.max(1, firstWords.size + secondWords.size);
}

/** Scores two origins as the same item. Zero means different items. */
export type OriginScorer = (first: ItemOrigin, second: ItemOrigin) => number;

export const scoreTaskOrigins: OriginScorer = (first, second) => {
  const similarity = getTextSimilarity(first, second);
  return similarity >= MIN_TEXT_SIMILARITY ? similarity : 0;
};

/** A model words a title differently from one reply to the next, so the start identifies an event. */
export const scoreEventOrigins: OriginScorer = (first, second) => {
  const hasSameStart =
    first.date !== null &&
    second.date !== null &&
    toTimestamp(first.date) === toTimestamp(second.date);
  return hasSameStart ? 1 + getTextSimilarity(first, second) : 0;
};

/** Removes from `candidates` the best match of each of `knownOrigins`, pairing them one to one. */
export function excludeKnownItems<Item extends { origin: ItemOrigin | null }>(
  candidates: readonly Item[],
  knownOrigins: readonly ItemOrigin[],
  scoreOrigins: OriginScorer,
): Item[] {
  const pairs = candidates
    .flatMap(item =>
      knownOrigins.map(known => ({
        item,
        known,
        score: item.origin ? scoreOrigins(item.origin, known) : 0,
      })),
    )
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score);

  const matched = new Set<Item | ItemOrigin>();
  for (const { item, known } of pairs) {
    if (!matched.has(item) && !matched.has(known)) matched.add(item).add(known);
  }
  return candidates.filter(item => !matched.has(item));
}
