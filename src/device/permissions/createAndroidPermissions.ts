import type * as ReactNativePermissions from 'react-native-permissions';
import type { KeyValueStore } from '../../services/KeyValueStore';
import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../../services/Permissions';
import type { RunPrompt } from '../createAppLifecycle';
import { ANDROID_11, ANDROID_13, ANDROID_14 } from '../DevicePlatform';

type PermissionGroup = Exclude<PermissionName, 'reminders'>;

interface Dependencies {
  library: typeof ReactNativePermissions;
  apiLevel: number;
  /**
   * Records the groups that were requested, because Android reports a refused permission and one
   * that was never requested alike. Like the permissions, it must outlive Delete all data.
   */
  requestHistory: Pick<KeyValueStore, 'getString' | 'setString'>;
  runPrompt: RunPrompt;
}

function getGroup(name: PermissionName): PermissionGroup {
  return name === 'reminders' ? 'calendar' : name;
}

export function createAndroidPermissions({
  library,
  apiLevel,
  requestHistory,
  runPrompt,
}: Dependencies): Permissions {
  const { ANDROID } = library.PERMISSIONS;

  function getPermissions(
    group: 'photos' | 'calendar',
  ): ReactNativePermissions.Permission[] {
    if (group === 'calendar')
      return [ANDROID.READ_CALENDAR, ANDROID.WRITE_CALENDAR];
    if (apiLevel >= ANDROID_14)
      return [
        ANDROID.READ_MEDIA_IMAGES,
        ANDROID.READ_MEDIA_VISUAL_USER_SELECTED,
      ];
    if (apiLevel >= ANDROID_13) return [ANDROID.READ_MEDIA_IMAGES];
    if (apiLevel >= ANDROID_11) return [ANDROID.READ_EXTERNAL_STORAGE];
    return [ANDROID.READ_EXTERNAL_STORAGE, ANDROID.WRITE_EXTERNAL_STORAGE];
  }

  function getUngrantedStatus(group: PermissionGroup): PermissionStatus {
    return requestHistory.getString(group) ? 'denied' : 'undetermined';
  }

  async function getNotificationStatus(): Promise<PermissionStatus> {
    const { status } = await library.checkNotifications();
    if (status === 'granted') return 'granted';
    // Before Android 13 there is no prompt: notifications are on until the user turns them off.
    return apiLevel < ANDROID_13
      ? 'denied'
      : getUngrantedStatus('notifications');
  }

  async function getStatus(name: PermissionName): Promise<PermissionStatus> {
    const group = getGroup(name);
    if (group === 'notifications') return getNotificationStatus();

    const {
      [ANDROID.READ_MEDIA_VISUAL_USER_SELECTED]: limitedAccess,
      ...fullAccess
    } = await library.checkMultiple(getPermissions(group));
    if (Object.values(fullAccess).every(result => result === 'granted'))
      return 'granted';
    return limitedAccess === 'granted' ? 'limited' : getUngrantedStatus(group);
  }

  async function requestGroup(group: PermissionGroup): Promise<void> {
    await runPrompt<unknown>(() =>
      group === 'notifications'
        ? library.requestNotifications()
        : library.requestMultiple(getPermissions(group)),
    );
    requestHistory.setString(group, 'requested');
  }

  return {
    getStatus,
    async request(name) {
      await requestGroup(getGroup(name));
      return getStatus(name);
    },
    // Under limited access, Android answers a repeated request with its photo selector.
    selectMorePhotos: () => requestGroup('photos'),
    openSettings: () => library.openSettings(),
  };
}
