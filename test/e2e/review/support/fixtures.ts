import { AppDriver } from '../../support/AppDriver';
import { CONTEXT_OPTIONS } from '../../support/browserOptions';
import { test as base } from '../../support/fixtures';

export const PHONE_VIEWPORT = CONTEXT_OPTIONS.viewport;
export const PLATFORMS = ['ios', 'android'] as const;

export const test = base.extend<{ ui: AppDriver }>({
  // Narrow, so that the page loads no panel, and tall, so that a short feed is mounted whole.
  viewport: { ...PHONE_VIEWPORT, height: 1500 },
  contextOptions: { reducedMotion: 'reduce' },
  ui: ({ phone }, use) => use(new AppDriver(phone)),
});

export { expect } from '../../support/fixtures';
