import type { ImageSize } from '@snapsprig/contract';
import { generateId } from '../fakes/phone';
import {
  addPhoto,
  type BackgroundTask,
  changeOutsideApp,
  deletePhoto,
  resetPermissions,
  runBackgroundTask,
} from '../fakes/phoneActions';
import { createSampleThumbnails } from './createSampleThumbnails';
import type { Device } from './Device';
import { drawScreenshot } from './drawScreenshot';
import { openFileStore } from './fileStore';
import { getShardKey } from './getShardKey';
import { PersistentMap } from './PersistentMap';
import { resolveSampleUri } from './resolveSampleUri';
import { restorePhone } from './restorePhone';

const ERASE_SCOPE_KEY = 'snapsprig-erase-scope';

/** Defers the erasure to the next load, when no running app can write after it. */
function reloadAndErase(scope: 'app' | 'phone') {
  sessionStorage.setItem(ERASE_SCOPE_KEY, scope);
  location.reload();
}

function measureImage(file: File): Promise<ImageSize> {
  return createImageBitmap(file).then(
    ({ width, height }) => ({ width, height }),
    () => ({ width: 0, height: 0 }),
  );
}

export async function openDevice(): Promise<Device> {
  const [phoneFields, photoFiles, storedValues, storedImages] =
    await Promise.all([
      PersistentMap.open('snapsprig-phone', field => field),
      openFileStore('snapsprig-photos'),
      PersistentMap.open<string>('snapsprig-values', getShardKey),
      openFileStore('snapsprig-images'),
    ]);

  const eraseScope = sessionStorage.getItem(ERASE_SCOPE_KEY);
  if (eraseScope === 'phone') {
    phoneFields.clear();
    await photoFiles.clear();
  }
  const phone = restorePhone(phoneFields);
  if (eraseScope !== null) {
    resetPermissions(phone);
    storedValues.clear();
    await storedImages.clear();
    sessionStorage.removeItem(ERASE_SCOPE_KEY);
  }

  const backgroundTask = Promise.withResolvers<BackgroundTask>();

  async function importPhoto(file: File) {
    const fileName = `${generateId(phone, 'file')}/${file.name}`;
    // A copy, since a `File` becomes unreadable when its source changes on disk.
    await photoFiles.writeFiles([
      [fileName, new Blob([await file.arrayBuffer()])],
    ]);
    return addPhoto(phone, { fileName, ...(await measureImage(file)) });
  }

  return {
    phone,
    storedValues,
    storedImages,
    resolvePhotoUri: ({ fileName }) =>
      photoFiles.resolveUrl(fileName) ?? resolveSampleUri(fileName),
    importPhoto,
    takeScreenshot: async () =>
      importPhoto(await drawScreenshot(photoFiles.getPaths().length)),
    deletePhoto: assetId => deletePhoto(phone, assetId),
    changeOutsideApp: changes => changeOutsideApp(phone, changes),
    registerBackgroundTask: backgroundTask.resolve,
    runBackgroundTask: async () =>
      runBackgroundTask(phone, await backgroundTask.promise),
    async seed(seed) {
      phone.setState(seed.phone ?? {});
      for (const [key, value] of Object.entries(seed.storedValues ?? {}))
        storedValues.set(key, value);
      await storedImages.writeFiles(
        await createSampleThumbnails(seed.storedImages ?? {}),
      );
      await Promise.all([phoneFields.flush(), storedValues.flush()]);
    },
    relaunch(changes = {}) {
      phone.setState(changes);
      location.reload();
    },
    reinstall: () => reloadAndErase('app'),
    reset: () => reloadAndErase('phone'),
  };
}
