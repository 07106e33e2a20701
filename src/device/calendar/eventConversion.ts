import type {
  CalendarEventReadable,
  CalendarEventWritable,
} from 'react-native-calendar-events';
import type {
  CalendarEntry,
  CalendarEntryDetails,
} from '../../domain/calendarEntry';
import {
  DAY_MS,
  type TimeRange,
  toEndTimestamp,
  toInstant,
  toLocalDate,
  toTimestamp,
} from '../../domain/dates';
import { getDeviceTimeZone } from '../../domain/locale';
import type { DevicePlatform } from '../DevicePlatform';

// An all-day event runs from local midnight to 23:59:59 of its last day on iOS, and from UTC
// midnight to the UTC midnight after its last day on Android.

/** The library reads `endTimeZone` on Android, but its types omit it. */
type WritableEvent = CalendarEventWritable & { endTimeZone?: string };

/** Android returns null for each empty column, which the library's types omit too. */
type ReadableEvent = Omit<CalendarEventReadable, 'title'> & {
  title: string | null;
};

const SECOND_MS = 1000;

/** Android's library formats an instant in the digits of the device locale. */
function parseInstant(instant: string): number {
  const asciiInstant = instant.replace(/[^ -~]/g, digit => {
    // The code point of zero ends in 6 from Devanagari to Sinhala, and in 0 in the other scripts.
    const zeroOffset = /[\u0966-\u0def]/.test(digit) ? 6 : 0;
    return String((digit.charCodeAt(0) - zeroOffset) % 16);
  });
  return Date.parse(asciiInstant);
}

function toUtcDate(timestamp: number): string {
  return toInstant(timestamp).slice(0, 'YYYY-MM-DD'.length);
}

function getStoredRange(
  { allDay, start, end }: CalendarEntryDetails,
  { os }: DevicePlatform,
): TimeRange {
  if (!allDay) return { start: toTimestamp(start), end: toTimestamp(end) };
  return os === 'ios'
    ? { start: toTimestamp(start), end: toEndTimestamp(end) - SECOND_MS }
    : { start: Date.parse(start), end: Date.parse(end) + DAY_MS };
}

export function toWritableEvent(
  details: CalendarEntryDetails,
  platform: DevicePlatform,
): WritableEvent {
  const { allDay, location, notes, alarmMinutesBefore } = details;
  const { start, end } = getStoredRange(details, platform);
  const event = {
    allDay,
    startDate: toInstant(start),
    endDate: toInstant(end),
    // An update keeps each field that is omitted, and on iOS each field that is null.
    location: location ?? '',
  };

  return platform.os === 'ios'
    ? {
        ...event,
        notes,
        alarms: [{ date: -alarmMinutesBefore }],
        // An event that was all-day has no zone of its own.
        ...(!allDay && { timeZone: getDeviceTimeZone() }),
      }
    : {
        ...event,
        description: notes,
        alarms: [{ date: alarmMinutesBefore }],
        ...(allDay && { timeZone: 'UTC', endTimeZone: 'UTC' }),
      };
}

export function toCalendarEntry(
  event: ReadableEvent,
  { os }: DevicePlatform,
): CalendarEntry {
  const allDay = event.allDay ?? false;
  const start = parseInstant(event.startDate);
  // Android gives a recurring event an empty `endDate` when it is read by id.
  const end = parseInstant(event.endDate || event.startDate);
  const toDate = os === 'ios' ? toLocalDate : toUtcDate;
  const notes = os === 'ios' ? event.notes : event.description;

  return {
    id: event.id,
    title: event.title ?? '',
    allDay,
    start: allDay ? toDate(start) : toInstant(start),
    end: allDay ? toDate(Math.max(start, end - 1)) : toInstant(end),
    location: event.location || null,
    // A calendar server can append a line break, which would hide the id that ends the notes.
    notes: notes?.trimEnd() ?? '',
  };
}
