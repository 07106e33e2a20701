import { once } from 'node:events';
import path from 'node:path';
import httpProxy from '@fastify/http-proxy';
import fastifyStatic from '@fastify/static';
import fastify from 'fastify';
import { LOOPBACK_ADDRESS, readFreePort } from './ports';
import { spawnExpo, spawnRelay } from './processes';

/** Metro inlines the relay URL and caches the result, so the URL must not contain a port. */
const RELAY_PATH = '/relay';

/** Builds the dev page for production, serves it with the relay, and returns its URL. */
export async function servePreview(): Promise<string> {
  const pagePort = await readFreePort('PAGE_PORT', 8090);
  const relayPort = await readFreePort('RELAY_PORT', pagePort + 1);
  const outputDirectory = path.resolve(`dev/.expo/preview-${pagePort}`);

  const build = spawnExpo(
    ['export', '--platform', 'web', '--output-dir', outputDirectory, 'dev'],
    {
      EXPO_PUBLIC_DEV_RELAY_URL: RELAY_PATH,
    },
  );
  await Promise.all([once(build, 'exit'), spawnRelay(relayPort)]);

  return fastify()
    .register(fastifyStatic, { root: outputDirectory })
    .register(httpProxy, {
      prefix: RELAY_PATH,
      upstream: `http://${LOOPBACK_ADDRESS}:${relayPort}`,
    })
    .listen({ host: LOOPBACK_ADDRESS, port: pagePort });
}
