// What the user and the OS do outside the app.
import { toInstant } from '../../src/domain/dates';
import {
  createPermissions,
  generateId,
  getPhoneTime,
  hasFault,
  type Phone,
} from './phone';
import type { PhoneState, Photo } from './phoneState';

const BACKGROUND_TIMEOUT_MS = 30_000;

export type BackgroundTask = (signal: AbortSignal) => Promise<unknown>;

/** Leaves the app, applies `changes`, and returns to the app if it was in the foreground. */
export function changeOutsideApp(
  phone: Phone,
  changes: Partial<PhoneState>,
): void {
  const { isForeground } = phone.getState();
  phone.setState({ isForeground: false });
  phone.setState({ isForeground, ...changes });
}

/** Adds `image` to Photos, captured now. */
export function addPhoto(
  phone: Phone,
  image: Pick<Photo, 'fileName' | 'width' | 'height'>,
): Photo {
  const photo = {
    ...image,
    assetId: generateId(phone, 'photo'),
    capturedAt: toInstant(getPhoneTime(phone)),
  };
  changeOutsideApp(phone, { photos: [photo, ...phone.getState().photos] });
  return photo;
}

export function deletePhoto(phone: Phone, assetId: string): void {
  changeOutsideApp(phone, {
    photos: phone.getState().photos.filter(photo => photo.assetId !== assetId),
  });
}

/** Resets what the OS forgets when the app is uninstalled. The keychain is not part of that. */
export function resetPermissions(phone: Phone): void {
  phone.setState({
    permissions: createPermissions('undetermined'),
    limitedAssetIds: [],
  });
}

/** Moves the app to the background and runs `task` with a signal that aborts at the OS timeout. */
export async function runBackgroundTask(
  phone: Phone,
  task: BackgroundTask,
): Promise<void> {
  phone.setState({ isForeground: false });
  const timeoutMs = hasFault(phone, 'backgroundTimeout')
    ? 0
    : BACKGROUND_TIMEOUT_MS;
  // Jest's fake timers do not control AbortSignal.timeout.
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  await task(controller.signal).finally(() => clearTimeout(timer));
}
