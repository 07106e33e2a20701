import { createAction } from '@reduxjs/toolkit';
import type { StoredData } from '../storage/Repository';

export const storageLoaded = createAction<StoredData>('storage/loaded');
export const storageCleared = createAction('storage/cleared');
