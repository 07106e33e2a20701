import { z } from 'zod';

export const ERROR_STATUS_CODES = {
  invalid_request: 400,
  not_found: 404,
  limit_exceeded: 413,
  unsupported_image: 415,
  rate_limited: 429,
  internal_error: 500,
  malformed_reply: 502,
  upstream_error: 502,
  overloaded: 503,
  daily_limit_reached: 503,
  upstream_timeout: 504,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS_CODES;

/** `code` is any string, so that an installed app can read the errors of a newer relay. */
export const errorReplySchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;
