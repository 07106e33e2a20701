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
    const screenshots = this.storage
      .getKeys(SCREENSHOT_PREFIX)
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

  removeScreenshot({ id, freeUsedAfterCharge }: Screenshot): void {
    this.retainCharge(freeUsedAfterCharge);
    this.storage.remove(SCREENSHOT_PREFIX + id);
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
