import { showToast } from '../components/Toast/showToast';
import type { AppAsyncThunk } from '../store/types';

export const copyText =
  (text: string): AppAsyncThunk =>
  async (_dispatch, _getState, { clipboard }) => {
    await clipboard.copyText(text);
    showToast({ message: 'Copied' });
  };
