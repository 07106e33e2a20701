import { minBy, uniq } from 'es-toolkit';
import { readDates } from '../dates/readDates';
import { getGapX, getGapY } from '../geometry';
import { isStackedUnder } from '../page/Block';
import type { Page } from '../page/createPage';
import type { Passage } from '../page/Passage';
import { hasTerm, TERMS } from '../terms';
import { joinTexts } from '../text';
import type { Plan } from './Plan';

/** A day and a time that the layout puts together. `passage` has the time, if there is one. */
export interface Slot extends Plan {
  passage: Passage;
  endPassage?: Passage;
}

/** Dates `passage` by the nearest day above or beside it, or else by one directly under it. */
function createSlot(passage: Passage, days: Passage[], page: Page): Slot[] {
  if (!passage.isDated && !TERMS.allDay.atStart.test(passage.text)) return [];
  const getDistance = (day: Passage) =>
    Math.max(0, getGapY(passage, day)) +
    Math.max(0, getGapX(passage, day) / 10);
  const above = days.filter(({ top }) => top < passage.bottom);
  const below = days.find(day => getDistance(day) < 5 * passage.size);
  const nearest = minBy(above, getDistance) ?? (passage.time && below);
  const dayPassage = passage.day ? passage : nearest;
  const day = dayPassage?.day;
  if (!day || !dayPassage.canDateEvent || !passage.canDateEvent) return [];
  // The offset of a zone such as "ET" depends on the day.
  const context = { ...page.dateContext, referenceDate: day.date };
  const { time } = readDates(passage.text, context);
  return [{ day, time, passage, sources: uniq([dayPassage, passage]) }];
}

const isEnd = ({ sources }: Slot) => hasTerm(joinTexts(sources), 'end');

/** A digit remains where the passage also has the start: "Doors 7pm, show 8pm". */
const isAdmission = ({ passage: { undatedText } }: Slot) =>
  hasTerm(undatedText, 'admission') && !/\d/.test(undatedText);

/** Tests for the second time of a journey or a form, or one stacked under the start in an agenda. */
function isSecondTime(slot: Slot, previous: Slot, { topic }: Page) {
  const { day, passage } = slot;
  if (previous.endPassage || previous.day.start !== day.start) return false;
  if ([slot, previous].some(({ time }) => !time || time.end)) return false;
  const repeatsDay = previous.day !== day && !passage.day;
  const isStacked = isStackedUnder(passage, previous.passage);
  return (
    topic === 'travel' || (passage.isDateOnly && (isStacked || repeatsDay))
  );
}

/** Finds the start and end of each event among `passages`. */
export function findSlots(passages: Passage[], page: Page): Slot[] {
  const days = passages.filter(({ day }) => day);
  const all = passages.flatMap(passage => createSlot(passage, days, page));
  const dayHeadings = all.flatMap(({ sources }) => sources.slice(0, -1));
  // The time of boarding or admission counts only where no start is shown.
  const starts = all.filter(slot => slot.time && !isEnd(slot));
  const firstStart = starts.find(slot => !isAdmission(slot)) ?? starts[0];
  const slots: Slot[] = [];
  for (const slot of all) {
    if (!slot.time && dayHeadings.includes(slot.passage)) continue;
    if (isAdmission(slot) && slot !== firstStart) continue;
    const previous = slots.at(-1);
    if (previous && (isEnd(slot) || isSecondTime(slot, previous, page))) {
      previous.endPassage = slot.passage;
      // A flight's arrival is in a zone that the ticket does not state.
      if (page.topic === 'travel' && hasTerm(page.text, 'flight')) continue;
      previous.day = { ...previous.day, end: slot.day.start };
      if (previous.time) previous.time.end = slot.time?.start;
    } else if (!isEnd(slot)) slots.push(slot);
  }
  return slots;
}
