import type { Settings } from '../../domain/settings';
import type { AppThunk } from '../types';
import { selectSettings, settingsSaved } from './settingsSlice';

export const saveSettings =
  (changes: Partial<Settings>): AppThunk =>
  (dispatch, getState, { repository }) => {
    const settings = { ...selectSettings(getState()), ...changes };
    repository.writeSettings(settings);
    dispatch(settingsSaved(settings));
  };
