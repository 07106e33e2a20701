import { TEST_TIME } from '../../support/records';

/** Starts a fake clock at `TEST_TIME` that also drives `AbortSignal.timeout`. */
export function installFakeTimers() {
  jest.useFakeTimers({
    now: TEST_TIME,
    doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'],
  });
  AbortSignal.timeout = timeoutMs => {
    const controller = new AbortController();
    setTimeout(() => controller.abort(), timeoutMs);
    return controller.signal;
  };
}

/** Resolves when every promise that can settle without a timer has settled. */
export const flushPromises = () =>
  new Promise(resolve => setImmediate(resolve));

/** Fires the timers of the next `durationMs`, then runs the work that they started. */
export async function advanceTime(durationMs: number) {
  jest.advanceTimersByTime(durationMs);
  await flushPromises();
}
