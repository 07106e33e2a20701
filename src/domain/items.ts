import { nanoid } from '@reduxjs/toolkit';
import type {
  DateAmbiguity,
  DetectedEvent,
  DetectedTask,
} from '@snapsprig/contract';
import { DAY_MS, isSkippedOrRepeated, toEndTimestamp } from './dates';
import { normalizeTiming } from './eventTiming';
import type { ExtractedEvent, ExtractedTask, Screenshot } from './screenshot';

const STALE_AFTER_MS = 30 * DAY_MS;

function createItemFields(screenshotId: string) {
  return {
    id: nanoid(),
    screenshotId,
    sourceText: null,
    dateAmbiguities: [],
    origin: null,
    editedByUser: false,
  };
}

export function createBlankEvent(
  screenshotId: string,
  start: string,
): ExtractedEvent {
  return {
    ...createItemFields(screenshotId),
    title: '',
    start,
    end: null,
    allDay: false,
    location: null,
    state: 'pending',
    calendarId: null,
    calendarEventId: null,
    isLinked: false,
    lastWrittenStart: null,
  };
}

export function createBlankTask(screenshotId: string): ExtractedTask {
  return {
    ...createItemFields(screenshotId),
    text: '',
    due: null,
    state: 'open',
    reminderId: null,
    remindAt: null,
    isStale: false,
  };
}

/** Adds `dst`, which the relay cannot detect because it does not know the device zone. */
function completeAmbiguities(
  reported: readonly DateAmbiguity[],
  dateValues: readonly (string | null)[],
): DateAmbiguity[] {
  const ambiguities = new Set(reported);
  if (
    dateValues.some(
      dateValue => dateValue !== null && isSkippedOrRepeated(dateValue),
    )
  )
    ambiguities.add('dst');
  return [...ambiguities];
}

export function createDetectedEvent(
  screenshot: Screenshot,
  detected: DetectedEvent,
): ExtractedEvent {
  const timing = normalizeTiming(detected);
  const title = detected.title || screenshot.title;
  return {
    ...createBlankEvent(screenshot.id, timing.start),
    ...timing,
    title,
    location: detected.location || null,
    sourceText: detected.sourceText || null,
    dateAmbiguities: completeAmbiguities(detected.dateAmbiguities, [
      timing.start,
      timing.end,
    ]),
    origin: { text: title, date: timing.start },
  };
}

export function createDetectedTask(
  screenshot: Screenshot,
  detected: DetectedTask,
  now: number,
): ExtractedTask {
  const { due } = detected;
  const text = detected.text || screenshot.title;
  return {
    ...createBlankTask(screenshot.id),
    text,
    due,
    sourceText: detected.sourceText || null,
    dateAmbiguities: completeAmbiguities(detected.dateAmbiguities, [due]),
    origin: { text, date: due },
    isStale:
      now - toEndTimestamp(due ?? screenshot.capturedAt) > STALE_AFTER_MS,
  };
}
