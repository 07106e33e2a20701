import { getGapY, isSameRow, uniteBoxes } from '../geometry';
import { countWords, formatHeading, trimPunctuation } from '../text';
import { AMOUNT } from '../vocabulary/facts';
import { FIELD_LABELS } from '../vocabulary/interface';
import { type Block, findBlockBelow, getProminence } from './Block';

type ValueFinder = (label: Block, blocks: Block[]) => Block | undefined;

const listRow = (block: Block, blocks: Block[]) =>
  blocks.filter(
    other => other.panel === block.panel && isSameRow(other, block),
  );

function findEmphasizedBlockBelow(label: Block, blocks: Block[]) {
  const value = findBlockBelow(label, blocks);
  const isLabel = !/\d/.test(label.text) && countWords(label.text) <= 3;
  return isLabel && value && getProminence(value) > 1.08 * getProminence(label)
    ? value
    : undefined;
}

/** A grid has a known label, a row of labels, or a label over a number. */
const findValueBelow: ValueFinder = (label, blocks) => {
  const value = findEmphasizedBlockBelow(label, blocks);
  const row = listRow(label, blocks);
  if (!value || row.some(({ text }) => AMOUNT.test(text))) return undefined;
  const isGrid =
    FIELD_LABELS.exactly.test(label.text) ||
    (row.length === 1 && /^[\p{Sc}#A-Z-]*\d[\dA-Z .,-]*$/u.test(value.text)) ||
    /^\d\d?$/.test(value.text) ||
    row.filter(cell => findEmphasizedBlockBelow(cell, blocks)).length > 1;
  return isGrid ? value : undefined;
};

/** A table row has two cells. A price may be centered beside an item of two lines. */
const findValueBeside: ValueFinder = (label, blocks) => {
  if (
    !/\p{L}{2}/u.test(label.text) ||
    /\d:\d|\d ?[ap]m/i.test(label.text) ||
    label.marker?.isEmptyCheckbox
  )
    return undefined;
  const cells = blocks.filter(
    other =>
      other.panel === label.panel &&
      other.left >= label.right &&
      getGapY(other, label) < 0,
  );
  const price = cells.findLast(({ text }) => AMOUNT.exec(text)?.[0] === text);
  if (price) return price;
  const [value] = cells;
  if (!value || !isSameRow(label, value) || listRow(label, blocks).length > 2)
    return undefined;
  const isLabel =
    FIELD_LABELS.exactly.test(label.text) ||
    label.text.endsWith(':') ||
    (countWords(label.text) <= 3 &&
      !/\d/.test(label.text) &&
      Math.abs(label.contrast - value.contrast) > 30);
  return isLabel ? value : undefined;
};

function mergePairs(blocks: Block[], findValue: ValueFinder): Block[] {
  const values = new Set<Block>();
  return blocks
    .map(block => {
      const value =
        block.field || values.has(block) ? undefined : findValue(block, blocks);
      if (!value || value.field || values.has(value)) return block;
      values.add(value);
      const label = formatHeading(trimPunctuation(block.text));
      return {
        ...value,
        ...uniteBoxes([block, value]),
        text: `${label} ${value.text}`,
        field: { label, value: value.text },
      };
    })
    .filter(block => !values.has(block));
}

function splitInlineField(block: Block): Block {
  const [, label = '', value = ''] = /^(.+?) ?: (.+)/.exec(block.text) ?? [];
  return FIELD_LABELS.exactly.test(label)
    ? { ...block, field: { label, value } }
    : block;
}

/** Merges each label with its value, which follows a colon or lies below or beside it. */
export const pairFields = (blocks: Block[]) =>
  mergePairs(
    mergePairs(blocks.map(splitInlineField), findValueBelow),
    findValueBeside,
  );
