import type { DeviceSeed } from '../../../dev/browser/Device';
import { createFakeKeyValueStore } from '../../../dev/fakes/fakeStorage';
import { createPermissions, createPhone } from '../../../dev/fakes/phone';
import type { PhoneState } from '../../../dev/fakes/phoneState';
import { createSamplePhotos } from '../../../dev/fakes/samples';
import type { Screenshot } from '../../../src/domain/screenshot';
import { DEFAULT_SETTINGS, type Settings } from '../../../src/domain/settings';
import { Repository } from '../../../src/storage/Repository';

const DEFAULT_THUMBNAIL_SAMPLE = 'flight-lisbon.png';

interface SeedOptions extends Partial<Omit<PhoneState, 'permissions'>> {
  permissions?: Partial<PhoneState['permissions']>;
  settings?: Partial<Settings>;
  /** The app's records. Each `thumbnail` path gets the image of the record's photo. */
  screenshots?: Screenshot[];
}

/** Describes a phone whose user has finished onboarding and allowed Photos. */
export function createSeed({
  permissions,
  settings,
  screenshots = [],
  ...state
}: SeedOptions = {}): Required<DeviceSeed> {
  const storedValues = new Map<string, string>();
  const repository = new Repository(
    createFakeKeyValueStore(createPhone(), storedValues),
  );
  repository.writeSettings({
    ...DEFAULT_SETTINGS,
    onboarded: true,
    ...settings,
  });

  const { photos = createSamplePhotos() } = state;
  const fileNames = new Map(
    photos.map(photo => [photo.assetId, photo.fileName]),
  );
  const storedImages: Record<string, string> = {};
  for (const screenshot of screenshots) {
    repository.writeScreenshot(screenshot);
    if (screenshot.thumbnail !== null)
      storedImages[screenshot.thumbnail] =
        fileNames.get(screenshot.assetId) ?? DEFAULT_THUMBNAIL_SAMPLE;
  }

  return {
    phone: {
      ...state,
      permissions: {
        ...createPermissions('undetermined'),
        photos: 'granted',
        ...permissions,
      },
    },
    storedValues: Object.fromEntries(storedValues),
    storedImages,
  };
}
