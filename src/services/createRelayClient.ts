import {
  type ErrorCode,
  errorReplySchema,
  extractionSchema,
} from '@snapsprig/contract';
import axios, { type AxiosResponse, type CreateAxiosDefaults } from 'axios';
import { getDeviceLocale } from '../domain/locale';
import type { ExtractionClient, ExtractionResult } from './ExtractionClient';

const REQUEST_TIMEOUT_MS = 30_000;
const DEFAULT_RETRY_AFTER_MS = 30_000;
const MAX_RETRY_AFTER_MS = 24 * 60 * 60_000;
const MALFORMED_REPLY: ErrorCode = 'malformed_reply';

/** Parses a `Retry-After` header, which holds either seconds or an HTTP date. */
function parseRetryAfter(header: string): number {
  const delayMs = /^\d+$/.test(header)
    ? Number(header) * 1000
    : Date.parse(header) - Date.now();
  return delayMs >= 0
    ? Math.min(delayMs, MAX_RETRY_AFTER_MS)
    : DEFAULT_RETRY_AFTER_MS;
}

function parseResponse({
  status,
  headers,
  data,
}: AxiosResponse<unknown>): ExtractionResult {
  if (status === 429 || status === 503) {
    return {
      kind: 'busy',
      retryAfterMs: parseRetryAfter(String(headers['retry-after'])),
    };
  }
  if (status >= 400) {
    return errorReplySchema.safeParse(data).data?.error.code === MALFORMED_REPLY
      ? { kind: 'malformed' }
      : { kind: 'refused', statusCode: status };
  }
  const extraction = extractionSchema.safeParse(data).data;
  return extraction ? { kind: 'ok', extraction } : { kind: 'malformed' };
}

/**
 * Creates the client of the relay at `relayUrl`. `adapter` defaults to XHR because Expo's `fetch`
 * rejects the `{uri, type, name}` form parts of a phone.
 */
export function createRelayClient(
  relayUrl: string,
  adapter: CreateAxiosDefaults['adapter'] = 'xhr',
): ExtractionClient {
  const http = axios.create({
    baseURL: relayUrl,
    adapter,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
  });

  return {
    extract({ formDataPart, capturedAt, signal }, tier) {
      const form = new FormData();
      form.append('tier', tier);
      form.append('capturedAt', capturedAt);
      form.append('locale', getDeviceLocale());
      // React Native's FormData takes a file reference where the DOM type names Blob.
      form.append('image', formDataPart as Blob);
      return http
        .postForm<unknown>('/extract', form, { signal })
        .then(parseResponse, () => ({ kind: 'unreachable' }));
    },
  };
}
