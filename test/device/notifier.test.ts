import { createNotifier } from '../../src/device/createNotifier';

const NOTICE = { title: 'Auto-sync paused', body: 'No free extractions left.' };

/** Returns the notifications that appear. Android drops one whose channel does not exist. */
async function showNotice(permissionStatus) {
  const channelIds = new Set();
  const displayed = [];
  const notifee = {
    onBackgroundEvent: jest.fn(),
    createChannel: async ({ id }) => channelIds.add(id),
    async displayNotification(notification) {
      if (channelIds.has(notification.android.channelId))
        displayed.push(notification);
    },
  };
  await createNotifier(notifee, {
    getStatus: async () => permissionStatus,
  }).showNotification(NOTICE);
  return displayed;
}

test('posts a notification that opens the app', async () => {
  expect(await showNotice('granted')).toMatchObject([
    {
      ...NOTICE,
      android: { smallIcon: 'ic_notification', pressAction: { id: 'default' } },
    },
  ]);
});

test.each(['undetermined', 'denied'])(
  'posts nothing while the permission is %s',
  async status => {
    expect(await showNotice(status)).toEqual([]);
  },
);
