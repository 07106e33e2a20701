import type { AppLifecycle } from './AppLifecycle';
import type { Billing } from './Billing';
import type { Calendar } from './Calendar';
import type { Clipboard } from './Clipboard';
import type { Clock } from './Clock';
import type { Connectivity } from './Connectivity';
import type { ExtractionClient } from './ExtractionClient';
import type { ImagePreparer } from './ImagePreparer';
import type { ImageStore } from './ImageStore';
import type { KeyValueStore } from './KeyValueStore';
import type { LegalInfo } from './LegalInfo';
import type { Notifier } from './Notifier';
import type { Permissions } from './Permissions';
import type { PhotoLibrary } from './PhotoLibrary';
import type { Reminders } from './Reminders';
import type { SecureCounter } from './SecureCounter';

/** Everything that the app needs from outside its process. The entry point supplies it. */
export interface Services {
  appLifecycle: AppLifecycle;
  billing: Billing;
  calendar: Calendar;
  clipboard: Clipboard;
  clock: Clock;
  connectivity: Connectivity;
  extractionClient: ExtractionClient;
  imagePreparer: ImagePreparer;
  imageStore: ImageStore;
  keyValueStore: KeyValueStore;
  legalInfo: LegalInfo;
  notifier: Notifier;
  permissions: Permissions;
  photoLibrary: PhotoLibrary;
  reminders: Reminders;
  secureCounter: SecureCounter;
}
