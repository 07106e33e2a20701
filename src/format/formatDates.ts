import { weakMapMemoize } from '@reduxjs/toolkit';
import {
  countDaysBetween,
  isDateOnly,
  MINUTE_MS,
  toTimestamp,
} from '../domain/dates';

const PATTERNS = {
  time12: { hour: 'numeric', minute: '2-digit' },
  time24: { hour: '2-digit', minute: '2-digit' },
  weekdayNarrow: { weekday: 'narrow' },
  weekdayShort: { weekday: 'short' },
  weekday: { weekday: 'long' },
  monthShort: { month: 'short' },
  month: { month: 'long' },
  monthYear: { month: 'long', year: 'numeric' },
  date: { day: 'numeric', month: 'short' },
  dateYear: { day: 'numeric', month: 'short', year: 'numeric' },
  weekdayDate: { weekday: 'short', day: 'numeric', month: 'short' },
  weekdayDateYear: {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  },
  longDate: { weekday: 'long', day: 'numeric', month: 'long' },
  fullDate: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type PatternName = keyof typeof PATTERNS;

// A formatter keeps the zone that it was created in, so the cached ones use UTC on shifted times.
const getFormatter = weakMapMemoize(
  (pattern: PatternName) =>
    new Intl.DateTimeFormat(undefined, {
      ...PATTERNS[pattern],
      timeZone: 'UTC',
    }),
);

/** Returns the UTC offset of the device zone at `timestamp`, in minutes. */
export function getDeviceOffset(timestamp: number): number {
  return -new Date(timestamp).getTimezoneOffset();
}

/** Formats `timestamp` in the device locale, at a UTC offset given in minutes. */
export function formatDate(
  timestamp: number,
  pattern: PatternName,
  offset = getDeviceOffset(timestamp),
): string {
  return getFormatter(pattern).format(timestamp + offset * MINUTE_MS);
}

export function uses24HourClock(): boolean {
  return formatDate(Date.UTC(2000, 0, 1, 13), 'time24', 0).includes('13');
}

export function formatTime(timestamp: number, offset?: number): string {
  const time = formatDate(
    timestamp,
    uses24HourClock() ? 'time24' : 'time12',
    offset,
  );
  // A no-break space keeps AM or PM on the line of its time.
  return time.replace(/\s/g, '\u00a0');
}

export function isSameYear(timestamp: number, now: number): boolean {
  return new Date(timestamp).getFullYear() === new Date(now).getFullYear();
}

/** Returns `Yesterday`, `Today` or `Tomorrow` where one applies. */
export function getRelativeDayName(
  timestamp: number,
  now: number,
): string | undefined {
  return ['Yesterday', 'Today', 'Tomorrow'][
    countDaysBetween(now, timestamp) + 1
  ];
}

/** Formats as `Tomorrow` or `Mon 11 Jan`, with the year if it is not the current one. */
export function formatDay(timestamp: number, now: number): string {
  if (!isSameYear(timestamp, now))
    return formatDate(timestamp, 'weekdayDateYear');
  return (
    getRelativeDayName(timestamp, now) ?? formatDate(timestamp, 'weekdayDate')
  );
}

export function formatDayAndTime(timestamp: number, now: number): string {
  return `${formatDay(timestamp, now)}, ${formatTime(timestamp)}`;
}

export function formatDateValue(dateValue: string, now: number): string {
  return (isDateOnly(dateValue) ? formatDay : formatDayAndTime)(
    toTimestamp(dateValue),
    now,
  );
}

/** Formats a capture time for a row: `Today`, `Wed` within a week, otherwise `3 Jan`. */
export function formatCaptureDay(capturedAt: string, now: number): string {
  const timestamp = toTimestamp(capturedAt);
  const ageInDays = countDaysBetween(timestamp, now);
  if (!isSameYear(timestamp, now)) return formatDate(timestamp, 'dateYear');
  if (ageInDays === 0) return 'Today';
  return formatDate(
    timestamp,
    ageInDays > 0 && ageInDays < 7 ? 'weekdayShort' : 'date',
  );
}

/** Lowercases a leading relative day, for use inside a sentence. */
export function toMidSentence(formattedDate: string): string {
  return formattedDate.replace(/^(Yesterday|Today|Tomorrow)/, day =>
    day.toLowerCase(),
  );
}
