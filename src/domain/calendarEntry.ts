/** A writable calendar or reminder list. */
export interface Destination {
  id: string;
  title: string;
  /** A CSS color. */
  color: string;
}

interface CalendarEntryFields {
  title: string;
  allDay: boolean;
  /** `YYYY-MM-DD` when `allDay`, otherwise a UTC instant. */
  start: string;
  /** The last day as `YYYY-MM-DD` when `allDay`, otherwise a UTC instant. */
  end: string;
  location: string | null;
  notes: string;
}

/** An event in the device calendar. */
export interface CalendarEntry extends CalendarEntryFields {
  id: string;
}

export interface CalendarEntryDetails extends CalendarEntryFields {
  /** Counted from the start, which is local midnight when `allDay`. */
  alarmMinutesBefore: number;
}

export interface ReminderDetails {
  title: string;
  notes: string;
  /** The UTC instant at which the reminder is due and alerts. */
  alarmAt: string | null;
}
