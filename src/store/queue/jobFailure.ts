import { getSettledStatus, type Screenshot } from '../../domain/screenshot';
import type { ExtractionFailure } from '../../services/ExtractionClient';
import type { PauseReason } from './queueSlice';

const MAX_ATTEMPTS = 3;

export interface PreparationFailure {
  kind:
    | 'stalled'
    | 'inaccessible'
    | 'undecodable'
    | 'unencodable'
    | 'too-tall'
    | 'storage';
}

export type JobFailure = ExtractionFailure | PreparationFailure;

interface FailurePolicy {
  /** The error that the user sees. A failure without one uses no attempt and is never final. */
  message?: string;
  /** True when another attempt would fail in the same way. */
  isPermanent?: boolean;
  /** Set when the other jobs would fail too, so that the whole queue waits. */
  pauseReason?: PauseReason;
}

export const FAILURE_POLICIES: Record<JobFailure['kind'], FailurePolicy> = {
  unreachable: { pauseReason: 'unreachable' },
  storage: { pauseReason: 'storage' },
  busy: {
    message: 'The reading service is busy. Try again later.',
    pauseReason: 'busy',
  },
  refused: { message: 'The reading service had a problem. Try again later.' },
  malformed: { message: "Couldn't read this screenshot" },
  stalled: { message: 'Photos took too long to load this screenshot.' },
  unencodable: {
    message: "Couldn't prepare this image. Free up some storage and try again.",
  },
  inaccessible: {
    message:
      'This screenshot was deleted from Photos, or Snapsprig no longer has access to it.',
    isPermanent: true,
  },
  undecodable: {
    message:
      "Couldn't open this image. It may be damaged, empty or not downloaded yet.",
    isPermanent: true,
  },
  'too-tall': {
    message: 'This screenshot is too long to read. Crop it into shorter parts.',
    isPermanent: true,
  },
};

/** Returns `screenshot` after `failure`: queued again, or out of the queue with an error. */
export function applyFailure(
  screenshot: Screenshot,
  { kind }: JobFailure,
): Screenshot {
  const { message, isPermanent } = FAILURE_POLICIES[kind];
  if (message === undefined) return { ...screenshot, status: 'queued' };

  const attempts = screenshot.attempts + 1;
  const isMalformed = kind === 'malformed';
  const isFinal =
    isPermanent ||
    attempts >= MAX_ATTEMPTS ||
    (isMalformed && screenshot.hadMalformedReply);
  return {
    ...screenshot,
    attempts,
    hadMalformedReply: screenshot.hadMalformedReply || isMalformed,
    status: isFinal ? getSettledStatus(screenshot) : 'queued',
    error: isFinal ? message : null,
  };
}
