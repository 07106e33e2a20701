import { readModelConfig } from '../../relay/src/config';
import { createOcrEngine } from '../../relay/src/engines/ocr/createOcrEngine';
import { createVisionEngine } from '../../relay/src/engines/vision/createVisionEngine';
import { runRelay } from '../../relay/src/runRelay';

const hasModelConfig = Object.entries(process.env).some(
  ([name, value]) => name.startsWith('MODEL_') && value,
);

void runRelay({ LOG_LEVEL: 'warn', ...process.env }, () =>
  hasModelConfig
    ? createVisionEngine(readModelConfig(process.env))
    : createOcrEngine(),
).then(address =>
  console.log(
    `Relay (${hasModelConfig ? 'vision' : 'OCR'} engine) listening at ${address}`,
  ),
);
