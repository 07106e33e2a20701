import { getGapX, getWidth, isSameRow, uniteBoxes } from '../geometry';
import type { TextLine } from '../recognition/recognizeText';
import { CONNECTIVES } from '../vocabulary/grammar';
import { type Block, isStackedUnder } from './Block';

/** The stroke width of fewer characters depends more on their shapes than on their weight. */
const MIN_WEIGHT_SAMPLE_LENGTH = 6;

const isSimilar = (a: number, b: number, minRatio: number) =>
  Math.min(a, b) / Math.max(a, b) >= minRatio;

const getCharacterWidth = (line: TextLine) => getWidth(line) / line.text.length;

function hasSameStyle(a: TextLine, b: TextLine): boolean {
  // Without a capital or an ascender, the measured size is only the x-height.
  const hasFullHeight = [a, b].every(({ text }) =>
    /[\p{Lu}\dbdfhkl]/u.test(text),
  );
  return (
    isSimilar(a.size, b.size, hasFullHeight ? 0.84 : 0.65) &&
    (b.text.length < MIN_WEIGHT_SAMPLE_LENGTH ||
      isSimilar(a.strokeWidth, b.strokeWidth, 0.76)) &&
    isSimilar(a.contrast, b.contrast, 0.8)
  );
}

/** Monospaced and letter-spaced text has spaces wide enough to split a line. */
const continuesRow = (previous: TextLine, line: TextLine) =>
  previous.panel === line.panel &&
  previous.left < line.left &&
  isSameRow(previous, line) &&
  hasSameStyle(previous, line) &&
  getGapX(previous, line) <
    1.6 * Math.max(getCharacterWidth(previous), getCharacterWidth(line));

function continuesParagraph(
  previous: TextLine,
  line: TextLine,
  bodySize: number,
): boolean {
  const startsListItem =
    line.marker &&
    line.marker !== previous.marker &&
    (previous.marker ?? line.marker.isEmptyCheckbox);
  const isMidSentence = /^\p{Ll}/u.test(line.text);
  if (
    startsListItem ||
    !isStackedUnder(line, previous, isMidSentence ? 1.6 : 1.2) ||
    !hasSameStyle(previous, line)
  )
    return false;

  const margin = Math.min(
    previous.left - previous.panel.left,
    2.5 * previous.size,
  );
  const firstWordWidth =
    getCharacterWidth(line) * (`${line.text} `.indexOf(' ') + 1);
  const isWrapped =
    previous.right + firstWordWidth > previous.panel.right - margin &&
    getWidth(previous) > getWidth(previous.panel) / 2 &&
    !/\d ?[ap]m$|\d:\d\d$/i.test(previous.text) &&
    !/^\p{L}+: /u.test(line.text);
  return (
    isWrapped ||
    line.size > 1.3 * bodySize ||
    isMidSentence ||
    previous.text.endsWith(',') ||
    CONNECTIVES.atEnd.test(previous.text)
  );
}

function mergeLines(
  lines: readonly TextLine[],
  isContinuation: (previous: TextLine, line: TextLine) => boolean,
): Block[] {
  const groups: { block: Block; lastLine: TextLine }[] = [];
  for (const line of lines) {
    const group = groups.findLast(({ lastLine }) =>
      isContinuation(lastLine, line),
    );
    if (!group) {
      groups.push({ block: line, lastLine: line });
      continue;
    }
    const { block } = group;
    group.block = {
      ...block,
      ...uniteBoxes([block, line]),
      text: `${block.text} ${line.text}`,
    };
    group.lastLine = line;
  }
  return groups.map(({ block }) => block);
}

/** Joins wrapped lines. `bodySize` is the size of the page's ordinary text. */
export const groupParagraphs = (lines: readonly TextLine[], bodySize: number) =>
  mergeLines(mergeLines(lines, continuesRow), (previous, line) =>
    continuesParagraph(previous, line, bodySize),
  );
