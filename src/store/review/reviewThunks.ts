import { toInstant } from '../../domain/dates';
import { getUndecidedItems, type Items } from '../../domain/review';
import type {
  ExtractedEvent,
  ExtractedTask,
  Screenshot,
} from '../../domain/screenshot';
import type { Undo } from '../items/undo';
import { updateScreenshots } from '../library/saveScreenshots';
import type { AppThunk } from '../types';

/** Takes `screenshots` out of Review, except any that still has a pending future event. */
export const markReviewed =
  (screenshots: readonly Screenshot[]): AppThunk<Undo> =>
  (dispatch, _getState, { clock }) => {
    const ids = screenshots.map(({ id }) => id);
    const now = clock.now();
    dispatch(
      updateScreenshots(ids, screenshot =>
        getUndecidedItems(screenshot, now).events.length > 0
          ? {}
          : { reviewedAt: toInstant(now) },
      ),
    );
    return reopenReview(ids);
  };

export const reopenReview = (ids: readonly string[]) =>
  updateScreenshots(ids, () => ({ reviewedAt: null }));

function transitionItemStates<Item extends ExtractedEvent | ExtractedTask>(
  items: Item[],
  itemIds: ReadonlySet<string>,
  from: Item['state'],
  to: Item['state'],
): Item[] {
  return items.map(item =>
    itemIds.has(item.id) && item.state === from ? { ...item, state: to } : item,
  );
}

/** Dismisses past events and closes stale tasks, in one batch without device writes. */
export const dismissPastItems =
  (past: Items): AppThunk<Undo> =>
  dispatch => {
    const items = [...past.events, ...past.tasks];
    const itemIds = new Set(items.map(({ id }) => id));
    const screenshotIds = [
      ...new Set(items.map(({ screenshotId }) => screenshotId)),
    ];

    dispatch(
      updateScreenshots(screenshotIds, ({ events, tasks }) => ({
        events: transitionItemStates(events, itemIds, 'pending', 'dismissed'),
        tasks: transitionItemStates(tasks, itemIds, 'open', 'done'),
      })),
    );
    return updateScreenshots(screenshotIds, ({ events, tasks }) => ({
      events: transitionItemStates(events, itemIds, 'dismissed', 'pending'),
      tasks: transitionItemStates(tasks, itemIds, 'done', 'open'),
    }));
  };
