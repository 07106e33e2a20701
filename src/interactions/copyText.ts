import { showToast } from '../components/Toast/showToast';
import type { AsyncThunk } from '../store/types';

export const copyText =
  (text: string): AsyncThunk =>
  async (_dispatch, _getState, { clipboard }) => {
    await clipboard.copyText(text);
    showToast({ message: 'Copied' });
  };
