import { compact, maxBy, minBy } from 'es-toolkit';
import { isWithinMonths } from '../../../dates/calendar';
import { getGapX, getGapY } from '../geometry';
import type { Page } from '../page/createPage';
import type { Passage } from '../page/Passage';
import { AMOUNT, compilePattern, hasTerm, TERMS } from '../terms';
import { joinTexts } from '../text';
import { findLocationInText, isLocation } from './findLocation';
import { findSlots, type Slot } from './findSlots';

const { fieldLabel, genericHeading, allDay, locationPreposition } = TERMS;
const NON_NAME = compilePattern`^(?:${fieldLabel}|${genericHeading}|${allDay})$|^${locationPreposition}|${AMOUNT}`;

const readName = ({ phrases, label }: Passage) =>
  phrases.find(
    text => !label && /\p{L}{3}/u.test(text) && !NON_NAME.test(text),
  );

const getDistance = (a: Passage, b: Passage) =>
  getGapY(a, b) +
  Math.max(0, getGapX(a, b)) / 50 +
  (a.panel === b.panel ? 0 : b.size);

/** Lists the passages with a name that lie near `anchor`, and nearer to it than to other `anchors`. */
const listItem = (anchor: Passage, anchors: Passage[], page: Page) =>
  page.passages
    .filter(line => line === anchor || !line.isDated)
    .filter(line => readName(line) && getDistance(anchor, line) < 3 * line.size)
    .filter(
      line => minBy(anchors, other => getDistance(other, line)) === anchor,
    )
    .filter(line => line.text !== page.heading || !readName(anchor));

/** Names `slot` by the most prominent text of its row or card, and a journey by both its ends. */
function describeSlot(slot: Slot, anchors: Passage[], page: Page): Slot {
  const { passage, endPassage } = slot;
  const item = listItem(passage, anchors, page);
  const endItem = endPassage ? listItem(endPassage, anchors, page) : [];
  const arrival = page.topic === 'travel' && endItem[0];
  if (!arrival) item.push(...endItem);
  const title = maxBy(item, line => {
    const gap = Math.max(0, getGapY(line, passage) - line.size / 2);
    return line.prominence - item.indexOf(line) - gap;
  });
  const name = title && compact([title, arrival]).map(readName).join(' to ');
  const place = item.find(line => line !== title && isLocation(line));
  const location = findLocationInText(passage.undatedText) ?? place?.text;
  return { ...slot, name, location };
}

function isEvent({ day, time, name, passage, sources }: Slot, page: Page) {
  const { topic, dateContext, captureMinutes } = page;
  const today = dateContext.referenceDate;
  const text = [page.heading, name, joinTexts(sources)].join(' ');
  const isLater = (time?.start ?? 0) > captureMinutes;
  const isUpcoming = day.date === today ? isLater : day.date > today;
  const isAppointment = time && isUpcoming && !day.isRelative;
  if (topic === 'other' || hasTerm(text, 'cancellation')) return false;
  if (topic === 'shopping' || topic === 'receipt')
    return isAppointment && isWithinMonths(today, day.date, 6);
  // Neither a time range nor "all day" is a timestamp, so it is an event even after it has passed.
  if (isAppointment || time?.end || hasTerm(text, 'allDay')) return true;

  const isAgendaRow = name && sources.length > 1 && sources[0]?.isDateOnly;
  if (topic !== 'event' && topic !== 'travel' && !hasTerm(text, 'eventNoun'))
    return isUpcoming && isAgendaRow;
  // A past date is a timestamp, unless a ticket or a poster gives it a label or emphasis.
  const isLarge = passage.size >= page.bodySize && day.date !== today;
  return (
    (time ?? !day.isRelative) &&
    (isUpcoming || passage.label || day.end || isLarge)
  );
}

/** Finds the events of a ticket, a poster or an agenda, where position relates dates to names. */
export function findLayoutPlans(passages: Passage[], page: Page): Slot[] {
  const slots = findSlots(passages, page);
  const anchors = slots.flatMap(slot =>
    compact([slot.passage, slot.endPassage]),
  );
  const entries = slots.map(slot => describeSlot(slot, anchors, page));
  // An agenda's earlier entries are events too, if a later one under the same day is.
  const days = entries.map(slot => isEvent(slot, page) && slot.sources[0]);
  const events = entries.filter(({ sources }) => days.includes(sources[0]));
  // Several times without names are a timetable, a forecast or opening hours.
  const named = events.filter(({ name }) => name);
  return events.length <= 2 ? events : named.length > 1 ? named : [];
}
