import { type Decision, offerUndo } from '../interactions/decisions';
import { useRunExclusively } from './useRunExclusively';

/** Returns a function that runs a decision and offers Undo. */
export function useRunDecision() {
  const runExclusively = useRunExclusively();
  return (decision: Decision) => runExclusively(offerUndo(decision));
}
