import { median, partition, uniq } from 'es-toolkit';
import {
  type Box,
  getCenterX,
  getHeight,
  getWidth,
  isSameRow,
} from '../geometry';
import type { RecognizedText, TextLine } from '../recognition/recognizeText';
import { countWords } from '../text';
import {
  COMPOSER_PLACEHOLDERS,
  CONTROLS,
  METADATA_LABELS,
} from '../vocabulary/interface';
import type { Block } from './Block';
import { groupParagraphs } from './groupParagraphs';
import { pairFields } from './pairFields';

export interface Layout {
  bounds: Box;
  /** The content in reading order, without the status bar, navigation and buttons. */
  blocks: Block[];
  buttons: Block[];
  /** The size of ordinary text. */
  bodySize: number;
  isChat: boolean;
}

function removeStatusBar(lines: TextLine[], bounds: Box): TextLine[] {
  const indicator = lines.find(
    ({ text, bottom }) =>
      bottom < 0.08 * bounds.bottom &&
      /^\d\d?[:.]?\d\d\b|\d ?%$/.test(text) &&
      countWords(text) <= 3,
  );
  return lines.filter(line => !indicator || line.top >= indicator.bottom);
}

function isTabLabel(line: TextLine, lines: TextLine[], bounds: Box): boolean {
  const row = lines.filter(other => isSameRow(other, line));
  return (
    line.top > 0.87 * bounds.bottom &&
    row.length >= 3 &&
    row.every(({ text }) => countWords(text) <= 2 && !/\d\d/.test(text))
  );
}

/** The capital letter tells a control from the last word of a wrapped sentence. */
const isControl = ({ text }: TextLine) =>
  METADATA_LABELS.exactly.test(text) ||
  (CONTROLS.exactly.test(text) && /^\p{Lu}/u.test(text));

/** A button is a low panel with one centered line and wider margins than a bubble's. */
const isButton = ({ panel, size, ...line }: TextLine, lines: TextLine[]) =>
  getHeight(panel) < 6 * size &&
  Math.abs(getCenterX(line) - getCenterX(panel)) < 1.5 * size &&
  line.left - panel.left > 1.8 * size &&
  panel.left > 0 &&
  lines.filter(other => other.panel === panel).length === 1;

/** Tests for panels of varying widths that lean to both sides and never share a row. */
function hasBubbles(lines: TextLine[], bounds: Box): boolean {
  const width = getWidth(bounds);
  const panels = uniq(
    lines.filter(({ text }) => countWords(text) > 1).map(({ panel }) => panel),
  ).filter(panel => getWidth(panel) < 0.85 * width);
  const bubbles = panels.filter(
    panel => !panels.some(other => other !== panel && isSameRow(other, panel)),
  );
  const incoming = bubbles.filter(
    ({ left, right }) => left < 0.17 * width && right < 0.9 * width,
  );
  const outgoing = bubbles.filter(
    ({ left, right }) => left > 0.17 * width && right > 0.9 * width,
  );
  return (
    incoming.length > 0 &&
    outgoing.length > 0 &&
    incoming.length + outgoing.length > 2
  );
}

export function analyzeLayout({
  bounds,
  lines: allLines,
}: RecognizedText): Layout {
  const composer = allLines.find(
    ({ text, top, contrast }) =>
      top > 0.5 * bounds.bottom &&
      (top > 0.85 * bounds.bottom
        ? COMPOSER_PLACEHOLDERS.atStart
        : COMPOSER_PLACEHOLDERS.exactly
      ).test(text) &&
      contrast < 200,
  );
  // Anything under the composer is the keyboard.
  const visibleLines = removeStatusBar(allLines, bounds).filter(
    line =>
      line.bottom <= (composer?.top ?? bounds.bottom) &&
      !isTabLabel(line, allLines, bounds) &&
      !isControl(line),
  );
  const isChat = Boolean(composer) || hasBubbles(visibleLines, bounds);
  const [buttons, lines] = partition(
    visibleLines,
    line => !isChat && isButton(line, visibleLines),
  );
  const bodySize = median(
    lines.flatMap(({ text, size }) => text.split(' ').map(() => size)),
  );
  const paragraphs = groupParagraphs(lines, bodySize);
  return {
    bounds,
    blocks: isChat ? paragraphs : pairFields(paragraphs),
    buttons,
    bodySize,
    isChat,
  };
}
