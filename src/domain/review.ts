import { DAY_MS, getTimeOnDay, toInstant, toTimestamp } from './dates';
import { hasEnded } from './eventTiming';
import {
  type ExtractedEvent,
  type ExtractedTask,
  hasResult,
  type Screenshot,
} from './screenshot';

const URGENCY_WINDOW_MS = 7 * DAY_MS;

export interface Items {
  events: ExtractedEvent[];
  tasks: ExtractedTask[];
}

export function countItems({ events, tasks }: Items): number {
  return events.length + tasks.length;
}

function isPastEvent(event: ExtractedEvent, now: number): boolean {
  return event.state === 'pending' && hasEnded(event, now);
}

export function isPastTask(task: ExtractedTask): boolean {
  return task.state === 'open' && task.isStale;
}

/** Returns the items that await a decision. Past items do not. */
export function getUndecidedItems(
  { events, tasks }: Items,
  now: number,
): Items {
  return {
    events: events.filter(
      event => event.state === 'pending' && !hasEnded(event, now),
    ),
    tasks: tasks.filter(task => task.state === 'open' && !task.isStale),
  };
}

/**
 * Returns the `reviewedAt` that follows a change of items: the last decision ends the review, and a
 * pending future event always reopens it.
 */
export function deriveReviewedAt(
  before: Screenshot,
  after: Screenshot,
  now: number,
): string | null {
  const undecided = getUndecidedItems(after, now);
  if (undecided.events.length > 0) return null;
  const wasLastDecision =
    countItems(undecided) === 0 &&
    countItems(getUndecidedItems(before, now)) > 0;
  return after.reviewedAt ?? (wasLastDecision ? toInstant(now) : null);
}

interface ReviewClassification {
  /** Unreviewed screenshots with an undecided item that is due within a week. */
  urgentCards: Screenshot[];
  /** The other unreviewed screenshots with undecided items. */
  otherCards: Screenshot[];
  /** Unreviewed screenshots with nothing to decide. */
  summaries: Screenshot[];
  /** The undecided items of the cards. */
  undecided: Items;
  /** The past items of every screenshot, reviewed or not. */
  past: Items;
  reviewedTodayCount: number;
}

function isUrgent({ events, tasks }: Items, now: number): boolean {
  const isDueSoon = (dateValue: string | null) =>
    dateValue !== null && toTimestamp(dateValue) <= now + URGENCY_WINDOW_MS;
  return (
    events.some(({ start }) => isDueSoon(start)) ||
    tasks.some(({ due }) => isDueSoon(due))
  );
}

/** Every list keeps the order of `screenshots`. */
export function classifyForReview(
  screenshots: readonly Screenshot[],
  now: number,
): ReviewClassification {
  const startOfToday = toInstant(getTimeOnDay(now));
  const urgentCards: Screenshot[] = [];
  const otherCards: Screenshot[] = [];
  const summaries: Screenshot[] = [];
  const undecided: Items = { events: [], tasks: [] };
  const past: Items = { events: [], tasks: [] };
  let reviewedTodayCount = 0;

  for (const screenshot of screenshots) {
    for (const event of screenshot.events)
      if (isPastEvent(event, now)) past.events.push(event);
    for (const task of screenshot.tasks)
      if (isPastTask(task)) past.tasks.push(task);
    if (!hasResult(screenshot)) continue;
    if (screenshot.reviewedAt !== null) {
      if (screenshot.reviewedAt >= startOfToday) reviewedTodayCount += 1;
      continue;
    }
    const items = getUndecidedItems(screenshot, now);
    undecided.events.push(...items.events);
    undecided.tasks.push(...items.tasks);
    if (countItems(items) === 0) summaries.push(screenshot);
    else if (isUrgent(items, now)) urgentCards.push(screenshot);
    else otherCards.push(screenshot);
  }
  return {
    urgentCards,
    otherCards,
    summaries,
    undecided,
    past,
    reviewedTodayCount,
  };
}
