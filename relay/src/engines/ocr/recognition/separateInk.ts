import { type Box, getAspectRatio, getHeight, getWidth } from '../geometry';
import {
  type Bitmap,
  type Component,
  findComponents,
  findRuns,
} from './bitmap';

/** The largest difference between neighboring pixels of a flat or gradient fill, with JPEG noise. */
const MAX_FLAT_STEP = 6;
const MIN_PANEL_HEIGHT = 22;
/** Exceeds the area of a letter on a poster, which is flat too. */
const MIN_LARGE_PANEL_AREA = 9000;

function createFlatMask({ pixels, width, height }: Bitmap): Bitmap {
  const mask = new Uint8Array(pixels.length);
  for (let index = width; index < pixels.length - width; index++) {
    const stepX = (pixels[index + 1] ?? 0) - (pixels[index - 1] ?? 0);
    const stepY = (pixels[index + width] ?? 0) - (pixels[index - width] ?? 0);
    if (Math.abs(stepX) + Math.abs(stepY) <= MAX_FLAT_STEP) mask[index] = 1;
  }
  return { pixels: mask, width, height };
}

/** A small panel is wide, has rows that its text interrupts, and a margin that it does not. */
const isPanel = (region: Component) =>
  region.area >= MIN_LARGE_PANEL_AREA ||
  (getHeight(region) >= MIN_PANEL_HEIGHT &&
    getAspectRatio(region) >= 1.5 &&
    region.runs.length > 1.4 * getHeight(region) &&
    region.runs.some(run => getWidth(run) >= 0.7 * getWidth(region)));

/**
 * Finds the panels (flat regions such as the page, cards, bubbles and buttons) and measures how much
 * every other pixel differs from the panels to its left and right. Text therefore has high `ink`
 * values whatever its color and theme.
 */
export function separateInk(image: Bitmap): { ink: Bitmap; panels: Box[] } {
  const { pixels, width, height } = image;
  const panels = findComponents(createFlatMask(image)).filter(isPanel);

  const panelMask = { ...image, pixels: new Uint8Array(pixels.length) };
  for (const { left, top, right } of panels.flatMap(({ runs }) => runs))
    panelMask.pixels.fill(1, top * width + left, top * width + right);

  const ink = new Uint8Array(pixels.length);
  for (let y = 0; y < height; y++) {
    const row = pixels.subarray(y * width, (y + 1) * width);
    for (const { left, right } of findRuns(panelMask, y, 0)) {
      const before = row[Math.max(left - 1, 0)] ?? 0;
      const after = row[Math.min(right, width - 1)] ?? 0;
      const [low, high] = [Math.min(before, after), Math.max(before, after)];
      for (let x = left; x < right; x++) {
        const value = row[x] ?? 0;
        ink[y * width + x] = Math.max(0, low - value, value - high);
      }
    }
  }
  return { ink: { ...image, pixels: ink }, panels };
}
