import type { Bitmap } from './bitmap';
import type { LineShape } from './findLineShapes';

const MAX_OUTLINE_LEVEL = 50;
const MIN_FILL_LEVEL = 215;
/** The share of a line's box that the fill and the outline each cover at least. */
const MIN_COVERAGE = 0.12;

/**
 * Keeps only the fill of a caption that is white with a black outline. Both differ from the picture
 * behind them, so together they would be blots. Changes `ink` in place.
 */
export function removeOutline(
  line: LineShape,
  image: Bitmap,
  ink: Bitmap,
): void {
  const visitPixels = (visit: (index: number, level: number) => void) => {
    for (let y = line.top; y < line.bottom; y++)
      for (
        let index = y * image.width + line.left;
        index < y * image.width + line.right;
        index++
      )
        visit(index, image.pixels[index] ?? 0);
  };

  let [pixelCount, fillCount, outlineCount] = [0, 0, 0];
  visitPixels((index, level) => {
    pixelCount++;
    if ((ink.pixels[index] ?? 0) < line.contrast / 3) return;
    if (level >= MIN_FILL_LEVEL) fillCount++;
    if (level <= MAX_OUTLINE_LEVEL) outlineCount++;
  });
  if (Math.min(fillCount, outlineCount) < MIN_COVERAGE * pixelCount) return;

  visitPixels((index, level) => {
    ink.pixels[index] = level >= MIN_FILL_LEVEL ? line.contrast : 0;
  });
}
