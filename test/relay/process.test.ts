import { once } from 'node:events';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { postExtract } from './support/extractRequest';
import { FLIGHT_OUTPUT } from './support/mockModel';
import { spawnRelay } from './support/spawnRelay';
import { addCleanup, holdCall, startTestModel } from './support/testRelay';

function spawnTestRelay(environment, entryPoint?) {
  const relay = spawnRelay(environment, entryPoint);
  addCleanup(() => relay.child.kill('SIGKILL'));
  return relay;
}

test('on SIGTERM, the relay finishes its request, exits, and leaves no file', async () => {
  const directory = await mkdtemp(path.join(tmpdir(), 'relay-'));
  addCleanup(() => rm(directory, { recursive: true }));
  const model = await startTestModel(holdCall);
  const relay = spawnTestRelay({
    ...model.environment,
    HOME: directory,
    TMPDIR: directory,
    TSX_DISABLE_CACHE: '1',
    OPENAI_LOG: 'debug',
  });
  const url = await relay.waitForUrl();
  const unusedConnection = connect(Number(new URL(url).port), '127.0.0.1');
  await once(unusedConnection, 'connect');
  const request = postExtract(url);
  const call = await model.waitForCall();

  relay.child.kill('SIGTERM');
  await relay.waitForOutput(/draining/);
  call.sendOutput();

  const response = await request;
  expect(await response.json()).toMatchObject(FLIGHT_OUTPUT);
  expect(response.headers.get('connection')).toBe('close');
  expect(await relay.exitCode).toBe(0);
  expect(await readdir(directory)).toEqual([]);
  expect(relay.getOutput()).not.toMatch(/base64|Lisbon/);
});

test('without a model, the relay exits and names the missing variables', async () => {
  const relay = spawnTestRelay({
    MODEL_STANDARD: 'small',
    MODEL_FAST: 'large',
  });

  expect(await relay.exitCode).toBe(1);
  expect(relay.getOutput()).toBe(
    'Cannot start the relay: MODEL_BASE_URL: not set; MODEL_API_KEY: not set\n',
  );
});

test('on a port in use, the development relay exits with one line', async () => {
  const { environment } = await startTestModel();
  const { port } = new URL(environment.MODEL_BASE_URL);

  const relay = spawnTestRelay(
    { ...environment, PORT: port },
    'dev/server/startRelay.ts',
  );

  expect(await relay.exitCode).toBe(1);
  expect(relay.getOutput()).toMatch(
    new RegExp(`^Cannot start the relay: .*already in use.*:${port}\n$`),
  );
});
