import { getYear, isValidDate, isWithinMonths, LEAP_YEAR } from './calendar';
import type { PartialDate } from './partialDate';

// One end of a range gives the year of the other, as in "28 December – 3 January 2027".

/** "5 June – 3 June" is a reversed range, and not one that lasts a year. */
const MAX_REVERSED_MONTHS = 1;

const getMonthDay = (date: string) => date.slice(5);

function countYearChanges(startMonthDay: string, endMonthDay: string): number {
  const start = `${LEAP_YEAR}-${startMonthDay}`;
  const end = `${LEAP_YEAR}-${endMonthDay}`;
  return end < start && !isWithinMonths(start, end, MAX_REVERSED_MONTHS)
    ? 1
    : 0;
}

/** Returns null for 29 February in a common year. */
export function findStartDate(
  monthDay: string,
  endDate: string,
): string | null {
  const year =
    getYear(endDate) - countYearChanges(monthDay, getMonthDay(endDate));
  const startDate = `${year}-${monthDay}`;
  return isValidDate(startDate) ? startDate : null;
}

/** Returns `startDate` where the end names no valid day. */
export function findEndDate(
  startDate: string,
  { date, monthDay }: PartialDate,
): string {
  if (date) return date;
  if (!monthDay) return startDate;
  const year =
    getYear(startDate) + countYearChanges(getMonthDay(startDate), monthDay);
  const endDate = `${year}-${monthDay}`;
  return isValidDate(endDate) ? endDate : startDate;
}
