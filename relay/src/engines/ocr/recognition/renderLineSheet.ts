import { type Box, getCenterY, getHeight } from '../geometry';
import type { Bitmap } from './bitmap';
import type { LineShape } from './measureLine';

/** With less space between rows, Tesseract joins a fragment of a picture to the next line. */
const ROW_HEIGHT = 66;
const TEXT_SIZE = 24;
const MARGIN = 8;
/** Includes the accents and antialiasing just outside a line's box. */
const PADDING = 4;
/** Above 255, so that faint JPEG noise is clamped to white. */
const WHITE_LEVEL = 280;
/** Screen fonts are set tighter than print, and Tesseract loses their spaces unless gaps are widened. */
const GAP_STRETCH = 1.6;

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

/** Lists the image's x coordinate for each column of a row on the sheet. */
function listColumns(ink: Bitmap, line: LineShape): number[] {
  const hasInk = (x: number) => {
    for (let y = line.top; y < line.bottom; y++)
      if ((ink.pixels[y * ink.width + x] ?? 0) > line.contrast / 4) return true;
    return false;
  };
  const step = 1 / getScale(line);
  const columns: number[] = [];
  for (let x = line.left - PADDING * step; x < line.right + PADDING * step;) {
    columns.push(x);
    x +=
      hasInk(Math.floor(x)) || hasInk(Math.ceil(x)) ? step : step / GAP_STRETCH;
  }
  return columns;
}

/**
 * Draws `lines` black on white at one size, one to a row. Tesseract reads such a sheet as a single
 * block, so it spends no time on page analysis, pictures or icons.
 */
export function renderLineSheet(ink: Bitmap, lines: readonly LineShape[]) {
  const rows = lines.map(line => ({ line, columns: listColumns(ink, line) }));
  const width =
    Math.max(...rows.map(({ columns }) => columns.length)) + 2 * MARGIN;
  const height = rows.length * ROW_HEIGHT;
  const pixels = new Uint8ClampedArray(width * height).fill(255);

  rows.forEach(({ line, columns }, rowIndex) => {
    const scale = getScale(line);
    const rowBottom = getHeight(line) * scale + PADDING / 2;
    const origin = (rowIndex * ROW_HEIGHT + MARGIN) * width + MARGIN;
    columns.forEach((inkX, x) => {
      if (
        line.separators.some(dot => inkX > dot.left - 2 && inkX < dot.right + 1)
      )
        return;
      for (let y = -PADDING; y < rowBottom; y++) {
        const value = sampleBilinear(ink, inkX, line.top + y / scale);
        pixels[origin + y * width + x] =
          WHITE_LEVEL * (1 - value / line.contrast);
      }
    });
  });

  return {
    /** The sheet as a PGM file. */
    image: Buffer.concat([
      Buffer.from(`P5\n${width} ${height}\n255\n`),
      new Uint8Array(pixels.buffer),
    ]),
    /** Converts a box on the sheet to its line and its left edge in the screenshot. */
    locateBox(box: Box) {
      const row = rows[Math.floor(getCenterY(box) / ROW_HEIGHT)];
      return { line: row?.line, left: row?.columns[box.left - MARGIN] ?? 0 };
    },
  };
}
