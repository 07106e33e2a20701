import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import {
  deleteAllData,
  deleteScreenshots,
} from '../../src/store/library/deleteScreenshots';
import { saveSettings } from '../../src/store/settings/saveSettings';
import { createRecord } from '../support/records';
import { flushPromises } from './support/fakeTimers';
import { TestApp } from './support/TestApp';

const getStoredKeys = ({ device }: TestApp) => [
  ...device.storedValues.keys(),
  ...device.storedImages.keys(),
];

describe.each([
  ['Delete record', ({ records }) => deleteScreenshots([records[0].id])],
  ['Delete all', deleteAllData],
])('%s', (_name, createThunk) => {
  test('aborts the job, whose late reply writes and charges nothing', async () => {
    const app = await TestApp.launch();
    const { photos } = app.phone.getState();
    await app.processPhotos(0);
    await app.runThunk(createThunk(app));
    expect(app.requests[0].signal.aborted).toBe(true);
    await app.sendReply();
    expect(app.records).toEqual([]);
    expect(getStoredKeys(app)).toEqual([]);
    expect(app.freeUsed).toBe(0);
    expect(app.phone.getState().photos).toBe(photos);
  });

  test.each([0, 1, 2, 3, 4, 5])(
    'leaves all or nothing when killed after %i writes',
    async writeCount => {
      const app = await TestApp.launch({ records: [createRecord(0)] });
      const keys = getStoredKeys(app);
      app.process.killAfterWrites(writeCount);
      await app.startThunk(createThunk(app));
      await app.relaunch();
      expect(getStoredKeys(app)).toEqual(
        app.records.length > 0 ? expect.arrayContaining(keys) : [],
      );
    },
  );

  test('leaves no thumbnail that was still being written', async () => {
    const app = await TestApp.launch();
    app.process.holdCall('imageStore.save');
    await app.processPhotos(0);
    await app.startThunk(createThunk(app));
    app.process.killAfterWrites(1);
    app.process.releaseCalls();
    await flushPromises();
    await app.relaunch();
    expect(getStoredKeys(app)).toEqual([]);
  });

  test('reports files that it could not remove, and removes only those at the next launch', async () => {
    const app = await TestApp.launch({ records: [createRecord(0)] });
    app.process.failingCalls.add('imageStore.remove').add('imageStore.clear');
    await expect(app.runThunk(createThunk(app))).rejects.toMatchObject({
      kind: 'storage',
    });
    await app.processPhotos(1);
    await app.sendReply();
    await app.relaunch();
    expect(app.records).toMatchObject([{ assetId: 'photo-1' }]);
    expect([...app.device.storedImages.keys()]).toEqual([
      app.records[0].thumbnail,
    ]);
  });

  test('changes nothing when the storage is not writable', async () => {
    const app = await TestApp.launch({ records: [createRecord(0)] });
    const keys = getStoredKeys(app);
    app.phone.setState({ faults: ['keyValueWrite'] });
    await expect(app.runThunk(createThunk(app))).rejects.toMatchObject({
      kind: 'storage',
    });
    expect(app.records).toHaveLength(1);
    expect(getStoredKeys(app)).toEqual(keys);
  });
});

test('Delete all works on a full disk', async () => {
  const app = await TestApp.launch({ records: [createRecord(0)] });
  app.process.failingCalls.add('keyValueStore.setString');
  await app.runThunk(deleteAllData());
  expect(getStoredKeys(app)).toEqual([]);
});

test('Delete all erases settings and quarantined values, and keeps the plan and the count', async () => {
  const app = await TestApp.launch({ isPro: true, freeUsed: 6 });
  app.device.storedValues.set('screenshot/damaged', 'Private text');
  await app.relaunch();
  await app.runThunk(saveSettings({ onboarded: true, calendarId: 'work' }));
  await app.runThunk(deleteAllData());
  await app.relaunch();
  expect(getStoredKeys(app)).toEqual(['freeUsed']);
  expect(app.state.settings).toEqual(DEFAULT_SETTINGS);
  expect(app.state.entitlement.value).toMatchObject({
    isPro: true,
    freeUsed: 6,
  });
});
