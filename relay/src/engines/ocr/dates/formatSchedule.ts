import type { DateAmbiguity } from '@snapsprig/contract';
import type { Page } from '../page/createPage';
import { hasTerm } from '../terms';
import type { Day, Time } from './readDates';

const NOON = 12 * 60;

/** Returns the minutes to add to a time before noon, or null where `text` does not settle them. */
function inferShift({ start, precision }: Time, text: string, page: Page) {
  if (precision === 'exact' || hasTerm(text, 'morning')) return 0;
  if (hasTerm(text, 'afternoon') && start < 11 * 60) return NOON;
  // People write "7:30" for the evening even where timetables use the 24-hour clock.
  const isLiteral = page.dateContext.uses24HourClock && !page.isChat;
  return precision === 'clock' && (isLiteral || start >= 10 * 60) ? 0 : null;
}

const formatMinutes = (minutes: number) =>
  new Date(Math.abs(minutes) * 60_000).toISOString().slice(11, 16);

/** Writes `day` and `time` as the date fields of an engine's event. `text` has the words around them. */
export function formatSchedule(
  { day, time }: { day: Day; time?: Time },
  text: string,
  page: Page,
) {
  const { start, end = null, weekday = null } = day;
  const dateAmbiguities: DateAmbiguity[] =
    day.isReversible && !page.dateContext.isOrderCertain ? ['date_order'] : [];
  const schedule = { start, end, weekday, allDay: !time, dateAmbiguities };
  if (!time) return schedule;

  const inferredShift = inferShift(time, text, page);
  if (inferredShift === null) dateAmbiguities.push('meridiem');
  // Without other evidence, "at 7" is in the evening and "at 8" in the morning.
  const shift = inferredShift ?? (time.start < 8 * 60 ? NOON : 0);
  const { offset = null } = time;
  const zone =
    offset === null ? '' : (offset < 0 ? '-' : '+') + formatMinutes(offset);
  const formatTime = (minutes: number) =>
    `T${formatMinutes(minutes < NOON ? minutes + shift : minutes)}${zone}`;
  schedule.start += formatTime(time.start);
  if (time.end !== undefined) schedule.end = (end ?? '') + formatTime(time.end);
  return schedule;
}
