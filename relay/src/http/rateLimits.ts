import type { FastifyInstance, FastifyRequest } from 'fastify';
import { RelayError } from '../RelayError';

/** Returns a hook that rejects a client address after `maxPerMinute` requests. */
export function createAddressLimit(
  relay: FastifyInstance,
  maxPerMinute: number,
) {
  return relay.rateLimit({
    max: maxPerMinute,
    timeWindow: '1 minute',
    errorResponseBuilder: () =>
      new RelayError(
        'rate_limited',
        `The limit is ${maxPerMinute} requests per minute.`,
      ),
  });
}

/** Returns a function that counts one extraction, and rejects after `maxPerDay` from all clients. */
export function createDailyLimit(relay: FastifyInstance, maxPerDay: number) {
  const incrementCount = relay.createRateLimit({
    max: maxPerDay,
    timeWindow: '1 day',
    keyGenerator: () => 'instance',
  });
  return async (request: FastifyRequest): Promise<void> => {
    const limit = await incrementCount(request);
    // `isAllowed` means that the key is on an allow list, not that it is under the limit.
    if (!limit.isAllowed && limit.isExceeded) {
      throw new RelayError(
        'daily_limit_reached',
        'The relay has reached its daily extraction limit.',
        limit.ttlInSeconds,
      );
    }
  };
}
