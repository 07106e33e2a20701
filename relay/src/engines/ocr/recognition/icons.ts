import {
  getAspectRatio,
  getCenterY,
  getGapX,
  getHeight,
  getWidth,
  uniteBoxes,
} from '../geometry';
import type { Component } from './bitmap';

/** Tests for a roughly square shape that is not several glyphs side by side. */
export function isSquareShape(marks: Component[]): boolean {
  const box = uniteBoxes(marks);
  return (
    Math.abs(getAspectRatio(box) - 1.2) < 0.35 &&
    marks.some(mark => getWidth(mark) > 0.7 * getWidth(box))
  );
}

/** Returns the marks around `endMark` if they are square, and taller or further off than a letter. */
export function findIconMarks(
  marks: Component[],
  endMark?: Component,
): Component[] {
  if (!endMark) return [];
  const iconMarks = marks.filter(mark => getGapX(mark, endMark) < 0);
  const textMarks = marks.filter(mark => !iconMarks.includes(mark));
  if (textMarks.length < 2) return [];
  const icon = uniteBoxes(iconMarks);
  const glyphHeight = Math.max(...textMarks.map(getHeight));
  const relativeHeight = getHeight(icon) / glyphHeight;
  const relativeGap = getGapX(icon, uniteBoxes(textMarks)) / glyphHeight;
  const aspectRatio = getAspectRatio(icon);
  const isIcon =
    (relativeHeight > 1.2 && relativeGap > 0.3 && aspectRatio > 0.85) ||
    (relativeHeight > 1.2 && relativeGap > 0.55) ||
    (relativeGap > 0.65 && aspectRatio > 0.85);
  return isIcon && aspectRatio < 1.5 ? iconMarks : [];
}

/** Tests for an empty ring or square: only a thin stroke at either side of its middle rows. */
export function isEmptyCheckbox(marks: Component[]): boolean {
  const box = uniteBoxes(marks);
  const side = getWidth(box);
  const middleRuns = marks
    .flatMap(({ runs }) => runs)
    .filter(run => Math.abs(getCenterY(run) - getCenterY(box)) < 0.25 * side);
  return (
    side >= 18 &&
    Math.abs(getAspectRatio(box) - 1) < 0.09 &&
    middleRuns.length >= side - 3 &&
    middleRuns.every(
      run =>
        run.right < box.left + 0.27 * side ||
        run.left > box.right - 0.27 * side,
    )
  );
}
