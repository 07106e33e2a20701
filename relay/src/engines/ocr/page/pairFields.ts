import { getGapY, uniteBoxes } from '../geometry';
import { AMOUNT, TERMS } from '../terms';
import { countWords, formatHeading, trimPunctuation } from '../text';
import { type Block, isStackedUnder } from './Block';

const CODE = /^[\p{Sc}#A-Z-]*\d[\dA-Z .,]*(?<![AP]M)$/u;
const isPrice = ({ text }: Block) => AMOUNT.exec(text)?.[0] === text;

/** Finds the price beside `label`, the emphasized value under it, or the other cell of its table row. */
function findValue(label: Block, blocks: Block[]): Block | undefined {
  const { text, panel, contrast } = label;
  if (countWords(text) === 0 || /\d:\d/.test(text)) return undefined;
  const siblings = blocks.filter(cell => cell.panel === panel);
  const row = siblings.filter(cell => getGapY(cell, label) < 0);
  const cells = row.filter(({ left }) => left >= label.right);
  const price = cells.findLast(isPrice);
  if (price || /\d/.test(text) || countWords(text) > 3) return price;
  if (label.marker === 'checkbox') return undefined;

  const isKnown = TERMS.fieldLabel.exactly.test(text);
  const below = blocks.find(cell => isStackedUnder(cell, label));
  if (below && below.prominence > 1.08 * label.prominence) {
    // In a row of labels, a few words are a value. Under a lone label, only a number or a code is.
    const isGrid = row.filter(cell => countWords(cell.text)).length > 1;
    const isCell = countWords(below.text) <= 4 && !isPrice(below);
    if (isKnown || (isGrid ? isCell : CODE.test(below.text))) return below;
  }
  if (row.length !== 2) return undefined;
  return cells.find(cell => isKnown || cell.contrast > contrast + 30);
}

/** Merges each label with its value, which follows a colon or lies below or beside it. */
export function pairFields(blocks: Block[]): Block[] {
  const cells = new Set<Block>();
  const fields = blocks.map(block => {
    const [, prefix = '', value] = /^(.+?) ?: (.+)/.exec(block.text) ?? [];
    if (TERMS.fieldLabel.exactly.test(prefix))
      return { ...block, label: prefix, value };
    const cell = findValue(block, blocks);
    if (!cell || cells.has(block) || cells.has(cell)) return block;
    cells.add(cell);
    const label = formatHeading(trimPunctuation(block.text));
    const field = { text: `${label} ${cell.text}`, label, value: cell.text };
    return { ...cell, ...uniteBoxes([block, cell]), ...field };
  });
  return fields.filter(block => !cells.has(block));
}
