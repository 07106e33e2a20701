import { z } from 'zod';
import { entitlementSchema } from '../domain/entitlement';
import { type Screenshot, screenshotSchema } from '../domain/screenshot';
import {
  DEFAULT_SETTINGS,
  type Settings,
  settingsSchema,
} from '../domain/settings';
import type { KeyValueStore } from '../services/KeyValueStore';
import { VersionedStorage } from './VersionedStorage';

const SCREENSHOT_PREFIX = 'screenshot/';
const SETTINGS_KEY = 'settings';
const FREE_USED_KEY = 'freeUsed';
const PENDING_DELETION_KEY = 'pendingDeletion';

/** A deletion that has taken effect, but whose values and files may still exist. */
const pendingDeletionSchema = z.object({
  screenshotIds: z.array(z.string()),
  includesAllData: z.boolean(),
});
type PendingDeletion = z.infer<typeof pendingDeletionSchema>;

export interface StoredData {
  screenshots: Screenshot[];
  settings: Settings;
  /** The highest charge on record. `SecureCounter` is lower if the process died before writing it. */
  freeUsed: number;
  unreadableCount: number;
}

/** The app's stored data: one value per screenshot, so that a change writes only that record. */
export class Repository {
  private readonly storage: VersionedStorage;

  constructor(store: KeyValueStore) {
    this.storage = new VersionedStorage(store);
  }

  loadAll(): StoredData {
    const deletedIds = new Set(this.readPendingDeletion()?.screenshotIds);
    const screenshots = this.storage
      .getKeys(SCREENSHOT_PREFIX)
      .filter(key => !deletedIds.has(key.slice(SCREENSHOT_PREFIX.length)))
      .flatMap(key => this.storage.read(key, screenshotSchema) ?? []);
    return {
      screenshots,
      settings:
        this.storage.read(SETTINGS_KEY, settingsSchema) ?? DEFAULT_SETTINGS,
      freeUsed: screenshots.reduce(
        (maximum, { freeUsedAfterCharge }) =>
          Math.max(maximum, freeUsedAfterCharge),
        this.readRetainedCharge(),
      ),
      unreadableCount: this.storage.unreadableCount,
    };
  }

  writeScreenshot(screenshot: Screenshot): void {
    this.storage.write(SCREENSHOT_PREFIX + screenshot.id, screenshot);
  }

  readPendingDeletion(): PendingDeletion | undefined {
    return this.storage.read(PENDING_DELETION_KEY, pendingDeletionSchema);
  }

  /** Deletes records in one write. `loadAll` omits them from then on. */
  beginDeletion({ screenshotIds, includesAllData }: PendingDeletion): void {
    const earlierIds = this.readPendingDeletion()?.screenshotIds ?? [];
    this.storage.write(PENDING_DELETION_KEY, {
      screenshotIds: [...earlierIds, ...screenshotIds],
      includesAllData,
    });
  }

  /** Removes the values of deleted records whose files are gone. */
  finishDeletion(screenshotIds: readonly string[]): void {
    const deletion = this.readPendingDeletion();
    const remainingIds = new Set(deletion?.screenshotIds);
    for (const id of screenshotIds) {
      this.storage.remove(SCREENSHOT_PREFIX + id);
      remainingIds.delete(id);
    }
    if (remainingIds.size === 0) this.storage.remove(PENDING_DELETION_KEY);
    else
      this.storage.write(PENDING_DELETION_KEY, {
        ...deletion,
        screenshotIds: [...remainingIds],
      });
  }

  writeSettings(settings: Settings): void {
    this.storage.write(SETTINGS_KEY, settings);
  }

  clearAll(): void {
    this.storage.clear();
  }

  /** Keeps a charge on record after the screenshot that carried it is deleted. */
  retainCharge(freeUsed: number): void {
    if (freeUsed > this.readRetainedCharge())
      this.storage.write(FREE_USED_KEY, freeUsed);
  }

  private readRetainedCharge(): number {
    return (
      this.storage.read(FREE_USED_KEY, entitlementSchema.shape.freeUsed) ?? 0
    );
  }
}
