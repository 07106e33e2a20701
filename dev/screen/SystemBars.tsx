import dayjs from 'dayjs';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Signal from 'lucide-react-native/icons/signal';
import Wifi from 'lucide-react-native/icons/wifi';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { usePhoneField } from '../hooks/useDevice';
import { usePhoneTime } from '../hooks/usePhoneTime';

/** Those of a 390 × 844 iPhone. */
export const SAFE_AREA_INSETS: EdgeInsets = {
  top: 47,
  right: 0,
  bottom: 34,
  left: 0,
};

export function SystemBars() {
  const time = usePhoneTime();
  const icons = usePhoneField('isOnline')
    ? [Signal, Wifi, BatteryFull]
    : [Plane, BatteryFull];

  return (
    <div className="system-bars" aria-hidden>
      <div className="status-bar" style={{ height: SAFE_AREA_INSETS.top }}>
        <time>{dayjs(time).format('H:mm')}</time>
        {icons.map((Icon, index) => (
          <Icon key={index} size={18} strokeWidth={2.4} />
        ))}
      </div>
      <div className="home-bar" />
    </div>
  );
}
