import { askChoice } from '../../components/ConfirmDialog/ConfirmDialog';
import { showOverlay } from '../../components/Overlay/overlayStack';
import { getFailureKind } from '../../domain/OperationError';
import { getUndecidedItems } from '../../domain/review';
import type { ExtractedEvent, Screenshot } from '../../domain/screenshot';
import { formatTiming } from '../../format/formatEvents';
import type { Decision, Outcome } from '../../interactions/decisions';
import {
  approveEvent,
  createDismissDecision,
} from '../../interactions/eventInteractions';
import { FAILURE_MESSAGES } from '../../interactions/showFailure';
import { requirePermission } from '../../store/device/deviceThunks';
import { checkCandidates } from '../../store/items/addEvents';
import { combineUndos } from '../../store/items/undo';
import { markReviewed } from '../../store/review/reviewThunks';
import { AddAllSheet } from './components/AddAllSheet';

export const addAllEvents =
  (events: readonly ExtractedEvent[]): Decision =>
  async dispatch => {
    await dispatch(requirePermission('calendar'));
    const candidates = await dispatch(checkCandidates(events));
    return showOverlay(close => (
      <AddAllSheet candidates={candidates} close={close} />
    ));
  };

function askAboutPendingEvents(events: readonly ExtractedEvent[], now: number) {
  return askChoice(
    {
      title:
        events.length === 1
          ? 'Add its event first?'
          : `Add its ${events.length} events first?`,
      message: events
        .map(event => `${event.title}\n${formatTiming(event, now)}`)
        .join('\n\n'),
    },
    [
      { label: 'Add', value: approveEvent },
      { label: 'Dismiss', value: createDismissDecision, variant: 'outline' },
    ],
  );
}

/** Ends the review of `screenshot`, once the user has decided each of its future events. */
export const finishReview =
  (screenshot: Screenshot): Decision =>
  async (dispatch, _getState, { clock }) => {
    const { events } = getUndecidedItems(screenshot, clock.now());
    const outcomes: Outcome[] = [];
    const decideEvent =
      events.length > 0
        ? await askAboutPendingEvents(events, clock.now())
        : undefined;

    try {
      for (const event of events) {
        const outcome = decideEvent && (await dispatch(decideEvent(event)));
        if (!outcome) break;
        outcomes.push(outcome);
      }
      if (outcomes.length === events.length) {
        outcomes.push({
          message: `Reviewed ${screenshot.title}`,
          undo: dispatch(markReviewed([screenshot])),
        });
      }
    } catch (error) {
      if (outcomes.length === 0) throw error;
      outcomes.push({
        kind: 'error',
        message: FAILURE_MESSAGES[getFailureKind(error)],
        undo: null,
      });
    }

    const lastOutcome = outcomes.at(-1);
    return (
      lastOutcome && {
        ...lastOutcome,
        undo: combineUndos(outcomes.map(({ undo }) => undo)),
      }
    );
  };
