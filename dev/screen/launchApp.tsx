import type { ReactNode } from 'react';
import { App } from '../../src/App';
import { type AppStore, createAppStore } from '../../src/store/createAppStore';
import { runBackgroundSync } from '../../src/store/sync/runBackgroundSync';
import { createBrowserServices } from '../browser/createBrowserServices';
import type { Device } from '../browser/Device';
import { DeviceContext, usePhoneField } from '../hooks/useDevice';
import { PhoneScreen } from './PhoneScreen';
import { showPrompt } from './promptQueue';
import { SAFE_AREA_INSETS } from './SystemBars';

function HostedApp({ store }: { store: AppStore }) {
  const fontScale = usePhoneField('textScale');
  return (
    <App
      store={store}
      safeAreaInsets={SAFE_AREA_INSETS}
      fontScale={fontScale}
    />
  );
}

/** Starts the app's store on `device`, and returns the phone's screen with the app on it. */
export function launchApp(device: Device): ReactNode {
  const store = createAppStore(createBrowserServices(device, showPrompt));
  device.registerBackgroundTask(signal =>
    store.dispatch(runBackgroundSync(signal)),
  );

  return (
    <DeviceContext value={device}>
      <PhoneScreen>
        <HostedApp store={store} />
      </PhoneScreen>
    </DeviceContext>
  );
}
