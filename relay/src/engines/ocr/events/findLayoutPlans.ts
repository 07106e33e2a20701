import type { Category } from '@snapsprig/contract';
import { compact, maxBy, uniq } from 'es-toolkit';
import { getGapY } from '../geometry';
import type { Page, Passage } from '../interpretation/Page';
import {
  type Block,
  findBlockAbove,
  findBlockBelow,
  getProminence,
} from '../layout/Block';
import { formatHeading, trimPhrase } from '../text';
import {
  ADMISSION_LABELS,
  ALL_DAY_LABELS,
  BOOKING_STATUSES,
  CANCELLATION_CUES,
  EVENT_NOUNS,
} from '../vocabulary/events';
import { AMOUNT } from '../vocabulary/facts';
import { FIELD_LABELS, GENERIC_HEADINGS } from '../vocabulary/interface';
import { LOCATION_PREPOSITIONS } from '../vocabulary/places';
import {
  findLocationInText,
  findPageLocation,
  isLocation,
} from './findLocation';
import { extendSlot, findSlots, getSlotText, type Slot } from './findSlots';
import { isPast, type Plan } from './Plan';

/** A slot with the name and location that its own row or card gives it. */
interface Entry extends Slot {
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
  const beside = undated.find(
    other =>
      other.left > block.right &&
      getGapY(other, block) < 0.3 * block.size &&
      !other.field,
  );
  const above = keepUndated(findBlockAbove(block, blocks));
  const below = keepUndated(findBlockBelow(beside ?? block, blocks));
  return compact([
    above && keepUndated(findBlockAbove(above, blocks, 0.9)),
    above,
    beside,
    below,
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
    location: findLocationInText(undatedText) ?? details.find(isLocation)?.text,
  };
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

function isEvent(entry: Entry, page: Page, topic: Category): boolean {
  const text = `${entry.name ?? ''} ${getSlotText(entry)}`;
  if (CANCELLATION_CUES.anywhere.test(text)) return false;
  // A time range is never a timestamp, so it is an event even after it has passed.
  if (entry.time?.end !== undefined)
    return topic !== 'shopping' && topic !== 'receipt';
  if (ALL_DAY_LABELS.anywhere.test(text)) return true;
  if (isPast(entry, page)) return false;
  if (entry.time) return topic !== 'shopping';
  return (
    topic === 'event' || topic === 'travel' || EVENT_NOUNS.anywhere.test(text)
  );
}

const removeBookingStatus = (heading: string) =>
  trimPhrase(
    heading
      .replace(new RegExp(`^.*${BOOKING_STATUSES.source} ?:`, 'iu'), '')
      .replace(BOOKING_STATUSES.atEnd, ''),
  ) || heading;

/** Finds the events of a ticket, a poster or an agenda, where position relates dates to names. */
export function findLayoutPlans(
  passages: Passage[],
  page: Page,
  topic: Category,
  heading?: string,
): Plan[] {
  const candidates = mergeEndTimes(
    findSlots(passages, page, topic === 'travel').map(slot =>
      describeSlot(slot, page),
    ),
  );
  const upcoming = candidates.filter(entry => isEvent(entry, page, topic));
  // An agenda's earlier entries are events too, if a later one under the same heading is.
  const entries = candidates.filter(
    entry =>
      upcoming.includes(entry) ||
      (entry.name &&
        isPast(entry, page) &&
        upcoming.some(
          ({ dayPassage }) =>
            dayPassage === entry.dayPassage && dayPassage !== entry.passage,
        )),
  );
  const isList =
    uniq(compact(entries.map(({ nameBlock }) => nameBlock))).length > 1;
  const pageTitle =
    heading && !GENERIC_HEADINGS.exactly.test(heading)
      ? removeBookingStatus(heading)
      : undefined;

  return entries.flatMap(
    ({ day, time, name, location, passage, dayPassage }) => {
      const title = isList ? name : (pageTitle ?? name);
      if (!title) return [];
      return {
        title: formatHeading(title),
        day,
        time,
        location: isList
          ? location
          : (findPageLocation(page, title) ?? location),
        sources: uniq([dayPassage, passage]),
      };
    },
  );
}
