import type { Extraction } from './extraction';
import { foldText } from './foldText';

/** Keeps the first of the items whose keys fold to the same text. */
function removeDuplicates<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): Item[] {
  const seenKeys = new Set<string>();
  return items.filter(item => {
    const key = foldText(getKey(item));
    return !seenKeys.has(key) && seenKeys.add(key);
  });
}

/**
 * Merges the replies for the tiles of one image, given from top to bottom. The first tile with text
 * describes the whole, and an item inside the overlap of two tiles is listed once.
 */
export function mergeExtractions(
  extractions: readonly Extraction[],
): Extraction {
  const leading =
    extractions.find(
      ({ keyPoints, keywords }) => keyPoints.length + keywords.length > 0,
    ) ?? extractions[0];
  if (!leading) throw new RangeError('extractions must not be empty');

  return {
    ...leading,
    category:
      extractions.find(({ category }) => category !== 'other')?.category ??
      'other',
    keyPoints: removeDuplicates(
      extractions.flatMap(({ keyPoints }) => keyPoints),
      String,
    ),
    keywords: removeDuplicates(
      extractions.flatMap(({ keywords }) => keywords),
      String,
    ),
    events: removeDuplicates(
      extractions.flatMap(({ events }) => events),
      ({ start, title }) => `${start} ${title}`,
    ),
    tasks: removeDuplicates(
      extractions.flatMap(({ tasks }) => tasks),
      ({ due, text }) => `${due} ${text}`,
    ),
  };
}
