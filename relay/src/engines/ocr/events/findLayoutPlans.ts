import { compact, uniq } from 'es-toolkit';
import type { Topic } from '../interpretation/classifyPage';
import {
  isDateOnly,
  isTimestampField,
  type Page,
  type Passage,
} from '../interpretation/Page';
import { formatHeading } from '../text';
import {
  ALL_DAY_LABELS,
  CANCELLATION_CUES,
  EVENT_NOUNS,
} from '../vocabulary/events';
import { GENERIC_HEADINGS } from '../vocabulary/interface';
import { describeSlots, type Entry } from './describeSlots';
import { removeBookingStatus } from './findEventName';
import { findPageLocation } from './findLocation';
import { extendSlot, findSlots } from './findSlots';
import { isPast, type Plan } from './Plan';

/** A past date is a timestamp, unless a ticket or a poster gives it a label or emphasis. */
function isTimestamp(entry: Entry, page: Page, hasEvidence: boolean): boolean {
  const { field, size } = entry.passage.block;
  const isEmphasized =
    size >= page.bodySize && entry.day.nearestDate !== page.captureDate;
  const isAnnounced = hasEvidence && (field ?? isEmphasized);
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
  const text = `${name} ${entry.dayPassage.text} ${entry.passage.text}`;
  const isUpcomingTime =
    time && !day.isRelative && day.nearestDate > page.captureDate;
  const isRecord =
    (topic === 'shopping' || topic === 'receipt') && !isUpcomingTime;
  if (isRecord || CANCELLATION_CUES.anywhere.test(`${heading} ${text}`))
    return false;

  const hasEvidence =
    topic === 'event' ||
    topic === 'travel' ||
    EVENT_NOUNS.anywhere.test(`${heading} ${text}`);
  // Neither a time range nor "all day" is a timestamp, so it is an event even after it has passed.
  if (time?.end !== undefined || ALL_DAY_LABELS.anywhere.test(text))
    return hasEvidence || topic !== 'other';
  if (day.end && !time) return hasEvidence;
  if (isTimestamp(entry, page, hasEvidence) || topic === 'other') return false;
  if (!time) return hasEvidence && !day.isRelative;
  const isAgendaRow =
    name !== '' &&
    entry.passage !== entry.dayPassage &&
    isDateOnly(entry.dayPassage);
  return hasEvidence || isAgendaRow || !day.isRelative;
}

/**
 * Without names of their own, two times on one day are a start and an end, and more than two are a
 * timetable, a forecast or opening hours.
 */
function reduceUnnamedEntries(entries: Entry[]): Entry[] {
  const [start, end, ...others] = entries;
  if (others.length > 0) return [];
  const isRange =
    start?.time &&
    end?.time &&
    start.time.end === undefined &&
    start.day.start === end.day.start;
  return isRange ? [extendSlot(start, end)] : entries;
}

/** Finds the events of a ticket, a poster or an agenda, where position relates dates to names. */
export function findLayoutPlans(
  passages: Passage[],
  page: Page,
  topic: Topic,
  heading?: string,
): Plan[] {
  const candidates = describeSlots(
    findSlots(passages, page, topic === 'travel'),
    page,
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

  return (isList ? entries : reduceUnnamedEntries(entries)).flatMap(
    ({ day, time, name, location, passage, dayPassage, arrival }) => {
      const isRoute = arrival && pageTitle && name?.includes(pageTitle);
      const title = isList || isRoute ? name : (pageTitle ?? name);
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
