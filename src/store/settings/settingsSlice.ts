import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS, type Settings } from '../../domain/settings';
import { storageCleared, storageLoaded } from '../storageActions';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsSaved: (_state, { payload }: PayloadAction<Settings>) => payload,
  },
  extraReducers: builder =>
    builder
      .addCase(storageLoaded, (_state, { payload }) => payload.settings)
      .addCase(storageCleared, () => DEFAULT_SETTINGS),
  selectors: { selectSettings: state => state },
});

export const { settingsSaved } = settingsSlice.actions;
export const { selectSettings } = settingsSlice.selectors;
