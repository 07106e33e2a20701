import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';
import { createDeviceServices } from '../../src/device/createDeviceServices';

jest.mock('@notifee/react-native', () => ({ onBackgroundEvent: jest.fn() }));
jest.mock('@react-native-camera-roll/camera-roll', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));
jest.mock('expo-clipboard', () => ({}));
jest.mock('expo-image', () => ({}));
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-permissions', () => ({
  PERMISSIONS: { ANDROID: {}, IOS: {} },
  checkNotifications: async () => ({ status: 'denied' }),
  requestNotifications: async () => ({ status: 'blocked' }),
}));
jest.mock('expo-calendar', () => {
  throw new Error('expo-calendar is not linked on Android.');
});
jest.mock('react-native-calendar-events', () => {
  throw new Error('The event store was created before the permission grant.');
});
jest.mock('../../src/device/buildSettings', () => ({
  readBuildSettings: () => ({ productIds: {} }),
}));
jest.mock('../../src/services/createRelayClient', () => ({
  createRelayClient: jest.fn(),
}));

function createServices(os) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(35);
  requireNativeModule.mockClear();
  return createDeviceServices();
}

test.each([
  {
    os: 'ios',
    canSell: true,
    requiresDueTime: false,
    modules: ['ReminderLists', 'SecureCounter', 'StoreKitBilling'],
  },
  {
    os: 'android',
    canSell: false,
    requiresDueTime: true,
    modules: ['SecureCounter'],
  },
])(
  '$os gets its own adapters, and loads only its own native modules',
  expected => {
    const { billing, reminders } = createServices(expected.os);
    expect(billing.isAvailable).toBe(expected.canSell);
    expect(reminders.requiresDueTime).toBe(expected.requiresDueTime);
    expect(requireNativeModule.mock.calls.flat().sort()).toEqual(
      expected.modules,
    );
  },
);

test('Android remembers a refused permission after the store is cleared', async () => {
  const { permissions, keyValueStore } = createServices('android');
  await permissions.request('notifications');
  keyValueStore.clear();
  expect(await permissions.getStatus('notifications')).toBe('denied');
});
