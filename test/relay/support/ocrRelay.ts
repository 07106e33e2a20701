import { readRelayConfig } from '../../../relay/src/config';
import { createRelay } from '../../../relay/src/createRelay';
import { createOcrEngine } from '../../../relay/src/engines/ocr/createOcrEngine';

/** Starts a relay with the OCR engine on an ephemeral port. */
export async function startOcrRelay(workerCount: number) {
  const relay = await createRelay({
    engine: await createOcrEngine({ workerCount }),
    config: readRelayConfig({ LOG_LEVEL: 'error' }),
  });
  const url = await relay.listen({ host: '127.0.0.1', port: 0 });
  return { url, close: () => relay.close() };
}
