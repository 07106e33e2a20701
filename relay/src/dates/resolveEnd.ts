import { addDays, listOccurrences } from './calendar';
import { formatDateValue, type PartialDate } from './partialDate';

/** "5 June – 3 June" is a reversed range, and not one that lasts a year. */
const MAX_REVERSED_DAYS = 31;

/** "22:00 – 02:00" crosses midnight, whereas "15:00 – 14:00" is a reversed range. */
const MAX_OVERNIGHT_MS = 18 * 60 * 60_000;

function toTimestamp(
  date: string,
  { time, offset = 'Z' }: PartialDate,
): number {
  return Date.parse(formatDateValue(date, { time, offset }));
}

/** Returns the day that `end` names in a range from `startDate`, or `startDate` if it names none. */
export function resolveEndDate(
  startDate: string,
  { date, monthDay }: PartialDate,
): string {
  if (date || !monthDay) return date ?? startDate;
  const earliestDate = addDays(startDate, -MAX_REVERSED_DAYS);
  return listOccurrences(monthDay, earliestDate).upcoming[0] ?? startDate;
}

/**
 * Returns the end of the event that begins with `start` on `startDate`. It is null, which the app
 * shows as an estimate, where `end` is missing or not after the start.
 */
export function resolveEnd(
  startDate: string,
  start: PartialDate,
  end: PartialDate,
): string | null {
  const endDate = resolveEndDate(startDate, end);
  if (!start.time) return end.monthDay && endDate >= startDate ? endDate : null;
  if (!end.time) {
    return endDate > startDate
      ? formatDateValue(endDate, { ...end, time: '23:59:00' })
      : null;
  }

  const getDurationMs = (date: string) =>
    toTimestamp(date, end) - toTimestamp(startDate, start);
  if (getDurationMs(endDate) > 0) return formatDateValue(endDate, end);

  const nextDate = addDays(startDate, 1);
  const overnightMs = getDurationMs(nextDate);
  const crossesMidnight =
    endDate === startDate && overnightMs > 0 && overnightMs <= MAX_OVERNIGHT_MS;
  return crossesMidnight ? formatDateValue(nextDate, end) : null;
}
