import { isWrittenFor } from '../../domain/conflicts';
import { DAY_MS, toTimestamp } from '../../domain/dates';
import { buildEntryDetails } from '../../domain/entryDetails';
import { pinToDeviceZone } from '../../domain/eventTiming';
import { rethrowAs } from '../../domain/OperationError';
import { deriveReviewedAt } from '../../domain/review';
import type { ExtractedEvent } from '../../domain/screenshot';
import type { Calendar } from '../../services/Calendar';
import { selectPermissions } from '../device/deviceSlice';
import { requirePermission } from '../device/deviceThunks';
import { selectScreenshots } from '../library/librarySlice';
import { updateScreenshots } from '../library/saveScreenshots';
import type { AppThunk, AppAsyncThunk } from '../types';
import type { DeviceChange, ItemKind } from './changeItem';
import { resolveDestinations } from './destinations';

const NO_ENTRY = {
  calendarEventId: null,
  isLinked: false,
  lastWrittenStart: null,
};

const detachEvent = (event: ExtractedEvent): ExtractedEvent => ({
  ...event,
  ...NO_ENTRY,
  state: 'pending',
});

const ownsEntry = (event: ExtractedEvent) =>
  event.state === 'added' && !event.isLinked;

/** Returns the id of the entry that the app wrote for `event`, also if it was never stored. */
async function findOwnEntryId(
  calendar: Calendar,
  event: ExtractedEvent,
): Promise<string | null> {
  if (event.calendarEventId !== null && !event.isLinked)
    return event.calendarEventId;
  const start = toTimestamp(event.lastWrittenStart ?? event.start);
  const entries = await calendar.findEntries({
    start: start - DAY_MS,
    end: start + DAY_MS,
  });
  return entries.find(entry => isWrittenFor(entry, event.id))?.id ?? null;
}

/** Returns to pending the events that were linked to the deleted entry `entryId`. */
const detachLinkedEvents =
  (entryId: string): AppThunk =>
  (dispatch, getState, { clock }) => {
    const isAffected = (event: ExtractedEvent) =>
      event.isLinked && event.calendarEventId === entryId;
    const affectedIds = selectScreenshots(getState())
      .filter(({ events }) => events.some(isAffected))
      .map(({ id }) => id);
    dispatch(
      updateScreenshots(affectedIds, screenshot => {
        const events = screenshot.events.map(event =>
          isAffected(event) ? detachEvent(event) : event,
        );
        return {
          events,
          reviewedAt: deriveReviewedAt(
            screenshot,
            { ...screenshot, events },
            clock.now(),
          ),
        };
      }),
    );
  };

const deleteOwnEntry =
  (event: ExtractedEvent): AppAsyncThunk =>
  async (dispatch, _getState, { calendar }) => {
    await dispatch(requirePermission('calendar'));
    const entryId = await findOwnEntryId(calendar, event);
    if (entryId === null) return;
    await calendar.deleteEntry(entryId);
    dispatch(detachLinkedEvents(entryId));
  };

const writeOwnEntry =
  (
    { screenshot, before, saveIntent }: DeviceChange<ExtractedEvent>,
    after: ExtractedEvent,
  ): AppAsyncThunk<ExtractedEvent> =>
  async (dispatch, _getState, { calendar }) => {
    await dispatch(requirePermission('calendar'));
    const timing = pinToDeviceZone(after);
    const lastWrittenStart = timing.start;
    const event = { ...after, ...timing, lastWrittenStart };
    const details = buildEntryDetails(event, screenshot);

    const entryId = await findOwnEntryId(calendar, before);
    if (entryId !== null) {
      saveIntent({ calendarEventId: entryId, lastWrittenStart });
      if (await calendar.updateEntry(entryId, details))
        return { ...event, calendarEventId: entryId };
    }

    const { target } = await dispatch(
      resolveDestinations('calendar', event.calendarId),
    );
    const calendarId = target.id;
    saveIntent({ calendarEventId: null, calendarId, lastWrittenStart });
    return {
      ...event,
      calendarId,
      calendarEventId: await calendar.createEntry(calendarId, details),
    };
  };

export const eventKind: ItemKind<ExtractedEvent> = {
  getItems: ({ events }) => events,
  setItems: (screenshot, events) => ({ ...screenshot, events }),
  detachItem: detachEvent,
  syncDevice: change => async (dispatch, getState) => {
    const { before, after } = change;
    if (after && ownsEntry(after))
      return dispatch(writeOwnEntry(change, after)).catch(
        rethrowAs('calendar'),
      );

    const hasUnconfirmedWrite =
      before.lastWrittenStart !== null &&
      selectPermissions(getState()).calendar === 'granted';
    if (!ownsEntry(before) && !hasUnconfirmedWrite) return after;

    await dispatch(deleteOwnEntry(before)).catch(rethrowAs('calendar'));
    return (
      after && {
        ...after,
        ...(after.isLinked ? { lastWrittenStart: null } : NO_ENTRY),
      }
    );
  },
};
