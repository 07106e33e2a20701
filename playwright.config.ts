import { defineConfig } from '@playwright/test';
import {
  CONTEXT_OPTIONS,
  getLaunchOptions,
} from './test/e2e/support/browserOptions';

const {
  CI,
  E2E_BASE_URL,
  E2E_OUTPUT_DIRECTORY,
  E2E_PORT = '8092',
} = process.env;
const baseURL = E2E_BASE_URL ?? `http://127.0.0.1:${E2E_PORT}`;

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: E2E_OUTPUT_DIRECTORY ?? `test-results/${E2E_PORT}`,
  fullyParallel: true,
  workers: '100%',
  forbidOnly: Boolean(CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    ...CONTEXT_OPTIONS,
    baseURL,
    launchOptions: getLaunchOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  webServer: E2E_BASE_URL
    ? undefined
    : {
        command: 'node --import tsx dev/server/startPreview.ts',
        env: { PAGE_PORT: E2E_PORT, RELAY_PORT: String(Number(E2E_PORT) + 1) },
        url: baseURL,
        timeout: 300_000,
      },
});
