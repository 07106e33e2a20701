import { randomUUID } from 'node:crypto';
import type { Tier } from '@snapsprig/contract';
import PQueue from 'p-queue';
import { RelayError } from './RelayError';

const PRIORITIES = { standard: 0, fast: 1, promoted: 2 };
const MAX_CONSECUTIVE_FAST_STARTS = 3;
const RETRY_AFTER_SECONDS = 5;

interface QueueLimits {
  concurrency: number;
  /** Waiting tasks per tier, so that a backlog in one tier cannot exclude the other. */
  maxLength: number;
  /** The longest that a task waits to start. */
  timeoutMs: number;
}

/**
 * A bounded queue in which `fast` goes first. After `MAX_CONSECUTIVE_FAST_STARTS` fast tasks have
 * started ahead of a waiting standard task, that task starts next.
 */
export class ExtractionQueue {
  private readonly queue: PQueue;
  private readonly waitingIds: Record<Tier, Set<string>> = {
    standard: new Set(),
    fast: new Set(),
  };
  private fastStartCount = 0;

  constructor(private readonly limits: QueueLimits) {
    this.queue = new PQueue({ concurrency: limits.concurrency });
  }

  /** Rejects with `overloaded` over a limit, and with the reason of `signal` when that aborts. */
  async runTask<Result>(
    tier: Tier,
    signal: AbortSignal,
    task: () => Promise<Result>,
  ): Promise<Result> {
    signal.throwIfAborted();
    const waitingIds = this.waitingIds[tier];
    if (waitingIds.size >= this.limits.maxLength) throw createOverloadError();

    const id = randomUUID();
    const timeout = new AbortController();
    const timer = setTimeout(
      () => timeout.abort(createOverloadError()),
      this.limits.timeoutMs,
    );
    const stopWaiting = () => {
      clearTimeout(timer);
      waitingIds.delete(id);
    };
    const taskSignal = AbortSignal.any([signal, timeout.signal]);
    taskSignal.addEventListener('abort', stopWaiting, { once: true });
    waitingIds.add(id);

    return this.queue.add(
      () => {
        taskSignal.removeEventListener('abort', stopWaiting);
        stopWaiting();
        this.preventStarvation(tier);
        return task();
      },
      { id, priority: PRIORITIES[tier], signal: taskSignal },
    );
  }

  private preventStarvation(startedTier: Tier): void {
    const [oldestStandardId] = this.waitingIds.standard;
    if (startedTier === 'standard' || oldestStandardId === undefined) {
      this.fastStartCount = 0;
    } else if (++this.fastStartCount >= MAX_CONSECUTIVE_FAST_STARTS) {
      this.queue.setPriority(oldestStandardId, PRIORITIES.promoted);
    }
  }
}

function createOverloadError(): RelayError {
  return new RelayError(
    'overloaded',
    'The relay is at capacity.',
    RETRY_AFTER_SECONDS,
  );
}
