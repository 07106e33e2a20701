import type { BrowserContext } from '@playwright/test';

const NON_LOOPBACK_URL =
  /^https?:\/\/(?!(localhost|127\.0\.0\.1|\[::1\])(:\d+)?\/)/;

/**
 * Returns a live list of the console errors, uncaught exceptions and non-loopback requests in
 * `context`. Such requests are blocked.
 */
export async function collectPageErrors(
  context: BrowserContext,
): Promise<string[]> {
  const errors: string[] = [];
  context.on('console', message => {
    if (message.type() === 'error')
      errors.push(
        `Console error: ${message.text()} (${message.location().url})`,
      );
  });
  context.on('weberror', webError =>
    errors.push(
      `Uncaught exception: ${webError.error().stack || webError.error()}`,
    ),
  );
  await context.route(NON_LOOPBACK_URL, route => {
    errors.push(`Non-loopback request: ${route.request().url()}`);
    return route.abort();
  });
  return errors;
}
