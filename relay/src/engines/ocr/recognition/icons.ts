import { maxBy, partition, uniq } from 'es-toolkit';
import {
  getAspectRatio,
  getGapX,
  getHeight,
  getWidth,
  uniteBoxes,
} from '../geometry';
import type { Component } from './bitmap';

/** Tests for a roughly square shape that is not several glyphs side by side. */
export function isSquare(marks: Component[]): boolean {
  const box = uniteBoxes(marks);
  return (
    Math.abs(getAspectRatio(box) - 1.2) < 0.35 &&
    marks.some(mark => getWidth(mark) > 0.7 * getWidth(box))
  );
}

const getMaxHeight = (marks: Component[]) => Math.max(...marks.map(getHeight));

/** Finds the icons, emoji, pictures and bars in a chain of `marks`: shapes that no glyph resembles. */
export function findIcons(marks: Component[]): Component[][] {
  const ends = [marks[0], maxBy(marks, ({ right }) => right)];
  return uniq([...ends, maxBy(marks, getHeight)]).flatMap(seed => {
    if (!seed) return [];
    const [icon, glyphs] = partition(marks, mark => getGapX(mark, seed) < 0);
    const box = uniteBoxes(icon);
    if (glyphs.length < 2) return [];
    const glyphHeight = getMaxHeight(glyphs);
    const height = getHeight(box) / glyphHeight;
    const gap = getGapX(box, uniteBoxes(glyphs)) / glyphHeight;
    const after = glyphs.filter(({ left }) => left >= seed.right);
    const isBesideTwoLines =
      getHeight(uniteBoxes(after)) > 1.7 * getMaxHeight(after);
    const isIcon =
      height > (isBesideTwoLines ? 1 : 2) ||
      (height > 1.2 && gap > (isSquare(icon) ? 0.3 : 0.55)) ||
      (isSquare(icon) && gap > 0.65);
    return isIcon ? [icon] : [];
  });
}

/** Tests for an empty ring or square: only a thin stroke at either side of its middle rows. */
export function isEmptyCheckbox(marks: Component[]): boolean {
  const box = uniteBoxes(marks);
  const side = getHeight(box);
  const edge = 0.25 * side;
  const middleRuns = marks
    .flatMap(({ runs }) => runs)
    .filter(run => run.bottom > box.top + edge && run.top < box.bottom - edge);
  return (
    side >= 18 &&
    Math.abs(getAspectRatio(box) - 1) < 0.09 &&
    middleRuns.length >= side - 3 &&
    middleRuns.every(
      run => run.right <= box.left + edge || run.left >= box.right - edge,
    )
  );
}
