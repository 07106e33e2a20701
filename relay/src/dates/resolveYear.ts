import type { Weekday } from '../engines/engineOutput';
import {
  addDays,
  exceedsMonths,
  getWeekday,
  listOccurrences,
} from './calendar';
import type { PartialDate } from './partialDate';
import { resolveEndDate } from './resolveEnd';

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

  // In "28 December – 3 January 2027", the end states the year of both dates.
  const statedDate =
    date ??
    (end.date && listOccurrences(monthDay, addDays(end.date, 1)).past[0]);
  if (statedDate) return { date: statedDate, isYearAmbiguous: false };

  const { past, upcoming } = listOccurrences(monthDay, captureDate);
  const [previousDate] = past;
  const [nextDate] = upcoming;
  if (!previousDate || !nextDate) return null;

  if (weekday) {
    const match = [
      ...upcoming.filter(
        candidate => !exceedsMonths(captureDate, candidate, MAX_WEEKDAY_MONTHS),
      ),
      ...past.filter(
        candidate => !exceedsMonths(candidate, captureDate, MAX_WEEKDAY_MONTHS),
      ),
    ].find(candidate => getWeekday(candidate) === weekday);
    return {
      date: match ?? nextDate,
      isYearAmbiguous: !match || match > nextDate,
    };
  }

  const isInProgress = resolveEndDate(previousDate, end) >= captureDate;
  return isInProgress
    ? { date: previousDate, isYearAmbiguous: false }
    : {
        date: nextDate,
        isYearAmbiguous: exceedsMonths(
          captureDate,
          nextDate,
          MAX_UNAMBIGUOUS_MONTHS,
        ),
      };
}
