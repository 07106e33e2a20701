// What the user does to records, settings and the plan.
import assert from 'node:assert/strict';
import { CATEGORIES } from '@snapsprig/contract';
import fc from 'fast-check';
import { MONTHLY_PRODUCT } from '../../../dev/fakes/fakeBilling';
import type { PhotoAsset } from '../../../src/domain/photoAsset';
import {
  hasResult,
  isInQueue,
  type Screenshot,
} from '../../../src/domain/screenshot';
import { setCleanupEnabled } from '../../../src/store/cleanup/cleanupThunks';
import { removeFromPhotos } from '../../../src/store/cleanup/removeFromPhotos';
import { purchasePro } from '../../../src/store/entitlement/entitlementThunks';
import {
  deleteAllData,
  deleteScreenshots,
} from '../../../src/store/library/deleteScreenshots';
import { setCategory } from '../../../src/store/library/saveScreenshots';
import { cancelQueue } from '../../../src/store/queue/cancelQueue';
import { enqueueAssets } from '../../../src/store/queue/enqueueAssets';
import { setAutoSync } from '../../../src/store/sync/autoSync';
import type { TestApp } from '../support/TestApp';
import {
  defineUserCommand,
  indexArbitrary,
  pickElement,
  startOperation,
} from './defineCommand';
import type { Model } from './Model';

const defineProcessCommand = (
  name: string,
  weight: number,
  getAssets: (app: TestApp) => PhotoAsset[],
) =>
  defineUserCommand(
    name,
    weight,
    { indexes: fc.array(indexArbitrary, { minLength: 1, maxLength: 5 }) },
    (app, model, { indexes }) => {
      const assets = indexes.flatMap(
        index => pickElement(getAssets(app), index) ?? [],
      );
      for (const { assetId } of assets) model.uploadableAssetIds.add(assetId);
      // A toast does not outlast a whole job.
      model.undo = null;
      startOperation(app, model, enqueueAssets(assets));
    },
  );

/** Allows `records` to disappear, and returns a handler that requires it. */
function requestDeletion(model: Model, records: Screenshot[]) {
  const setDeletion = deletion => {
    for (const { id } of records) model.records.get(id).deletion = deletion;
  };
  setDeletion('requested');
  return () => setDeletion('confirmed');
}

export const libraryCommands = [
  defineProcessCommand('process', 9, ({ phone }) => phone.getState().photos),
  defineProcessCommand('re-process', 9, ({ records }) =>
    records.filter(hasResult),
  ),
  defineProcessCommand('retry', 2, ({ records }) =>
    records.filter(({ status }) => status === 'failed'),
  ),
  defineUserCommand(
    'set category',
    2,
    { index: indexArbitrary, category: fc.constantFrom(...CATEGORIES) },
    (app, model, { index, category }) => {
      const record = pickElement(app.records, index);
      if (!record) return;
      const expected = model.records.get(record.id);
      expected.categories.push(category);
      startOperation(app, model, setCategory(record.id, category), {
        onSuccess: () => (expected.categories = [category]),
      });
    },
  ),
  defineUserCommand('cancel queue', 2, {}, (app, model) => {
    const emptyRecords = app.records.filter(
      record =>
        isInQueue(record) &&
        !hasResult(record) &&
        !model.records.get(record.id).hasUserInput,
    );
    requestDeletion(model, emptyRecords);
    const { requests } = app;
    const signals = requests.map(({ signal }) => signal);
    startOperation(app, model, cancelQueue(), {
      onSuccess: () =>
        assert(
          signals.every(({ aborted }) => aborted),
          'Cancel left an upload running',
        ),
    });
  }),
  defineUserCommand(
    'delete record',
    3,
    { index: indexArbitrary },
    (app, model, { index }) => {
      const record = pickElement(app.records, index);
      if (record)
        startOperation(app, model, deleteScreenshots([record.id]), {
          onSuccess: requestDeletion(model, [record]),
        });
    },
  ),
  defineUserCommand('delete all', 1, {}, (app, model) => {
    const confirmDeletion = requestDeletion(model, app.records);
    startOperation(app, model, deleteAllData(), {
      isModal: true,
      onSuccess() {
        confirmDeletion();
        model.uploadableAssetIds.clear();
        const { storedImages, storedValues } = app.device;
        const remainingKeys = [
          ...storedImages.keys(),
          ...storedValues.keys(),
        ].filter(key => key !== 'freeUsed');
        assert.equal(remainingKeys.join(), '', 'Delete all left data');
      },
    });
  }),
  defineUserCommand(
    'remove from Photos',
    3,
    { index: indexArbitrary },
    (app, model, { index }) => {
      const record = pickElement(app.records.filter(hasResult), index);
      if (record) startOperation(app, model, removeFromPhotos([record]));
    },
  ),
  defineUserCommand('toggle cleanup', 3, {}, (app, model) =>
    startOperation(
      app,
      model,
      setCleanupEnabled(!app.state.settings.cleanupAfterProcess),
    ),
  ),
  defineUserCommand('toggle auto-sync', 3, {}, (app, model) =>
    startOperation(app, model, setAutoSync(!app.state.settings.autoSync), {
      isModal: true,
    }),
  ),
  defineUserCommand('purchase', 2, {}, (app, model) =>
    startOperation(app, model, purchasePro(MONTHLY_PRODUCT.productId), {
      isModal: true,
    }),
  ),
];
