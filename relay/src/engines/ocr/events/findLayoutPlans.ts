import { compact, maxBy, uniq } from 'es-toolkit';
import { getGapX, getGapY } from '../geometry';
import type { Topic } from '../interpretation/classifyPage';
import {
  isTimestampField,
  type Page,
  type Passage,
} from '../interpretation/Page';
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
  CANCELLATION_CUES,
  EVENT_NOUNS,
} from '../vocabulary/events';
import { AMOUNT } from '../vocabulary/facts';
import { FIELD_LABELS, GENERIC_HEADINGS } from '../vocabulary/interface';
import { LOCATION_PREPOSITIONS } from '../vocabulary/places';
import { removeBookingStatus } from './findEventName';
import {
  findDestination,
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

const isEventTopic = (topic: Topic) => topic === 'event' || topic === 'travel';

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

/** A past date is a timestamp, unless a ticket or a poster gives it a label or emphasis. */
function isTimestamp(entry: Entry, page: Page, topic: Topic): boolean {
  const { field, size } = entry.passage.block;
  const isEmphasized =
    size >= page.bodySize && entry.day.nearestDate !== page.captureDate;
  const isAnnounced = isEventTopic(topic) && (field ?? isEmphasized);
  return (
    isTimestampField(entry.passage) || (isPast(entry, page) && !isAnnounced)
  );
}

function isEvent(
  entry: Entry,
  page: Page,
  topic: Topic,
  heading = '',
): boolean {
  const { day, time, name = '' } = entry;
  const text = `${name} ${getSlotText(entry)}`;
  const isRecord =
    topic === 'shopping' ||
    (topic === 'receipt' && day.nearestDate <= page.captureDate);
  if (isRecord || CANCELLATION_CUES.anywhere.test(`${heading} ${text}`))
    return false;

  const hasEvidence =
    isEventTopic(topic) || EVENT_NOUNS.anywhere.test(`${heading} ${text}`);
  // Neither a time range nor "all day" is a timestamp, so it is an event even after it has passed.
  if (time?.end !== undefined || ALL_DAY_LABELS.anywhere.test(text))
    return hasEvidence || topic !== 'other';
  if (day.end && !time) return hasEvidence;
  if (isTimestamp(entry, page, topic) || topic === 'other') return false;
  if (!time) return hasEvidence && !day.isRelative;
  const isAgendaRow = name !== '' && entry.passage !== entry.dayPassage;
  return hasEvidence || isAgendaRow || !day.isRelative;
}

/** Finds the events of a ticket, a poster or an agenda, where position relates dates to names. */
export function findLayoutPlans(
  passages: Passage[],
  page: Page,
  topic: Topic,
  heading?: string,
): Plan[] {
  const candidates = mergeEndTimes(
    findSlots(passages, page, topic === 'travel').map(slot =>
      describeJourney(slot, page),
    ),
  );
  const upcoming = candidates.filter(entry =>
    isEvent(entry, page, topic, heading),
  );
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

  // Many times without names of their own are a timetable, a forecast or opening hours.
  if (!isList && entries.length > 2) return [];

  return entries.flatMap(
    ({ day, time, name, location, passage, dayPassage, arrival }) => {
      const title =
        isList || !pageTitle || (name?.includes(pageTitle) && arrival)
          ? name
          : pageTitle;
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
