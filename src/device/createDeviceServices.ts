import notifee from '@notifee/react-native';
import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import NetInfo from '@react-native-community/netinfo';
import { setStringAsync } from 'expo-clipboard';
import * as fileSystem from 'expo-file-system';
import { Image } from 'expo-image';
import * as imageManipulator from 'expo-image-manipulator';
import { AppState, Platform } from 'react-native';
import { createMMKV } from 'react-native-mmkv';
import * as permissionsLibrary from 'react-native-permissions';
import {
  loadReminderListsModule,
  loadSecureCounterModule,
  loadStoreKitBillingModule,
} from '../../modules/snapsprig-native';
import { createCalendarReminders } from '../services/createCalendarReminders';
import { createRelayClient } from '../services/createRelayClient';
import type { Services } from '../services/Services';
import { readBuildSettings } from './buildSettings';
import { createCalendar } from './calendar/createCalendar';
import { createIosReminders } from './calendar/createIosReminders';
import { createAppLifecycle } from './createAppLifecycle';
import { createConnectivity } from './createConnectivity';
import { createImagePreparer } from './createImagePreparer';
import { createImageStore } from './createImageStore';
import { createKeyValueStore } from './createKeyValueStore';
import { createNotifier } from './createNotifier';
import { createSecureCounter } from './createSecureCounter';
import { createStoreKitBilling } from './createStoreKitBilling';
import type { DevicePlatform } from './DevicePlatform';
import { createAndroidPermissions } from './permissions/createAndroidPermissions';
import { createIosPermissions } from './permissions/createIosPermissions';
import { createAndroidPhotoSource } from './photos/createAndroidPhotoSource';
import { createIosPhotoSource } from './photos/createIosPhotoSource';
import { createPhotoLibrary } from './photos/createPhotoLibrary';
import { unavailableBilling } from './unavailableBilling';

/** Binds each adapter to its native library. */
export function createDeviceServices(): Services {
  const { relayUrl, productIds, legalInfo } = readBuildSettings();
  const platform: DevicePlatform =
    Platform.OS === 'android'
      ? { os: 'android', apiLevel: Platform.Version }
      : { os: 'ios' };

  const clock = { now: Date.now };
  const { runPrompt, ...appLifecycle } = createAppLifecycle(AppState, platform);
  const calendar = createCalendar(
    async () => (await import('react-native-calendar-events')).default,
    platform,
  );

  const createIosAdapters = () => ({
    billing: createStoreKitBilling(loadStoreKitBillingModule(), productIds),
    permissions: createIosPermissions(permissionsLibrary),
    photoSource: createIosPhotoSource(CameraRoll),
    reminders: createIosReminders(
      () => import('expo-calendar'),
      loadReminderListsModule(),
    ),
  });

  const createAndroidAdapters = (apiLevel: number) => ({
    billing: unavailableBilling,
    permissions: createAndroidPermissions({
      library: permissionsLibrary,
      apiLevel,
      requestHistory: createKeyValueStore(createMMKV({ id: 'permissions' })),
      runPrompt,
    }),
    photoSource: createAndroidPhotoSource(CameraRoll, fileSystem, apiLevel),
    reminders: createCalendarReminders(calendar, clock),
  });

  const { billing, permissions, photoSource, reminders } =
    platform.os === 'ios'
      ? createIosAdapters()
      : createAndroidAdapters(platform.apiLevel);

  return {
    appLifecycle,
    billing,
    calendar,
    clipboard: {
      async copyText(text) {
        await setStringAsync(text);
      },
    },
    clock,
    connectivity: createConnectivity(NetInfo),
    extractionClient: createRelayClient(relayUrl),
    imagePreparer: createImagePreparer(imageManipulator, fileSystem),
    imageStore: createImageStore(fileSystem, Image),
    keyValueStore: createKeyValueStore(createMMKV({ id: 'library' })),
    legalInfo,
    notifier: createNotifier(notifee, permissions),
    permissions,
    photoLibrary: createPhotoLibrary(photoSource, permissions, runPrompt),
    reminders,
    secureCounter: createSecureCounter(loadSecureCounterModule()),
  };
}
