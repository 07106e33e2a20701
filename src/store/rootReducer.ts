import { combineSlices } from '@reduxjs/toolkit';
import { deviceQueries } from './device/deviceQueries';
import { deviceSlice } from './device/deviceSlice';
import { entitlementSlice } from './entitlement/entitlementSlice';
import { librarySlice } from './library/librarySlice';
import { noticesSlice } from './notices/noticesSlice';
import { queueSlice } from './queue/queueSlice';
import { settingsSlice } from './settings/settingsSlice';

export const rootReducer = combineSlices(
  deviceQueries,
  deviceSlice,
  entitlementSlice,
  librarySlice,
  noticesSlice,
  queueSlice,
  settingsSlice,
);
