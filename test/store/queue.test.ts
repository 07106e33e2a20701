import { runBackgroundTask } from '../../dev/fakes/phoneActions';
import { MINUTE_MS } from '../../src/domain/dates';
import { setCategory } from '../../src/store/library/saveScreenshots';
import { cancelQueue } from '../../src/store/queue/cancelQueue';
import { runBackgroundSync } from '../../src/store/sync/runBackgroundSync';
import { createRecord } from '../support/records';
import { advanceTime, flushPromises } from './support/fakeTimers';
import { TestApp } from './support/TestApp';

const REFUSAL = { kind: 'refused', statusCode: 500 } as const;

describe('scheduling', () => {
  test.each([
    [2, 'standard', false],
    [4, 'fast', true],
  ])(
    'runs %i jobs at once on the %s tier',
    async (concurrency, tier, isPro) => {
      const app = await TestApp.launch({ isPro });
      const expected = Array(concurrency).fill({ tier });
      await app.processPhotos(0, 1, 2, 3, 4, 5);
      expect(app.requests).toMatchObject(expected);
      await app.sendReply();
      expect(app.requests).toMatchObject(expected);
    },
  );

  test('starts the newest screenshot first, also one that is queued later', async () => {
    const app = await TestApp.launch();
    await app.processPhotos(5, 2, 4, 3);
    expect(app.uploadingAssetIds).toEqual(['photo-2', 'photo-3']);
    await app.processPhotos(0);
    await app.sendReply();
    expect(app.uploadingAssetIds).toEqual(['photo-3', 'photo-0']);
  });

  test('runs one job for an asset that is selected repeatedly', async () => {
    const app = await TestApp.launch({ freeUsed: 9 });
    expect(await app.processPhotos(0, 0)).toBe('queued');
    expect(await app.processPhotos(0)).toBe('queued');
    expect(app.uploadingAssetIds).toEqual(['photo-0']);
  });

  test('requeues its jobs when the background task times out, and resumes in the foreground', async () => {
    const app = await TestApp.launch();
    await app.processPhotos(0);
    await app.startThunk(dispatch =>
      runBackgroundTask(app.phone, signal =>
        dispatch(runBackgroundSync(signal)),
      ),
    );
    await advanceTime(MINUTE_MS);
    expect(app.uploadingAssetIds).toEqual([]);
    expect(app.records).toMatchObject([{ status: 'queued', attempts: 0 }]);
    app.phone.setState({ isForeground: true });
    await flushPromises();
    expect(app.uploadingAssetIds).toEqual(['photo-0']);
  });
});

describe('failures', () => {
  test('backs off after each HTTP error, stops at the third, and allows a manual retry', async () => {
    const app = await TestApp.launch();
    await app.processPhotos(0);
    for (const backoffMs of [1000, 2000]) {
      await app.sendReply(REFUSAL);
      await advanceTime(backoffMs - 1);
      expect(app.requests).toEqual([]);
      await advanceTime(1);
    }
    await app.sendReply(REFUSAL);
    await advanceTime(10 * MINUTE_MS);
    expect(app.requests).toEqual([]);
    expect(app.records).toMatchObject([{ status: 'failed', attempts: 3 }]);

    await app.processPhotos(0);
    await app.sendReply();
    expect(app.records).toMatchObject([{ status: 'done', error: null }]);
    expect(app.freeUsed).toBe(1);
  });

  test('fails on the second malformed reply, also across a relaunch', async () => {
    const app = await TestApp.launch();
    await app.processPhotos(0);
    await app.sendReply({ kind: 'malformed' });
    await app.relaunch();
    await app.sendReply({ kind: 'malformed' });
    expect(app.records).toMatchObject([
      { status: 'failed', error: "Couldn't read this screenshot" },
    ]);
    expect(app.freeUsed).toBe(0);
  });

  test('waits offline without an upload, and starts on reconnection', async () => {
    const app = await TestApp.launch({ isOnline: false });
    await app.processPhotos(0);
    expect(app.queueStatus).toBe('unreachable');
    expect(app.requests).toEqual([]);
    app.phone.setState({ isOnline: true });
    await flushPromises();
    expect(app.uploadingAssetIds).toEqual(['photo-0']);
  });

  test('pauses every job for Retry-After, and says so even after another job succeeds', async () => {
    const app = await TestApp.launch();
    await app.processPhotos(0, 1, 2, 3);
    await app.sendReply({ kind: 'busy', retryAfterMs: 90_000 });
    await app.sendReply();
    app.phone.setState({ isOnline: false, isForeground: false });
    app.phone.setState({ isOnline: true, isForeground: true });
    await advanceTime(89_999);
    expect(app.requests).toEqual([]);
    expect(app.queueStatus).toBe('busy');
    await advanceTime(1);
    expect(app.requests).toHaveLength(2);
  });

  test('finishes the others while the two newest always time out, and uses none of their attempts', async () => {
    const app = await TestApp.launch();
    await app.processPhotos(0, 1, 2, 3, 4);
    for (let count = 0; count < 16; count++) {
      const timesOut = ['photo-0', 'photo-1'].includes(app.requests[0].assetId);
      await app.sendReply(timesOut ? { kind: 'unreachable' } : undefined);
      await advanceTime(MINUTE_MS);
    }
    expect(app.records).toMatchObject([
      ...Array(2).fill({ processedAt: null, attempts: 0, error: null }),
      ...Array(3).fill({ status: 'done' }),
    ]);
    expect(app.freeUsed).toBe(3);
  });

  test('neither shows nor charges a result that cannot be stored', async () => {
    const app = await TestApp.launch();
    await app.processPhotos(0);
    app.phone.setState({ faults: ['keyValueWrite'] });
    await app.sendReply();
    expect(app.records[0].processedAt).toBeNull();
    expect(app.freeUsed).toBe(0);
    expect(app.queueStatus).toBe('storage');
  });
});

describe('Cancel', () => {
  test('deletes new records, keeps earlier results, and ignores late replies', async () => {
    const record = createRecord(0, { title: 'Earlier result' });
    const app = await TestApp.launch({ records: [record] });
    await app.processPhotos(0, 1, 2);
    await app.runThunk(cancelQueue());
    await app.sendReply();
    await app.sendReply();
    expect(app.requests).toEqual([]);
    expect(app.records).toEqual([record]);
    expect(app.freeUsed).toBe(0);
  });

  test('keeps an unread record whose category the user set', async () => {
    const app = await TestApp.launch();
    await app.processPhotos(0);
    await app.runThunk(setCategory(app.records[0].id, 'receipt'));
    await app.runThunk(cancelQueue());
    expect(app.records).toMatchObject([
      { status: 'failed', category: 'receipt' },
    ]);
  });
});
