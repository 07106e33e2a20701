import type CalendarEvents from 'react-native-calendar-events';
import type { CalendarEntry } from '../../domain/calendarEntry';
import {
  DAY_MS,
  type TimeRange,
  toEndTimestamp,
  toInstant,
  toTimestamp,
} from '../../domain/dates';
import type { Calendar } from '../../services/Calendar';
import type { DevicePlatform } from '../DevicePlatform';
import { toCalendarEntry, toWritableEvent } from './eventConversion';

export interface DeviceCalendar extends Calendar {
  getEntry(entryId: string): Promise<CalendarEntry | null>;
}

/** An entry without duration overlaps the range that contains its start. */
function overlapsRange(entry: CalendarEntry, range: TimeRange): boolean {
  const start = toTimestamp(entry.start);
  const end = Math.max(toEndTimestamp(entry.end), start + 1);
  return start < range.end && end > range.start;
}

/**
 * `loadLibrary` defers the import until a method is called, which is after the permission grant. On
 * iOS the import creates the library's only event store, and one created earlier stays empty.
 */
export function createCalendar(
  loadLibrary: () => Promise<typeof CalendarEvents>,
  platform: DevicePlatform,
): DeviceCalendar {
  async function getCalendars() {
    const library = await loadLibrary();
    const calendars = await library.findCalendars();
    const writable = calendars.filter(calendar => calendar.allowsModifications);
    return [
      ...writable.filter(calendar => calendar.isPrimary),
      ...writable.filter(calendar => !calendar.isPrimary),
    ].map(({ id, title, color }) => ({ id, title, color }));
  }

  return {
    getCalendars,

    async getEntry(entryId) {
      const library = await loadLibrary();
      const event = await library.findEventById(entryId);
      return event && toCalendarEntry(event, platform);
    },

    async findEntries(range) {
      const library = await loadLibrary();
      // Android matches all-day events by their UTC days, so the query has a margin.
      const events = await library.fetchAllEvents(
        toInstant(range.start - DAY_MS),
        toInstant(range.end + DAY_MS),
      );
      return events
        .map(event => toCalendarEntry(event, platform))
        .filter(entry => overlapsRange(entry, range));
    },

    async createEntry(calendarId, details) {
      // The library silently replaces an unknown `calendarId` with another calendar.
      const calendars = await getCalendars();
      if (!calendars.some(({ id }) => id === calendarId)) {
        throw new Error(`Calendar "${calendarId}" is missing or read-only.`);
      }
      const library = await loadLibrary();
      return library.saveEvent(details.title, {
        ...toWritableEvent(details, platform),
        calendarId,
      });
    },

    async updateEntry(entryId, details) {
      const library = await loadLibrary();
      const existing = await library.findEventById(entryId);
      if (!existing) return false;
      // Android's provider throws on an end date for a recurring event, and the library does not
      // catch that exception.
      if (platform.os === 'android' && existing.recurrence) {
        throw new Error(`Cannot update recurring event "${entryId}".`);
      }

      const event = { ...toWritableEvent(details, platform), id: entryId };
      await library.saveEvent(details.title, event);
      // On iOS the library sets the dates before `allDay`, and an all-day event keeps no time of day.
      if (platform.os === 'ios' && existing.allDay && !details.allDay) {
        await library.saveEvent(details.title, event);
      }
      return true;
    },

    async deleteEntry(entryId) {
      const library = await loadLibrary();
      if (!(await library.findEventById(entryId))) return;
      if (!(await library.removeEvent(entryId))) {
        throw new Error(`Deleting calendar event "${entryId}" failed.`);
      }
    },
  };
}
