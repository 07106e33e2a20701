import OpenAI, { APIError, RateLimitError } from 'openai';
import type { ModelConfig } from '../../config';
import { RelayError } from '../../RelayError';
import type { ExtractionEngine } from '../ExtractionEngine';
import { createMessages } from './createMessages';
import { OUTPUT_JSON_SCHEMA } from './outputJsonSchema';
import { parseCompletion } from './parseCompletion';

/** Includes reasoning tokens, and leaves room for a full agenda. */
const MAX_COMPLETION_TOKENS = 8192;
const DEFAULT_RETRY_AFTER_SECONDS = 30;

/** Keeps only the status: a provider's error message can quote the key or the request. */
function toUpstreamError(error: unknown): RelayError {
  if (error instanceof RateLimitError) {
    return new RelayError(
      'overloaded',
      'The model provider is limiting requests.',
      error.headers.get('retry-after') ?? DEFAULT_RETRY_AFTER_SECONDS,
    );
  }
  return new RelayError(
    'upstream_error',
    error instanceof APIError && error.status
      ? `The model provider answered with status ${error.status}.`
      : 'The request to the model provider failed.',
  );
}

/** Creates the engine that reads images through an OpenAI-compatible chat-completions endpoint. */
export function createVisionEngine(config: ModelConfig): ExtractionEngine {
  const client = new OpenAI({
    baseURL: config.baseUrl,
    apiKey: config.apiKey,
    // The app retries, and counts the attempts.
    maxRetries: 0,
    // Overrides OPENAI_LOG, whose debug level prints the image.
    logLevel: 'off',
  });

  return {
    name: 'vision',
    concurrency: config.concurrency,
    async extract(request) {
      const completion = await client.chat.completions
        .create(
          {
            model: config.models[request.tier],
            messages: createMessages(request),
            response_format: {
              type: 'json_schema',
              json_schema: {
                name: 'extraction',
                strict: true,
                schema: OUTPUT_JSON_SCHEMA,
              },
            },
            max_completion_tokens: MAX_COMPLETION_TOKENS,
            store: config.omitStore ? undefined : false,
          },
          { signal: request.signal },
        )
        .catch((error: unknown) => {
          throw toUpstreamError(error);
        });
      return parseCompletion(completion);
    },
    close: () => Promise.resolve(),
  };
}
