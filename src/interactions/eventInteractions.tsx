import { askChoice } from '../components/ConfirmDialog/ConfirmDialog';
import {
  EventSheet,
  type EventSheetAction,
} from '../components/EventSheet/EventSheet';
import { showOverlay } from '../components/Overlay/overlayStack';
import { type Conflict, requiresConfirmation } from '../domain/conflicts';
import { getTimeOnDay, toWallTime } from '../domain/dates';
import { createBlankEvent } from '../domain/items';
import type { ExtractedEvent } from '../domain/screenshot';
import { formatTiming } from '../format/formatEvents';
import { requirePermission } from '../store/device/deviceThunks';
import {
  addEvent,
  checkConflict,
  dismissEvent,
  linkEvent,
  resetEvent,
  saveEvent,
} from '../store/items/eventThunks';
import { combineUndos } from '../store/items/undo';
import { createDecision, type Decision, type Outcome } from './decisions';

function askAboutConflict({ kind, entry }: Conflict, now: number) {
  const description = `Your calendar has “${entry.title}” at that time: ${formatTiming(entry, now)}.`;
  return askChoice(
    kind === 'duplicate'
      ? { title: 'Already in your calendar', message: description }
      : { title: 'Is this the same event?', message: description },
    [
      { label: 'Keep existing', value: 'link' },
      { label: 'Add anyway', value: 'add', variant: 'outline' },
    ],
  );
}

const addToCalendar =
  (event: ExtractedEvent): Decision =>
  async (dispatch, _getState, { clock }) => {
    await dispatch(requirePermission('calendar'));
    const conflict = await dispatch(checkConflict(event));
    if (conflict && requiresConfirmation(conflict)) {
      const answer = await askAboutConflict(conflict, clock.now());
      if (answer === undefined) return undefined;
      if (answer === 'link')
        return dispatch(
          createDecision(
            `Kept ${conflict.entry.title}`,
            linkEvent(event, conflict.entry.id),
          ),
        );
    }
    const { calendar, undo } = await dispatch(addEvent(event));
    return { message: `Added ${event.title} to ${calendar.title}`, undo };
  };

const createSaveAction = (
  event: ExtractedEvent,
  label: string,
): EventSheetAction => ({
  label,
  buildDecision: fields =>
    createDecision(
      event.isLinked
        ? 'Saved. Your calendar entry is unchanged.'
        : `Saved ${fields.title}`,
      saveEvent(event, fields),
    ),
});

/** If the event is not added after all, the fields stay in the open sheet and nowhere else. */
const createAddAction = (event: ExtractedEvent): EventSheetAction => ({
  label: 'Add event',
  buildDecision: fields => async dispatch => {
    const undoSave = await dispatch(saveEvent(event, fields));
    let outcome: Outcome | undefined;
    try {
      outcome = await dispatch(addToCalendar({ ...event, ...fields }));
    } finally {
      if (!outcome && undoSave) await dispatch(undoSave);
    }
    return (
      outcome && { ...outcome, undo: combineUndos([undoSave, outcome.undo]) }
    );
  },
});

const showEventSheet =
  (
    title: string,
    event: ExtractedEvent,
    actions: EventSheetAction[],
  ): Decision =>
  () =>
    showOverlay(close => (
      <EventSheet title={title} event={event} actions={actions} close={close} />
    ));

export const confirmEvent = (event: ExtractedEvent) =>
  showEventSheet('Add to calendar', event, [createAddAction(event)]);

/** Adds `event` at once, unless its date needs the user's confirmation. */
export const approveEvent = (event: ExtractedEvent) =>
  event.dateAmbiguities.length > 0 ? confirmEvent(event) : addToCalendar(event);

export const editEvent = (event: ExtractedEvent) =>
  showEventSheet('Edit event', event, [createSaveAction(event, 'Save')]);

export const composeEvent =
  (screenshotId: string): Decision =>
  (dispatch, _getState, { clock }) => {
    const nextHour = getTimeOnDay(clock.now(), {
      hour: new Date(clock.now()).getHours() + 1,
    });
    const event = createBlankEvent(screenshotId, toWallTime(nextHour));
    return dispatch(
      showEventSheet('New event', event, [
        createAddAction(event),
        createSaveAction(event, 'Save without adding'),
      ]),
    );
  };

export const createDismissDecision = (event: ExtractedEvent) =>
  createDecision(`Dismissed ${event.title}`, dismissEvent(event));

export const reverseEventDecision = (event: ExtractedEvent) =>
  createDecision(
    event.state === 'added' && !event.isLinked
      ? `Removed ${event.title} from your calendar`
      : `${event.title} is back in Review`,
    resetEvent(event),
  );
