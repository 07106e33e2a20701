import type { Extraction } from '@snapsprig/contract';
import { toInstant } from './dates';
import { createDetectedEvent, createDetectedTask } from './items';
import {
  excludeKnownItems,
  scoreEventOrigins,
  scoreTaskOrigins,
} from './matchOrigins';
import { countItems, getUndecidedItems } from './review';
import { getOrigins, getSettledStatus, type Screenshot } from './screenshot';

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

  const keptEvents = screenshot.events.filter(
    event =>
      event.state !== 'pending' ||
      event.editedByUser ||
      event.lastWrittenStart !== null,
  );
  const keptTasks = screenshot.tasks.filter(
    task => task.state !== 'open' || task.editedByUser,
  );
  const newItems = {
    events: excludeKnownItems(
      extraction.events.map(event => createDetectedEvent(result, event)),
      getOrigins(keptEvents),
      scoreEventOrigins,
    ),
    tasks: excludeKnownItems(
      extraction.tasks.map(task => createDetectedTask(result, task, now)),
      [...getOrigins(keptTasks), ...screenshot.deletedTaskOrigins],
      scoreTaskOrigins,
    ),
  };

  const needsReview =
    screenshot.processedAt === null ||
    countItems(getUndecidedItems(newItems, now)) > 0;
  return {
    ...result,
    status: getSettledStatus(result),
    events: [...keptEvents, ...newItems.events],
    tasks: [...keptTasks, ...newItems.tasks],
    reviewedAt: needsReview ? null : screenshot.reviewedAt,
  };
}
