import { showToast } from '../components/Toast/showToast';
import type { FailureKind } from '../domain/OperationError';
import { openSystemSettings } from '../store/device/deviceThunks';
import { runUnattended } from '../store/notices/runUnattended';
import type { AppThunk } from '../store/types';

export const FAILURE_MESSAGES: Record<FailureKind, string> = {
  storage: "Couldn't save to this phone. Free up some storage and try again.",
  keychain: "Couldn't check your plan. Unlock your phone and try again.",
  'store-unreachable':
    "Can't reach the store. Check your connection and try again.",
  photos: "Photos didn't respond. Try again in a moment.",
  archive:
    "Couldn't save a copy in Snapsprig, so the original stays in Photos.",
  calendar: "Your calendar didn't accept the change. Try again.",
  reminders: "Your reminders didn't accept the change. Try again.",
  'no-calendar':
    'This phone has no calendar that can be edited. Add one in your calendar app.',
  'no-reminder-list':
    'This phone has no list for reminders. Add one in your reminders or calendar app.',
  'photos-permission': 'Snapsprig needs access to your photos.',
  'calendar-permission': 'Snapsprig needs access to your calendar.',
  'reminders-permission': 'Snapsprig needs permission to manage reminders.',
  unexpected: 'Something went wrong. Try again.',
};

export const showFailure =
  (kind: FailureKind): AppThunk =>
  dispatch =>
    showToast({
      kind: 'error',
      message: FAILURE_MESSAGES[kind],
      action: kind.endsWith('-permission')
        ? {
            label: 'Open Settings',
            onPress: () => dispatch(runUnattended(openSystemSettings())),
          }
        : undefined,
    });
