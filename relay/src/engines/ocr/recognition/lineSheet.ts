import { type Box, getCenterY, getHeight, getWidth } from '../geometry';
import type { Bitmap } from './bitmap';
import type { LineShape } from './findLineShapes';

/** With less space between rows, Tesseract joins a fragment of a picture to the next line. */
const ROW_HEIGHT = 66;
const TEXT_SIZE = 24;
const MARGIN = 8;
/** Includes the accents and antialiasing just outside a line's box. */
const PADDING = 4;
/** Above 255, so that faint JPEG noise is clamped to white. */
const WHITE_LEVEL = 280;

const getScale = (line: LineShape) => TEXT_SIZE / line.size;

function sampleBilinear({ pixels, width }: Bitmap, x: number, y: number) {
  const [column, row] = [Math.floor(x), Math.floor(y)];
  const [weightX, weightY] = [x - column, y - row];
  const index = row * width + column;
  const upper =
    (pixels[index] ?? 0) * (1 - weightX) + (pixels[index + 1] ?? 0) * weightX;
  const lower =
    (pixels[index + width] ?? 0) * (1 - weightX) +
    (pixels[index + width + 1] ?? 0) * weightX;
  return upper * (1 - weightY) + lower * weightY;
}

/**
 * Draws `lines` black on white at one size, one to a row, and returns a PGM file. Tesseract reads
 * that as a single block, so it spends no time on page analysis, pictures or icons.
 */
export function renderLineSheet(
  ink: Bitmap,
  lines: readonly LineShape[],
): Buffer {
  const width =
    Math.ceil(Math.max(...lines.map(line => getWidth(line) * getScale(line)))) +
    2 * MARGIN;
  const height = lines.length * ROW_HEIGHT;
  const pixels = new Uint8ClampedArray(width * height).fill(255);

  lines.forEach((line, rowIndex) => {
    const scale = getScale(line);
    const origin = (rowIndex * ROW_HEIGHT + MARGIN) * width + MARGIN;
    for (let x = -PADDING; x < getWidth(line) * scale + PADDING; x++) {
      const inkX = line.left + x / scale;
      if (
        line.separators.some(dot => inkX > dot.left - 2 && inkX < dot.right + 1)
      )
        continue;
      for (let y = -PADDING; y < getHeight(line) * scale + PADDING / 2; y++) {
        const value = sampleBilinear(ink, inkX, line.top + y / scale);
        pixels[origin + y * width + x] =
          WHITE_LEVEL * (1 - value / line.contrast);
      }
    }
  });
  return Buffer.concat([
    Buffer.from(`P5\n${width} ${height}\n255\n`),
    new Uint8Array(pixels.buffer),
  ]);
}

/** Converts a box on the sheet of `lines` to its line and its position in the image. */
export function locateSheetBox(box: Box, lines: readonly LineShape[]) {
  const line = lines[Math.floor(getCenterY(box) / ROW_HEIGHT)];
  return {
    line,
    left: line ? line.left + (box.left - MARGIN) / getScale(line) : 0,
  };
}
