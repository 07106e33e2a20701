import type { PermissionName } from '../../src/services/Permissions';
import type { PhoneState } from './phoneState';

type Platform = PhoneState['platform'];

export type AlertAnswer = 'allow' | 'limit' | 'deny';

export interface AlertPrompt {
  kind: PermissionName | 'deletion';
  title: string;
  message?: string;
  buttons: { label: string; answer: AlertAnswer }[];
}

/** `photoSelection` is the OS picker of limited access. */
export type Prompt = AlertPrompt | { kind: 'photoSelection' };

/** A `photoSelection` takes the selected asset ids. Any other answer keeps the selection. */
export type PromptAnswer = AlertAnswer | string[];

export type ShowPrompt = (prompt: Prompt) => Promise<PromptAnswer>;

type Wording = Omit<AlertPrompt, 'kind'>;

const ALLOW = { label: 'Allow', answer: 'allow' } as const;
const IOS_FULL_ACCESS = {
  label: 'Allow Full Access',
  answer: 'allow',
} as const;
const IOS_DENY = { label: "Don't Allow", answer: 'deny' } as const;
const ANDROID_DENY = { label: "Don't allow", answer: 'deny' } as const;

const ANDROID_CALENDAR_WORDING: Wording = {
  title: 'Allow Snapsprig to access your calendar?',
  buttons: [ALLOW, ANDROID_DENY],
};

const PERMISSION_WORDINGS: Record<Platform, Record<PermissionName, Wording>> = {
  ios: {
    photos: {
      title: '“Snapsprig” Would Like to Access Your Photo Library',
      message: 'Snapsprig reads the screenshots that you choose.',
      buttons: [
        { label: 'Limit Access', answer: 'limit' },
        IOS_FULL_ACCESS,
        IOS_DENY,
      ],
    },
    calendar: {
      title: '“Snapsprig” Would Like Full Access to Your Calendar',
      message:
        'Snapsprig adds the events that you approve and checks for duplicates.',
      buttons: [IOS_FULL_ACCESS, IOS_DENY],
    },
    reminders: {
      title: '“Snapsprig” Would Like to Access Your Reminders',
      message: 'Snapsprig creates the reminders that you ask for.',
      buttons: [ALLOW, IOS_DENY],
    },
    notifications: {
      title: '“Snapsprig” Would Like to Send You Notifications',
      message: 'Notifications may include alerts, sounds, and icon badges.',
      buttons: [ALLOW, IOS_DENY],
    },
  },
  android: {
    photos: {
      title: 'Allow Snapsprig to access photos and videos on this device?',
      buttons: [
        { label: 'Allow limited access', answer: 'limit' },
        { label: 'Allow all', answer: 'allow' },
        ANDROID_DENY,
      ],
    },
    calendar: ANDROID_CALENDAR_WORDING,
    reminders: ANDROID_CALENDAR_WORDING,
    notifications: {
      title: 'Allow Snapsprig to send you notifications?',
      buttons: [ALLOW, ANDROID_DENY],
    },
  },
};

export function createPermissionPrompt(
  platform: Platform,
  name: PermissionName,
): AlertPrompt {
  return { kind: name, ...PERMISSION_WORDINGS[platform][name] };
}

export function createDeletionPrompt(
  platform: Platform,
  photoCount: number,
): AlertPrompt {
  const photos = photoCount === 1 ? 'this photo' : `${photoCount} photos`;
  const wordings: Record<Platform, Wording> = {
    ios: {
      title: `Allow “Snapsprig” to delete ${photos}?`,
      message: 'Deleted photos stay in Recently Deleted for 30 days.',
      buttons: [{ label: 'Delete', answer: 'allow' }, IOS_DENY],
    },
    android: {
      title: `Allow Snapsprig to delete ${photos}?`,
      buttons: [ALLOW, { label: 'Deny', answer: 'deny' }],
    },
  };
  return { kind: 'deletion', ...wordings[platform] };
}
