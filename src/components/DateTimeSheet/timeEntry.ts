import { padNumber } from '../../domain/dates';
import { uses24HourClock } from '../../format/formatDates';

const MINUTES_PER_DAY = 24 * 60;

/** A time of day as typed. `period` is null on a 24-hour clock. */
export interface TimeEntry {
  hour: string;
  minute: string;
  period: 'AM' | 'PM' | null;
}

/** Converts minutes since midnight, wrapping around the day. */
export function toTimeEntry(minuteOfDay: number): TimeEntry {
  const wrapped = (minuteOfDay + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  const hour = Math.floor(wrapped / 60);
  const minute = padNumber(wrapped % 60);
  if (uses24HourClock()) return { hour: padNumber(hour), minute, period: null };
  return {
    hour: String(hour % 12 || 12),
    minute,
    period: hour < 12 ? 'AM' : 'PM',
  };
}

/** Returns null for an invalid entry. An hour of 0 or over 12 is read on the 24-hour clock. */
export function parseTimeEntry(
  entry: TimeEntry,
): { minuteOfDay: number; text: string } | null {
  const typedHour = Number(entry.hour);
  const minute = Number(entry.minute);
  if (
    !/^\d+:\d+$/.test(`${entry.hour}:${entry.minute}`) ||
    typedHour > 23 ||
    minute > 59
  )
    return null;

  const hasPeriod = entry.period !== null && typedHour >= 1 && typedHour <= 12;
  const hour = hasPeriod
    ? (typedHour % 12) + (entry.period === 'PM' ? 12 : 0)
    : typedHour;
  return {
    minuteOfDay: hour * 60 + minute,
    text: `${padNumber(hour)}:${padNumber(minute)}`,
  };
}
