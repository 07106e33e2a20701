import {
  changeOutsideApp,
  runBackgroundTask,
} from '../../dev/fakes/phoneActions';
import { HOUR_MS, MINUTE_MS, toInstant } from '../../src/domain/dates';
import {
  deleteAllData,
  deleteScreenshots,
} from '../../src/store/library/deleteScreenshots';
import { cancelQueue } from '../../src/store/queue/cancelQueue';
import { setAutoSync } from '../../src/store/sync/autoSync';
import { runBackgroundSync } from '../../src/store/sync/runBackgroundSync';
import { selectSkippedAssets } from '../../src/store/sync/syncSelectors';
import { createPhoto } from '../support/records';
import { advanceTime, flushPromises } from './support/fakeTimers';
import { TestApp } from './support/TestApp';

/** Launches, turns auto-sync on, and lets an hour pass. */
async function launchWithAutoSync(options = {}) {
  const app = await TestApp.launch(options);
  await app.runThunk(setAutoSync(true));
  await advanceTime(HOUR_MS);
  return app;
}

async function addScreenshot({ phone }: TestApp, assetId: string, ageMs = 0) {
  const photo = {
    ...createPhoto(0),
    assetId,
    capturedAt: toInstant(Date.now() - ageMs),
  };
  changeOutsideApp(phone, { photos: [photo, ...phone.getState().photos] });
  await flushPromises();
}

test('queues each new screenshot once, also one that arrives late, and never the backlog', async () => {
  const app = await launchWithAutoSync();
  await addScreenshot(app, 'new');
  await addScreenshot(app, 'late', 30 * MINUTE_MS);
  await addScreenshot(app, 'backlog', HOUR_MS + 1);
  expect(app.records).toMatchObject([{ assetId: 'new' }, { assetId: 'late' }]);
});

test('finds the screenshots that limited access hid, once access is full', async () => {
  const app = await launchWithAutoSync();
  const { permissions } = app.phone.getState();
  app.phone.setState({ permissions: { ...permissions, photos: 'limited' } });
  await addScreenshot(app, 'hidden');
  await advanceTime(72 * HOUR_MS);
  await app.relaunch();
  expect(app.records).toEqual([]);

  changeOutsideApp(app.phone, { permissions });
  await flushPromises();
  expect(app.records).toMatchObject([{ assetId: 'hidden' }]);
});

test('does not upload what was captured while it was off', async () => {
  const app = await launchWithAutoSync();
  await app.runThunk(setAutoSync(false));
  await addScreenshot(app, 'private', MINUTE_MS);
  await app.runThunk(setAutoSync(true));
  await app.relaunch();
  expect(app.records).toEqual([]);
});

test.each([
  ['deleted', id => deleteScreenshots([id])],
  ['cancelled', cancelQueue],
])('does not sync a %s record again', async (_name, createThunk) => {
  const app = await launchWithAutoSync();
  await addScreenshot(app, 'new');
  await app.runThunk(createThunk(app.records[0].id));
  await app.relaunch();
  expect(app.records).toEqual([]);
});

test.each([
  ['it is turned off', setAutoSync(false)],
  ['all data is deleted', deleteAllData()],
])('queues nothing when %s during a scan', async (_name, thunk) => {
  const app = await launchWithAutoSync();
  app.process.holdCall('photoLibrary.getScreenshots');
  await addScreenshot(app, 'new');
  await app.runThunk(thunk);
  app.process.releaseCalls();
  await flushPromises();
  expect(app.records).toEqual([]);
});

test('stops at the quota in the background, notifies once, and remembers what it skipped', async () => {
  const app = await launchWithAutoSync({ freeUsed: 9 });
  app.phone.setState({ isForeground: false });
  for (const assetId of ['first', 'second', 'third']) {
    await addScreenshot(app, assetId);
    await app.startThunk(dispatch =>
      runBackgroundTask(app.phone, signal =>
        dispatch(runBackgroundSync(signal)),
      ),
    );
  }
  await app.relaunch();
  expect(app.records).toMatchObject([{ assetId: 'first' }]);
  expect(selectSkippedAssets(app.state)).toMatchObject([
    { assetId: 'third' },
    { assetId: 'second' },
  ]);
  expect(app.phone.getState().notifications).toHaveLength(1);
});
