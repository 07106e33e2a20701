import {
  createSelectorCreator,
  lruMemoize,
  weakMapMemoize,
} from '@reduxjs/toolkit';
import type { RootState } from './types';

/**
 * Creates a selector that keeps its latest result. The default cache would keep one for every
 * primitive input, such as each minute of the clock.
 */
export const createAppSelector = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: weakMapMemoize,
}).withTypes<RootState>();
