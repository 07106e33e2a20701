import type { ParsedComponents, ParsedResult } from 'chrono-node';
import { range } from 'es-toolkit';
import { addDays, getWeekday, listOccurrences } from '../../../dates/calendar';
import { parsePartialDate } from '../../../dates/partialDate';
import type { Weekday } from '../../engineOutput';
import { hasTerm } from '../terms';
import type { DateContext } from './dateConventions';
import { formatDate, parseDates, readWeekday } from './parseDates';

export interface Day {
  /** `YYYY-MM-DD`, or `--MM-DD` where no year is printed. */
  start: string;
  end?: string;
  /** `start` with its year, which is the first that does not put it in the distant past. */
  date: string;
  weekday?: Weekday;
  /** True for "tomorrow" or "Friday", as opposed to a day of the month. */
  isRelative?: boolean;
  /** True for a numeric date without a weekday that is valid in both orders. */
  isReversible?: boolean;
}

export interface Time {
  /** Minutes after midnight, as printed. */
  start: number;
  end?: number;
  /** Minutes east of UTC, where a zone is stated. */
  offset?: number | null;
  /** `hour` is "at 7" and `clock` is "7:30". `exact` has a meridiem or is on the 24-hour clock. */
  precision: 'hour' | 'clock' | 'exact';
}

/** A year-less date this recent is a record of the past, and not next year's occurrence. */
const RECENT_DAY_COUNT = 45;
const REVERSIBLE_DATE =
  /(?<![\d/.:-])0?([1-9]|1[0-2])(?:\/|[.-](?=\d+[.-]\d{4}))(?!0?\1\b)(?:0?[1-9]|1[0-2])\b/;
const DAY_HEADING =
  /^(?:\p{L}+\.?,? (?:the )?\d\d?(?:st|nd|rd|th)?|\d\d? \p{L}+)$/u;
/** Case-sensitive, since chrono-node reads any word after a time ("7pm get") as a zone. */
const TIME_ZONE =
  /\b(?:[ECMP]T|[A-Z]{1,2}[SD]T|[CEW]ET|GMT|SGT|HKT|UTC|MES?Z)\b/;

const formatPartialDate = (date: ParsedComponents) =>
  date.isCertain('year') ? formatDate(date) : `-${formatDate(date).slice(4)}`;

function readDay(result: ParsedResult, sentence: string, today: string): Day[] {
  const { start, end, text } = result;
  const [nearest, weekday] = [formatDate(start), readWeekday(result)];
  if (!start.isCertain('day')) {
    // An agenda heads a day with "Mon 11", which only one date in the weeks around can be.
    const isRelative = !DAY_HEADING.test(sentence);
    const suffix = sentence.replace(/\D/g, '').padStart(2, '0');
    const date = range(isRelative ? 0 : -14, weekday ? 75 : 0)
      .map(dayCount => addDays(nearest > today ? nearest : today, dayCount))
      .filter(day => getWeekday(day) === weekday)
      .find(day => isRelative || day.endsWith(suffix));
    return date ? [{ start: date, date, isRelative }] : [];
  }
  const isRelative = hasTerm(text, 'relativeDay');
  if (!isRelative && !/\d/.test(text)) return [];
  const earliest = addDays(today, -RECENT_DAY_COUNT);
  const [next = nearest] = listOccurrences(nearest.slice(5), earliest).upcoming;
  const date = start.isCertain('year') ? nearest : next;
  const day: Day = { start: formatPartialDate(start), date, weekday };
  if (end?.isCertain('day') && formatDate(end) !== nearest)
    day.end = formatPartialDate(end);
  const isReversible = !weekday && REVERSIBLE_DATE.test(text);
  return [{ ...day, isRelative, isReversible }];
}

function readTime({ start, end, text }: ParsedResult): Time | undefined {
  const hasMeridiem = /\d ?[ap]\.?m\b|noon|midday|midi|mediodía/i.test(text);
  const hasClock = /\d:\d\d|\d ?(?:h|uhr)\b/i.test(text);
  const hasHour = /(?:^| )(?:at|@|um|à|las?) ?\d/i.test(text);
  if (!start.isCertain('hour') || !(hasMeridiem || hasClock || hasHour))
    return undefined;
  const getMinutes = (components: ParsedComponents) =>
    60 * (components.get('hour') ?? 0) + (components.get('minute') ?? 0);
  const isExact =
    hasMeridiem || getMinutes(start) >= 12 * 60 || /\b0\d?:\d/.test(text);
  return {
    start: getMinutes(start),
    end: end?.isCertain('hour') ? getMinutes(end) : undefined,
    offset: TIME_ZONE.test(text) ? start.get('timezoneOffset') : null,
    precision: isExact ? 'exact' : hasClock ? 'clock' : 'hour',
  };
}

/** Reads the first day and time, or the last in a change of plan. `undatedText` has a `·` for each. */
export function readDates(text: string, context: DateContext) {
  let [undatedText, previousEnd] = [text, 0];
  const isChange = hasTerm(text, 'change');
  let day: Day | undefined;
  let time: Time | undefined;
  for (const result of parseDates(text, context)) {
    if (!parsePartialDate(formatDate(result.start)).date) continue;
    const [nextDay] = readDay(result, text, context.referenceDate);
    const nextTime = readTime(result);
    if (!nextDay && !nextTime) continue;
    // chrono-node reads "Mon., 15 Feb" and "Tomorrow, 8 Jan" as two days, of which the second holds.
    const isAdjacent = result.index <= previousEnd + 3;
    const isRestated = isAdjacent && day?.isRelative && !nextDay?.isRelative;
    if (nextDay && (!day || isChange || isRestated)) day = nextDay;
    if (nextTime && (!time || isChange)) time = nextTime;
    previousEnd = result.index + result.text.length;
    const mention = text.slice(result.index, previousEnd);
    undatedText = undatedText.replace(mention, ' · ');
  }
  return { day, time, undatedText: undatedText.replace(/ +/g, ' ') };
}

/** Returns the latest date up to `today` that a day can mean. */
export function resolvePastDate({ date, isRelative }: Day, today: string) {
  if (date <= today) return date;
  if (isRelative) return addDays(date, -7);
  return listOccurrences(date.slice(5), today).past[0] ?? today;
}
