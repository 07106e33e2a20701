import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { FailureKind } from '../../domain/OperationError';

/** Something that work without a waiting screen has to tell the user. */
type Notice = FailureKind | 'quota-exhausted';

const initialState: { pending: Notice | null } = { pending: null };

export const noticesSlice = createSlice({
  name: 'notices',
  initialState,
  reducers: {
    noticeRaised: (_state, { payload }: PayloadAction<Notice>) => ({
      pending: payload,
    }),
    noticeShown: () => initialState,
  },
  selectors: { selectPendingNotice: state => state.pending },
});

export const { noticeRaised, noticeShown } = noticesSlice.actions;
export const { selectPendingNotice } = noticesSlice.selectors;
