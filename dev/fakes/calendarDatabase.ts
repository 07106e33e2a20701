// The phone's calendar without permission checks, for the calendar and Android reminder fakes.
import type {
  CalendarEntryDetails,
  Destination,
} from '../../src/domain/calendarEntry';
import {
  type TimeRange,
  toEndTimestamp,
  toTimestamp,
} from '../../src/domain/dates';
import { generateId, hasFault, type Phone } from './phone';
import type { PhoneCalendarEntry } from './phoneState';

export function assertWritable(
  destinations: Destination[],
  destinationId: string,
): void {
  if (!destinations.some(({ id }) => id === destinationId))
    throw new Error(
      `No writable calendar or list has the id "${destinationId}"`,
    );
}

export function getWritableCalendars(phone: Phone): Destination[] {
  return hasFault(phone, 'noWritableCalendar')
    ? []
    : phone.getState().calendars;
}

export function findEntries(
  phone: Phone,
  range: TimeRange,
): PhoneCalendarEntry[] {
  const { calendarEntries } = phone.getState();
  return calendarEntries.filter(
    ({ start, end }) =>
      toTimestamp(start) < range.end && toEndTimestamp(end) > range.start,
  );
}

export function getEntry(
  phone: Phone,
  entryId: string,
): PhoneCalendarEntry | undefined {
  return phone.getState().calendarEntries.find(({ id }) => id === entryId);
}

export function createEntry(
  phone: Phone,
  calendarId: string,
  details: CalendarEntryDetails,
): string {
  assertWritable(getWritableCalendars(phone), calendarId);
  const id = generateId(phone, 'entry');
  phone.setState(({ calendarEntries }) => ({
    calendarEntries: [...calendarEntries, { ...details, id, calendarId }],
  }));
  return id;
}

export function updateEntry(
  phone: Phone,
  entryId: string,
  details: CalendarEntryDetails,
): boolean {
  if (!getEntry(phone, entryId)) return false;
  phone.setState(({ calendarEntries }) => ({
    calendarEntries: calendarEntries.map(entry =>
      entry.id === entryId ? { ...entry, ...details } : entry,
    ),
  }));
  return true;
}

export function deleteEntry(phone: Phone, entryId: string): void {
  phone.setState(({ calendarEntries }) => ({
    calendarEntries: calendarEntries.filter(({ id }) => id !== entryId),
  }));
}
