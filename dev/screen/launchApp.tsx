import type { ReactNode } from 'react';
import { App } from '../../src/App';
import { createAppStore } from '../../src/store/createAppStore';
import { runBackgroundSync } from '../../src/store/sync/runBackgroundSync';
import { createBrowserServices } from '../browser/createBrowserServices';
import type { Device } from '../browser/Device';
import { DeviceContext } from '../hooks/useDevice';
import { PhoneScreen } from './PhoneScreen';
import { showPrompt } from './promptQueue';
import { SAFE_AREA_INSETS } from './SystemBars';

/** Starts the app's store on `device`, and returns the phone's screen with the app on it. */
export function launchApp(device: Device): ReactNode {
  const store = createAppStore(createBrowserServices(device, showPrompt));
  device.registerBackgroundTask(signal =>
    store.dispatch(runBackgroundSync(signal)),
  );

  return (
    <DeviceContext value={device}>
      <PhoneScreen>
        <App store={store} safeAreaInsets={SAFE_AREA_INSETS} />
      </PhoneScreen>
    </DeviceContext>
  );
}
