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

export const DEFAULT_DURATION_MS = HOUR_MS;

/** 22:00–02:00 crosses midnight, whereas 14:00–13:00 is a misreading. */
const MAX_OVERNIGHT_DURATION_MS = 12 * HOUR_MS;

const getDatePart = (dateValue: string) => dateValue.slice(0, 10);

export function getEventRange({ start, end, allDay }: EventTiming): TimeRange {
  const startTimestamp = toTimestamp(start);
  return {
    start: startTimestamp,
    end:
      end === null && !allDay
        ? startTimestamp + DEFAULT_DURATION_MS
        : toEndTimestamp(end ?? start),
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
  const zonedEnd = getStatedOffset(end) === null ? end + startOffset : end;
  if (toTimestamp(zonedEnd) > toTimestamp(start)) return zonedEnd;

  const nextDate = toLocalDate(
    getTimeOnDay(toTimestamp(getDatePart(end)), { dayOffset: 1 }),
  );
  const overnightEnd = zonedEnd.replace(getDatePart(end), nextDate);
  const duration = toTimestamp(overnightEnd) - toTimestamp(start);
  return duration > 0 && duration <= MAX_OVERNIGHT_DURATION_MS
    ? overnightEnd
    : null;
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
