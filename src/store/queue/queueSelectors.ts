import type { Tier } from '@snapsprig/contract';
import { isInQueue } from '../../domain/screenshot';
import { createAppSelector } from '../createAppSelector';
import {
  selectEntitlementStatus,
  selectIsPro,
  selectIsRenewalUnknown,
  selectRemainingQuota,
} from '../entitlement/entitlementSelectors';
import { createFilterSelector } from '../library/createChunkedSelector';
import type { RootState } from '../types';
import type { PauseReason } from './queueSlice';

const CONCURRENCY: Record<Tier, number> = { standard: 2, fast: 4 };

export const selectTier = (state: RootState): Tier =>
  selectIsPro(state) ? 'fast' : 'standard';

export const selectQueuedScreenshots = createFilterSelector(isInQueue);

export const selectQueuedCount = (state: RootState) =>
  selectQueuedScreenshots(state).length;
export const selectSettledCount = (state: RootState) =>
  state.queue.settledCount;
const selectRunningJobs = (state: RootState) => state.queue.runningJobs;

/** Returns the quota that no queued job has reserved. */
export const selectAvailableQuota = (state: RootState) =>
  Math.max(0, selectRemainingQuota(state) - selectQueuedCount(state));

/** Returns the jobs that could start: newest first, but each after all that have failed less. */
const selectWaitingIds = createAppSelector(
  [selectQueuedScreenshots, state => state.queue],
  (queued, { runningJobs, delays, failureCounts }) => {
    const excludedIds = new Set(
      [...runningJobs, ...delays].map(({ screenshotId }) => screenshotId),
    );
    return queued
      .map(({ id }) => id)
      .filter(id => !excludedIds.has(id))
      .sort(
        (first, second) =>
          (failureCounts[first] ?? 0) - (failureCounts[second] ?? 0),
      );
  },
);

/** Returns the id of the job to start now, if any. */
export function selectNextJobId(state: RootState): string | undefined {
  const { runningJobs, delays, isSuspended } = state.queue;
  const canStart =
    state.device.isOnline &&
    !isSuspended &&
    delays.every(({ screenshotId }) => screenshotId !== null) &&
    selectEntitlementStatus(state) === 'ready' &&
    !selectIsRenewalUnknown(state) &&
    runningJobs.length < CONCURRENCY[selectTier(state)] &&
    runningJobs.filter(({ tier }) => tier === 'standard').length <
      selectRemainingQuota(state);
  return canStart ? selectWaitingIds(state)[0] : undefined;
}

/** Returns each running job and a successor for it, so that no upload waits for its image. */
export const selectIdsToPrepare = createAppSelector(
  [selectRunningJobs, selectWaitingIds],
  (runningJobs, waitingIds) => [
    ...runningJobs.map(({ screenshotId }) => screenshotId),
    ...waitingIds.slice(0, runningJobs.length),
  ],
);

type QueueStatus = 'idle' | 'running' | 'over-quota' | PauseReason;

export function selectQueueStatus(state: RootState): QueueStatus {
  if (selectQueuedCount(state) === 0) return 'idle';
  if (
    selectRemainingQuota(state) === 0 &&
    selectRunningJobs(state).length === 0
  )
    return 'over-quota';
  if (!state.device.isOnline) return 'unreachable';
  if (state.queue.delays.some(({ isMandatory }) => isMandatory)) return 'busy';
  return state.queue.pause?.reason ?? 'running';
}

/** Tells whether a job that can run has yet to succeed or fail. One that failed may never finish. */
export function selectHasUntriedJobs(state: RootState): boolean {
  return (
    selectQueueStatus(state) !== 'over-quota' &&
    selectQueuedScreenshots(state).some(
      ({ id }) => !state.queue.failureCounts[id],
    )
  );
}
