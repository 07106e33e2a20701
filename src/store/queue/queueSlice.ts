import {
  createSlice,
  type PayloadAction,
  prepareAutoBatched,
} from '@reduxjs/toolkit';
import type { Tier } from '@snapsprig/contract';
import { connectivityChanged, foregroundChanged } from '../device/deviceSlice';

export type PauseReason = 'unreachable' | 'busy' | 'storage';

export interface Delay {
  id: string;
  /** The job that waits, or null when the whole queue does. */
  screenshotId: string | null;
  /** True for a `Retry-After`, which a reconnection does not cut short. */
  isMandatory: boolean;
}

interface RunningJob {
  screenshotId: string;
  tier: Tier;
}

/** The state of this process's run. The queue itself is the records with a queued status. */
interface QueueState {
  runningJobs: RunningJob[];
  delays: Delay[];
  /** Failures by screenshot id, including those that use no attempt. */
  failureCounts: Record<string, number>;
  /** Set from a failure that pauses the queue until the next reply. */
  pause: { reason: PauseReason; consecutiveCount: number } | null;
  /** True from the end of a background task until the next task or foreground. */
  isSuspended: boolean;
  /** The jobs that have left the queue since it was last empty. */
  settledCount: number;
}

const initialState: QueueState = {
  runningJobs: [],
  delays: [],
  failureCounts: {},
  pause: null,
  isSuspended: false,
  settledCount: 0,
};

function endOptionalDelays(state: QueueState): void {
  state.delays = state.delays.filter(({ isMandatory }) => isMandatory);
}

function resumeQueue(state: QueueState): void {
  state.isSuspended = false;
  endOptionalDelays(state);
}

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    batchStarted(state) {
      state.settledCount = 0;
      state.failureCounts = {};
      endOptionalDelays(state);
      if (state.delays.length === 0) state.pause = null;
    },
    // These three render with the next frame, so that the next upload does not wait for the UI.
    jobStarted: {
      prepare: prepareAutoBatched<RunningJob>(),
      reducer(state, { payload }: PayloadAction<RunningJob>) {
        state.runningJobs.push(payload);
      },
    },
    jobStopped: {
      prepare: prepareAutoBatched<string>(),
      reducer(state, { payload }: PayloadAction<string>) {
        state.runningJobs = state.runningJobs.filter(
          ({ screenshotId }) => screenshotId !== payload,
        );
      },
    },
    jobSucceeded: {
      prepare: prepareAutoBatched<undefined>(),
      reducer(state) {
        state.settledCount += 1;
        state.pause = null;
      },
    },
    jobFailed(
      state,
      {
        payload,
      }: PayloadAction<{
        screenshotId: string;
        isFinal: boolean;
        pauseReason?: PauseReason;
      }>,
    ) {
      const { screenshotId, isFinal, pauseReason } = payload;
      if (isFinal) state.settledCount += 1;
      state.failureCounts[screenshotId] = isFinal
        ? 0
        : (state.failureCounts[screenshotId] ?? 0) + 1;
      state.pause = pauseReason
        ? {
            reason: pauseReason,
            consecutiveCount: (state.pause?.consecutiveCount ?? 0) + 1,
          }
        : null;
    },
    delayStarted(state, { payload }: PayloadAction<Delay>) {
      state.delays.push(payload);
    },
    delayElapsed(state, { payload }: PayloadAction<string>) {
      state.delays = state.delays.filter(({ id }) => id !== payload);
    },
    queueSuspended(state) {
      state.isSuspended = true;
    },
    queueResumed: resumeQueue,
  },
  extraReducers: builder =>
    builder
      .addCase(foregroundChanged, (state, { payload: isForeground }) => {
        if (isForeground) resumeQueue(state);
      })
      .addCase(connectivityChanged, (state, { payload: isOnline }) => {
        if (isOnline) endOptionalDelays(state);
      }),
});

export const {
  batchStarted,
  delayElapsed,
  delayStarted,
  jobFailed,
  jobStarted,
  jobStopped,
  jobSucceeded,
  queueResumed,
  queueSuspended,
} = queueSlice.actions;
