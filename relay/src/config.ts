import { z } from 'zod';
import { formatIssues } from './formatIssues';

export type Environment = Record<string, string | undefined>;

const countSchema = z.coerce.number().int().positive();

const relayConfigSchema = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
    RATE_LIMIT_PER_MINUTE: countSchema.default(600),
    DAILY_EXTRACTION_LIMIT: countSchema.default(10_000),
    MAX_QUEUE_LENGTH: countSchema.default(64),
    TRUST_PROXY: z.union([z.stringbool(), z.string()]).default(false),
    CORS_ORIGIN: z
      .string()
      .transform(origins => origins.split(',').map(origin => origin.trim()))
      .pipe(z.array(z.url({ protocol: /^https?$/ })))
      .default([]),
    LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
  })
  .transform(variables => ({
    host: variables.HOST,
    port: variables.PORT,
    rateLimitPerMinute: variables.RATE_LIMIT_PER_MINUTE,
    dailyExtractionLimit: variables.DAILY_EXTRACTION_LIMIT,
    maxQueueLength: variables.MAX_QUEUE_LENGTH,
    trustProxy: variables.TRUST_PROXY,
    corsOrigins: variables.CORS_ORIGIN.map(url => new URL(url).origin),
    logLevel: variables.LOG_LEVEL,
    /** Covers queueing and extraction, and ends before the app's own timeout of 30 s. */
    extractionTimeoutMs: 25_000,
    /** Leaves the engine most of `extractionTimeoutMs`, so that no paid call starts too late. */
    queueTimeoutMs: 10_000,
  }));
export type RelayConfig = z.infer<typeof relayConfigSchema>;

const modelConfigSchema = z
  .object({
    MODEL_BASE_URL: z.url({ protocol: /^https?$/ }),
    MODEL_API_KEY: z.string().trim(),
    MODEL_STANDARD: z.string(),
    MODEL_FAST: z.string(),
    MODEL_OMIT_STORE: z.stringbool().default(false),
    MODEL_CONCURRENCY: countSchema.default(128),
  })
  .transform(variables => ({
    baseUrl: variables.MODEL_BASE_URL,
    apiKey: variables.MODEL_API_KEY,
    models: { standard: variables.MODEL_STANDARD, fast: variables.MODEL_FAST },
    omitStore: variables.MODEL_OMIT_STORE,
    concurrency: variables.MODEL_CONCURRENCY,
  }));
export type ModelConfig = z.infer<typeof modelConfigSchema>;

/** Treats an empty variable as unset. The error names every invalid variable, and no value. */
function parseEnvironment<Config>(
  schema: z.ZodType<Config>,
  environment: Environment,
): Config {
  const result = schema.safeParse(
    Object.fromEntries(
      Object.entries(environment).filter(([, value]) => value),
    ),
    { error: issue => (issue.input === undefined ? 'not set' : undefined) },
  );
  if (result.success) return result.data;
  throw new Error(formatIssues(result.error));
}

export function readRelayConfig(environment: Environment): RelayConfig {
  return parseEnvironment(relayConfigSchema, environment);
}

export function readModelConfig(environment: Environment): ModelConfig {
  return parseEnvironment(modelConfigSchema, environment);
}
