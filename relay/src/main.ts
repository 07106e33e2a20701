import { readModelConfig } from './config';
import { createVisionEngine } from './engines/vision/createVisionEngine';
import { runRelay } from './runRelay';

void runRelay(process.env, () =>
  createVisionEngine(readModelConfig(process.env)),
);
