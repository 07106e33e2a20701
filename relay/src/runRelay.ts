import closeWithGrace from 'close-with-grace';
import { type Environment, readRelayConfig } from './config';
import { createRelay } from './createRelay';
import type { ExtractionEngine } from './engines/ExtractionEngine';

const DRAIN_MARGIN_MS = 3000;

/**
 * Runs the relay as this process, which drains on a termination signal, and returns its address.
 * A failed start prints one line and exits with status 1.
 */
export async function runRelay(
  environment: Environment,
  createEngine: () => ExtractionEngine | Promise<ExtractionEngine>,
): Promise<string> {
  try {
    const config = readRelayConfig(environment);
    const relay = await createRelay({ engine: await createEngine(), config });
    closeWithGrace(
      { delay: config.extractionTimeoutMs + DRAIN_MARGIN_MS, logger: false },
      async ({ err, signal }) => {
        if (err) relay.log.error({ err }, 'uncaught error');
        relay.log.info({ signal }, 'draining');
        await relay.close();
      },
    );
    return await relay.listen({ host: config.host, port: config.port });
  } catch (error) {
    console.error(`Cannot start the relay: ${(error as Error).message}`);
    process.exit(1);
  }
}
