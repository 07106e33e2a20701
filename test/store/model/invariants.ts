import assert from 'node:assert/strict';
import {
  hasResult,
  isInQueue,
  requeueInterruptedJob,
  type Screenshot,
} from '../../../src/domain/screenshot';
import type { TestApp } from '../support/TestApp';
import {
  type Decision,
  getItemKey,
  getItemText,
  type Item,
  type Model,
  RecordModel,
} from './Model';

const FREE_LIMIT = 10;

/** Adds to `model` the records, items and results that appeared in the last step. */
function observeRecords({ records }: TestApp, model: Model) {
  for (const { id, assetId, summary, events, tasks } of records) {
    if (!model.records.has(id)) {
      assert(
        model.uploadableAssetIds.has(assetId),
        `${assetId} was queued without the user's consent`,
      );
      model.records.set(id, new RecordModel(assetId));
    }
    for (const item of [...events, ...tasks])
      model.itemIdentities.set(item.id, `${id} ${getItemKey(item)}`);

    const expected = model.records.get(id);
    if (summary === expected.summary) continue;
    const reply = model.replies.get(summary);
    assert(reply, 'A result was lost');
    assert(!reply.isLate, 'The reply to an aborted upload was stored');
    model.replies.delete(summary);
    expected.summary = summary;
    if (reply.tier === 'standard') model.freeSuccessCount += 1;
  }
}

function checkRecords({ records }: TestApp, model: Model) {
  assertUnique(
    records.map(({ assetId }) => assetId),
    'An asset has two records',
  );
  for (const [id, expected] of model.records) {
    if (records.some(record => record.id === id)) {
      assert.notEqual(
        expected.deletion,
        'confirmed',
        'A deleted record exists',
      );
    } else {
      assert.notEqual(expected.deletion, 'none', 'A record was lost');
      if (!expected.isGone) model.uploadableAssetIds.delete(expected.assetId);
      expected.isGone = true;
      expected.deletion = 'confirmed';
    }
  }
}

function assertUnique(values: unknown[], message: string) {
  assert.equal(new Set(values).size, values.length, message);
}

function checkQuota(app: TestApp, model: Model) {
  const freeUploadCount = app.requests.filter(
    ({ tier, signal }) => tier === 'standard' && !signal.aborted,
  ).length;
  assert(
    model.freeSuccessCount + freeUploadCount <= FREE_LIMIT,
    'Free extractions can pass the limit',
  );
  assert(
    freeUploadCount <= 2 && app.uploadingAssetIds.length <= 4,
    'Too many jobs run at once',
  );
  assertUnique(app.uploadingAssetIds, 'An asset has two jobs');
  if (app.state.entitlement.status === 'ready')
    assert.equal(
      app.freeUsed,
      model.freeSuccessCount,
      'freeUsed differs from the free successes',
    );
}

function matchesDecision(item: Item | undefined, { state, text }: Decision) {
  if (!item) return state === 'deleted' || (state === null && text === null);
  return (
    (state === null
      ? ['pending', 'open'].includes(item.state)
      : item.state === state) &&
    (text === null
      ? !getItemText(item).startsWith('Typed')
      : getItemText(item) === text)
  );
}

function checkDecisions({ records }: TestApp, model: Model) {
  for (const { id, category, events, tasks } of records) {
    const { categories, decisions } = model.records.get(id);
    assert(
      categories.includes(null) || categories.includes(category),
      'An edited category was lost',
    );
    const items = [...events, ...tasks];
    assertUnique(items.map(getItemKey), 'An item is offered twice');
    for (const [key, alternatives] of decisions) {
      const item = items.find(candidate => getItemKey(candidate) === key);
      const match = alternatives.find(decision =>
        matchesDecision(item, decision),
      );
      if (!match)
        assert.fail(
          `A decision or edit was lost: expected ${JSON.stringify(alternatives)}, found ${JSON.stringify(item)}`,
        );
      if (!model.isBusy) decisions.set(key, [match]);
    }
  }
}

function checkDeviceEntries({ phone }: TestApp, model: Model) {
  const { calendarEntries, reminders } = phone.getState();
  assertUnique(
    [...calendarEntries, ...reminders].map(({ notes }) =>
      model.itemIdentities.get(notes.split(' ').at(-1)),
    ),
    'A calendar entry or reminder is doubled',
  );
}

function checkImages({ records, phone, device }: TestApp, model: Model) {
  const { photos } = phone.getState();
  for (const record of records) {
    const { assetId, archivedImage, thumbnail, width, height } = record;
    if (hasResult(record))
      assert(device.storedImages.has(thumbnail), 'A result has no thumbnail');
    if (photos.some(photo => photo.assetId === assetId))
      assert(
        !record.removedFromPhotos,
        'An existing original is marked as removed',
      );
    else if (!model.externallyDeletedAssetIds.has(assetId))
      assert.deepEqual(
        device.storedImages.get(archivedImage),
        { width, height },
        'A photo was deleted without its archived image',
      );
  }
}

function checkStorage(app: TestApp) {
  const indexById = (records: Screenshot[]) =>
    Object.fromEntries(
      records.map(record => [record.id, requeueInterruptedJob(record)]),
    );
  const { screenshots, settings, unreadableCount } = app.repository.loadAll();
  assert.equal(unreadableCount, 0, 'A stored value is unreadable');
  assert.deepEqual(
    indexById(app.records),
    indexById(screenshots),
    'The records shown differ from those stored',
  );
  assert.deepEqual(
    app.state.settings,
    settings,
    'The settings shown differ from those stored',
  );
}

/** Checks what must hold after every step. */
export function checkInvariants(app: TestApp, model: Model) {
  if (model.errors.length > 0) throw model.errors[0];
  checkRecords(app, model);
  observeRecords(app, model);
  checkQuota(app, model);
  checkDecisions(app, model);
  checkDeviceEntries(app, model);
  checkImages(app, model);
  checkStorage(app);
}

/** Checks what must hold once the faults have ended and every upload has succeeded. */
export function checkDrainedQueue(app: TestApp, model: Model) {
  assert(!model.isBusy, 'An operation never ended');
  const isOverQuota =
    app.queueStatus === 'over-quota' && model.freeSuccessCount === FREE_LIMIT;
  assert(
    isOverQuota || !app.records.some(isInQueue),
    'The queue did not drain',
  );
  assert.equal(
    app.device.temporaryImages.size,
    0,
    'A temporary image was not released',
  );
  assert.equal(
    app.phone.getState().keychain?.freeUsed,
    model.freeSuccessCount,
    'The keychain missed a charge',
  );
}

/** Checks that nothing of a deleted record outlasts a launch without faults. */
export function checkDeletedData({ device }: TestApp, model: Model) {
  const keys = [
    ...device.storedImages.keys(),
    ...device.storedValues.keys(),
  ].join();
  for (const [id, { isGone }] of model.records)
    assert(
      !(isGone && keys.includes(id)),
      'A deleted record left a file or value',
    );
}
