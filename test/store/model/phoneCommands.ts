// What the relay, the OS and the user do outside the app.
import fc from 'fast-check';
import { createPermissions } from '../../../dev/fakes/phone';
import {
  addPhoto,
  changeOutsideApp,
  deletePhoto,
  runBackgroundTask,
} from '../../../dev/fakes/phoneActions';
import type { Fault } from '../../../dev/fakes/phoneState';
import { DAY_MS, toInstant } from '../../../src/domain/dates';
import { refreshClock } from '../../../src/store/device/deviceThunks';
import { runBackgroundSync } from '../../../src/store/sync/runBackgroundSync';
import type { ServiceCall } from '../support/AppProcess';
import { advanceTime } from '../support/fakeTimers';
import type { TestApp } from '../support/TestApp';
import {
  defineCommand,
  indexArbitrary,
  pickElement,
  startOperation,
} from './defineCommand';
import { failureArbitrary, sendReply, successArbitrary } from './replies';

const faultArbitrary = fc.constantFrom<Fault>(
  'keyValueWrite',
  'imageWrite',
  'calendarWrite',
  'reminderWrite',
  'keychainWrite',
  'keychainRead',
  'photoLibraryRead',
  'stalledImage',
  'noWritableCalendar',
  'backgroundTimeout',
);

const failingCallArbitrary = fc.constantFrom<ServiceCall>(
  'imageStore.remove',
  'imageStore.clear',
  'keyValueStore.remove',
  'keyValueStore.clear',
  'photoLibrary.deleteAssets',
);

const heldCallArbitrary = fc.constantFrom<ServiceCall>(
  'calendar.createEntry',
  'calendar.getCalendars',
  'calendar.deleteEntry',
  'reminders.createReminder',
  'reminders.findReminderId',
  'imageStore.save',
  'imageStore.remove',
  'imageStore.clear',
  'photoLibrary.deleteAssets',
  'photoLibrary.getScreenshots',
  'photoLibrary.hasAsset',
  'permissions.getStatus',
  'secureCounter.write',
  'billing.currentEntitlement',
);

/** Ends every fault and held call, and returns to the app with a connection and full access. */
export function repairPhone({ phone, process }: TestApp) {
  process.failingCalls.clear();
  changeOutsideApp(phone, {
    faults: [],
    isOnline: true,
    isForeground: true,
    permissions: createPermissions('granted'),
  });
  process.releaseCalls();
}

export const phoneCommands = [
  defineCommand(
    'reply',
    22,
    { reply: successArbitrary, index: indexArbitrary },
    (app, model, { reply, index }) => sendReply(app, model, reply, index),
  ),
  defineCommand(
    'reply',
    7,
    { reply: failureArbitrary, index: indexArbitrary },
    (app, model, { reply, index }) => sendReply(app, model, reply, index),
  ),
  defineCommand(
    'advance time',
    6,
    { durationMs: fc.constantFrom(1000, 31_000, 2 * DAY_MS, 32 * DAY_MS) },
    async (app, _model, { durationMs }) => {
      await advanceTime(durationMs);
      app.process.store.dispatch(refreshClock());
    },
  ),
  defineCommand('kill', 3, {}, ({ process }) => (process.isKilled = true)),
  defineCommand(
    'kill after writes',
    8,
    { writeCount: fc.nat(6) },
    ({ process }, _model, { writeCount }) =>
      process.killAfterWrites(writeCount),
  ),
  defineCommand(
    'set fault',
    5,
    { fault: faultArbitrary },
    ({ phone }, _model, { fault }) => phone.setState({ faults: [fault] }),
  ),
  defineCommand(
    'fail call',
    2,
    { call: failingCallArbitrary },
    ({ process }, _model, { call }) => process.failingCalls.add(call),
  ),
  defineCommand(
    'hold call',
    5,
    { call: heldCallArbitrary },
    ({ process }, _model, { call }) => process.holdCall(call),
  ),
  defineCommand('release calls', 4, {}, ({ process }) =>
    process.releaseCalls(),
  ),
  defineCommand('repair phone', 6, {}, repairPhone),
  defineCommand('toggle connection', 2, {}, ({ phone }) =>
    phone.setState(({ isOnline }) => ({ isOnline: !isOnline })),
  ),
  defineCommand(
    'restrict access',
    1,
    {
      restriction: fc.constantFrom(
        { photos: 'limited' },
        { photos: 'denied' },
        { calendar: 'denied', reminders: 'denied' },
      ),
    },
    ({ phone }, _model, { restriction }) =>
      changeOutsideApp(phone, {
        permissions: { ...phone.getState().permissions, ...restriction },
      }),
  ),
  defineCommand('run background task', 3, {}, (app, model) =>
    startOperation(app, model, dispatch =>
      runBackgroundTask(app.phone, signal =>
        dispatch(runBackgroundSync(signal)),
      ),
    ),
  ),
  defineCommand('expire subscription', 2, {}, ({ phone }) =>
    changeOutsideApp(phone, {
      subscription: {
        ...phone.getState().subscription,
        expiresAt: toInstant(Date.now()),
      },
    }),
  ),
  defineCommand(
    'take screenshot',
    5,
    { height: fc.constantFrom(2000, 2000, 3500) },
    (app, model, { height }) => {
      // An upload is matched to its photo by the second of capture.
      jest.setSystemTime(Date.now() + 1000);
      const { assetId } = addPhoto(app.phone, {
        fileName: 'new.png',
        width: 1000,
        height,
      });
      if (app.state.settings.autoSync) model.uploadableAssetIds.add(assetId);
    },
  ),
  defineCommand(
    'delete photo',
    1,
    { index: indexArbitrary },
    ({ phone }, model, { index }) => {
      const photo = pickElement(phone.getState().photos, index);
      if (!photo) return;
      model.externallyDeletedAssetIds.add(photo.assetId);
      deletePhoto(phone, photo.assetId);
    },
  ),
];
