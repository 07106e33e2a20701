import type Notifee from '@notifee/react-native';
import type { Notifier } from '../services/Notifier';
import type { Permissions } from '../services/Permissions';

const ANDROID_CHANNEL = { id: 'auto-sync', name: 'Auto-sync' };

export function createNotifier(
  notifee: Pick<
    typeof Notifee,
    'createChannel' | 'displayNotification' | 'onBackgroundEvent'
  >,
  permissions: Pick<Permissions, 'getStatus'>,
): Notifier {
  // Notifee requires a handler, although a press only opens the app.
  notifee.onBackgroundEvent(() => Promise.resolve());

  return {
    async showNotification({ title, body }) {
      if ((await permissions.getStatus('notifications')) !== 'granted') return;
      await notifee.createChannel(ANDROID_CHANNEL);
      await notifee.displayNotification({
        title,
        body,
        android: {
          channelId: ANDROID_CHANNEL.id,
          smallIcon: 'ic_notification',
          pressAction: { id: 'default' },
        },
      });
    },
  };
}
