import './page.css';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import type { Device } from '../browser/Device';
import { ModalDialog } from '../components/ModalDialog';
import { DevicePanel } from '../panel/DevicePanel';
import { useSettingsRequestCount } from './useSettingsRequestCount';

/** The panel of a narrow window, behind a button in the status bar. */
export function PanelDrawer({ device }: { device: Device }) {
  const [isOpen, setIsOpen] = useState(false);
  const [settingsRequestCount, resetSettingsRequestCount] =
    useSettingsRequestCount(device.phone);

  function closeDrawer() {
    setIsOpen(false);
    resetSettingsRequestCount();
  }

  return (
    <>
      <button
        className="drawer-opener"
        aria-label="Device panel"
        onClick={() => setIsOpen(true)}
      >
        <SlidersHorizontal size={14} aria-hidden />
        Device
      </button>
      {(isOpen || settingsRequestCount > 0) && (
        <ModalDialog
          className="drawer"
          aria-label="Device panel"
          onCancel={closeDrawer}
        >
          <DevicePanel
            device={device}
            settingsRequestCount={settingsRequestCount}
          />
          <button className="drawer-closer" onClick={closeDrawer}>
            Back to the app
          </button>
        </ModalDialog>
      )}
    </>
  );
}
