import { deriveReviewedAt } from '../../domain/review';
import type { Screenshot } from '../../domain/screenshot';
import { invalidateTags } from '../device/deviceQueries';
import { selectScreenshot } from '../library/librarySelectors';
import { updateScreenshot } from '../library/saveScreenshots';
import type { AppAsyncThunk } from '../types';
import type { Undo } from './undo';

interface ItemReference {
  id: string;
  screenshotId: string;
}

export interface DeviceChange<Item> {
  screenshot: Screenshot;
  before: Item;
  /** Null when the item is deleted. */
  after: Item | null;
  /** Saves fields of `before` ahead of a device write, so that a repeat can find what it wrote. */
  saveIntent: (fields: Partial<Item>) => void;
}

/** What differs between changing an event and changing a task. */
export interface ItemKind<Item> {
  getItems(screenshot: Screenshot): Item[];
  setItems(screenshot: Screenshot, items: Item[]): Screenshot;
  /** Returns `item` as it is stored when it has nothing on the device. */
  detachItem(item: Item): Item;
  /** Makes the calendar or the reminders match `after`, and returns `after` with its device ids. */
  syncDevice(change: DeviceChange<Item>): AppAsyncThunk<Item | null>;
}

/** Maps the stored item, or null if there is none, to its next version, or to null to delete it. */
type ItemUpdate<Item> = (item: Item | null) => Item | null;

/**
 * Changes one event or task, on the device first and then in its record. Every decision, edit and
 * undo is such a change. Changes run one at a time, so a double tap sees the result of the first.
 *
 * @param restored The item's index and its record before the change that this one undoes.
 * @returns The inverse change, or null when `update` returned its argument.
 */
export const changeItem =
  <Item extends ItemReference>(
    kind: ItemKind<Item>,
    { id, screenshotId }: ItemReference,
    update: ItemUpdate<Item>,
    restored?: { index: number; screenshot: Screenshot },
  ): AppAsyncThunk<Undo | null> =>
  (dispatch, getState, { clock, locks }) =>
    locks.items.runExclusive(async () => {
      const screenshot = selectScreenshot(getState(), screenshotId);
      if (!screenshot) return null;
      const items = kind.getItems(screenshot);
      const stored = items.find(item => item.id === id) ?? null;
      const after = update(stored);
      const before = stored ?? (after && kind.detachItem(after));
      if (after === stored || before === null) return null;

      const index = stored
        ? items.indexOf(stored)
        : (restored?.index ?? items.length);
      const replaceItem = (current: Screenshot, item: Item | null) => {
        const nextItems = kind
          .getItems(current)
          .filter(other => other.id !== id);
        if (item) nextItems.splice(index, 0, item);
        return kind.setItems(current, nextItems);
      };
      const saveIntent = (fields: Partial<Item>) =>
        dispatch(
          updateScreenshot(screenshotId, current =>
            replaceItem(current, { ...before, ...fields }),
          ),
        );

      const synced = await dispatch(
        kind.syncDevice({ screenshot, before, after, saveIntent }),
      );
      dispatch(
        updateScreenshot(screenshotId, current => {
          // A result that arrived in between can have brought items to review.
          const { reviewedAt } =
            restored?.screenshot.processedAt === current.processedAt
              ? restored.screenshot
              : current;
          const next = {
            ...replaceItem(current, synced),
            reviewedAt,
          };
          return {
            ...next,
            reviewedAt: deriveReviewedAt(
              restored ? next : current,
              next,
              clock.now(),
            ),
          };
        }),
      );
      dispatch(invalidateTags(['Calendar']));
      return changeItem(kind, { id, screenshotId }, () => stored, {
        index,
        screenshot,
      });
    });
