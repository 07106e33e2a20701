import type {
  CalendarEntryDetails,
  ReminderDetails,
} from '../../src/domain/calendarEntry';
import {
  DAY_MS,
  MINUTE_MS,
  toInstant,
  toTimestamp,
} from '../../src/domain/dates';
import type { Reminders } from '../../src/services/Reminders';
import {
  createEntry,
  deleteEntry,
  findEntries,
  getEntry,
  getWritableCalendars,
  updateEntry,
} from './calendarDatabase';
import { getPhoneTime, type Phone } from './phone';

const EVENT_DURATION_MS = 15 * MINUTE_MS;

function toEntryDetails({
  title,
  notes,
  alarmAt,
}: ReminderDetails): CalendarEntryDetails {
  if (alarmAt === null) throw new Error('An Android reminder requires alarmAt');
  return {
    title,
    notes,
    allDay: false,
    start: alarmAt,
    end: toInstant(toTimestamp(alarmAt) + EVENT_DURATION_MS),
    location: null,
    alarmMinutesBefore: 0,
  };
}

/** Reminders as calendar events with an alarm, without permission checks. */
export function createAndroidReminders(phone: Phone): Reminders {
  return {
    requiresDueTime: true,
    getLists: async () => getWritableCalendars(phone),
    async findReminderId(notesSuffix, alarmAt) {
      if (alarmAt === null) return null;
      const alarmTime = toTimestamp(alarmAt);
      const entries = findEntries(phone, {
        start: alarmTime - DAY_MS,
        end: alarmTime + DAY_MS,
      });
      return (
        entries.find(({ notes }) => notes.endsWith(notesSuffix))?.id ?? null
      );
    },
    createReminder: async (listId, details) =>
      createEntry(phone, listId, toEntryDetails(details)),
    updateReminder: async (reminderId, details) =>
      updateEntry(phone, reminderId, toEntryDetails(details)),
    async completeReminder(reminderId) {
      const entry = getEntry(phone, reminderId);
      if (entry && toTimestamp(entry.start) > getPhoneTime(phone))
        deleteEntry(phone, reminderId);
    },
    deleteReminder: async reminderId => deleteEntry(phone, reminderId),
  };
}
