import { weakMapMemoize } from '@reduxjs/toolkit';
import { getDuplicateKey } from '../../domain/conflicts';
import { buildReviewFeed } from '../../domain/review';
import type { ExtractedEvent } from '../../domain/screenshot';
import { groupTasks } from '../../domain/taskGroups';
import { createAppSelector } from '../createAppSelector';
import { selectNow } from '../device/deviceSlice';
import { selectScreenshots } from '../library/librarySlice';
import type { RootState } from '../types';

export const selectReviewFeed = createAppSelector(
  [selectScreenshots, selectNow],
  buildReviewFeed,
);

export function selectReviewCount(state: RootState): number {
  const { cards, summaries } = selectReviewFeed(state);
  return cards.length + summaries.length;
}

export const selectTaskGroups = createAppSelector(
  [selectScreenshots, selectNow],
  (screenshots, now) =>
    groupTasks(
      screenshots.flatMap(({ tasks }) => tasks),
      now,
    ),
);

const getCachedDuplicateKey = weakMapMemoize(getDuplicateKey);

const selectAddedEventKeys = createAppSelector(
  [selectScreenshots],
  screenshots => {
    const keys = new Set<string>();
    for (const { events } of screenshots) {
      for (const event of events)
        if (event.state === 'added') keys.add(getCachedDuplicateKey(event));
    }
    return keys;
  },
);

/** Tells whether an event with the same title and start as the pending `event` has been added. */
export const selectIsAlreadyAdded = (state: RootState, event: ExtractedEvent) =>
  event.state === 'pending' &&
  selectAddedEventKeys(state).has(getCachedDuplicateKey(event));
