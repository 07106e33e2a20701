import type { Destination } from '../../domain/calendarEntry';
import {
  type ComparableEvent,
  type Conflict,
  findConflict,
} from '../../domain/conflicts';
import { getEventRange } from '../../domain/eventTiming';
import type { EventFields } from '../../domain/itemForms';
import { rethrowAs } from '../../domain/OperationError';
import type { ExtractedEvent } from '../../domain/screenshot';
import type { AppAsyncThunk } from '../types';
import { changeItem } from './changeItem';
import { resolveDestinations } from './destinations';
import { eventKind } from './eventKind';
import type { Undo } from './undo';

/**
 * Changes the state of an event, unless it is already in that state. The decision also restores an
 * event that a re-process dropped while the user was making it.
 */
const decideEvent = (
  event: ExtractedEvent,
  decision: Pick<ExtractedEvent, 'state'> & Partial<ExtractedEvent>,
) =>
  changeItem(eventKind, event, stored => {
    const current = stored ?? event;
    if (current.state === decision.state) return stored;
    return {
      ...(current.isLinked ? eventKind.detachItem(current) : current),
      ...decision,
    };
  });

export const dismissEvent = (event: ExtractedEvent) =>
  decideEvent(event, { state: 'dismissed' });

/** Returns an added or dismissed event to pending. */
export const resetEvent = (event: ExtractedEvent) =>
  decideEvent(event, { state: 'pending' });

/** Marks `event` as added without a write, because the calendar already has it as `entryId`. */
export const linkEvent = (event: ExtractedEvent, entryId: string) =>
  decideEvent(event, {
    state: 'added',
    isLinked: true,
    calendarEventId: entryId,
  });

/** Saves the fields that the user confirmed, creating the event if it is new. */
export const saveEvent = (event: ExtractedEvent, fields: EventFields) =>
  changeItem(eventKind, event, stored => ({
    ...(stored ?? event),
    ...fields,
    ...(fields.start !== event.start && { dateAmbiguities: [] }),
    editedByUser: true,
  }));

/** Requires the calendar permission, and does not request it. */
export const checkConflict =
  (event: ComparableEvent): AppAsyncThunk<Conflict | null> =>
  async (_dispatch, _getState, { calendar }) =>
    findConflict(
      event,
      await calendar
        .findEntries(getEventRange(event))
        .catch(rethrowAs('calendar')),
    );

/** Adds `event` to its calendar. The caller has dealt with any conflict. */
export const addEvent =
  (
    event: ExtractedEvent,
  ): AppAsyncThunk<{ calendar: Destination; undo: Undo | null }> =>
  async dispatch => {
    const { target: calendar } = await dispatch(
      resolveDestinations('calendar', event.calendarId),
    );
    const undo = await dispatch(
      decideEvent(event, {
        state: 'added',
        calendarId: calendar.id,
        dateAmbiguities: [],
      }),
    );
    return { calendar, undo };
  };
