import type { ErrorCode } from '@snapsprig/contract';

/**
 * A failure that the contract describes. `message` is logged and sent to the client, so it must
 * quote nothing from the request or from the model's reply.
 */
export class RelayError extends Error {
  override readonly name = 'RelayError';

  constructor(
    readonly code: ErrorCode,
    message: string,
    /** The `Retry-After` header: seconds or an HTTP date. */
    readonly retryAfter?: number | string,
  ) {
    super(message);
  }
}
