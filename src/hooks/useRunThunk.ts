import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { getFailureKind } from '../domain/OperationError';
import { showFailure } from '../interactions/showFailure';
import type { AppDispatch, AppThunk } from '../store/types';

/** Returns a `dispatch` for event handlers: a failure shows a toast and resolves to undefined. */
export function useRunThunk() {
  const dispatch = useDispatch<AppDispatch>();
  return useCallback(
    async <Result>(
      thunk: AppThunk<Result>,
    ): Promise<Awaited<Result> | undefined> => {
      try {
        return await dispatch(thunk);
      } catch (error) {
        dispatch(showFailure(getFailureKind(error)));
        return undefined;
      }
    },
    [dispatch],
  );
}
