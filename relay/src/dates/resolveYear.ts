import type { Weekday } from '../engines/engineOutput';
import { getWeekday, isWithinMonths, listOccurrences } from './calendar';
import { findEndDate, findStartDate } from './dateRange';
import type { PartialDate } from './partialDate';

/** A year-less date further ahead than this may equally be a recent past one. */
const MAX_UNAMBIGUOUS_MONTHS = 6;

/** A weekday that fits only a more distant year is more likely a misprint. */
const MAX_WEEKDAY_MONTHS = 24;

interface YearContext {
  captureDate: string;
  /** The weekday printed beside the date. */
  weekday: Weekday | null;
  /** The end of the range that the date starts. */
  end?: PartialDate;
}

export interface ResolvedDate {
  date: string;
  isYearAmbiguous: boolean;
}

/** Returns the full date, or null where there is no day to complete. */
export function resolveYear(
  { date, monthDay }: PartialDate,
  { captureDate, weekday, end = {} }: YearContext,
): ResolvedDate | null {
  if (!monthDay) return null;
  if (date) return { date, isYearAmbiguous: false };
  if (end.date) {
    const startDate = findStartDate(monthDay, end.date);
    return startDate ? { date: startDate, isYearAmbiguous: false } : null;
  }

  const { past, upcoming } = listOccurrences(monthDay, captureDate);
  const [previousDate] = past;
  const [nextDate] = upcoming;
  if (!previousDate || !nextDate) return null;

  if (weekday) {
    const match = [...past, ...upcoming].find(
      candidate =>
        getWeekday(candidate) === weekday &&
        isWithinMonths(captureDate, candidate, MAX_WEEKDAY_MONTHS),
    );
    return {
      date: match ?? nextDate,
      isYearAmbiguous: !match || match > nextDate,
    };
  }

  const isInProgress = findEndDate(previousDate, end) >= captureDate;
  return isInProgress
    ? { date: previousDate, isYearAmbiguous: false }
    : {
        date: nextDate,
        isYearAmbiguous: !isWithinMonths(
          captureDate,
          nextDate,
          MAX_UNAMBIGUOUS_MONTHS,
        ),
      };
}
