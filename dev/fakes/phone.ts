import { createStore, type StoreApi } from 'zustand/vanilla';
import { NO_SUBSCRIPTION } from '../../src/domain/entitlement';
import type { PermissionStatus } from '../../src/services/Permissions';
import type { Fault, PhoneState } from './phoneState';
import { createSamplePhotos } from './samples';

/** The observable state behind every fake. `setState` merges top-level fields. */
export type Phone = StoreApi<PhoneState>;

/** Returns `status` for every permission. */
export function createPermissions(
  status: Exclude<PermissionStatus, 'limited'>,
): PhoneState['permissions'] {
  return {
    photos: status,
    calendar: status,
    reminders: status,
    notifications: status,
  };
}

/** Creates an online iPhone that holds the samples and has never run the app. */
export function createPhone(overrides: Partial<PhoneState> = {}): Phone {
  return createStore<PhoneState>(() => ({
    platform: 'ios',
    confirmsDeletion: true,
    isOnline: true,
    isForeground: true,
    clockOffsetMs: 0,
    textScale: 1,
    faults: [],
    permissions: createPermissions('undetermined'),
    settingsOpenCount: 0,
    photos: createSamplePhotos(),
    limitedAssetIds: [],
    calendars: [
      { id: 'personal', title: 'Personal', color: '#2563EB' },
      { id: 'work', title: 'Work', color: '#D97706' },
      { id: 'family', title: 'Family', color: '#9333EA' },
    ],
    calendarEntries: [],
    reminderLists: [
      { id: 'reminders', title: 'Reminders', color: '#0284C7' },
      { id: 'errands', title: 'Errands', color: '#E11D48' },
    ],
    reminders: [],
    notifications: [],
    clipboardText: '',
    keychain: null,
    isBillingAvailable: true,
    subscription: NO_SUBSCRIPTION,
    storeAnswer: 'purchased',
    modelMode: 'relay',
    slowReplyMs: 8000,
    cannedReplies: {},
    uploads: [],
    lastIdNumber: 0,
    ...overrides,
  }));
}

export function getPhoneTime(phone: Phone): number {
  return Date.now() + phone.getState().clockOffsetMs;
}

export function generateId(phone: Phone, prefix: string): string {
  const idNumber = phone.getState().lastIdNumber + 1;
  phone.setState({ lastIdNumber: idNumber });
  return `${prefix}:${idNumber}`;
}

/** Calls `listener` with each new value of `field`, until the returned function is called. */
export function subscribeToField<Field extends keyof PhoneState>(
  phone: Phone,
  field: Field,
  listener: (value: PhoneState[Field]) => void,
): () => void {
  return phone.subscribe((state, previousState) => {
    if (state[field] !== previousState[field]) listener(state[field]);
  });
}

export function hasFault(phone: Phone, fault: Fault): boolean {
  return phone.getState().faults.includes(fault);
}

export function throwOnFault(phone: Phone, fault: Fault): void {
  if (hasFault(phone, fault)) throw new Error(`Injected fault: ${fault}`);
}
