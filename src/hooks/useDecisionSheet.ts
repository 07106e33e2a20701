import { useState } from 'react';
import { askConfirmation } from '../components/ConfirmDialog/ConfirmDialog';
import type { CloseOverlay } from '../components/Overlay/overlayStack';
import type { Decision, Outcome } from '../interactions/decisions';
import { useRunThunk } from './useRunThunk';

const DISCARD_QUESTION = {
  title: 'Discard your changes?',
  message: 'What you entered has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

/**
 * The behavior of a sheet that ends in a decision. It stays open with the user's input when the
 * decision fails or is cancelled, and asks before it discards unsaved input.
 */
export function useDecisionSheet(
  close: CloseOverlay<Outcome>,
  hasUnsavedInput = false,
) {
  const runThunk = useRunThunk();
  const [isBusy, setIsBusy] = useState(false);

  const submitDecision = async (decision: Decision) => {
    setIsBusy(true);
    const outcome = await runThunk(decision);
    setIsBusy(false);
    if (outcome) close(outcome);
  };
  const dismissSheet = async () => {
    if (
      !isBusy &&
      (!hasUnsavedInput || (await askConfirmation(DISCARD_QUESTION)))
    )
      close();
  };
  return { isBusy, submitDecision, dismissSheet };
}
