import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import type { Extraction } from '@snapsprig/contract';
import type { FastifyInstance } from 'fastify';
import type { RelayConfig } from '../config';
import type { ExtractionEngine } from '../engines/ExtractionEngine';
import { ExtractionQueue } from '../ExtractionQueue';
import { resolveDates } from '../resolveDates';
import { createRequestSignal } from './createRequestSignal';
import { createAddressLimit, createDailyLimit } from './rateLimits';
import { readUpload } from './readUpload';

/** The Fastify plugin that serves `POST /extract`. */
export async function registerExtractRoute(
  relay: FastifyInstance,
  { engine, config }: { engine: ExtractionEngine; config: RelayConfig },
): Promise<void> {
  await relay.register(multipart);
  await relay.register(rateLimit, { global: false });

  const countExtraction = createDailyLimit(relay, config.dailyExtractionLimit);
  const queue = new ExtractionQueue({
    concurrency: engine.concurrency,
    maxLength: config.maxQueueLength,
    timeoutMs: config.queueTimeoutMs,
  });

  relay.post(
    '/extract',
    { onRequest: createAddressLimit(relay, config.rateLimitPerMinute) },
    async (request, reply): Promise<Extraction> => {
      const upload = await readUpload(request);
      const signal = createRequestSignal(reply.raw, config.extractionTimeoutMs);
      const output = await queue.runTask(upload.tier, signal, async () => {
        await countExtraction(request);
        return engine.extract({ ...upload, signal });
      });
      return resolveDates(output, upload.capturedAt);
    },
  );
}
