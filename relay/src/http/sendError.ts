import { ERROR_STATUS_CODES, type ErrorReply } from '@snapsprig/contract';
import { errorCodes, type FastifyReply, type FastifyRequest } from 'fastify';
import { RelayError } from '../RelayError';

/** Discards the message of any other error, since it may quote the request or extracted text. */
function toRelayError(error: unknown): RelayError {
  if (error instanceof RelayError) return error;
  if (error instanceof errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE) {
    return new RelayError(
      'invalid_request',
      'Content-Type must be multipart/form-data.',
    );
  }
  if (error instanceof errorCodes.FST_ERR_BAD_URL) {
    return new RelayError('invalid_request', 'The URL is malformed.');
  }
  return new RelayError('internal_error', 'The relay failed unexpectedly.');
}

/** Logs `error` and replies with the contract's error body. */
export function sendError(
  error: unknown,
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
