import type { SegmentPosition } from '../../components/CardSegment/CardSegment';
import { countItems, type Items } from '../../domain/review';
import type {
  ExtractedEvent,
  ExtractedTask,
  Screenshot,
} from '../../domain/screenshot';
import type { ReviewFeed } from '../../store/review/reviewSelectors';

export type ReviewEntry = { key: string } & SegmentPosition &
  (
    | { kind: 'hero' | 'status' }
    | { kind: 'summaries-heading'; screenshots: Screenshot[] }
    | { kind: 'past-heading'; items: Items; isExpanded: boolean }
    | { kind: 'card'; screenshotId: string }
    | { kind: 'summary'; screenshot: Screenshot }
    | { kind: 'past-event'; event: ExtractedEvent }
    | { kind: 'past-task'; task: ExtractedTask }
  );

export function buildReviewEntries(
  { cards, summaries, past }: Pick<ReviewFeed, 'cards' | 'summaries' | 'past'>,
  isPastExpanded: boolean,
): ReviewEntry[] {
  const entries: ReviewEntry[] = [];
  const appendSegments = (segments: ReviewEntry[]) =>
    segments.forEach((segment, index) =>
      entries.push({
        ...segment,
        isFirst: index === 0,
        isLast: index === segments.length - 1,
      }),
    );

  if (cards.length + summaries.length > 0)
    entries.push({ kind: 'hero', key: 'hero' });
  for (const { id } of cards)
    entries.push({ kind: 'card', key: id, screenshotId: id });
  if (summaries.length > 0)
    entries.push({
      kind: 'summaries-heading',
      key: 'summaries',
      screenshots: summaries,
    });
  appendSegments(
    summaries.map(screenshot => ({
      kind: 'summary',
      key: screenshot.id,
      screenshot,
    })),
  );
  // The status follows the cards, so that its changes in height never move them.
  entries.push({ kind: 'status', key: 'status' });
  if (countItems(past) > 0)
    entries.push({
      kind: 'past-heading',
      key: 'past',
      items: past,
      isExpanded: isPastExpanded,
    });
  if (isPastExpanded) {
    appendSegments([
      ...past.events.map((event): ReviewEntry => ({
        kind: 'past-event',
        key: event.id,
        event,
      })),
      ...past.tasks.map((task): ReviewEntry => ({
        kind: 'past-task',
        key: task.id,
        task,
      })),
    ]);
  }
  return entries;
}
