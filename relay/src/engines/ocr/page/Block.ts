import { getCenterX, getGapY } from '../geometry';
import type { TextLine } from '../recognition/recognizeText';

/** A paragraph, a list item, or a label with its value. Its style is that of its first line. */
export interface Block extends TextLine {
  label?: string;
  value?: string;
}

/** Tells whether `lower` is aligned under `upper`, within `maxGap` times the text size. */
export function isStackedUnder(lower: Block, upper: Block, maxGap = 1.3) {
  if (lower.panel !== upper.panel || lower.top <= upper.top) return false;
  const size = Math.max(lower.size, upper.size);
  const misalignment = Math.min(
    Math.abs(lower.left - upper.left),
    Math.abs(lower.right - upper.right),
    Math.abs(getCenterX(lower) - getCenterX(upper)),
  );
  return getGapY(lower, upper) < maxGap * size && misalignment < 0.5 * size;
}
