import { getCenterX, getGapY } from '../geometry';
import type { TextLine } from '../recognition/recognizeText';

/** A paragraph, a list item, or a label with its value. Its style is that of its first line. */
export interface Block extends TextLine {
  field?: { label: string; value: string };
}

/** Larger, bolder and darker text scores higher. */
export const getProminence = ({ size, strokeWidth, contrast }: Block) =>
  size + 2 * strokeWidth + contrast / 64;

/** Tells whether `lower` is aligned under `upper`, within `maxGap` times the text size. */
export function isStackedUnder(
  lower: Block,
  upper: Block,
  maxGap = 1.3,
): boolean {
  const size = Math.max(lower.size, upper.size);
  const misalignment = Math.min(
    Math.abs(lower.left - upper.left),
    Math.abs(lower.right - upper.right),
    Math.abs(getCenterX(lower) - getCenterX(upper)),
  );
  return (
    lower.panel === upper.panel &&
    lower.top > upper.top &&
    getGapY(lower, upper) < maxGap * size &&
    misalignment < 0.5 * size
  );
}

export const findBlockAbove = (
  block: Block,
  blocks: readonly Block[],
  maxGap?: number,
) => blocks.findLast(other => isStackedUnder(block, other, maxGap));

export const findBlockBelow = (
  block: Block,
  blocks: readonly Block[],
  maxGap?: number,
) => blocks.find(other => isStackedUnder(other, block, maxGap));
