import type { AppThunk } from '../types';

/** A thunk that reverses a decision. */
export type Undo = AppThunk<unknown>;

/** Returns one `Undo` for a sequence of decisions, or null when none of them changed anything. */
export function combineUndos(undos: readonly (Undo | null)[]): Undo | null {
  const steps = undos.filter(undo => undo !== null).reverse();
  if (steps.length === 0) return null;
  return async dispatch => {
    for (const step of steps) await dispatch(step);
  };
}
