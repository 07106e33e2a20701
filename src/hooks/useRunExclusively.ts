import { useRef } from 'react';
import type { AppThunk } from '../store/types';
import { useRunThunk } from './useRunThunk';

/** Like `useRunThunk`, but ignores a call while another runs, so that a double tap acts once. */
export function useRunExclusively() {
  const runThunk = useRunThunk();
  const isRunningRef = useRef(false);
  return async <Result>(thunk: AppThunk<Result>) => {
    if (isRunningRef.current) return undefined;
    isRunningRef.current = true;
    return runThunk(thunk).finally(() => (isRunningRef.current = false));
  };
}
