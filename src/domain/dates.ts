import dayjs from 'dayjs';

// A "date value" is one of three ISO 8601 forms: a date, a wall time in the device zone, or a time
// with an offset. A "timestamp" is milliseconds since the epoch.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A half-open interval of timestamps. */
export interface TimeRange {
  start: number;
  end: number;
}

const OFFSET_PATTERN = /T.*(?:Z|([+-])(\d{2}):(\d{2}))$/;

export function isDateOnly(dateValue: string): boolean {
  return !dateValue.includes('T');
}

/** Parses a date value. A date yields local midnight, where `Date.parse` would yield UTC. */
export function toTimestamp(dateValue: string): number {
  return Date.parse(
    isDateOnly(dateValue) ? `${dateValue}T00:00:00` : dateValue,
  );
}

/** Returns the timestamp at which `dateValue` has passed: a date lasts until the next midnight. */
export function toEndTimestamp(dateValue: string): number {
  const timestamp = toTimestamp(dateValue);
  return isDateOnly(dateValue)
    ? getTimeOnDay(timestamp, { dayOffset: 1 })
    : timestamp;
}

export function toInstant(timestamp: number): string {
  return new Date(timestamp).toISOString();
}

export function toLocalDate(timestamp: number): string {
  return dayjs(timestamp).format('YYYY-MM-DD');
}

export function toWallTime(timestamp: number): string {
  return dayjs(timestamp).format('YYYY-MM-DDTHH:mm:ss');
}

/** Returns the wall time with the offset of the device zone at `timestamp`. */
export function toOffsetTime(timestamp: number): string {
  return dayjs(timestamp).format('YYYY-MM-DDTHH:mm:ssZ');
}

/** Returns the wall time, with the offset if it would otherwise parse to another instant. */
export function toExactTime(timestamp: number): string {
  const wallTime = toWallTime(timestamp);
  return timestamp - toTimestamp(wallTime) < MINUTE_MS
    ? wallTime
    : toOffsetTime(timestamp);
}

/** Returns local `hour` on the day that lies `dayOffset` calendar days after `timestamp`. */
export function getTimeOnDay(
  timestamp: number,
  { dayOffset = 0, hour = 0 } = {},
): number {
  const date = new Date(timestamp);
  return new Date(
    date.getFullYear(),
    date.getMonth(),
    date.getDate() + dayOffset,
    hour,
  ).getTime();
}

/** Counts local calendar days. Rounding absorbs the 23 and 25 hour days of daylight saving. */
export function countDaysBetween(from: number, to: number): number {
  return Math.round((getTimeOnDay(to) - getTimeOnDay(from)) / DAY_MS);
}

/** Returns the UTC offset that `dateValue` states, in minutes, or null when it states none. */
export function getStatedOffset(dateValue: string): number | null {
  const match = OFFSET_PATTERN.exec(dateValue);
  if (!match) return null;
  const [, sign, hours = 0, minutes = 0] = match;
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

/** Tells whether a daylight-saving change skips or repeats the wall time in the device zone. */
export function isSkippedOrRepeated(dateValue: string): boolean {
  if (isDateOnly(dateValue) || getStatedOffset(dateValue) !== null)
    return false;
  const wallTimeAsUtc = Date.parse(`${dateValue}Z`);
  const getOffset = (timestamp: number) =>
    new Date(timestamp).getTimezoneOffset();
  const nearbyOffsets = new Set([
    getOffset(wallTimeAsUtc - DAY_MS),
    getOffset(wallTimeAsUtc + DAY_MS),
  ]);
  const validOffsets = [...nearbyOffsets].filter(
    offset => getOffset(wallTimeAsUtc + offset * MINUTE_MS) === offset,
  );
  return validOffsets.length !== 1;
}

export function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}
