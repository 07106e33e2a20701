import { EventEmitter, on } from 'node:events';
import {
  type Environment,
  readModelConfig,
  readRelayConfig,
  type RelayConfig,
} from '../../../relay/src/config';
import { createRelay } from '../../../relay/src/createRelay';
import type { ExtractionEngine } from '../../../relay/src/engines/ExtractionEngine';
import { createVisionEngine } from '../../../relay/src/engines/vision/createVisionEngine';
import { type FormFields, postExtract } from './extractRequest';
import { type ModelCall, startMockModel } from './mockModel';

const cleanups: (() => unknown)[] = [];

afterEach(async () => {
  for (const cleanUp of cleanups.splice(0)) await cleanUp();
});

export function addCleanup(cleanUp: () => unknown) {
  cleanups.push(cleanUp);
}

/** Leaves a call unanswered, for the test to take with `waitForCall`. */
export const holdCall = () => undefined;

export async function startTestModel(
  handleCall = (call: ModelCall): unknown => call.sendOutput(),
) {
  const calls: ModelCall[] = [];
  const emitter = new EventEmitter();
  const arrivals = on(emitter, 'call');
  const model = await startMockModel(call => {
    calls.push(call);
    emitter.emit('call', call);
    handleCall(call);
  });
  addCleanup(model.close);
  return {
    ...model,
    calls,
    waitForCall: async (): Promise<ModelCall> =>
      (await arrivals.next()).value[0],
  };
}

interface TestRelayOptions {
  handleCall?: (call: ModelCall) => unknown;
  environment?: Environment;
  config?: Partial<RelayConfig>;
  engine?: Partial<ExtractionEngine>;
}

/** Starts a relay with the vision engine and a mock model. Both stop after the test. */
export async function startTestRelay(options: TestRelayOptions = {}) {
  const model = await startTestModel(options.handleCall);
  const environment = { ...model.environment, ...options.environment };
  const logLines: string[] = [];
  const relay = await createRelay({
    engine: {
      ...createVisionEngine(readModelConfig(environment)),
      ...options.engine,
    },
    config: { ...readRelayConfig(environment), ...options.config },
    logStream: { write: line => logLines.push(line) },
  });
  const url = await relay.listen({ host: '127.0.0.1', port: 0 });
  addCleanup(() => {
    relay.server.closeAllConnections();
    return relay.close();
  });

  return {
    url,
    model,
    logLines,
    extract: (fields?: FormFields, init?: RequestInit) =>
      postExtract(url, fields, init),
  };
}

export async function expectError(
  response: Response,
  statusCode: number,
  code: string,
  messagePattern: string | RegExp = /\S/,
) {
  expect({ statusCode: response.status, body: await response.json() }).toEqual({
    statusCode,
    body: { error: { code, message: expect.stringMatching(messagePattern) } },
  });
}
