import type { CalendarEntryDetails, ReminderDetails } from './calendarEntry';
import { getTimeOnDay, HOUR_MS, MINUTE_MS, toInstant } from './dates';
import { getEventRange } from './eventTiming';
import { EVENING_HOUR } from './reminderPresets';
import type { ExtractedEvent, ExtractedTask, Screenshot } from './screenshot';

/** The notes end with `itemId`, by which a repeated write finds the first. */
function buildNotes(
  { summary, keyPoints }: Screenshot,
  itemId: string,
): string {
  const keyPointLines = keyPoints.map(keyPoint => `• ${keyPoint}`).join('\n');
  return [summary, keyPointLines, `Snapsprig ${itemId}`]
    .filter(Boolean)
    .join('\n\n');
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
    notes: buildNotes(screenshot, event.id),
    alarmMinutesBefore: (range.start - alarmAt) / MINUTE_MS,
  };
}

export function buildReminderDetails(
  task: ExtractedTask,
  screenshot: Screenshot,
): ReminderDetails {
  return {
    title: task.text,
    notes: buildNotes(screenshot, task.id),
    alarmAt: task.remindAt,
  };
}
