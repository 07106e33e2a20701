import type {
  CalendarEntry,
  CalendarEntryDetails,
  ReminderDetails,
} from '../domain/calendarEntry';
import {
  MINUTE_MS,
  type TimeRange,
  toInstant,
  toTimestamp,
} from '../domain/dates';
import type { Calendar } from './Calendar';
import type { Clock } from './Clock';
import type { Reminders } from './Reminders';

const EVENT_DURATION_MS = 15 * MINUTE_MS;

function getEventRange(alarmAt: string): TimeRange {
  const start = toTimestamp(alarmAt);
  return { start, end: start + EVENT_DURATION_MS };
}

function toEntryDetails({
  title,
  notes,
  alarmAt,
}: ReminderDetails): CalendarEntryDetails {
  if (alarmAt === null) {
    throw new Error('An Android reminder requires alarmAt, but it is null.');
  }
  const { start, end } = getEventRange(alarmAt);
  return {
    title,
    notes,
    allDay: false,
    start: toInstant(start),
    end: toInstant(end),
    location: null,
    alarmMinutesBefore: 0,
  };
}

/** Android has no system reminder store, so a reminder is a calendar event that alerts at its start. */
export function createCalendarReminders(
  calendar: Calendar & {
    getEntry(entryId: string): Promise<CalendarEntry | null | undefined>;
  },
  clock: Clock,
): Reminders {
  return {
    requiresDueTime: true,
    getLists: () => calendar.getCalendars(),
    async findReminderId(notesSuffix, alarmAt) {
      if (alarmAt === null) return null;
      const entries = await calendar.findEntries(getEventRange(alarmAt));
      return (
        entries.find(({ notes }) => notes.endsWith(notesSuffix))?.id ?? null
      );
    },
    createReminder: async (listId, details) =>
      calendar.createEntry(listId, toEntryDetails(details)),
    updateReminder: async (reminderId, details) =>
      calendar.updateEntry(reminderId, toEntryDetails(details)),
    async completeReminder(reminderId) {
      const entry = await calendar.getEntry(reminderId);
      if (entry && toTimestamp(entry.start) > clock.now()) {
        await calendar.deleteEntry(reminderId);
      }
    },
    deleteReminder: reminderId => calendar.deleteEntry(reminderId),
  };
}
