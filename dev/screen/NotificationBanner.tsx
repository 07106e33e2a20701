import { useState } from 'react';
import { usePhoneField } from '../hooks/useDevice';

/** Shows the latest notification for the duration of its CSS animation. */
export function NotificationBanner() {
  const notifications = usePhoneField('notifications');
  const [shownCount, setShownCount] = useState(notifications.length);
  const notification = notifications.slice(shownCount).at(-1);
  if (!notification) return null;

  return (
    <div
      key={notifications.length}
      role="status"
      className="notification-banner"
      onAnimationEnd={() => setShownCount(notifications.length)}
    >
      <img src="/favicon.svg" alt="" width={38} height={38} />
      <div>
        <strong>{notification.title}</strong>
        <div>{notification.body}</div>
      </div>
    </div>
  );
}
