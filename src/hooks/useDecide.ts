import { useRef } from 'react';
import { type Decision, offerUndo } from '../interactions/decisions';
import { useRunThunk } from './useRunThunk';

/** Returns a function that runs a decision and offers Undo. It ignores a tap while one is running. */
export function useDecide() {
  const runThunk = useRunThunk();
  const isRunningRef = useRef(false);
  return async (decision: Decision) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    await runThunk(offerUndo(decision));
    isRunningRef.current = false;
  };
}
