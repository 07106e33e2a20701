import {
  type Box,
  containsBox,
  getAspectRatio,
  getGapX,
  getGapY,
  getHeight,
  getWidth,
  isSameRow,
  uniteBoxes,
} from '../geometry';
import { type Bitmap, type Component, findComponents } from './bitmap';
import { findIconMarks, isEmptyCheckbox, isSquareShape } from './icons';
import { type LineStyle, measureLine } from './measureLine';

interface Marker extends Box {
  isEmptyCheckbox: boolean;
}

/** One line of text, before its characters are recognized. */
export interface LineShape extends Box, LineStyle {
  /** The icon, bullet or checkbox directly to the left, or else a checkbox to the right. */
  marker?: Marker;
}

interface Chain {
  box: Box;
  marks: Component[];
}

/** Above the amplitude of JPEG ringing. */
const MIN_INK = 36;
const MIN_GLYPH_HEIGHT = 7;
const MIN_ICON_HEIGHT = 26;
const MIN_BAR_HEIGHT = 36;
const MAX_GLYPH_HEIGHT = 220;
/** Shapes with thicker strokes for their size are parts of a picture. */
const MAX_STROKE_RATIO = 0.38;
const MAX_SUFFIX_MARK_COUNT = 10;
/** Bounds the work on textures and noise. A dense page of text has about 4,000 marks. */
const MAX_MARK_COUNT = 12_000;

/** Tests for the outline of a field or a card, which is mostly empty. */
const isFrame = (mark: Component) =>
  getAspectRatio(mark) > 1.6 &&
  getHeight(mark) >= MIN_ICON_HEIGHT &&
  mark.area < 0.25 * getWidth(mark) * getHeight(mark);

/** Tells an accent bar from a large "I", which has a glyph of its own size beside it. */
const isAccentBar = (mark: Component, marks: Component[]) =>
  getHeight(mark) >= MIN_BAR_HEIGHT &&
  getAspectRatio(mark) < 0.4 &&
  mark.area > 0.8 * getWidth(mark) * getHeight(mark) &&
  !marks.some(
    other =>
      other !== mark &&
      getHeight(other) > 0.65 * getHeight(mark) &&
      getGapX(other, mark) < getHeight(mark) &&
      isSameRow(other, mark),
  );

function findMarks(ink: Bitmap): Component[] {
  const mask = new Uint8Array(ink.pixels.length);
  for (let index = 0; index < mask.length; index++)
    if ((ink.pixels[index] ?? 0) >= MIN_INK) mask[index] = 1;
  const isRule = (mark: Component) =>
    getWidth(mark) > Math.max(48, 1.5 * getHeight(mark)) &&
    (mark.area < 3.2 * getWidth(mark) ||
      mark.runs.length < 1.5 * getHeight(mark));
  return findComponents({ ...ink, pixels: mask })
    .filter(
      mark =>
        mark.area > 2 &&
        getHeight(mark) <= MAX_GLYPH_HEIGHT &&
        !isRule(mark) &&
        !isFrame(mark),
    )
    .slice(0, MAX_MARK_COUNT)
    .filter((mark, _, marks) => !isAccentBar(mark, marks))
    .sort((a, b) => a.left - b.left);
}

function continuesChain({ box, marks }: Chain, mark: Box): boolean {
  const [lineHeight, markHeight] = [getHeight(box), getHeight(mark)];
  const gap = getGapX(box, mark);
  if (
    gap > lineHeight ||
    getGapY(box, mark) >= 0 ||
    markHeight > 2.1 * lineHeight
  )
    return false;

  // An icon is centered beside its text, whereas a one-letter word stands on the baseline.
  const isAfterIcon =
    lineHeight >= MIN_ICON_HEIGHT &&
    gap > 0.15 * lineHeight &&
    (mark.bottom < box.bottom - 0.1 * lineHeight ||
      markHeight < 0.6 * lineHeight) &&
    getAspectRatio(box) < 2 &&
    isSquareShape(marks);
  if (isAfterIcon) return false;

  const isPunctuation = markHeight < 0.42 * lineHeight;
  return isPunctuation
    ? gap < 0.85 * lineHeight
    : isSameRow(box, mark) && gap < 1.3 * markHeight;
}

/** Chains `marks`, given from left to right, into lines. */
function chainMarks(marks: readonly Component[]): Chain[] {
  const chains: Chain[] = [];
  for (const mark of marks) {
    const chain = chains.find(candidate => continuesChain(candidate, mark));
    if (chain) {
      chain.marks.push(mark);
      chain.box = uniteBoxes([chain.box, mark]);
    } else if (getHeight(mark) >= MIN_GLYPH_HEIGHT) {
      chains.push({ box: uniteBoxes([mark]), marks: [mark] });
    }
  }
  return chains;
}

/** Measures a line, and splits off a smaller and fainter suffix, such as the time of a message. */
function measureParts(marks: Component[], ink: Bitmap) {
  const line = measureLine(marks, ink);
  for (
    let index = Math.max(2, marks.length - MAX_SUFFIX_MARK_COUNT);
    index < marks.length - 1;
    index++
  ) {
    const [head, tail] = [marks.slice(0, index), marks.slice(index)];
    if (getGapX(uniteBoxes(head), uniteBoxes(tail)) < 0.3 * line.size) continue;
    const suffix = measureLine(tail, ink);
    if (suffix.size < 0.87 * line.size && suffix.contrast < 0.8 * line.contrast)
      return [measureLine(head, ink), suffix];
  }
  return [line];
}

function findMarker(
  line: Box & LineStyle,
  markers: Marker[],
): Marker | undefined {
  const row = markers.filter(marker => getGapY(marker, line) < 0);
  return (
    row.findLast(
      marker =>
        marker.right <= line.left && getGapX(marker, line) < 3.5 * line.size,
    ) ?? row.find(marker => marker.isEmptyCheckbox && marker.left > line.right)
  );
}

/** Finds the lines of text in reading order, without the icons and emoji at their ends. */
export function findLineShapes(ink: Bitmap): LineShape[] {
  const icons: Component[][] = [];
  const lines: Component[][] = [];
  for (const { box, marks } of chainMarks(findMarks(ink))) {
    const leadingIcon = isSquareShape(marks)
      ? marks
      : findIconMarks(marks, marks[0]);
    const remainder = marks.filter(mark => !leadingIcon.includes(mark));
    const trailingIcon = findIconMarks(
      remainder,
      remainder.find(({ right }) => right === box.right),
    );
    if (leadingIcon.length > 0) icons.push(leadingIcon);
    const isCropped = box.top <= 1 || box.bottom >= ink.height - 1;
    if (remainder.length > 0 && !isCropped)
      lines.push(remainder.filter(mark => !trailingIcon.includes(mark)));
  }

  const markers = icons.map(marks => ({
    ...uniteBoxes(marks),
    isEmptyCheckbox: isEmptyCheckbox(marks),
  }));
  return lines
    .flatMap(marks => measureParts(marks, ink))
    .filter(line => line.strokeWidth < MAX_STROKE_RATIO * line.size)
    .filter(
      (line, _, all) =>
        ![...markers, ...all].some(
          other => other !== line && containsBox(other, line),
        ),
    )
    .map(line => ({ ...line, marker: findMarker(line, markers) }))
    .sort((a, b) => (isSameRow(a, b) ? a.left - b.left : a.top - b.top));
}
