import type {
  CalendarEntry,
  CalendarEntryDetails,
  Destination,
} from '../domain/calendarEntry';
import type { TimeRange } from '../domain/dates';

/** Every method requires the `calendar` permission. */
export interface Calendar {
  /** Returns the writable calendars, the system default first. */
  getCalendars(): Promise<Destination[]>;
  /** Returns the entries of all calendars that overlap `range`. */
  findEntries(range: TimeRange): Promise<CalendarEntry[]>;
  /** Returns the id of the new entry. Rejects when `calendarId` is not writable. */
  createEntry(
    calendarId: string,
    details: CalendarEntryDetails,
  ): Promise<string>;
  /** Returns false, and writes nothing, when the entry no longer exists. */
  updateEntry(entryId: string, details: CalendarEntryDetails): Promise<boolean>;
  /** Succeeds for a missing entry. */
  deleteEntry(entryId: string): Promise<void>;
}
