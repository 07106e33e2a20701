import { CATEGORIES } from '@snapsprig/contract';
import { createPermissions } from '../../dev/fakes/phone';
import { searchScreenshots } from '../../src/domain/search';
import { selectUnreadableCount } from '../../src/store/library/librarySlice';
import { setCategory } from '../../src/store/library/saveScreenshots';
import format1 from '../fixtures/storageFormat1.json';
import { createRecord } from '../support/records';
import { createSuccess, TestApp } from './support/TestApp';

// The fixture stands for data on users' phones. A schema change needs a migration, never an edit of it.
test('opens storage format 1 whole', async () => {
  const app = await TestApp.launch({
    isOnline: false,
    permissions: createPermissions('denied'),
  });
  for (const [key, value] of Object.entries(format1))
    app.device.storedValues.set(key, JSON.stringify(value));
  await app.relaunch();

  const getRecord = id => format1[`screenshot/${id}`].data;
  expect(selectUnreadableCount(app.state)).toBe(0);
  expect(app.records).toEqual([
    getRecord('queued'),
    { ...getRecord('processing'), status: 'queued' },
    ...[
      'failed',
      'trip',
      'archived',
      'deleted-elsewhere',
      'failed-reprocess',
      'poster',
    ].map(getRecord),
  ]);
  expect(new Set(app.records.map(({ category }) => category))).toEqual(
    new Set(CATEGORIES),
  );
  expect(app.state.settings).toEqual(format1.settings.data);
  expect(app.freeUsed).toBe(5);
  expect(app.device.storedValues.has('screenshot/deleted')).toBe(false);
  expect(searchScreenshots(app.records, ['cafe'])).toEqual([
    getRecord('archived'),
  ]);
});

describe('an unreadable value', () => {
  const record = createRecord(0);

  async function launchWithValue(key: string, text: string, faults = []) {
    const app = await TestApp.launch({ records: [record] });
    app.device.storedValues.set(key, text);
    app.phone.setState({ faults });
    await app.relaunch();
    expect(app.records).toEqual([record]);
    expect(selectUnreadableCount(app.state)).toBe(1);
    return app;
  }

  test.each([
    ['screenshot/truncated', '{"version":1,"data":{"id":'],
    ['screenshot/invalid', '{"version":1,"data":{"id":7}}'],
    ['screenshot/empty', ''],
    ['settings', 'null'],
    ['freeUsed', '{"version":1,"data":-1}'],
    ['pendingDeletion', '[]'],
  ])('under %s is quarantined and reported once', async (key, text) => {
    const app = await launchWithValue(key, text);
    await app.relaunch();
    expect(app.device.storedValues.get(`quarantine/${key}`)).toBe(text);
    expect(selectUnreadableCount(app.state)).toBe(0);
  });

  test.each([
    ['comes from a later release', '{"version":2,"data":{}}', []],
    ['cannot be moved', 'damaged', ['keyValueWrite']],
  ])('stays under its key when it %s', async (_name, text, faults) => {
    const app = await launchWithValue('screenshot/other', text, faults);
    expect(app.device.storedValues.get('screenshot/other')).toBe(text);
  });

  test('returns at the next launch when only the read failed', async () => {
    const app = await TestApp.launch({ records: [record] });
    const { keyValueStore } = app.device.services;
    const { getString } = keyValueStore;
    keyValueStore.getString = key => {
      if (!key.endsWith(record.id)) return getString(key);
      keyValueStore.getString = getString;
      throw new Error(`Reading ${key} failed`);
    };
    await app.relaunch();
    expect(selectUnreadableCount(app.state)).toBe(1);
    await app.relaunch();
    expect(app.records).toEqual([record]);
  });
});

test('reopens a result whose start states a zone and whose end has no seconds', async () => {
  const app = await TestApp.launch();
  await app.processPhotos(0);
  await app.sendReply(
    createSuccess({
      events: [
        {
          title: 'Webinar',
          start: '2027-06-03T15:00:00-04:00',
          end: '2027-06-03T16:30',
          allDay: false,
        },
      ],
    }),
  );
  await app.relaunch();
  expect(app.records).toMatchObject([
    { events: [{ end: '2027-06-03T16:30:00-04:00' }] },
  ]);
});

test('writes only the record that changed', async () => {
  const app = await TestApp.launch({
    records: [createRecord(0), createRecord(1)],
  });
  const setString = jest.spyOn(app.device.services.keyValueStore, 'setString');
  await app.runThunk(setCategory('record-1', 'chat'));
  expect(setString.mock.calls.map(([key]) => key)).toEqual([
    'screenshot/record-1',
  ]);
});

test('reports a failed write and does not show its change', async () => {
  const app = await TestApp.launch({ records: [createRecord(0)] });
  app.phone.setState({ faults: ['keyValueWrite'] });
  await expect(
    app.runThunk(setCategory('record-0', 'chat')),
  ).rejects.toMatchObject({ kind: 'storage' });
  expect(app.records[0].category).toBe('note');
});
