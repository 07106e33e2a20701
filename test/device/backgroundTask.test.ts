import { registerBackgroundTask } from '../../src/device/registerBackgroundTask';

const TASK_ID = 'react-native-background-fetch';

function setUp(os = 'android') {
  const library = {
    NETWORK_TYPE_ANY: 1,
    configure: jest.fn(async () => 2),
    finish: jest.fn(),
    registerHeadlessTask: jest.fn(),
  };
  const runs = [];
  const task = registerBackgroundTask(
    library,
    os,
    signal =>
      new Promise((resolve, reject) => runs.push({ signal, resolve, reject })),
  );
  const [runHeadlessTask] = library.registerHeadlessTask.mock.lastCall;
  return { library, task, runs, runHeadlessTask };
}

function setUpRunningApp() {
  const context = setUp();
  context.task.schedule();
  const [, onEvent, onTimeout] = context.library.configure.mock.lastCall;
  return {
    ...context,
    emitEvent: () => onEvent(TASK_ID),
    emitTimeout: () => onTimeout(TASK_ID),
  };
}

function setUpHeadlessApp() {
  const context = setUp();
  const emit = timeout => context.runHeadlessTask({ taskId: TASK_ID, timeout });
  return {
    ...context,
    emitEvent: () => emit(false),
    emitTimeout: () => emit(true),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each([
  ['a running app', setUpRunningApp],
  ['an Android headless launch', setUpHeadlessApp],
])('A background run in %s', (_, setUpApp) => {
  test('is finished when its task ends', async () => {
    const { library, runs, emitEvent } = setUpApp();
    emitEvent();
    await jest.advanceTimersByTimeAsync(1000);
    expect(library.finish).not.toHaveBeenCalled();

    runs[0].resolve();
    await jest.runAllTimersAsync();
    expect(library.finish.mock.calls).toEqual([[TASK_ID]]);
    expect(runs[0].signal.aborted).toBe(false);
  });

  test('is aborted before the 30 second limit', () => {
    const { runs, emitEvent } = setUpApp();
    emitEvent();
    jest.advanceTimersByTime(24_999);
    expect(runs[0].signal.aborted).toBe(false);
    jest.advanceTimersByTime(1);
    expect(runs[0].signal.aborted).toBe(true);
  });

  test('is aborted and finished at once on an OS timeout, without finishing the next run', async () => {
    const { library, runs, emitEvent, emitTimeout } = setUpApp();
    emitEvent();
    emitTimeout();
    expect(runs[0].signal.aborted).toBe(true);
    expect(library.finish.mock.calls).toEqual([[TASK_ID]]);

    emitEvent();
    runs[0].resolve();
    await jest.advanceTimersByTimeAsync(0);
    expect(library.finish).toHaveBeenCalledTimes(1);
  });
});

test('a failed task is finished too', async () => {
  const { library, runs, emitEvent } = setUpHeadlessApp();
  const run = emitEvent();
  runs[0].reject(new Error('Storage is full'));
  await expect(run).rejects.toThrow('Storage is full');
  expect(library.finish).toHaveBeenCalledWith(TASK_ID);
});

test('iOS runs the task in a launch that mounts no UI', async () => {
  const { library, runs } = setUp('ios');
  const [, onEvent] = library.configure.mock.lastCall;
  onEvent(TASK_ID);
  runs[0].resolve();
  await jest.runAllTimersAsync();
  expect(library.finish.mock.calls).toEqual([[TASK_ID]]);
});

test('on Android only schedule configures the library, and it tolerates a refusal', async () => {
  const { library, task } = setUp();
  expect(library.configure).not.toHaveBeenCalled();

  library.configure.mockRejectedValue(new Error('1'));
  task.schedule();
  await jest.runAllTimersAsync();
  expect(library.configure.mock.lastCall[0]).toEqual({
    minimumFetchInterval: 15,
    requiredNetworkType: library.NETWORK_TYPE_ANY,
    stopOnTerminate: false,
    startOnBoot: true,
    enableHeadless: true,
  });
});
