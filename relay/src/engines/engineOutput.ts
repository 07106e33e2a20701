import {
  createListSchema,
  detectedEventSchema,
  detectedTaskSchema,
  extractionSchema,
  MAX_COUNTS,
} from '@snapsprig/contract';
import { z } from 'zod';

/** Indexed like `Date.prototype.getDay`. */
export const WEEKDAYS = [
  'sunday',
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
] as const;
export type Weekday = (typeof WEEKDAYS)[number];

/**
 * A date as an engine reads it, before `resolveDates`: `2027-06-03`, or `--06-03` without a year,
 * each optionally followed by `T09:40`, seconds and an offset; or `T09:40` without a date.
 */
const partialDateSchema = z.string();

/** The weekday printed beside the date, which selects the year of a year-less date. */
const weekdaySchema = z
  .string()
  .toLowerCase()
  .pipe(z.enum(WEEKDAYS))
  .nullable()
  .default(null)
  .catch(null);

const engineEventSchema = detectedEventSchema.extend({
  start: partialDateSchema,
  end: partialDateSchema.nullable().default(null),
  weekday: weekdaySchema,
});
export type EngineEvent = z.infer<typeof engineEventSchema>;

const engineTaskSchema = detectedTaskSchema.extend({
  due: partialDateSchema.nullable().default(null),
  weekday: weekdaySchema,
});
export type EngineTask = z.infer<typeof engineTaskSchema>;

export const engineOutputSchema = extractionSchema.extend({
  events: createListSchema(engineEventSchema, MAX_COUNTS.events),
  tasks: createListSchema(engineTaskSchema, MAX_COUNTS.tasks),
});
export type EngineOutput = z.infer<typeof engineOutputSchema>;
