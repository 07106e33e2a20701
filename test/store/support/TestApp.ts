import type { Tier } from '@snapsprig/contract';
import { createSubscription } from '../../../dev/fakes/fakeBilling';
import { createPermissions } from '../../../dev/fakes/phone';
import { toWallTime } from '../../../src/domain/dates';
import {
  INITIAL_ENTITLEMENT,
  NO_SUBSCRIPTION,
} from '../../../src/domain/entitlement';
import type { Screenshot } from '../../../src/domain/screenshot';
import type {
  ExtractionResult,
  PreparedImage,
} from '../../../src/services/ExtractionClient';
import { Repository } from '../../../src/storage/Repository';
import { selectFreeUsed } from '../../../src/store/entitlement/entitlementSelectors';
import { selectScreenshots } from '../../../src/store/library/librarySlice';
import { enqueueAssets } from '../../../src/store/queue/enqueueAssets';
import { selectQueueStatus } from '../../../src/store/queue/queueSelectors';
import type { AppThunk } from '../../../src/store/types';
import { createTestPhone, type TestPhone } from '../../support/createTestPhone';
import {
  createExtraction,
  createPhoto,
  TEST_TIME,
} from '../../support/records';
import { AppProcess } from './AppProcess';
import { flushPromises, installFakeTimers } from './fakeTimers';

const PHOTO_COUNT = 12;

type TestAppOptions = Parameters<typeof createTestPhone>[0] & {
  freeUsed?: number;
  isPro?: boolean;
  records?: Screenshot[];
};

export interface RelayRequest extends PreparedImage {
  assetId: string | undefined;
  tier: Tier;
  resolve: (result: ExtractionResult) => void;
}

export const createSuccess = (
  fields?: Parameters<typeof createExtraction>[0],
): ExtractionResult => ({ kind: 'ok', extraction: createExtraction(fields) });

/** The store on a simulated phone with fake timers, and a relay that replies when told to. */
export class TestApp {
  readonly device: TestPhone;
  process: AppProcess;
  /** The unanswered uploads, oldest first. An aborted one stays, to receive a late reply. */
  requests: RelayRequest[] = [];

  /** Launches the app on a phone that grants every permission and holds `createPhoto` photos. */
  static async launch(options: TestAppOptions = {}) {
    installFakeTimers();
    const app = new TestApp(options);
    await flushPromises();
    return app;
  }

  private constructor({
    freeUsed = 0,
    isPro,
    records = [],
    ...options
  }: TestAppOptions) {
    const subscription = isPro
      ? createSubscription(TEST_TIME)
      : NO_SUBSCRIPTION;
    this.device = createTestPhone({
      permissions: createPermissions('granted'),
      photos: Array.from({ length: PHOTO_COUNT }, (_, index) =>
        createPhoto(index),
      ),
      keychain: { ...INITIAL_ENTITLEMENT, ...subscription, freeUsed },
      subscription,
      ...options,
    });
    this.device.services.extractionClient = {
      extract: (image, tier) =>
        new Promise(resolve => {
          const assetId = this.records.find(
            ({ capturedAt }) =>
              toWallTime(Date.parse(capturedAt)) === image.capturedAt,
          )?.assetId;
          this.requests.push({ ...image, assetId, tier, resolve });
        }),
    };
    for (const record of records) {
      this.repository.writeScreenshot(record);
      if (record.thumbnail)
        this.device.storedImages.set(record.thumbnail, record);
    }
    this.process = new AppProcess(this.device.services);
  }

  get phone() {
    return this.device.phone;
  }

  get repository() {
    return new Repository(this.device.services.keyValueStore);
  }

  get state() {
    return this.process.store.getState();
  }

  get records() {
    return selectScreenshots(this.state);
  }

  get freeUsed() {
    return selectFreeUsed(this.state);
  }

  get queueStatus() {
    return selectQueueStatus(this.state);
  }

  get uploadingAssetIds() {
    return this.requests
      .filter(({ signal }) => !signal.aborted)
      .map(({ assetId }) => assetId);
  }

  /** Runs `thunk` to its end, then the work that it started. */
  async runThunk<Result>(thunk: AppThunk<Result>): Promise<Awaited<Result>> {
    try {
      return await this.process.store.dispatch(thunk);
    } finally {
      await flushPromises();
    }
  }

  /** Runs `thunk` as far as a held call or a kill lets it. */
  async startThunk(thunk: AppThunk<unknown>) {
    this.process.store.dispatch(thunk);
    await flushPromises();
  }

  processPhotos(...indexes: number[]) {
    return this.runThunk(enqueueAssets(indexes.map(createPhoto)));
  }

  async sendReply(result = createSuccess(), requestIndex = 0) {
    this.requests.splice(requestIndex, 1)[0].resolve(result);
    await flushPromises();
  }

  /** Kills the process, with its uploads and its memory, and launches another. */
  async relaunch() {
    this.process.isKilled = true;
    await flushPromises();
    this.requests = [];
    this.device.temporaryImages.clear();
    this.process = new AppProcess(this.device.services);
    await flushPromises();
  }
}
