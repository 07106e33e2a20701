import { addDays, isValidDate, LEAP_YEAR } from './calendar';

/** A date as an engine reads it. Any part may be missing. */
export interface PartialDate {
  /** `YYYY-MM-DD`, where the year is stated. */
  date?: string;
  /** `MM-DD`. */
  monthDay?: string;
  /** `HH:mm:ss`, up to `24:00:00`. */
  time?: string;
  /** `Z` or `±HH:mm`. */
  offset?: string;
}

const DATE = String.raw`(?:(?<year>[12]\d{3})|-)-(?<monthDay>\d\d-\d\d)`;
const TIME = String.raw`(?<hourMinute>(?:[01]\d|2[0-3]):[0-5]\d|24:00)(?::(?<second>[0-5]\d)(?:\.\d+)?)?`;
const OFFSET = String.raw`(?<utc>Z)|(?<offsetHour>[+-](?:0\d|1[0-4]))(?::?(?<offsetMinute>[0-5]\d))?`;
const PARTIAL_DATE_PATTERN = new RegExp(
  `^(?:${DATE})?(?:[T ]?${TIME}(?:${OFFSET})?)?$`,
);

/** Returns no part at all where `text` is malformed or names an impossible date or time. */
export function parsePartialDate(text: string): PartialDate {
  const {
    year,
    monthDay,
    hourMinute,
    second = '00',
    utc,
    offsetHour,
    offsetMinute = '00',
  } = PARTIAL_DATE_PATTERN.exec(text.trim())?.groups ?? {};
  if (monthDay && !isValidDate(`${year ?? LEAP_YEAR}-${monthDay}`)) return {};
  return {
    date: year && `${year}-${monthDay}`,
    monthDay,
    time: hourMinute && `${hourMinute}:${second}`,
    offset: offsetHour ? `${offsetHour}:${offsetMinute}` : utc,
  };
}

/** Joins `date` with a time and an offset, where present, into a date value of the contract. */
export function formatDateValue(
  date: string,
  { time, offset = '' }: Pick<PartialDate, 'time' | 'offset'>,
): string {
  if (!time) return date;
  return time.startsWith('24')
    ? `${addDays(date, 1)}T00:00:00${offset}`
    : `${date}T${time}${offset}`;
}
