import { addDays } from './calendar';
import { findEndDate } from './dateRange';
import { formatDateValue, type PartialDate } from './partialDate';

/** "22:00 – 02:00" crosses midnight, whereas "15:00 – 14:00" is a reversed range. */
const MAX_OVERNIGHT_MS = 18 * 60 * 60_000;

function toTimestamp(
  date: string,
  { time, offset = 'Z' }: PartialDate,
): number {
  return Date.parse(formatDateValue(date, { time, offset }));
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
  const endDate = findEndDate(startDate, end);
  if (!start.time) return endDate > startDate ? endDate : null;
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
