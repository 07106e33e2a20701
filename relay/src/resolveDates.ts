import {
  type DateAmbiguity,
  type DetectedEvent,
  type DetectedTask,
  type Extraction,
  extractionSchema,
  MAX_COUNTS,
} from '@snapsprig/contract';
import {
  formatDateValue,
  parsePartialDate,
  type PartialDate,
} from './dates/partialDate';
import { resolveEnd } from './dates/resolveEnd';
import { type ResolvedDate, resolveYear } from './dates/resolveYear';
import type {
  EngineEvent,
  EngineOutput,
  EngineTask,
} from './engines/engineOutput';

/** `year` is decided here and `dst` in the app, whatever the engine reports. */
function listAmbiguities(
  reported: DateAmbiguity[],
  { isYearAmbiguous }: ResolvedDate,
  { time }: PartialDate,
): DateAmbiguity[] {
  const ambiguities: DateAmbiguity[] = [];
  if (reported.includes('date_order')) ambiguities.push('date_order');
  if (isYearAmbiguous) ambiguities.push('year');
  if (reported.includes('meridiem') && time) ambiguities.push('meridiem');
  return ambiguities;
}

/** Returns null where the event has no valid start date. */
function resolveEvent(
  { weekday, ...event }: EngineEvent,
  captureDate: string,
): DetectedEvent | null {
  const start = parsePartialDate(event.start);
  const end = parsePartialDate(event.end ?? '');
  if (event.allDay) start.time = undefined;
  // "3 – 4 pm ET" states one zone for both times.
  start.offset ??= end.offset;
  end.offset ??= start.offset;

  const resolved = resolveYear(start, { captureDate, weekday, end });
  return (
    resolved && {
      ...event,
      start: formatDateValue(resolved.date, start),
      end: resolveEnd(resolved.date, start, end),
      allDay: !start.time,
      dateAmbiguities: listAmbiguities(event.dateAmbiguities, resolved, start),
    }
  );
}

function resolveTask(
  { weekday, ...task }: EngineTask,
  captureDate: string,
): DetectedTask {
  const due = parsePartialDate(task.due ?? '');
  const resolved = resolveYear(due, { captureDate, weekday });
  if (!resolved) return { ...task, due: null, dateAmbiguities: [] };
  return {
    ...task,
    due: formatDateValue(resolved.date, due),
    dateAmbiguities: listAmbiguities(task.dateAmbiguities, resolved, due),
  };
}

function formatKeyPoint(
  label: string,
  sourceText: string | null,
  unresolvedDate: string,
): string {
  const detail =
    sourceText || unresolvedDate.replace(/^--|T(?=\d)/g, ' ').trim();
  if (label.includes(detail)) return label;
  return detail.includes(label) ? detail : `${label}: ${detail}`;
}

/**
 * Completes the partial dates of an engine, counting from the day of `capturedAt`. An event whose
 * date is missing or impossible becomes a key point. Such a task also stays, without a due date.
 */
export function resolveDates(
  output: EngineOutput,
  capturedAt: string,
): Extraction {
  const captureDate = capturedAt.slice(0, 10);
  const addedKeyPoints = new Set<string>();

  const events = output.events.flatMap(event => {
    const resolved = resolveEvent(event, captureDate);
    if (!resolved) {
      addedKeyPoints.add(
        formatKeyPoint(event.title, event.sourceText, event.start),
      );
    }
    return resolved ?? [];
  });
  const tasks = output.tasks.map(task => {
    const resolved = resolveTask(task, captureDate);
    if (task.due && !resolved.due) {
      addedKeyPoints.add(formatKeyPoint(task.text, task.sourceText, task.due));
    }
    return resolved;
  });

  // Added key points are the only trace of their items, so a full list drops the engine's last ones.
  const keyPoints = output.keyPoints
    .filter(keyPoint => !addedKeyPoints.has(keyPoint))
    .slice(0, Math.max(0, MAX_COUNTS.keyPoints - addedKeyPoints.size))
    .concat([...addedKeyPoints]);

  return extractionSchema.parse({ ...output, keyPoints, events, tasks });
}
