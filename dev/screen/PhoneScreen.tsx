import './PhoneScreen.css';
import type { PropsWithChildren } from 'react';
import { useDevice, usePhoneField } from '../hooks/useDevice';
import { useTextScale } from '../hooks/useTextScale';
import { NotificationBanner } from './NotificationBanner';
import { SystemBars } from './SystemBars';
import { SystemPrompt } from './SystemPrompt';

/** The app, and what the OS draws over it. */
export function PhoneScreen({ children }: PropsWithChildren) {
  const { phone } = useDevice();
  const isForeground = usePhoneField('isForeground');
  useTextScale(usePhoneField('textScale'));

  return (
    <>
      <div className="app-window" inert={!isForeground}>
        {children}
      </div>
      {!isForeground && (
        <div className="home-screen">
          <button
            aria-label="Open Snapsprig"
            onClick={() => phone.setState({ isForeground: true })}
          >
            <img src="/favicon.svg" alt="" width={72} height={72} />
            Snapsprig
          </button>
          <p>In the background. Tap the icon to return.</p>
        </div>
      )}
      <SystemBars />
      <NotificationBanner />
      <SystemPrompt />
    </>
  );
}
