import './DevicePanel.css';
import './controls/controls.css';
import type { Device } from '../browser/Device';
import { DeviceContext } from '../hooks/useDevice';
import { ActivitySection } from './sections/ActivitySection';
import { CalendarSection } from './sections/CalendarSection';
import { FaultsSection } from './sections/FaultsSection';
import { ModelSection } from './sections/ModelSection';
import { PermissionsSection } from './sections/PermissionsSection';
import { PhoneSection } from './sections/PhoneSection';
import { PhotosSection } from './sections/PhotosSection';
import { RemindersSection } from './sections/RemindersSection';
import { StoreSection } from './sections/StoreSection';

interface DevicePanelProps {
  device: Device;
  /** Each increase brings the permission controls into view. */
  settingsRequestCount: number;
}

export function DevicePanel({
  device,
  settingsRequestCount,
}: DevicePanelProps) {
  return (
    <DeviceContext value={device}>
      <aside className="panel" aria-label="Device panel">
        <header className="panel-header">
          <img src="/favicon.svg" alt="" width={44} height={44} />
          <hgroup>
            <h1>Device panel</h1>
            <p className="hint">The rest of the phone that Snapsprig runs on</p>
          </hgroup>
          <div className="button-row">
            <button
              title="Kills the app and starts it again"
              onClick={() => device.relaunch()}
            >
              Relaunch
            </button>
            <button
              title="Deletes the app's data and permissions, but not the keychain"
              onClick={device.reinstall}
            >
              Reinstall
            </button>
            <button
              className="destructive"
              title="Erases the whole phone and restores the samples"
              onClick={device.reset}
            >
              Reset
            </button>
          </div>
        </header>
        <div className="panel-columns">
          <div>
            <PhotosSection />
            <CalendarSection />
            <RemindersSection />
            <ActivitySection />
            <FaultsSection />
          </div>
          <div>
            <PhoneSection />
            <ModelSection />
            <PermissionsSection
              key={settingsRequestCount}
              isHighlighted={settingsRequestCount > 0}
            />
            <StoreSection />
          </div>
        </div>
      </aside>
    </DeviceContext>
  );
}
