import { nanoid } from '@reduxjs/toolkit';
import {
  type Extraction,
  mergeExtractions,
  type Tier,
} from '@snapsprig/contract';
import { applyExtraction } from '../../domain/applyExtraction';
import { toTimestamp, toWallTime } from '../../domain/dates';
import { hasResult, isInQueue, type Screenshot } from '../../domain/screenshot';
import type { ExtractionResult } from '../../services/ExtractionClient';
import { selectFreeUsed } from '../entitlement/entitlementSelectors';
import { entitlementChanged } from '../entitlement/entitlementSlice';
import { writeKeychain } from '../entitlement/entitlementThunks';
import { selectScreenshot } from '../library/librarySelectors';
import { updateScreenshot } from '../library/saveScreenshots';
import { runUnattended } from '../notices/runUnattended';
import { selectSettings } from '../settings/settingsSlice';
import type { AppThunk, AppAsyncThunk } from '../types';
import { applyFailure, FAILURE_POLICIES, type JobFailure } from './jobFailure';
import { getPreparation } from './preparations';
import {
  type Delay,
  delayElapsed,
  delayStarted,
  jobFailed,
  jobSucceeded,
} from './queueSlice';

const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 60_000;

const getBackoffMs = (failureCount: number) =>
  Math.min(MAX_BACKOFF_MS, INITIAL_BACKOFF_MS * 2 ** (failureCount - 1));

const extractScreenshot =
  (
    screenshot: Screenshot,
    tier: Tier,
    signal: AbortSignal,
  ): AppAsyncThunk<ExtractionResult | JobFailure> =>
  async (dispatch, _getState, { extractionClient }) => {
    const preparation = await dispatch(getPreparation(screenshot.id));
    if (preparation.kind !== 'ok') return preparation;

    const capturedAt = toWallTime(toTimestamp(screenshot.capturedAt));
    const extractions: Extraction[] = [];
    for (const { formDataPart } of preparation.tiles) {
      if (signal.aborted) return { kind: 'unreachable' };
      const result = await extractionClient.extract(
        { formDataPart, capturedAt, signal },
        tier,
      );
      if (result.kind !== 'ok') return result;
      extractions.push(result.extraction);
    }
    return { kind: 'ok', extraction: mergeExtractions(extractions) };
  };

/** Stores the result together with its charge, so that a process kill cannot separate them. */
const recordSuccess =
  (screenshotId: string, extraction: Extraction, tier: Tier): AppThunk =>
  (dispatch, getState, { clock }) => {
    const isCharged = tier === 'standard';
    const freeUsed = selectFreeUsed(getState()) + 1;
    const { cleanupAfterProcess } = selectSettings(getState());
    dispatch(
      updateScreenshot(screenshotId, screenshot => ({
        ...applyExtraction(screenshot, extraction, clock.now()),
        ...(isCharged && { freeUsedAfterCharge: freeUsed }),
        ...(!hasResult(screenshot) && {
          isCleanupPending: cleanupAfterProcess,
        }),
      })),
    );
    dispatch(jobSucceeded(undefined));
    if (isCharged) {
      dispatch(entitlementChanged({ freeUsed }));
      void dispatch(writeKeychain());
    }
  };

const startDelay =
  (durationMs: number, delay: Omit<Delay, 'id'>): AppThunk =>
  dispatch => {
    const id = nanoid();
    dispatch(delayStarted({ id, ...delay }));
    setTimeout(() => dispatch(delayElapsed(id)), durationMs);
  };

const recordFailure =
  (screenshotId: string, failure: JobFailure): AppThunk =>
  (dispatch, getState) => {
    void dispatch(
      runUnattended(
        updateScreenshot(screenshotId, screenshot =>
          applyFailure(screenshot, failure),
        ),
      ),
    );
    const screenshot = selectScreenshot(getState(), screenshotId);
    const isFinal = !screenshot || !isInQueue(screenshot);
    dispatch(
      jobFailed({
        screenshotId,
        isFinal,
        pauseReason: FAILURE_POLICIES[failure.kind].pauseReason,
      }),
    );

    const { failureCounts, pause } = getState().queue;
    const failureCount = failureCounts[screenshotId];
    if (failureCount)
      dispatch(
        startDelay(getBackoffMs(failureCount), {
          screenshotId,
          isMandatory: false,
        }),
      );
    if (pause)
      dispatch(
        startDelay(getBackoffMs(pause.consecutiveCount), {
          screenshotId: null,
          isMandatory: false,
        }),
      );
    if (failure.kind === 'busy')
      dispatch(
        startDelay(failure.retryAfterMs, {
          screenshotId: null,
          isMandatory: true,
        }),
      );
  };

/** Runs one attempt and records its outcome, unless `signal` aborts first. Never rejects. */
export const runJob =
  (screenshot: Screenshot, tier: Tier, signal: AbortSignal): AppAsyncThunk =>
  async dispatch => {
    try {
      dispatch(
        updateScreenshot(screenshot.id, () => ({ status: 'processing' })),
      );
      const result = await dispatch(
        extractScreenshot(screenshot, tier, signal),
      );
      if (signal.aborted) return;
      dispatch(
        result.kind === 'ok'
          ? recordSuccess(screenshot.id, result.extraction, tier)
          : recordFailure(screenshot.id, result),
      );
    } catch {
      dispatch(recordFailure(screenshot.id, { kind: 'storage' }));
    }
  };
