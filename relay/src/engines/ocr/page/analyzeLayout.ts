import { median, partition, uniq } from 'es-toolkit';
import { type Box, getCenterX, getHeight, isSameRow } from '../geometry';
import { TERMS } from '../terms';
import { countWords } from '../text';
import type { Block } from './Block';
import { groupParagraphs } from './groupParagraphs';
import { pairFields } from './pairFields';

const STATUS_INDICATOR = /^\d\d?[:.]?\d\d\b|\d ?%$/;

function isTab(line: Block, lines: Block[], bounds: Box): boolean {
  const row = lines.filter(other => isSameRow(other, line));
  const labels = row.filter(({ text }) => /^\p{L}+(?: \p{L}+)?$/u.test(text));
  return line.top > 0.87 * bounds.bottom && labels.length >= 3;
}

/** The capital letter tells a control from the last word of a wrapped sentence. */
const isControl = ({ text }: Block) =>
  TERMS.control.exactly.test(text) && /^\p{Lu}/u.test(text);

/** A button is a low panel with one centered line and wider margins than a bubble's. */
const isButton = ({ panel, size, ...line }: Block, lines: Block[]) =>
  getHeight(panel) < 6 * size &&
  Math.abs(getCenterX(line) - getCenterX(panel)) < 1.5 * size &&
  line.left - panel.left > 1.8 * size &&
  lines.filter(other => other.panel === panel).length === 1;

/** Tests for three or more panels that lean to both sides and never share a row. */
function hasBubbles(lines: Block[], { right: width }: Box): boolean {
  const messages = lines.filter(({ text }) => countWords(text) > 1);
  const panels = uniq(messages.map(({ panel }) => panel)).filter(
    ({ left, right }) => left < 0.17 * width !== right > 0.9 * width,
  );
  const sides = panels
    .filter(panel => panels.filter(box => isSameRow(box, panel)).length === 1)
    .map(({ right }) => right > 0.9 * width);
  return sides.length > 2 && uniq(sides).length === 2;
}

/** Groups the content into `blocks` in reading order, without the status bar, navigation and buttons. */
export function analyzeLayout(allLines: Block[], bounds: Box) {
  const statusBar = allLines
    .slice(0, 3)
    .filter(({ bottom }) => bottom < 0.11 * bounds.bottom)
    .find(({ text }) => STATUS_INDICATOR.test(text) && countWords(text) <= 3);
  const composer = allLines.find(({ text, top }) => {
    const position = top > 0.85 * bounds.bottom ? 'atStart' : 'exactly';
    return top > 0.5 * bounds.bottom && TERMS.composer[position].test(text);
  });
  // Anything under the composer is the keyboard.
  const content = allLines
    .filter(({ top }) => top >= (statusBar?.bottom ?? 0))
    .filter(({ bottom }) => bottom <= (composer?.top ?? bounds.bottom))
    .filter(line => !isControl(line) && !isTab(line, allLines, bounds));
  const isChat = Boolean(composer) || hasBubbles(content, bounds);
  const [buttons, lines] = partition(
    content,
    line => !isChat && isButton(line, content),
  );
  const bodySize = median(
    lines.flatMap(({ text, size }) => text.split(' ').map(() => size)),
  );
  const paragraphs = groupParagraphs(lines, bodySize);
  const blocks = isChat ? paragraphs : pairFields(paragraphs);
  return { bounds, blocks, buttons, bodySize, isChat };
}

export type Layout = ReturnType<typeof analyzeLayout>;
