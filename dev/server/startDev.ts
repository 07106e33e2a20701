import { LOOPBACK_ADDRESS, readFreePort } from './ports';
import {
  runUntilTerminated,
  spawnExpo,
  spawnRelay,
  waitForPort,
} from './processes';

/** Metro bundles on the first request. Making it here spares the browser a blank page. */
async function waitForBundle(port: number) {
  await waitForPort(port);
  const pageUrl = `http://${LOOPBACK_ADDRESS}:${port}`;
  const html = await (await fetch(pageUrl)).text();
  for (const scriptPath of html.match(/(?<=<script src=")[^"]+/g) ?? [])
    await (await fetch(pageUrl + scriptPath)).arrayBuffer();
}

runUntilTerminated(async () => {
  const pagePort = await readFreePort('PAGE_PORT', 8081);
  const relayPort = await readFreePort('RELAY_PORT', 8787);
  const pageUrl = `http://localhost:${pagePort}`;

  console.log('Starting the relay and bundling the app…');
  spawnExpo(['start', 'dev', '--localhost', '--port', String(pagePort)], {
    EXPO_PUBLIC_DEV_RELAY_URL: `http://${LOOPBACK_ADDRESS}:${relayPort}`,
    EXPO_NO_METRO_LAZY: '1',
  });
  await Promise.all([
    spawnRelay(relayPort, {
      CORS_ORIGIN: `${pageUrl},http://${LOOPBACK_ADDRESS}:${pagePort}`,
    }),
    waitForBundle(pagePort),
  ]);
  console.log(`Snapsprig is ready at ${pageUrl} (Ctrl-C stops it)`);
});
