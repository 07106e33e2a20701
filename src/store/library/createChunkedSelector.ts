import type { Screenshot } from '../../domain/screenshot';
import { createAppSelector } from '../createAppSelector';
import { selectNow } from '../device/deviceSlice';
import { selectScreenshots } from './librarySlice';

const CHUNK_SIZE = 100;

/** Oldest first. */
let previousChunks: Screenshot[][] = [];

/** Counts from the oldest record, so that a new screenshot changes only the newest chunk. */
const selectChunks = createAppSelector([selectScreenshots], screenshots => {
  const chunks: Screenshot[][] = [];
  for (let end = screenshots.length; end > 0; end -= CHUNK_SIZE) {
    const chunk = screenshots.slice(Math.max(0, end - CHUNK_SIZE), end);
    const previous = previousChunks[chunks.length];
    const isUnchanged =
      previous?.length === chunk.length &&
      previous.every((record, index) => record === chunk[index]);
    chunks.push(isUnchanged ? previous : chunk);
  }
  previousChunks = chunks;
  return [...chunks].reverse();
});

/**
 * Creates a selector over the whole library that stays fast when one record changes: `derive` runs
 * again only for that record's chunk, and `combine` joins the results, newest chunk first.
 */
export function createChunkedSelector<Part, Result>(
  derive: (screenshots: readonly Screenshot[], now: number) => Part,
  combine: (parts: Part[]) => Result,
) {
  const cache = new WeakMap<Screenshot[], { now: number; part: Part }>();
  return createAppSelector([selectChunks, selectNow], (chunks, now) =>
    combine(
      chunks.map(chunk => {
        const cached = cache.get(chunk);
        if (cached?.now === now) return cached.part;
        const part = derive(chunk, now);
        cache.set(chunk, { now, part });
        return part;
      }),
    ),
  );
}

export function createFilterSelector(
  predicate: (screenshot: Screenshot) => boolean,
) {
  return createChunkedSelector(
    screenshots => screenshots.filter(predicate),
    parts => parts.flat(),
  );
}

/** Joins one array of each part. `concat` copies large arrays many times faster than `flatMap`. */
export function concatParts<Part, Item>(
  parts: readonly Part[],
  getItems: (part: Part) => Item[],
): Item[] {
  return new Array<Item>().concat(...parts.map(getItems));
}
