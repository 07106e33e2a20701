import type { Destination, ReminderDetails } from '../domain/calendarEntry';

/**
 * System reminders on iOS, and calendar events with an alarm on Android. Every method requires the
 * `reminders` permission.
 */
export interface Reminders {
  /** True where a reminder is a calendar event, which cannot exist without `alarmAt`. */
  readonly requiresDueTime: boolean;
  /** Returns the writable lists (calendars on Android), the system default first. */
  getLists(): Promise<Destination[]>;
  /**
   * Finds the reminder whose notes end with `notesSuffix`. `alarmAt` is the time that it was last
   * written with, which bounds the search where reminders are calendar events.
   */
  findReminderId(
    notesSuffix: string,
    alarmAt: string | null,
  ): Promise<string | null>;
  /** Returns the id of the new reminder. Rejects when `listId` is not writable. */
  createReminder(listId: string, details: ReminderDetails): Promise<string>;
  /** Also reopens a completed reminder. Returns false, and writes nothing, for a missing one. */
  updateReminder(
    reminderId: string,
    details: ReminderDetails,
  ): Promise<boolean>;
  /**
   * Completes the iOS reminder, or deletes the Android event if its alarm has not fired. Succeeds
   * for a missing reminder.
   */
  completeReminder(reminderId: string): Promise<void>;
  /** Succeeds for a missing reminder. */
  deleteReminder(reminderId: string): Promise<void>;
}
