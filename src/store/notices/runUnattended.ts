import { getFailureKind } from '../../domain/OperationError';
import type { AppThunk, AppAsyncThunk } from '../types';
import { noticeRaised } from './noticesSlice';

/** Runs a thunk that no screen awaits, and turns its failure into a notice. Never rejects. */
export const runUnattended =
  (thunk: AppThunk<unknown>): AppAsyncThunk =>
  async dispatch => {
    try {
      await dispatch(thunk);
    } catch (error) {
      dispatch(noticeRaised(getFailureKind(error)));
    }
  };
