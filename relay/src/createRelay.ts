import cors from '@fastify/cors';
import { fastify, type FastifyInstance } from 'fastify';
import type { RelayConfig } from './config';
import type { ExtractionEngine } from './engines/ExtractionEngine';
import { registerExtractRoute } from './http/extractRoute';
import { createLoggerOptions, type LogStream } from './http/logging';
import { sendError } from './http/sendError';
import { RelayError } from './RelayError';

const UPLOAD_TIMEOUT_MS = 30_000;

interface RelayOptions {
  /** Closed with the relay. */
  engine: ExtractionEngine;
  config: RelayConfig;
  /** Defaults to standard output. */
  logStream?: LogStream;
}

/** Creates the HTTP service. The caller starts it with `listen` and drains it with `close`. */
export async function createRelay({
  engine,
  config,
  logStream,
}: RelayOptions): Promise<FastifyInstance> {
  const relay = fastify({
    logger: createLoggerOptions(config.logLevel, logStream),
    trustProxy: config.trustProxy,
    requestTimeout: UPLOAD_TIMEOUT_MS,
    // Fastify's own replies for these two cases do not have the contract's error body.
    return503OnClosing: false,
    frameworkErrors: sendError,
  });

  relay.setErrorHandler(sendError);
  relay.setNotFoundHandler(() => {
    throw new RelayError(
      'not_found',
      'The routes are POST /extract and GET /health.',
    );
  });

  // `close` waits for every connection, and a keep-alive connection outlasts its last reply.
  relay.addHook('onSend', (_request, reply, _payload, done) => {
    if (!relay.server.listening) reply.header('connection', 'close');
    done();
  });
  relay.addHook('onClose', () => engine.close());

  await relay.register(cors, {
    origin: config.corsOrigins,
    exposedHeaders: ['Retry-After'],
  });
  await relay.register(registerExtractRoute, { engine, config });
  relay.get('/health', { logLevel: 'silent' }, () => ({
    status: 'ok',
    engine: engine.name,
  }));

  return relay;
}
