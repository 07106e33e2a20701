import type {
  CalendarEntry,
  CalendarEntryDetails,
  ReminderDetails,
} from './calendarEntry';
import { getTimeOnDay, HOUR_MS, MINUTE_MS, toInstant } from './dates';
import { getEventRange } from './eventTiming';
import { EVENING_HOUR } from './reminderPresets';
import type { ExtractedEvent, ExtractedTask, Screenshot } from './screenshot';

const REMINDER_MARKER = 'Snapsprig task';

/** Tells whether `entry` is one of the app's reminders, where those are calendar events. */
export function isReminderEntry({ notes }: CalendarEntry): boolean {
  return (
    notes.trimEnd().split('\n').at(-1)?.startsWith(`${REMINDER_MARKER} `) ??
    false
  );
}

/** `lastLine` ends with the item's id, by which a repeated write finds the first. */
function buildNotes(
  { summary, keyPoints }: Screenshot,
  lastLine: string,
): string {
  const keyPointLines = keyPoints.map(keyPoint => `• ${keyPoint}`).join('\n');
  return [summary, keyPointLines, lastLine].filter(Boolean).join('\n\n');
}

export function buildEntryDetails(
  event: ExtractedEvent,
  screenshot: Screenshot,
): CalendarEntryDetails {
  const { title, location, allDay } = event;
  const range = getEventRange(event);
  const alarmAt = allDay
    ? getTimeOnDay(range.start, { dayOffset: -1, hour: EVENING_HOUR })
    : range.start - HOUR_MS;
  return {
    title,
    location,
    allDay,
    start: allDay ? event.start : toInstant(range.start),
    end: allDay ? (event.end ?? event.start) : toInstant(range.end),
    notes: buildNotes(screenshot, `Snapsprig ${event.id}`),
    alarmMinutesBefore: (range.start - alarmAt) / MINUTE_MS,
  };
}

export function buildReminderDetails(
  task: ExtractedTask,
  screenshot: Screenshot,
): ReminderDetails {
  return {
    title: task.text,
    notes: buildNotes(screenshot, `${REMINDER_MARKER} ${task.id}`),
    alarmAt: task.remindAt,
  };
}
