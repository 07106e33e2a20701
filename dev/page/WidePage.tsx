import './page.css';
import type { Device } from '../browser/Device';
import { APP_FRAME_QUERY } from '../browser/pageModes';
import { DevicePanel } from '../panel/DevicePanel';
import { useSettingsRequestCount } from './useSettingsRequestCount';

/** The phone beside its panel. The iframe confines the app's modals and window dimensions. */
export function WidePage({ device }: { device: Device }) {
  const [settingsRequestCount] = useSettingsRequestCount(device.phone);

  return (
    <div className="wide-page">
      <main>
        <iframe title="Snapsprig" src={APP_FRAME_QUERY} />
      </main>
      <DevicePanel
        device={device}
        settingsRequestCount={settingsRequestCount}
      />
    </div>
  );
}
