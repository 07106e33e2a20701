import { MONTHLY_PRODUCT } from '../../dev/fakes/fakeBilling';
import { changeOutsideApp } from '../../dev/fakes/phoneActions';
import { DAY_MS } from '../../src/domain/dates';
import { refreshClock } from '../../src/store/device/deviceThunks';
import {
  selectIsPro,
  selectRemainingQuota,
} from '../../src/store/entitlement/entitlementSelectors';
import { purchasePro } from '../../src/store/entitlement/entitlementThunks';
import {
  deleteAllData,
  deleteScreenshots,
} from '../../src/store/library/deleteScreenshots';
import { selectPendingNotice } from '../../src/store/notices/noticesSlice';
import { createRecord } from '../support/records';
import { advanceTime, flushPromises } from './support/fakeTimers';
import { TestApp } from './support/TestApp';

const AFTER_EXPIRY_MS = 400 * DAY_MS;

describe('free quota', () => {
  test('gives the last extraction to one of two competing jobs', async () => {
    const app = await TestApp.launch({ freeUsed: 9 });
    expect(
      await Promise.all([app.processPhotos(0), app.processPhotos(1)]),
    ).toEqual(['queued', 'over-quota']);
    expect(selectRemainingQuota(app.state)).toBe(1);
    await app.sendReply();
    expect(app.freeUsed).toBe(10);
    expect(app.requests).toEqual([]);
  });

  test('queues none of a selection that exceeds it', async () => {
    const app = await TestApp.launch({ freeUsed: 9 });
    expect(await app.processPhotos(0, 1)).toBe('over-quota');
    expect(app.records).toEqual([]);
  });

  test('releases the reservation of a failed job, and reserves again for a retry or re-process', async () => {
    const app = await TestApp.launch({
      freeUsed: 9,
      records: [createRecord(1)],
    });
    await app.processPhotos(0);
    await app.sendReply({ kind: 'malformed' });
    await advanceTime(1000);
    await app.sendReply({ kind: 'malformed' });
    expect(app.freeUsed).toBe(9);

    expect(await app.processPhotos(1)).toBe('queued');
    expect(await app.processPhotos(0)).toBe('over-quota');
    await app.sendReply();
    expect(app.freeUsed).toBe(10);
  });

  test('charges a result whose process was killed before the keychain write', async () => {
    const app = await TestApp.launch({ freeUsed: 4 });
    await app.processPhotos(0);
    app.process.killAfterWrites(1);
    await app.sendReply();
    expect(app.phone.getState().keychain.freeUsed).toBe(4);

    await app.relaunch();
    expect(app.records[0].status).toBe('done');
    expect(app.phone.getState().keychain.freeUsed).toBe(5);
  });

  test('repeats without a second charge a job that was killed before its result was stored', async () => {
    const app = await TestApp.launch({ freeUsed: 4 });
    await app.processPhotos(0);
    app.process.killAfterWrites(0);
    await app.sendReply();
    await app.relaunch();
    expect(app.freeUsed).toBe(4);
    await app.sendReply();
    expect(app.freeUsed).toBe(5);
  });

  test.each([
    ['Delete record', id => deleteScreenshots([id])],
    ['Delete all', deleteAllData],
  ])(
    'keeps through %s a charge that the keychain refused',
    async (_name, createThunk) => {
      const app = await TestApp.launch({ faults: ['keychainWrite'] });
      await app.processPhotos(0);
      await app.sendReply();
      expect(selectPendingNotice(app.state)).toBe('keychain');
      await app.runThunk(createThunk(app.records[0].id));
      await app.relaunch();
      expect(app.freeUsed).toBe(1);
    },
  );

  test('keeps a charge when Delete all is killed just after clearing the storage', async () => {
    const app = await TestApp.launch({ faults: ['keychainWrite'] });
    await app.processPhotos(0);
    await app.sendReply();
    app.phone.setState({ faults: [] });
    app.device.services.keyValueStore.clear = () => {
      app.device.storedValues.clear();
      app.process.isKilled = true;
    };
    await app.startThunk(deleteAllData());
    await app.relaunch();
    expect(app.records).toEqual([]);
    expect(app.freeUsed).toBe(1);
  });

  test('neither queues nor overwrites the count while the keychain is unreadable', async () => {
    const app = await TestApp.launch({
      freeUsed: 10,
      faults: ['keychainRead'],
    });
    await expect(app.processPhotos(0)).rejects.toMatchObject({
      kind: 'keychain',
    });
    expect(app.phone.getState().keychain.freeUsed).toBe(10);
  });
});

describe('Pro', () => {
  test('lapses mid-queue: running jobs stay free of charge, and those past the quota wait', async () => {
    const app = await TestApp.launch({ isPro: true, freeUsed: 9 });
    await app.processPhotos(0, 1, 2, 3, 4, 5, 6);
    changeOutsideApp(app.phone, { clockOffsetMs: AFTER_EXPIRY_MS });
    await flushPromises();
    for (let count = 0; count < 4; count++) await app.sendReply();
    expect(app.freeUsed).toBe(9);
    expect(app.requests).toMatchObject([{ tier: 'standard' }]);

    await app.sendReply();
    expect(app.freeUsed).toBe(10);
    expect(app.queueStatus).toBe('over-quota');
    await app.runThunk(purchasePro(MONTHLY_PRODUCT.productId));
    expect(app.requests).toMatchObject([{ tier: 'fast' }, { tier: 'fast' }]);
  });

  test('starts no job at a launch after its expiry', async () => {
    const app = await TestApp.launch({ isPro: true, freeUsed: 10 });
    await app.processPhotos(0);
    app.phone.setState({ clockOffsetMs: AFTER_EXPIRY_MS });
    await app.relaunch();
    expect(app.uploadingAssetIds).toEqual([]);
    expect(app.queueStatus).toBe('over-quota');
  });

  test('stays in force while offline, and is verified on reconnection', async () => {
    const app = await TestApp.launch({
      isPro: true,
      freeUsed: 10,
      isOnline: false,
    });
    await advanceTime(AFTER_EXPIRY_MS);
    await app.runThunk(refreshClock());
    expect(await app.processPhotos(0)).toBe('queued');
    app.phone.setState({ isOnline: true });
    await flushPromises();
    expect(app.uploadingAssetIds).toEqual([]);
    expect(app.queueStatus).toBe('over-quota');
  });

  test('keeps processing after its expiry while the store is unreachable', async () => {
    const app = await TestApp.launch({
      isPro: true,
      storeAnswer: 'unreachable',
      clockOffsetMs: AFTER_EXPIRY_MS,
    });
    await app.processPhotos(0);
    expect(app.requests).toMatchObject([{ tier: 'fast' }]);
  });

  test('survives the late read of a keychain that predates its purchase', async () => {
    const app = await TestApp.launch({ freeUsed: 7, faults: ['keychainRead'] });
    await app.runThunk(purchasePro(MONTHLY_PRODUCT.productId));
    changeOutsideApp(app.phone, { faults: [], storeAnswer: 'unreachable' });
    await flushPromises();
    expect(selectIsPro(app.state)).toBe(true);
    expect(app.phone.getState().keychain).toMatchObject({
      isPro: true,
      freeUsed: 7,
    });
  });
});
