import { ERROR_STATUS_CODES, type ErrorReply } from '@snapsprig/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { RelayError } from '../RelayError';

/** Discards the message of any other error, since it may quote the request or extracted text. */
function toRelayError(error: FastifyError | RelayError): RelayError {
  if (error instanceof RelayError) return error;
  if (error.statusCode && error.statusCode < 500) {
    return new RelayError(
      'invalid_request',
      'The request needs a valid URL and a multipart/form-data body.',
    );
  }
  return new RelayError('internal_error', 'The relay failed unexpectedly.');
}

/** Logs `error` and replies with the contract's error body. */
export function sendError(
  error: FastifyError | RelayError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message, retryAfter } = toRelayError(error);
  const statusCode = ERROR_STATUS_CODES[code];

  if (code === 'internal_error') {
    request.log.error({ code, err: error }, message);
  } else {
    request.log[statusCode >= 500 ? 'warn' : 'info']({ code }, message);
  }

  if (retryAfter !== undefined) reply.header('retry-after', retryAfter);
  reply
    .code(statusCode)
    .send({ error: { code, message } } satisfies ErrorReply);
}
