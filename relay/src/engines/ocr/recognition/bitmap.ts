import { MAX_IMAGE_EDGE_PIXELS } from '@snapsprig/contract';
import sharp from 'sharp';
import { type Box, getWidth, uniteBoxes } from '../geometry';

/** One byte per pixel, in row-major order. */
export interface Bitmap {
  pixels: Uint8Array;
  width: number;
  height: number;
}

/** A connected set of pixels. Each run is one pixel high. */
export interface Component extends Box {
  runs: Box[];
  area: number;
}

interface Run extends Box {
  /** The union-find link, which is null for the root of a component. */
  parent: Run | null;
}

/** Scales every image to the same long edge, so that thresholds in pixels apply to all of them. */
export async function decodeGrayscale(image: Buffer): Promise<Bitmap> {
  const { data, info } = await sharp(image)
    .resize(MAX_IMAGE_EDGE_PIXELS, MAX_IMAGE_EDGE_PIXELS, { fit: 'inside' })
    .grayscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

function findRoot(run: Run): Run {
  let root = run;
  while (root.parent) root = root.parent;
  if (root !== run) run.parent = root;
  return root;
}

/** Returns the runs of pixels equal to `value` in row `y` of a mask of zeros and ones. */
export function findRuns(mask: Bitmap, y: number, value: 0 | 1): Run[] {
  const row = mask.pixels.subarray(y * mask.width, (y + 1) * mask.width);
  const runs: Run[] = [];
  for (let left = row.indexOf(value); left >= 0;) {
    const end = row.indexOf(1 - value, left);
    const right = end < 0 ? mask.width : end;
    runs.push({ left, top: y, right, bottom: y + 1, parent: null });
    left = row.indexOf(value, right);
  }
  return runs;
}

/** Labels the 8-connected components of the ones in `mask`. */
export function findComponents(mask: Bitmap): Component[] {
  const rows = Array.from({ length: mask.height }, (_, y) =>
    findRuns(mask, y, 1),
  );
  rows.forEach((row, y) => {
    const rowAbove = rows[y - 1] ?? [];
    for (let index = 0, indexAbove = 0; ;) {
      const run = row[index];
      const runAbove = rowAbove[indexAbove];
      if (!run || !runAbove) break;
      if (run.left <= runAbove.right && runAbove.left <= run.right) {
        const [root, rootAbove] = [findRoot(run), findRoot(runAbove)];
        if (root !== rootAbove) root.parent = rootAbove;
      }
      if (run.right < runAbove.right) index++;
      else indexAbove++;
    }
  });

  const runsByRoot = new Map<Run, Run[]>();
  for (const run of rows.flat()) {
    const root = findRoot(run);
    const runs = runsByRoot.get(root);
    if (runs) runs.push(run);
    else runsByRoot.set(root, [run]);
  }
  return Array.from(runsByRoot.values(), runs => ({
    ...uniteBoxes(runs),
    runs,
    area: runs.reduce((sum, run) => sum + getWidth(run), 0),
  }));
}
