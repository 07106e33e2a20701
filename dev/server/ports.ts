import { once } from 'node:events';
import { createServer } from 'node:net';
import { z } from 'zod';

export const LOOPBACK_ADDRESS = '127.0.0.1';

const portSchema = z.coerce.number().int().min(1).max(65_535);

/** Returns the port in the environment variable `name`. Rejects if it is invalid or in use. */
export async function readFreePort(
  name: string,
  defaultPort: number,
): Promise<number> {
  const port = portSchema.safeParse(process.env[name] ?? defaultPort).data;
  if (!port)
    throw new Error(`${name} is not a port number: ${process.env[name]}`);

  const server = createServer().listen(port, LOOPBACK_ADDRESS);
  await once(server, 'listening').catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'EADDRINUSE'
      ? new Error(
          `Port ${port} is in use. Stop its process, or set ${name} to another port.`,
        )
      : error;
  });
  await once(server.close(), 'close');
  return port;
}
