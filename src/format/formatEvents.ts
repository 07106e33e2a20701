import type { DateAmbiguity } from '@snapsprig/contract';
import type { Conflict } from '../domain/conflicts';
import {
  countDaysBetween,
  getStatedOffset,
  toTimestamp,
} from '../domain/dates';
import { type EventTiming, getEventRange } from '../domain/eventTiming';
import { getDeviceTimeZone } from '../domain/locale';
import {
  formatDate,
  formatDay,
  formatDayAndTime,
  formatTime,
  getDeviceOffset,
  getRelativeDayName,
  isSameYear,
} from './formatDates';

const AMBIGUITY_MESSAGES: Record<DateAmbiguity, string> = {
  date_order: 'Day and month could be swapped',
  year: 'The year is a guess',
  meridiem: 'Could be AM or PM',
  dst: 'The clocks change at this time',
};

export function formatAmbiguities(
  ambiguities: readonly DateAmbiguity[],
): string {
  return ambiguities.map(ambiguity => AMBIGUITY_MESSAGES[ambiguity]).join('. ');
}

/** Formats the times of an event, with the date of an end that lies on another day. */
function formatHours(timing: EventTiming, now: number): string {
  if (timing.allDay) {
    return timing.end === null || timing.end === timing.start
      ? 'all day'
      : `all day until ${formatDay(toTimestamp(timing.end), now)}`;
  }
  const { start, end } = getEventRange(timing);
  const formattedEnd =
    countDaysBetween(start, end) === 0
      ? formatTime(end)
      : formatDayAndTime(end, now);
  return `${formatTime(start)} – ${formattedEnd}`;
}

/** Formats as `Thu 3 Jun, 09:40 – 10:40`. */
export function formatTiming(timing: EventTiming, now: number): string {
  return `${formatDay(toTimestamp(timing.start), now)}, ${formatHours(timing, now)}`;
}

/** Formats as `Thursday, 09:40 – 10:40`, for use beside a tile that shows the day and month. */
export function formatTimingBesideDate(
  timing: EventTiming,
  now: number,
): string {
  const start = toTimestamp(timing.start);
  if (!isSameYear(start, now)) return formatTiming(timing, now);
  return `${getRelativeDayName(start, now) ?? formatDate(start, 'weekday')}, ${formatHours(timing, now)}`;
}

/** Formats the start in the zone that it states, or returns null if that is the device's zone. */
export function formatStatedTime(start: string): string | null {
  const timestamp = toTimestamp(start);
  const offset = getStatedOffset(start);
  if (offset === null || offset === getDeviceOffset(timestamp)) return null;

  const hours = Math.floor(Math.abs(offset) / 60);
  const minutes = Math.abs(offset) % 60;
  const suffix =
    offset === 0
      ? ''
      : `${offset < 0 ? '−' : '+'}${hours}${minutes > 0 ? `:${minutes}` : ''}`;
  return `${formatTime(timestamp, offset)} UTC${suffix}`;
}

/** Names the device zone, as in `Los Angeles time`. */
export function formatDeviceZone(): string {
  return `${getDeviceTimeZone().replace(/.*\//, '').replace(/_/g, ' ')} time`;
}

export function formatConflict({ kind, entry }: Conflict, now: number): string {
  if (kind === 'duplicate') return 'Already in your calendar';
  return `Overlaps ${entry.title || 'an event'}, ${formatHours(entry, now)}`;
}
