import { createPermissions } from '../../dev/fakes/phone';
import { changeOutsideApp, deletePhoto } from '../../dev/fakes/phoneActions';
import { selectIsCleanupDue } from '../../src/store/cleanup/cleanupSelectors';
import {
  runCleanup,
  setCleanupEnabled,
} from '../../src/store/cleanup/cleanupThunks';
import { removeFromPhotos } from '../../src/store/cleanup/removeFromPhotos';
import {
  verifyLibrary,
  verifyOriginal,
} from '../../src/store/cleanup/verifyOriginals';
import { deleteScreenshots } from '../../src/store/library/deleteScreenshots';
import { selectLastCopyCount } from '../../src/store/library/librarySelectors';
import { saveSettings } from '../../src/store/settings/saveSettings';
import { createRecord } from '../support/records';
import { flushPromises } from './support/fakeTimers';
import { createSuccess, TestApp } from './support/TestApp';

const cleanupThunk = runCleanup(async () => true);

const hasPhoto = ({ phone }: TestApp, index: number) =>
  phone.getState().photos.some(({ assetId }) => assetId === `photo-${index}`);

/** Processes photos 0 and 1 with cleanup on. Photo 2 was processed before it was turned on. */
async function processWithCleanup(options = {}) {
  const app = await TestApp.launch({ records: [createRecord(2)], ...options });
  await app.runThunk(setCleanupEnabled(true));
  await app.processPhotos(0, 1);
  await app.sendReply();
  await app.sendReply();
  return app;
}

describe('cleanup', () => {
  test('archives a batch at full size, deletes it behind one prompt, and spares earlier records', async () => {
    const app = await processWithCleanup();
    await app.runThunk(cleanupThunk);
    expect(app.device.shownPrompts).toHaveLength(1);
    expect(app.records.map(({ status }) => status)).toEqual([
      'removed',
      'removed',
      'done',
    ]);
    expect([0, 1, 2].map(index => hasPhoto(app, index))).toEqual([
      false,
      false,
      true,
    ]);
    expect(app.device.storedImages.get(app.records[0].archivedImage)).toEqual({
      width: 1170,
      height: 2532,
    });
  });

  test('does not ask again about a declined batch, and keeps no archive of it', async () => {
    const app = await processWithCleanup({ showPrompt: async () => 'deny' });
    await app.runThunk(cleanupThunk);
    await app.relaunch();
    expect(selectIsCleanupDue(app.state)).toBe(false);
    expect(hasPhoto(app, 0)).toBe(true);
    expect(selectLastCopyCount(app.state)).toBe(0);
  });

  test('reports as a storage failure an archive that it cannot discard', async () => {
    const app = await processWithCleanup({ showPrompt: async () => 'deny' });
    app.process.failingCalls.add('imageStore.remove');
    await expect(app.runThunk(cleanupThunk)).rejects.toMatchObject({
      kind: 'storage',
    });
  });

  test('waits for the foreground', async () => {
    const app = await processWithCleanup({ isForeground: false });
    expect(selectIsCleanupDue(app.state)).toBe(false);
    app.phone.setState({ isForeground: true });
    expect(selectIsCleanupDue(app.state)).toBe(true);
  });

  test('spares a record that waits in the queue for quota', async () => {
    const record = createRecord(
      0,
      {},
      { status: 'queued', isCleanupPending: true },
    );
    const app = await TestApp.launch({ freeUsed: 10, records: [record] });
    await app.runThunk(saveSettings({ cleanupAfterProcess: true }));
    await app.runThunk(cleanupThunk);
    expect(hasPhoto(app, 0)).toBe(true);
  });

  test('deletes nothing when the archive cannot be written', async () => {
    const app = await processWithCleanup();
    app.phone.setState({ faults: ['imageWrite'] });
    await expect(app.runThunk(cleanupThunk)).rejects.toMatchObject({
      kind: 'archive',
    });
    expect(app.device.shownPrompts).toEqual([]);
    expect(hasPhoto(app, 0)).toBe(true);
  });

  test('spares the photo of a record that is deleted during archiving', async () => {
    const app = await processWithCleanup();
    app.process.holdCall('imageStore.save');
    await app.startThunk(cleanupThunk);
    await app.startThunk(deleteScreenshots([app.records[0].id]));
    app.process.releaseCalls();
    await flushPromises();
    expect([hasPhoto(app, 0), hasPhoto(app, 1)]).toEqual([true, false]);
  });
});

describe('an original', () => {
  const record = createRecord(0);

  test('is not needed for a re-process once it is archived', async () => {
    const app = await TestApp.launch({ records: [record] });
    await app.runThunk(removeFromPhotos([record]));
    await app.processPhotos(0);
    await app.sendReply(createSuccess({ title: 'Read again' }));
    expect(app.records).toMatchObject([
      { status: 'removed', title: 'Read again' },
    ]);
  });

  test('that is deleted or recovered in Photos changes the count of last copies', async () => {
    const app = await TestApp.launch({ records: [record, createRecord(1)] });
    const { photos } = app.phone.getState();
    deletePhoto(app.phone, record.assetId);
    await app.runThunk(verifyLibrary());
    expect(selectLastCopyCount(app.state)).toBe(1);
    changeOutsideApp(app.phone, { photos });
    await app.runThunk(verifyLibrary());
    expect(selectLastCopyCount(app.state)).toBe(0);
  });

  test.each(['limited', 'denied'])(
    'is not taken for removed under %s access',
    async photos => {
      const app = await TestApp.launch({
        records: [record],
        permissions: { ...createPermissions('granted'), photos },
      });
      expect(await app.runThunk(verifyOriginal(record.id))).toBe('hidden');
      expect(app.records).toEqual([record]);
    },
  );
});
