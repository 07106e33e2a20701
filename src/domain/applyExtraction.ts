import type { Extraction } from '@snapsprig/contract';
import { toInstant } from './dates';
import { createDetectedEvent, createDetectedTask } from './items';
import {
  mergeItems,
  scoreEventOrigins,
  scoreTaskOrigins,
} from './matchOrigins';
import { countItems, getUndecidedItems } from './review';
import {
  type ExtractedEvent,
  type ExtractedTask,
  getSettledStatus,
  type Screenshot,
} from './screenshot';

const isEventKept = (event: ExtractedEvent) =>
  event.state !== 'pending' ||
  event.editedByUser ||
  event.lastWrittenStart !== null;

const isTaskKept = (task: ExtractedTask) =>
  task.state !== 'open' || task.editedByUser;

/**
 * Returns `screenshot` with the result `extraction`. Items that the user decided, edited or added
 * are kept, and neither they nor deleted tasks are offered again.
 */
export function applyExtraction(
  screenshot: Screenshot,
  extraction: Extraction,
  now: number,
): Screenshot {
  const result: Screenshot = {
    ...screenshot,
    title: extraction.title || screenshot.title,
    category: screenshot.categoryEditedByUser
      ? screenshot.category
      : extraction.category,
    summary: extraction.summary,
    keyPoints: extraction.keyPoints.filter(Boolean),
    keywords: extraction.keywords.join(' '),
    processedAt: toInstant(now),
    error: null,
  };

  const events = mergeItems(
    screenshot.events,
    extraction.events.map(event => createDetectedEvent(result, event)),
    { isKept: isEventKept, scoreOrigins: scoreEventOrigins },
  );
  const tasks = mergeItems(
    screenshot.tasks,
    extraction.tasks.map(task => createDetectedTask(result, task, now)),
    {
      isKept: isTaskKept,
      scoreOrigins: scoreTaskOrigins,
      deletedOrigins: screenshot.deletedTaskOrigins,
    },
  );

  const findPreviousTask = (task: ExtractedTask) =>
    screenshot.tasks.find(({ id }) => id === task.id);
  const newItems = {
    events: events.filter(event => !isEventKept(event)),
    tasks: tasks.filter(task => !findPreviousTask(task)),
  };
  const needsReview =
    screenshot.processedAt === null ||
    countItems(getUndecidedItems(newItems, now)) > 0;
  return {
    ...result,
    status: getSettledStatus(result),
    events,
    // A task that was current at its first extraction does not become stale at a later one.
    tasks: tasks.map(task =>
      findPreviousTask(task)?.isStale === false
        ? { ...task, isStale: false }
        : task,
    ),
    reviewedAt: needsReview ? null : screenshot.reviewedAt,
  };
}
