import {
  getStatedOffset,
  getTimeOnDay,
  HOUR_MS,
  isDateOnly,
  toEndTimestamp,
  toLocalDate,
  toOffsetTime,
  toTimestamp,
  type TimeRange,
} from './dates';
import type { ExtractedEvent } from './screenshot';

export type EventTiming = Pick<ExtractedEvent, 'start' | 'end' | 'allDay'>;

const DEFAULT_DURATION_MS = HOUR_MS;

const NOON_HOUR = 12;
const HALF_DAY_MS = 12 * HOUR_MS;

const getDatePart = (dateValue: string) => dateValue.slice(0, 10);
const getHourPart = (dateValue: string) => Number(dateValue.slice(11, 13));

export function endsAfterStart({
  start,
  end,
}: Pick<EventTiming, 'start' | 'end'>): boolean {
  return end === null || toEndTimestamp(end) > toTimestamp(start);
}

/** A change of the device zone can put an end before its start, if only one has an offset. */
export function getEventRange(timing: EventTiming): TimeRange {
  const start = toTimestamp(timing.start);
  const end = endsAfterStart(timing) ? timing.end : null;
  return {
    start,
    end:
      end === null && !timing.allDay
        ? start + DEFAULT_DURATION_MS
        : toEndTimestamp(end ?? timing.start),
  };
}

export function hasEnded(timing: EventTiming, now: number): boolean {
  return getEventRange(timing).end <= now;
}

function normalizeEndTime(start: string, end: string): string | null {
  if (isDateOnly(end)) {
    return end > getDatePart(start)
      ? normalizeEndTime(start, `${end}T23:59:00`)
      : null;
  }
  const startOffset = start.replace(/^.{11}[\d:.]+/, '');
  // A time with an offset is a valid date value only with its seconds.
  const zonedEnd =
    startOffset && getStatedOffset(end) === null
      ? end.replace(/T\d\d:\d\d$/, '$&:00') + startOffset
      : end;
  if (toTimestamp(zonedEnd) > toTimestamp(start)) return zonedEnd;

  const nextDate = toLocalDate(
    getTimeOnDay(toTimestamp(getDatePart(end)), { dayOffset: 1 }),
  );
  const overnightEnd = zonedEnd.replace(getDatePart(end), nextDate);
  const duration = toTimestamp(overnightEnd) - toTimestamp(start);
  // 22:00–02:00 and 18:00–08:00 cross midnight, whereas 14:00–13:00 is a misreading.
  const crossesMidnight =
    duration <= HALF_DAY_MS ||
    (getHourPart(start) >= NOON_HOUR && getHourPart(end) < NOON_HOUR);
  return duration > 0 && crossesMidnight ? overnightEnd : null;
}

/** Makes a detected timing consistent: all-day values are dates, and an end follows its start. */
export function normalizeTiming({
  start,
  end,
  allDay,
}: EventTiming): EventTiming {
  if (!allDay && !isDateOnly(start)) {
    return { allDay: false, start, end: end && normalizeEndTime(start, end) };
  }
  const firstDate = getDatePart(start);
  const lastDate = getDatePart(end ?? start);
  return {
    allDay: true,
    start: firstDate,
    end: lastDate > firstDate ? lastDate : null,
  };
}

/**
 * Adds the device's offset to wall times. A calendar entry is a fixed instant, so an added event
 * must keep that instant when the device zone changes.
 */
export function pinToDeviceZone({
  start,
  end,
  allDay,
}: EventTiming): EventTiming {
  const pinValue = (dateValue: string) =>
    allDay || getStatedOffset(dateValue) !== null
      ? dateValue
      : toOffsetTime(toTimestamp(dateValue));
  return { allDay, start: pinValue(start), end: end && pinValue(end) };
}
