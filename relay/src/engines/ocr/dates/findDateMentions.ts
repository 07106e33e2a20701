import {
  de,
  en,
  es,
  fr,
  type ParsedComponents,
  type ParsedResult,
} from 'chrono-node';
import { range } from 'es-toolkit';
import { addDays, getWeekday } from '../../../dates/calendar';
import { parsePartialDate } from '../../../dates/partialDate';
import { type Weekday, WEEKDAYS } from '../../engineOutput';
import {
  DATE_HOMOGRAPHS,
  RELATIVE_DAYS,
  SUPERSEDED_DATES,
  TIME_ZONE,
  UNITS,
  VAGUE_DATES,
} from '../vocabulary/dates';
import type { DateConventions } from './dateConventions';

export interface Day {
  /** `YYYY-MM-DD`, or `--MM-DD` where no year is printed. */
  start: string;
  end?: string;
  /** `start` in the year that puts it nearest to the reference date. */
  nearestDate: string;
  weekday: Weekday | null;
  /** True for "tomorrow" or "Friday", as opposed to a day of the month. */
  isRelative: boolean;
  isOrderAmbiguous: boolean;
}

export interface Time {
  /** Minutes after midnight, as printed. */
  start: number;
  end?: number;
  /** Minutes east of UTC, where a zone is stated. */
  offset?: number;
  /** `hour` is "at 7" and `clock` is "7:30". `exact` has a meridiem or is plainly on the 24-hour clock. */
  precision: 'hour' | 'clock' | 'exact';
}

export interface DateMention {
  index: number;
  text: string;
  day?: Day;
  time?: Time;
}

const NUMERIC_DATE = /(?<![\d/-])(\d\d?)[/-](\d\d?)(?![\d:])/;
const WEEKDAY_AND_DAY =
  /^(?:\p{L}+\.?,? (?:the )?(\d\d?)(?:st|nd|rd|th)?|(\d\d?) \p{L}+)$/u;
const QUANTITY = new RegExp(
  String.raw`(?<![\d:.])\d[\d.,/]* ?${UNITS.alternatives}(?!\p{L})`,
  'giu',
);
const FIGURE =
  /\p{Sc} ?[\d.,]+|[\d.,]+ ?[\p{Sc}%°]|\b24\/7\b(?!\/)|\b\d{3}-\d{4}\b/gu;
const NON_DATES = [
  QUANTITY,
  FIGURE,
  VAGUE_DATES,
  DATE_HOMOGRAPHS,
  SUPERSEDED_DATES,
];

/** Rewrites `text` for chrono-node, and keeps every character at its index. */
const normalizeText = (text: string) =>
  NON_DATES.reduce(
    (result, pattern) =>
      result.replace(pattern, match => '#'.repeat(match.length)),
    text,
  )
    .replace(/ [·|] /g, ' ; ')
    .replace(/(?<=\b\d\d?)h(?=\d\d\b)/gi, ':')
    .replace(/(?<=\d)–(?=\d)| – /g, dash => dash.replace('–', '-'));

function formatDate(components: ParsedComponents): string {
  const [year, month, day] = (['year', 'month', 'day'] as const).map(name =>
    String(components.get(name)).padStart(2, '0'),
  );
  return `${year}-${month}-${day}`;
}

const formatPartialDate = (components: ParsedComponents) =>
  components.isCertain('year')
    ? formatDate(components)
    : `-${formatDate(components).slice(4)}`;

const readWeekday = (components: ParsedComponents) =>
  (components.isCertain('weekday') &&
    WEEKDAYS[components.get('weekday') ?? 0]) ||
  null;

const createDay = (date: string): Day => ({
  start: date,
  nearestDate: date,
  weekday: null,
  isRelative: true,
  isOrderAmbiguous: false,
});

function readDay(
  { start, end, text }: ParsedResult,
  referenceDate: string,
  isOrderCertain: boolean,
): Day | undefined {
  const date = formatDate(start);
  const weekday = readWeekday(start);
  if (!parsePartialDate(date).date) return undefined;
  if (!start.isCertain('day'))
    return weekday
      ? createDay(date < referenceDate ? addDays(date, 7) : date)
      : undefined;
  const isRelative = RELATIVE_DAYS.anywhere.test(text);
  if (!isRelative && !/\d/.test(text)) return undefined;

  const [, first, second] = NUMERIC_DATE.exec(text)?.map(Number) ?? [];
  const isReversible =
    first === start.get('month') &&
    second === start.get('day') &&
    first !== second &&
    second <= 12;
  return {
    start: formatPartialDate(start),
    end:
      end?.isCertain('day') && formatDate(end) !== date
        ? formatPartialDate(end)
        : undefined,
    nearestDate: date,
    weekday,
    isRelative,
    isOrderAmbiguous: isReversible && !isOrderCertain && !weekday,
  };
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
    hasMeridiem ||
    getMinutes(start) >= 12 * 60 ||
    /(?<![\d:])0\d?:\d/.test(text);
  return {
    start: getMinutes(start),
    end: end?.isCertain('hour') ? getMinutes(end) : undefined,
    offset: TIME_ZONE.test(text)
      ? (start.get('timezoneOffset') ?? undefined)
      : undefined,
    precision: isExact ? 'exact' : hasClock ? 'clock' : 'hour',
  };
}

/** Finds the dates and times in `text`. Relative ones count from `referenceDate`. */
export function findDateMentions(
  text: string,
  referenceDate: string,
  { language, isDayFirst, isOrderCertain }: DateConventions,
): DateMention[] {
  const parseText = (dayFirst: boolean) =>
    ({ en: dayFirst ? en.GB : en.casual, de, es, fr })[language].parse(
      normalizeText(text),
      new Date(`${referenceDate}T12:00`),
    );
  const contradictsWeekday = ({ start }: ParsedResult) =>
    (readWeekday(start) ?? getWeekday(formatDate(start))) !==
    getWeekday(formatDate(start));

  // A dotted date is day-first everywhere, and a printed weekday overrules the expected order.
  const expectsDayFirst = isDayFirst || /\b\d\d?\.\d\d?\.\d{4}/.test(text);
  let results = parseText(expectsDayFirst);
  if (NUMERIC_DATE.test(text) && results.some(contradictsWeekday)) {
    const reversed = parseText(!expectsDayFirst);
    if (!reversed.some(contradictsWeekday)) results = reversed;
  }

  // An agenda heads a day with "Mon 11", which only one date in the weeks around can be.
  const dayOfMonth = WEEKDAY_AND_DAY.exec(text)?.slice(1).find(Boolean);
  const heading = results[0]?.start;
  if (dayOfMonth && heading && !heading.isCertain('day')) {
    const date = range(-14, 75)
      .map(dayCount => addDays(referenceDate, dayCount))
      .find(
        day =>
          day.endsWith(dayOfMonth.padStart(2, '0')) &&
          getWeekday(day) === readWeekday(heading),
      );
    return date
      ? [{ index: 0, text, day: { ...createDay(date), isRelative: false } }]
      : [];
  }

  const mentions = results
    .map(result => ({
      index: result.index,
      text: text.slice(result.index, result.index + result.text.length),
      day: readDay(result, referenceDate, isOrderCertain),
      time: readTime(result),
    }))
    .filter(({ day, time }) => day ?? time);

  // chrono-node reads "Mon., 15 Feb" and "Tomorrow, 8 Jan" as two days, of which the date holds.
  return mentions.map((mention, index) => {
    const next = mentions[index + 1];
    const isAdjacent =
      next && next.index <= mention.index + mention.text.length + 3;
    return isAdjacent &&
      mention.day?.isRelative &&
      next.day?.isRelative === false
      ? { ...mention, day: next.day }
      : mention;
  });
}

/** Sets the year nearest to the reference date, for a day that does not count from the capture. */
export const pinYear = (mention: DateMention): DateMention => ({
  ...mention,
  day: mention.day && { ...mention.day, start: mention.day.nearestDate },
});
