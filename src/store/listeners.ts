import { createListenerMiddleware } from '@reduxjs/toolkit';
import { selectIsRenewalUnknown } from './entitlement/entitlementSelectors';
import { refreshEntitlement } from './entitlement/entitlementThunks';
import { runUnattended } from './notices/runUnattended';
import { updatePreparations } from './queue/preparations';
import { startNextJob } from './queue/processQueue';
import { selectIdsToPrepare, selectNextJobId } from './queue/queueSelectors';
import type { AppDispatch, AppThunk, RootState } from './types';

/** Creates the middleware that starts background work whenever the state calls for it. */
export function createListeners() {
  const { middleware, startListening } = createListenerMiddleware<
    RootState,
    AppDispatch
  >();

  /** Runs `thunk` each time `selector` changes to a truthy value. */
  const runOnChange = (
    selector: (state: RootState) => unknown,
    thunk: AppThunk<unknown>,
  ) =>
    startListening({
      predicate: (_action, state, previousState) => {
        const previousValue = selector(previousState);
        const value = selector(state);
        return Boolean(value) && value !== previousValue;
      },
      effect: (_action, { dispatch }) => dispatch(runUnattended(thunk)),
    });

  runOnChange(selectNextJobId, startNextJob());
  runOnChange(selectIdsToPrepare, updatePreparations());
  runOnChange(selectIsRenewalUnknown, refreshEntitlement());
  return middleware;
}
