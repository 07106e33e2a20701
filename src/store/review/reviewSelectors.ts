import { classifyForReview } from '../../domain/review';
import {
  concatParts,
  createChunkedSelector,
} from '../library/createChunkedSelector';
import type { RootState } from '../types';

export const selectReviewFeed = createChunkedSelector(
  classifyForReview,
  parts => ({
    cards: concatParts(parts, part => part.urgentCards).concat(
      concatParts(parts, part => part.otherCards),
    ),
    summaries: concatParts(parts, part => part.summaries),
    undecided: {
      events: concatParts(parts, part => part.undecided.events),
      tasks: concatParts(parts, part => part.undecided.tasks),
    },
    past: {
      events: concatParts(parts, part => part.past.events),
      tasks: concatParts(parts, part => part.past.tasks),
    },
    reviewedTodayCount: parts.reduce(
      (count, part) => count + part.reviewedTodayCount,
      0,
    ),
  }),
);

export type ReviewFeed = ReturnType<typeof selectReviewFeed>;

export function selectReviewCount(state: RootState): number {
  const { cards, summaries } = selectReviewFeed(state);
  return cards.length + summaries.length;
}
