import type { ZodError } from 'zod';

/** Lists each invalid field and its problem on one line. Zod's messages quote no input value. */
export function formatIssues({ issues }: ZodError): string {
  return issues
    .map(({ path, message }) => `${path.join('.')}: ${message}`)
    .join('; ');
}
