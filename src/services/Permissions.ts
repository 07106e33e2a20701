export const PERMISSION_NAMES = [
  'photos',
  'calendar',
  'reminders',
  'notifications',
] as const;

/** Where reminders are calendar events, `reminders` is the calendar permission. */
export type PermissionName = (typeof PERMISSION_NAMES)[number];

/** `limited` applies to `photos` only. */
export type PermissionStatus =
  'undetermined' | 'granted' | 'limited' | 'denied';

export interface Permissions {
  /** Never prompts. */
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  /** Shows the OS prompt if the OS still offers one, and returns the resulting status. */
  request(name: PermissionName): Promise<PermissionStatus>;
  /** Under limited access, shows the OS picker that changes the set of allowed photos. */
  selectMorePhotos(): Promise<void>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
}

export function grantsAccess(status: PermissionStatus | undefined): boolean {
  return status === 'granted' || status === 'limited';
}
