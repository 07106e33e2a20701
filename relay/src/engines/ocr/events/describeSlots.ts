import { compact, maxBy } from 'es-toolkit';
import { getGapX, getGapY } from '../geometry';
import type { Page } from '../interpretation/Page';
import {
  type Block,
  findBlockAbove,
  findBlockBelow,
  getProminence,
} from '../layout/Block';
import { trimPhrase } from '../text';
import { ADMISSION_LABELS, ALL_DAY_LABELS } from '../vocabulary/events';
import { AMOUNT } from '../vocabulary/facts';
import { FIELD_LABELS } from '../vocabulary/interface';
import { LOCATION_PREPOSITIONS } from '../vocabulary/places';
import {
  findDestination,
  findLocationInText,
  isLocation,
} from './findLocation';
import { extendSlot, type Slot } from './findSlots';

/** A slot with the name and location that its own row or card gives it. */
export interface Entry extends Slot {
  name?: string;
  nameBlock?: Block;
  location?: string;
}

const isName = (text: string) =>
  /\p{L}{3}/u.test(text) &&
  ![
    FIELD_LABELS.exactly,
    ADMISSION_LABELS.atStart,
    ALL_DAY_LABELS.exactly,
    LOCATION_PREPOSITIONS.atStart,
    AMOUNT,
    /°/,
  ].some(pattern => pattern.test(text));

/** Lists the undated blocks that form one list item with `block`: beside it, or else stacked with it. */
function listItemBlocks(block: Block, { passages, blocks }: Page): Block[] {
  const undated = passages
    .filter(({ mentions, text }) => mentions.length === 0 && isName(text))
    .map(passage => passage.block);
  const keepUndated = (other?: Block) =>
    other && undated.includes(other) && !other.field ? other : undefined;
  const row = undated.filter(
    other =>
      !other.field &&
      getGapX(other, block) > 0 &&
      getGapY(other, block) < 0.3 * block.size,
  );
  const beside =
    row.find(({ left }) => left > block.left) ??
    row.find(({ panel }) => panel === block.panel);
  const listNeighbors = (start: Block, findNext: typeof findBlockAbove) => {
    const nearest = keepUndated(findNext(start, blocks));
    return [nearest, nearest && keepUndated(findNext(nearest, blocks, 0.9))];
  };
  return compact([
    ...listNeighbors(block, findBlockAbove).reverse(),
    beside,
    ...listNeighbors(beside ?? block, findBlockBelow),
  ]);
}

function describeSlot(slot: Slot, page: Page): Entry {
  const { block, undatedText } = slot.passage;
  const ownParts = undatedText
    .replace(ALL_DAY_LABELS.anywhere, '·')
    .split('·')
    .map(trimPhrase)
    .filter(isName);
  const itemBlocks = listItemBlocks(block, page);
  const strongest = maxBy(
    itemBlocks,
    other => getProminence(other) - itemBlocks.indexOf(other),
  );
  const isOwnName =
    ownParts.length > 0 &&
    !(strongest && getProminence(strongest) > 1.08 * getProminence(block));
  const nameBlock = isOwnName ? block : strongest;
  const details = [
    ...ownParts.slice(isOwnName ? 1 : 0).map(text => ({ ...block, text })),
    ...itemBlocks.filter(other => other !== nameBlock),
  ];
  return {
    ...slot,
    name: isOwnName ? ownParts[0] : nameBlock?.text,
    nameBlock,
    location:
      findLocationInText(undatedText) ??
      details.find(isLocation)?.text ??
      findDestination(nameBlock?.text ?? ''),
  };
}

/** Names a journey by the places printed with its two times. */
function describeJourney(slot: Slot, page: Page): Entry {
  const entry = describeSlot(slot, page);
  const destination = slot.arrival && describeSlot(slot.arrival, page).name;
  return entry.name && destination && destination !== entry.name
    ? {
        ...entry,
        name: `${entry.name} to ${destination}`,
        location: entry.name,
      }
    : entry;
}

/** An agenda may print the end time under the start time, beside one name. */
function mergeEndTimes(entries: Entry[]): Entry[] {
  const isEndOf = (end?: Entry, start?: Entry) =>
    end?.time &&
    start?.time &&
    end.dayPassage === start.dayPassage &&
    end.nameBlock !== end.passage.block &&
    findBlockAbove(end.passage.block, [start.passage.block]);
  return entries.flatMap((entry, index) => {
    const next = entries[index + 1];
    if (isEndOf(entry, entries[index - 1])) return [];
    return next && isEndOf(next, entry) ? extendSlot(entry, next) : entry;
  });
}

export const describeSlots = (slots: Slot[], page: Page): Entry[] =>
  mergeEndTimes(slots.map(slot => describeJourney(slot, page)));
