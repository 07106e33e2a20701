import { configureStore } from '@reduxjs/toolkit';
import type { Services } from '../services/Services';
import { deviceQueries } from './device/deviceQueries';
import { launchApp } from './launchApp';
import { createListeners } from './listeners';
import { rootReducer } from './rootReducer';
import { createStoreContext } from './storeContext';

/** Creates the store, loads the stored data and starts the background work. Needs no React. */
export function createAppStore(services: Services) {
  const context = createStoreContext(services);
  const store = configureStore({
    reducer: rootReducer,
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // Both checks walk the whole library on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(deviceQueries.middleware, createListeners()),
  });
  store.dispatch(launchApp());
  return store;
}

export type AppStore = ReturnType<typeof createAppStore>;
