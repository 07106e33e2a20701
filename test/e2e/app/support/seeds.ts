import { createSubscription } from '../../../../dev/fakes/fakeBilling';
import { INITIAL_ENTITLEMENT } from '../../../../src/domain/entitlement';
import { createPhoto, TEST_TIME } from '../../../support/records';
import { createSeed } from '../../support/createSeed';

/** Longer than any test, so that a reply in `slow` mode arrives only when the clock is advanced. */
export const SLOW_REPLY_MS = 600_000;

export const PRO_SUBSCRIPTION = createSubscription(TEST_TIME);

const AUTO_SYNC_ENABLED_AT = new Date(TEST_TIME - 60_000).toISOString();

/** Auto-sync was turned on after every photo of `createPhotos` was taken. */
export const AUTO_SYNC_SETTINGS = {
  autoSync: true,
  autoSyncEnabledAt: AUTO_SYNC_ENABLED_AT,
  lastSyncAt: AUTO_SYNC_ENABLED_AT,
};

/** Returns `photo-0`, `photo-1` and so on, newest first. */
export function createPhotos(photoCount: number) {
  return Array.from({ length: photoCount }, (_, index) => createPhoto(index));
}

export function createKeychain(freeUsed: number) {
  return { ...INITIAL_ENTITLEMENT, freeUsed };
}

/** Like `createSeed`, with three photos and canned replies by default. */
export function createCannedSeed(
  options: Parameters<typeof createSeed>[0] = {},
) {
  return createSeed({
    modelMode: 'canned',
    slowReplyMs: SLOW_REPLY_MS,
    photos: createPhotos(3),
    ...options,
  });
}
