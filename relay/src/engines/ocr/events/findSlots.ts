import { minBy } from 'es-toolkit';
import {
  type Day,
  findDateMentions,
  type Time,
} from '../dates/findDateMentions';
import { getGapX, getGapY } from '../geometry';
import type { Page, Passage } from '../interpretation/Page';
import {
  ADMISSION_LABELS,
  ALL_DAY_LABELS,
  END_LABELS,
  FLIGHT_TERMS,
  START_LABELS,
} from '../vocabulary/events';
import { canDateEvent, getDay, getTime } from './Plan';

/** A day and an optional time that the layout puts together. */
export interface Slot {
  day: Day;
  time?: Time;
  /** The passage with the time, or with the day where there is no time. */
  passage: Passage;
  dayPassage: Passage;
  /** The other end of a journey. */
  arrival?: Slot;
}

/** How far below a time its date may be, in multiples of the text size. */
const MAX_DISTANCE_BELOW = 5;

/** Returns the nearest date above or beside `block`, or else, for a time, one close below it. */
function findDayPassage({ block, mentions }: Passage, dayPassages: Passage[]) {
  const getDistance = (other: Passage) =>
    Math.max(0, getGapY(block, other.block)) +
    Math.max(0, getGapX(block, other.block)) / 10;
  const preceding = dayPassages.filter(other => other.block.top < block.bottom);
  const nearby = dayPassages.filter(
    other =>
      mentions.length > 0 &&
      getDistance(other) < MAX_DISTANCE_BELOW * block.size,
  );
  return minBy(preceding, getDistance) ?? minBy(nearby, getDistance);
}

function pairDaysWithTimes(passages: Passage[], { conventions }: Page): Slot[] {
  const dayPassages = passages.filter(getDay);
  const slots = passages.filter(canDateEvent).flatMap(passage => {
    if (
      passage.mentions.length === 0 &&
      !ALL_DAY_LABELS.atStart.test(passage.text)
    )
      return [];
    const dayPassage = getDay(passage)
      ? passage
      : findDayPassage(passage, dayPassages);
    const day = dayPassage && canDateEvent(dayPassage) && getDay(dayPassage);
    if (!day) return [];
    // The offset of a zone such as "ET" depends on the day.
    const mentions = findDateMentions(
      passage.text,
      day.nearestDate,
      conventions,
    );
    return {
      day,
      time: getTime({ ...passage, mentions }),
      passage,
      dayPassage,
    };
  });
  return slots.filter(
    slot =>
      slot.time ??
      !slots.some(other => other !== slot && other.dayPassage === slot.passage),
  );
}

/** Returns `slot`, ending when `endSlot` starts. */
export const extendSlot = <Start extends Slot>(
  slot: Start,
  endSlot: Slot,
): Start => ({
  ...slot,
  day: { ...slot.day, end: endSlot.day.start },
  time: slot.time && {
    ...slot.time,
    end: endSlot.time?.end ?? endSlot.time?.start,
  },
});

/**
 * Finds the start of each event among labelled or free-standing dates. An arrival or a check-out ends
 * the slot before it, as does the second unlabelled time of a journey.
 */
export function findSlots(
  passages: Passage[],
  page: Page,
  isTravel: boolean,
): Slot[] {
  const allSlots = pairDaysWithTimes(passages, page);
  const isAdmission = ({ passage }: Slot) =>
    ADMISSION_LABELS.anywhere.test(passage.text) &&
    passage.mentions.filter(({ time }) => time).length === 1;
  const isEnd = (slot: Slot) =>
    END_LABELS.anywhere.test(slot.passage.text) ||
    END_LABELS.atStart.test(slot.dayPassage.text);
  const hasStart = allSlots.some(
    slot => slot.time && !isAdmission(slot) && !isEnd(slot),
  );
  const firstAdmission = hasStart ? undefined : allSlots.find(isAdmission);

  // A flight's arrival is in a zone that the ticket does not state, so it cannot end the event.
  const isFlight = page.blocks.some(({ text }) =>
    FLIGHT_TERMS.anywhere.test(text),
  );

  const slots: Slot[] = [];
  for (const slot of allSlots) {
    if (isAdmission(slot) && slot !== firstAdmission) continue;
    const previous = slots.at(-1);
    const isArrival =
      isTravel &&
      previous?.day.start === slot.day.start &&
      previous.time?.end === undefined &&
      !START_LABELS.anywhere.test(slot.passage.text);
    if (!isEnd(slot) && !isArrival) slots.push(slot);
    else if (previous)
      slots.splice(-1, 1, {
        ...(isFlight ? previous : extendSlot(previous, slot)),
        arrival: isTravel ? slot : undefined,
      });
  }
  return slots;
}
