import type { Extraction, Tier } from '@snapsprig/contract';
import type {
  CalendarEntryDetails,
  Destination,
  ReminderDetails,
} from '../../src/domain/calendarEntry';
import type { Entitlement, Subscription } from '../../src/domain/entitlement';
import type { PhotoAsset } from '../../src/domain/photoAsset';
import type { PurchaseResult } from '../../src/services/Billing';
import type {
  PermissionName,
  PermissionStatus,
} from '../../src/services/Permissions';

/** An undecodable file has a `width` and `height` of 0. */
export interface Photo extends PhotoAsset {
  /** A file in dev/samples, or one added to the page. Photos can share a file. */
  fileName: string;
}

export interface PhoneCalendarEntry extends CalendarEntryDetails {
  id: string;
  calendarId: string;
}

export interface PhoneReminder extends ReminderDetails {
  id: string;
  listId: string;
  isCompleted: boolean;
}

export type ModelMode =
  'relay' | 'canned' | 'malformedTwice' | 'slow' | 'busy' | 'serverError';

export type Fault =
  | 'keyValueWrite'
  | 'imageWrite'
  | 'calendarWrite'
  | 'reminderWrite'
  | 'keychainWrite'
  | 'keychainRead'
  | 'photoLibraryRead'
  | 'stalledImage'
  | 'noWritableCalendar'
  | 'backgroundTimeout';

/** Everything on the phone outside the app's own storage. It is immutable and JSON-serializable. */
export interface PhoneState {
  platform: 'ios' | 'android';
  /** False simulates Android 10 and earlier, which delete photos without a prompt. */
  confirmsDeletion: boolean;
  isOnline: boolean;
  isForeground: boolean;
  /** Added to `Date.now()`. */
  clockOffsetMs: number;
  textScale: number;
  faults: Fault[];

  /** `reminders` is unused on Android. */
  permissions: Record<PermissionName, PermissionStatus>;
  /** The number of `Permissions.openSettings` calls. */
  settingsOpenCount: number;

  photos: Photo[];
  /** The photos that the app sees under limited access. */
  limitedAssetIds: string[];

  calendars: Destination[];
  /** Includes the reminders created on Android. */
  calendarEntries: PhoneCalendarEntry[];
  reminderLists: Destination[];
  reminders: PhoneReminder[];
  notifications: { title: string; body: string }[];
  clipboardText: string;

  keychain: Entitlement | null;
  isBillingAvailable: boolean;
  /** The subscription of the store account. It lapses when the clock passes `expiresAt`. */
  subscription: Subscription;
  /** The outcome of a purchase. `unreachable` also fails every other store call. */
  storeAnswer: PurchaseResult['kind'];

  modelMode: ModelMode;
  /** The reply time in `slow` mode. */
  slowReplyMs: number;
  /**
   * Replaces the default canned reply, by asset id. An upload carries no identifier, so it is
   * matched to its photo by the second of capture.
   */
  cannedReplies: Record<string, Extraction>;
  /** The uploads made while online, oldest first. */
  uploads: { capturedAt: string; tier: Tier; modelMode: ModelMode }[];

  /** The number in the last generated id. */
  lastIdNumber: number;
}
