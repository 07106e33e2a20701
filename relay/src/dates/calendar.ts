import { z } from 'zod';
import { type Weekday, WEEKDAYS } from '../engines/engineOutput';

// Arithmetic on `YYYY-MM-DD` dates. It runs in UTC, so the relay's own zone has no effect.

const isoDateSchema = z.iso.date();
const toUtcMidnight = (date: string) => new Date(`${date}T00:00:00Z`);
const formatDate = (date: Date) => date.toISOString().slice(0, 10);

/** A year in which every month and day exists. */
export const LEAP_YEAR = 2000;

/** 29 February recurs after at most this many years. */
const MAX_LEAP_YEAR_INTERVAL = 8;

export function isValidDate(date: string): boolean {
  return isoDateSchema.safeParse(date).success;
}

export function addDays(date: string, dayCount: number): string {
  const result = toUtcMidnight(date);
  result.setUTCDate(result.getUTCDate() + dayCount);
  return formatDate(result);
}

/** Tells whether two dates, in either order, are at most `monthCount` calendar months apart. */
export function isWithinMonths(
  first: string,
  second: string,
  monthCount: number,
): boolean {
  if (second < first) return isWithinMonths(second, first, monthCount);
  const [from, to] = [toUtcMidnight(first), toUtcMidnight(second)];
  const monthDifference =
    (to.getUTCFullYear() - from.getUTCFullYear()) * 12 +
    (to.getUTCMonth() - from.getUTCMonth());
  return monthDifference === monthCount
    ? to.getUTCDate() <= from.getUTCDate()
    : monthDifference < monthCount;
}

export function getYear(date: string): number {
  return toUtcMidnight(date).getUTCFullYear();
}

export function getWeekday(date: string): Weekday {
  return WEEKDAYS[toUtcMidnight(date).getUTCDay()] as Weekday;
}

/**
 * Lists the dates on which `monthDay` (`MM-DD`) falls around `origin`, nearest first.
 * `upcoming` includes `origin` itself. Both lists are empty for an impossible day.
 */
export function listOccurrences(monthDay: string, origin: string) {
  const firstYear = getYear(origin) - MAX_LEAP_YEAR_INTERVAL;
  const dates = Array.from(
    { length: 2 * MAX_LEAP_YEAR_INTERVAL + 1 },
    (_, index) => `${firstYear + index}-${monthDay}`,
  ).filter(isValidDate);
  return {
    past: dates.filter(date => date < origin).reverse(),
    upcoming: dates.filter(date => date >= origin),
  };
}
