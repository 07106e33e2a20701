import type * as ReactNativePermissions from 'react-native-permissions';
import type { Permissions, PermissionStatus } from '../../services/Permissions';

/** The library's `denied` means that the OS still offers its prompt. */
const STATUS_BY_RESULT: Record<
  ReactNativePermissions.PermissionStatus,
  PermissionStatus
> = {
  denied: 'undetermined',
  granted: 'granted',
  limited: 'limited',
  blocked: 'denied',
  unavailable: 'denied',
};

/** ios/Podfile must list the library's handler for each permission. */
export function createIosPermissions(
  library: typeof ReactNativePermissions,
): Permissions {
  const { IOS } = library.PERMISSIONS;
  const permissionByName = {
    photos: IOS.PHOTO_LIBRARY,
    calendar: IOS.CALENDARS,
    reminders: IOS.REMINDERS,
  };

  return {
    async getStatus(name) {
      const result =
        name === 'notifications'
          ? (await library.checkNotifications()).status
          : await library.check(permissionByName[name]);
      return STATUS_BY_RESULT[result];
    },
    async request(name) {
      const result =
        name === 'notifications'
          ? (await library.requestNotifications(['alert'])).status
          : await library.request(permissionByName[name]);
      return STATUS_BY_RESULT[result];
    },
    selectMorePhotos: () => library.openPhotoPicker(),
    openSettings: () => library.openSettings(),
  };
}
