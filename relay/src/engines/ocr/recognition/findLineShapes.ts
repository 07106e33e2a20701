import { difference, partition } from 'es-toolkit';
import {
  type Box,
  containsBox,
  getGapX,
  getGapY,
  getHeight,
  getWidth,
  isSameRow,
  uniteBoxes,
} from '../geometry';
import { type Bitmap, type Component, findComponents } from './bitmap';
import { findIcons, isEmptyCheckbox, isSquare } from './icons';
import { type LineShape, measureLine } from './measureLine';

/** Above the amplitude of JPEG ringing. */
const MIN_INK = 36;
const MIN_GLYPH_HEIGHT = 7;
const MAX_GLYPH_HEIGHT = 220;
/** Shapes with thicker strokes for their size are parts of a picture. */
const MAX_STROKE_RATIO = 0.38;
const MAX_SUFFIX_MARK_COUNT = 10;
/** Bounds the work on textures and noise. A dense page of text has about 4,000 marks. */
const MAX_MARK_COUNT = 12_000;

/** Tests for a rule, which is wide and solid, or an outline, which is wide and mostly empty. */
function isBorder(mark: Component): boolean {
  const [width, height] = [getWidth(mark), getHeight(mark)];
  return (
    width > Math.max(48, 1.5 * height) &&
    (mark.area < 0.25 * width * height || mark.runs.length < 1.5 * height)
  );
}

function findMarks(ink: Bitmap): Component[] {
  const mask = new Uint8Array(ink.pixels.length);
  for (let index = 0; index < mask.length; index++)
    if ((ink.pixels[index] ?? 0) >= MIN_INK) mask[index] = 1;
  return findComponents({ ...ink, pixels: mask })
    .filter(mark => mark.area > 2 && getHeight(mark) <= MAX_GLYPH_HEIGHT)
    .filter(mark => !isBorder(mark))
    .slice(0, MAX_MARK_COUNT)
    .sort((a, b) => a.left - b.left);
}

function continuesLine(line: Box, mark: Box): boolean {
  const [lineHeight, markHeight] = [getHeight(line), getHeight(mark)];
  const gap = getGapX(line, mark);
  if (gap > lineHeight || markHeight > 2.1 * lineHeight) return false;
  const isPunctuation = markHeight < 0.42 * lineHeight;
  return isPunctuation
    ? getGapY(line, mark) < 0 && gap < 0.85 * lineHeight
    : isSameRow(line, mark) && gap < 1.3 * markHeight;
}

/** Chains `marks`, given from left to right, into lines. */
function chainMarks(marks: readonly Component[]): Component[][] {
  const chains: { box: Box; marks: Component[] }[] = [];
  for (const mark of marks) {
    const chain = chains.find(({ box }) => continuesLine(box, mark));
    if (chain) {
      chain.marks.push(mark);
      chain.box = uniteBoxes([chain.box, mark]);
    } else if (getHeight(mark) >= MIN_GLYPH_HEIGHT) {
      chains.push({ box: uniteBoxes([mark]), marks: [mark] });
    }
  }
  return chains.map(chain => chain.marks);
}

/** Measures a line, and splits off a smaller and fainter suffix, such as the time of a message. */
function measureParts(marks: Component[], ink: Bitmap): LineShape[] {
  const line = measureLine(marks, ink);
  const firstIndex = Math.max(2, marks.length - MAX_SUFFIX_MARK_COUNT);
  for (let index = firstIndex; index < marks.length - 1; index++) {
    const [head, tail] = [marks.slice(0, index), marks.slice(index)];
    if (getGapX(uniteBoxes(head), uniteBoxes(tail)) < 0.3 * line.size) continue;
    const suffix = measureLine(tail, ink);
    if (suffix.size < 0.87 * line.size && suffix.contrast < 0.8 * line.contrast)
      return [measureLine(head, ink), suffix];
  }
  return [line];
}

/** Finds the lines of text in reading order. */
export function findLineShapes(ink: Bitmap): LineShape[] {
  const marks = findMarks(ink);
  const icons = chainMarks(marks).flatMap(findIcons);
  // A graphic joins all the lines beside it into one chain, and can hide a second graphic.
  const chainRemainder = () => chainMarks(difference(marks, icons.flat()));
  icons.push(...chainRemainder().flatMap(findIcons));
  const [loneIcons, textChains] = partition(chainRemainder(), isSquare);
  const shapes = textChains
    .flatMap(chain => measureParts(chain, ink))
    .filter(line => line.strokeWidth < MAX_STROKE_RATIO * line.size)
    .filter(line => line.top > 1 && line.bottom < ink.height - 1);
  const lines = shapes
    .filter(line => !shapes.some(box => box !== line && containsBox(box, line)))
    .sort((a, b) => (isSameRow(a, b) ? a.left - b.left : a.top - b.top));

  for (const icon of [...icons, ...loneIcons]) {
    const box = uniteBoxes(icon);
    const marker = isEmptyCheckbox(icon) ? 'checkbox' : 'icon';
    const row = lines.filter(line => getGapY(line, box) < 0);
    const line =
      row.find(
        ({ left, size }) => left >= box.right && left < box.right + 3.5 * size,
      ) ?? row.find(({ right }) => marker === 'checkbox' && right < box.left);
    if (line && line.marker !== 'checkbox') line.marker = marker;
  }
  return lines;
}
