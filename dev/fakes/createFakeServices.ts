import type { Services } from '../../src/services/Services';
import { createFakeBilling } from './fakeBilling';
import { createFakeCalendar } from './fakeCalendar';
import { createFakeExtractionClient } from './fakeExtractionClient';
import { createFakePermissions } from './fakePermissions';
import { createFakePhotoLibrary } from './fakePhotoLibrary';
import { createFakeReminders } from './fakeReminders';
import {
  createFakeImageStore,
  createFakeKeyValueStore,
  createFakeSecureCounter,
} from './fakeStorage';
import { getPhoneTime, hasFault, type Phone, subscribeToField } from './phone';
import type { Photo } from './phoneState';
import type { ShowPrompt } from './prompts';
import { waitForAbort } from './waitForAbort';

/** The parts that differ between a browser and Node. */
interface Environment extends Pick<Services, 'imagePreparer' | 'imageStore'> {
  /** The contents of the `KeyValueStore`. */
  storedValues: Map<string, string>;
  relayClient: Services['extractionClient'];
  resolvePhotoUri: (photo: Photo) => string;
  showPrompt: ShowPrompt;
}

export function createFakeServices(
  phone: Phone,
  {
    imagePreparer,
    imageStore,
    storedValues,
    relayClient,
    resolvePhotoUri,
    showPrompt,
  }: Environment,
): Services {
  return {
    appLifecycle: {
      isForeground: () => phone.getState().isForeground,
      subscribe: listener => subscribeToField(phone, 'isForeground', listener),
    },
    billing: createFakeBilling(phone),
    calendar: createFakeCalendar(phone),
    clipboard: {
      copyText: async text => phone.setState({ clipboardText: text }),
    },
    clock: { now: () => getPhoneTime(phone) },
    connectivity: {
      subscribe(listener) {
        listener(phone.getState().isOnline);
        return subscribeToField(phone, 'isOnline', listener);
      },
    },
    extractionClient: createFakeExtractionClient(phone, relayClient),
    imagePreparer: {
      async loadImage(uri, signal) {
        if (hasFault(phone, 'stalledImage')) await waitForAbort(signal);
        if (signal.aborted) throw new Error(`Loading ${uri} was aborted`);
        return imagePreparer.loadImage(uri, signal);
      },
    },
    imageStore: createFakeImageStore(phone, imageStore),
    keyValueStore: createFakeKeyValueStore(phone, storedValues),
    legalInfo: {
      modelProviderName: 'Tesseract OCR',
      privacyUrl: 'https://snapsprig.example/privacy',
      termsUrl: 'https://snapsprig.example/terms',
    },
    notifier: {
      async showNotification(notification) {
        const { permissions, notifications } = phone.getState();
        if (permissions.notifications === 'granted')
          phone.setState({ notifications: [...notifications, notification] });
      },
    },
    permissions: createFakePermissions(phone, showPrompt),
    photoLibrary: createFakePhotoLibrary(phone, showPrompt, resolvePhotoUri),
    reminders: createFakeReminders(phone),
    secureCounter: createFakeSecureCounter(phone),
  };
}
