import { dateValueSchema, MAX_LENGTHS } from '@snapsprig/contract';
import { z } from 'zod';
import {
  countDaysBetween,
  getTimeOnDay,
  toEndTimestamp,
  toExactTime,
  toLocalDate,
  toTimestamp,
  toWallTime,
} from './dates';
import {
  endsAfterStart,
  type EventTiming,
  normalizeTiming,
} from './eventTiming';
import { MORNING_HOUR } from './reminderPresets';

export const eventFieldsSchema = z
  .object({
    title: z.string().trim().min(1, 'Enter a title.').max(MAX_LENGTHS.title),
    allDay: z.boolean(),
    start: dateValueSchema,
    end: dateValueSchema.nullable(),
    location: z
      .string()
      .trim()
      .max(MAX_LENGTHS.location)
      .transform(location => location || null),
    calendarId: z.string().nullable(),
  })
  .refine(endsAfterStart, { path: ['end'], error: 'Must be after the start.' });
export type EventFields = z.output<typeof eventFieldsSchema>;

export const taskFieldsSchema = z.object({
  text: z
    .string()
    .trim()
    .min(1, 'Enter what needs doing.')
    .max(MAX_LENGTHS.taskText),
  due: dateValueSchema.nullable(),
});
export type TaskFields = z.output<typeof taskFieldsSchema>;

/** Moves the event to `start`, and keeps its duration. */
export function moveStart(timing: EventTiming, start: string): EventTiming {
  if (timing.end === null) return { ...timing, start };
  const previousStart = toTimestamp(timing.start);
  const previousEnd = toTimestamp(timing.end);
  const end = timing.allDay
    ? toLocalDate(
        getTimeOnDay(toTimestamp(start), {
          dayOffset: countDaysBetween(previousStart, previousEnd),
        }),
      )
    : toExactTime(toTimestamp(start) + previousEnd - previousStart);
  return { ...timing, start, end };
}

/** Switches between all-day and timed on the same days, with the times of `original` if it has any. */
export function toggleAllDay(
  timing: EventTiming,
  original: EventTiming,
): EventTiming {
  const getTime = (timestamp: number) =>
    toWallTime(timestamp).slice('YYYY-MM-DD'.length);
  const firstDate = toLocalDate(toTimestamp(timing.start));
  // An event that ends at midnight does not reach into the next day.
  const lastDate =
    timing.end === null
      ? firstDate
      : toLocalDate(toEndTimestamp(timing.end) - 1);
  if (!timing.allDay)
    return normalizeTiming({ allDay: true, start: firstDate, end: lastDate });

  const morning = getTimeOnDay(toTimestamp(firstDate), { hour: MORNING_HOUR });
  const startTime = getTime(
    original.allDay ? morning : toTimestamp(original.start),
  );
  const endTime =
    original.allDay || original.end === null
      ? startTime
      : getTime(toTimestamp(original.end));
  return normalizeTiming({
    allDay: false,
    start: firstDate + startTime,
    end: lastDate + endTime,
  });
}
