import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../../src/services/Permissions';
import type { Phone } from './phone';
import { createPermissionPrompt, type ShowPrompt } from './prompts';

/** Android has no reminders permission: its reminders are calendar events. */
function resolvePermissionName(
  phone: Phone,
  name: PermissionName,
): PermissionName {
  return name === 'reminders' && phone.getState().platform === 'android'
    ? 'calendar'
    : name;
}

function getStatus(phone: Phone, name: PermissionName): PermissionStatus {
  return phone.getState().permissions[resolvePermissionName(phone, name)];
}

export function assertPermission(phone: Phone, name: PermissionName): void {
  const status = getStatus(phone, name);
  if (status !== 'granted' && status !== 'limited')
    throw new Error(`The ${name} permission is ${status}`);
}

export function createFakePermissions(
  phone: Phone,
  showPrompt: ShowPrompt,
): Permissions {
  function setStatus(name: PermissionName, status: PermissionStatus) {
    phone.setState(({ permissions }) => ({
      permissions: {
        ...permissions,
        [resolvePermissionName(phone, name)]: status,
      },
    }));
  }

  async function selectMorePhotos() {
    const status = getStatus(phone, 'photos');
    if (status !== 'limited')
      throw new Error(`The photos permission is ${status}, not limited`);
    const answer = await showPrompt({ kind: 'photoSelection' });
    if (Array.isArray(answer)) phone.setState({ limitedAssetIds: answer });
  }

  return {
    getStatus: async name => getStatus(phone, name),

    async request(name) {
      const { platform, isForeground } = phone.getState();
      if (isForeground && getStatus(phone, name) === 'undetermined') {
        const answer = await showPrompt(createPermissionPrompt(platform, name));
        if (name === 'photos' && answer === 'limit') {
          setStatus(name, 'limited');
          await selectMorePhotos();
        } else {
          setStatus(name, answer === 'allow' ? 'granted' : 'denied');
        }
      }
      return getStatus(phone, name);
    },

    selectMorePhotos,

    async openSettings() {
      phone.setState(state => ({
        settingsOpenCount: state.settingsOpenCount + 1,
      }));
    },
  };
}
