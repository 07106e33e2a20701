import type { FastifyServerOptions } from 'fastify';
import type { RelayConfig } from '../config';

export interface LogStream {
  write(line: string): void;
}

/**
 * Replaces Fastify's serializers, which log the client address, the URL and error messages.
 * A request is logged as its method and route, and an error as its type and stack frames.
 */
export function createLoggerOptions(
  level: RelayConfig['logLevel'],
  stream?: LogStream,
): FastifyServerOptions['logger'] {
  return {
    level,
    stream,
    serializers: {
      req: ({ method, routeOptions }) => ({ method, route: routeOptions.url }),
      err: ({ name, message, stack = '' }) => ({
        type: name,
        message: '[redacted]',
        stack: (stack.replace(message, '').match(/^ +at .+$/gm) ?? []).join(
          '\n',
        ),
      }),
    },
  };
}
