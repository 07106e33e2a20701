import { showToast, type ToastContent } from '../components/Toast/showToast';
import type { Undo } from '../store/items/undo';
import { runUnattended } from '../store/notices/runUnattended';
import type { AppThunk, AppAsyncThunk } from '../store/types';

/** What a toast says about a decision. `undo` is null when the decision changed nothing. */
export interface Outcome extends Omit<ToastContent, 'action'> {
  undo: Undo | null;
}

/** A decision, with any sheets and dialogs that lead to it. Resolves to undefined if cancelled. */
export type Decision = AppAsyncThunk<Outcome | undefined>;

export const createDecision =
  (message: string, change: AppThunk<Undo | Promise<Undo | null>>): Decision =>
  async dispatch => ({
    message,
    undo: await dispatch(change),
  });

/** Runs `decision`, then confirms it in a toast that offers Undo. */
export const offerUndo =
  (decision: Decision): AppAsyncThunk =>
  async dispatch => {
    const outcome = await dispatch(decision);
    if (!outcome?.undo) return;
    const { undo, ...content } = outcome;
    showToast({
      ...content,
      action: { label: 'Undo', onPress: () => dispatch(runUnattended(undo)) },
    });
  };
