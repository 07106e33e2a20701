// MODEL_RUN_COUNT sets the number of sequences, and MODEL_SEED selects other ones.
import fc from 'fast-check';
import { MINUTE_MS } from '../../src/domain/dates';
import { selectIsCleanupDue } from '../../src/store/cleanup/cleanupSelectors';
import { runCleanup } from '../../src/store/cleanup/cleanupThunks';
import { createPhoto, createRecord } from '../support/records';
import {
  type Command,
  pickElement,
  startOperation,
} from './model/defineCommand';
import {
  checkDeletedData,
  checkDrainedQueue,
  checkInvariants,
} from './model/invariants';
import { itemCommands } from './model/itemCommands';
import { libraryCommands } from './model/libraryCommands';
import { Model } from './model/Model';
import { phoneCommands, repairPhone } from './model/phoneCommands';
import { createReplyItems, FULL_REPLY, sendReply } from './model/replies';
import type { AppProcess } from './support/AppProcess';
import { advanceTime, flushPromises } from './support/fakeTimers';
import { TestApp } from './support/TestApp';

const RUN_COUNT = Number(process.env.MODEL_RUN_COUNT ?? 150);
const SEED = Number(process.env.MODEL_SEED ?? 1);
const TIMEOUT_MS = 120_000 + RUN_COUNT * 1000;
const MAX_DRAIN_STEP_COUNT = 100;

const setupArbitrary = fc.record({
  platform: fc.constantFrom('ios', 'android'),
  confirmsDeletion: fc.boolean(),
  freeUsed: fc.constantFrom(0, 5, 8, 9),
  deletionAnswers: fc.array(fc.constantFrom('allow', 'allow', 'deny'), {
    minLength: 1,
    maxLength: 3,
  }),
});

const commandsArbitrary = fc.array(
  fc.oneof(...libraryCommands, ...itemCommands, ...phoneCommands),
  {
    maxLength: 80,
    size: 'max',
  },
);

async function runSequence(
  { deletionAnswers, ...options },
  commands: Command[],
) {
  let promptCount = 0;
  const showPrompt = async () => pickElement(deletionAnswers, promptCount++);
  const record = createRecord(0, {
    summary: '',
    ...createReplyItems(FULL_REPLY),
  });
  const app = await TestApp.launch({
    ...options,
    showPrompt,
    photos: [0, 1, 2, 3, 4].map(createPhoto),
    records: [record],
  });
  const model = new Model(options.freeUsed);
  model.uploadableAssetIds.add(record.assetId);
  let cleanupProcess: AppProcess | null = null;

  /** Like the UI, starts cleanup each time that it becomes due. */
  async function startDueCleanup() {
    const isDue = selectIsCleanupDue(app.state);
    if (isDue && cleanupProcess !== app.process) {
      startOperation(
        app,
        model,
        runCleanup(async () => (await showPrompt()) === 'allow'),
      );
      await flushPromises();
    }
    cleanupProcess = selectIsCleanupDue(app.state) ? app.process : null;
  }

  async function runStep(run: Command['run']) {
    await run(app, model);
    await flushPromises();
    await startDueCleanup();
    if (app.process.isKilled) {
      await app.relaunch();
      model.isBusy = false;
      model.undo = null;
    }
    checkInvariants(app, model);
  }

  checkInvariants(app, model);
  for (const { run } of commands) await runStep(run);

  app.process.killAfterWrites(Infinity);
  await runStep(repairPhone);
  for (let stepCount = 0; stepCount < MAX_DRAIN_STEP_COUNT; stepCount++) {
    if (app.requests.length > 0)
      await runStep(() => sendReply(app, model, FULL_REPLY));
    else if (['idle', 'over-quota'].includes(app.queueStatus)) break;
    else await runStep(() => advanceTime(MINUTE_MS));
  }
  checkDrainedQueue(app, model);
  await runStep(() => app.relaunch());
  checkDeletedData(app, model);
}

test(
  'loses, doubles and overcharges nothing in any sequence of actions, faults and kills',
  () =>
    fc.assert(
      fc.asyncProperty(setupArbitrary, commandsArbitrary, runSequence),
      { numRuns: RUN_COUNT, seed: SEED },
    ),
  TIMEOUT_MS,
);
