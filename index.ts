import { registerRootComponent } from 'expo';
import { createElement, useEffect } from 'react';
import { Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import { App } from './src/App';
import { createDeviceServices } from './src/device/createDeviceServices';
import { registerBackgroundTask } from './src/device/registerBackgroundTask';
import { createAppStore } from './src/store/createAppStore';
import { runBackgroundSync } from './src/store/sync/runBackgroundSync';

// The UI and the background task share one store, and therefore one queue.
const store = createAppStore(createDeviceServices());

const backgroundSync = registerBackgroundTask(
  BackgroundFetch,
  Platform.OS,
  signal => store.dispatch(runBackgroundSync(signal)),
);

function Root() {
  useEffect(() => backgroundSync.schedule(), []);
  return createElement(App, { store });
}

registerRootComponent(Root);
