import { getGapX, getWidth, isSameRow, uniteBoxes } from '../geometry';
import { TERMS } from '../terms';
import { type Block, isStackedUnder } from './Block';

function isContinuation(line: Block, previous: Block, bodySize: number) {
  const { panel, text, left, right, size } = previous;
  const getRatio = (key: 'size' | 'contrast' | 'strokeWidth') =>
    Math.min(line[key] / previous[key], previous[key] / line[key]);
  const characterWidth = getWidth(line) / line.text.length;
  if (line.marker === 'checkbox' || getRatio('contrast') < 0.8) return false;
  // Without a capital or an ascender, the measured size of a line is only its x-height.
  const minSizeRatio = /[\p{Lu}\dbdfhkl]/u.test(line.text) ? 0.84 : 0.65;
  if (getRatio('size') < minSizeRatio) return false;
  // Monospaced and letter-spaced text has spaces wide enough to split a line.
  if (isSameRow(previous, line))
    return getGapX(previous, line) < 1.6 * characterWidth;
  if (!isStackedUnder(line, previous, 1.6)) return false;
  const isUnfinished = text.endsWith(',') || TERMS.connective.atEnd.test(text);
  if (isUnfinished || /^\p{Ll}/u.test(line.text)) return true;
  if (line.marker || getRatio('strokeWidth') < 0.76) return false;

  const margin = Math.min(left - panel.left, 2.5 * size);
  const firstWordWidth = characterWidth * (`${line.text} `.indexOf(' ') + 1);
  const isWrapped =
    right + firstWordWidth > panel.right - margin &&
    getWidth(previous) > getWidth(panel) / 2 &&
    !/\d ?[ap]m$|\d:\d\d$/i.test(text);
  return isWrapped || line.size > 1.3 * bodySize;
}

/** Joins wrapped lines. `bodySize` is the size of the page's ordinary text. */
export function groupParagraphs(lines: Block[], bodySize: number): Block[] {
  const blocks: (Block & { lastLine: Block })[] = [];
  for (const line of lines) {
    const block = blocks.findLast(({ lastLine }) =>
      isContinuation(line, lastLine, bodySize),
    );
    if (block) {
      block.text += ` ${line.text}`;
      Object.assign(block, uniteBoxes([block, line]), { lastLine: line });
    } else blocks.push({ ...line, lastLine: line });
  }
  return blocks;
}
