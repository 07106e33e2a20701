import {
  type Box,
  getAspectRatio,
  getCenterY,
  getGapX,
  getHeight,
  getWidth,
  uniteBoxes,
} from '../geometry';
import type { Bitmap, Component } from './bitmap';

export interface LineShape extends Box {
  /** The height of a capital letter. */
  size: number;
  /** Larger for bold text. */
  strokeWidth: number;
  /** The difference from the background, from 0 to 255. */
  contrast: number;
  /** Larger, bolder and darker text scores higher. */
  prominence: number;
  isStruckThrough: boolean;
  /** Middle dots, which Tesseract would read as the hyphen of a range. */
  separators: Box[];
  /** The empty checkbox, or other graphic, of the list item that the line starts. */
  marker?: 'checkbox' | 'icon';
}

const MAX_STRIKE_THICKNESS = 5;

const getQuantile = (values: number[], share: number) =>
  Uint32Array.from(values).sort()[Math.ceil(share * (values.length - 1))] ?? 0;

function measureStrokes(runs: Box[], { pixels, width }: Bitmap) {
  const peaks: number[] = [];
  const sums: number[] = [];
  for (const { left, top, right } of runs) {
    let [peak, sum] = [0, 0];
    for (let x = left; x < right; x++) {
      const value = pixels[top * width + x] ?? 0;
      peak = Math.max(peak, value);
      sum += value;
    }
    peaks.push(peak);
    sums.push(sum);
  }
  const contrast = getQuantile(peaks, 0.8);
  return { contrast, strokeWidth: getQuantile(sums, 0.4) / contrast };
}

export function measureLine(marks: Component[], ink: Bitmap): LineShape {
  const box = uniteBoxes(marks);
  const height = getHeight(box);
  const runs = marks.flatMap(mark => mark.runs);
  const glyphs = marks.filter(mark => getHeight(mark) > 0.4 * height);
  const bottoms = glyphs.map(({ bottom }) => bottom);
  const size = Math.max(getQuantile(bottoms, 0.3) - box.top, 0.65 * height);
  const isAtMidHeight = (part: Box) =>
    Math.abs(getCenterY(part) - box.top - 0.57 * size) < 0.2 * size;

  const strokes = measureStrokes(runs, ink);
  const longRuns = runs.filter(
    run => getWidth(run) > Math.max(2.5 * size, 0.4 * getWidth(box)),
  );

  return {
    ...box,
    ...strokes,
    size,
    prominence: size + 2 * strokes.strokeWidth + strokes.contrast / 64,
    isStruckThrough:
      longRuns.length <= MAX_STRIKE_THICKNESS && longRuns.some(isAtMidHeight),
    separators: marks.filter(
      mark =>
        getHeight(mark) < 0.45 * size &&
        getAspectRatio(mark) < 1.55 &&
        isAtMidHeight(mark) &&
        marks.every(
          other => other === mark || getGapX(other, mark) > 0.2 * size,
        ),
    ),
  };
}
