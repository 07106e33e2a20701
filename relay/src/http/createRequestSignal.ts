import type { ServerResponse } from 'node:http';
import { finished } from 'node:stream';
import { RelayError } from '../RelayError';

/**
 * Returns a signal that aborts when the client disconnects, or after `timeoutMs`. Fastify's
 * `request.signal` and `handlerTimeout` cannot do this: both end on the request's `close` event,
 * which Node emits as soon as the upload has been read.
 */
export function createRequestSignal(
  response: ServerResponse,
  timeoutMs: number,
): AbortSignal {
  const controller = new AbortController();
  const timer = setTimeout(() => {
    controller.abort(
      new RelayError(
        'upstream_timeout',
        `The extraction did not finish within ${timeoutMs / 1000} s.`,
      ),
    );
  }, timeoutMs);
  finished(response, disconnectError => {
    clearTimeout(timer);
    if (disconnectError) {
      controller.abort(
        new RelayError('invalid_request', 'The client disconnected.'),
      );
    }
  });
  return controller.signal;
}
