import cors from '@fastify/cors';
import { fastify, type FastifyInstance } from 'fastify';
import type { RelayConfig } from './config';
import type { ExtractionEngine } from './engines/ExtractionEngine';
import { drainConnectionsOnClose } from './http/drainConnections';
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
    // With Node's defaults for these two, a stalled upload would last up to 90 s.
    http: {
      headersTimeout: UPLOAD_TIMEOUT_MS,
      connectionsCheckingInterval: 1000,
    },
    // Fastify's own replies for these two cases do not have the contract's error body.
    return503OnClosing: false,
    frameworkErrors: sendError,
  });

  relay.removeAllContentTypeParsers();
  relay.setErrorHandler(sendError);
  relay.setNotFoundHandler(() => {
    throw new RelayError(
      'not_found',
      'The routes are POST /extract and GET /health.',
    );
  });

  // A cached reply would keep the text of a screenshot after the user has deleted it.
  relay.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });

  drainConnectionsOnClose(relay);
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
