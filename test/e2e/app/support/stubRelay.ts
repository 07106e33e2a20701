import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { arrayBuffer } from 'node:stream/consumers';
import { createExtraction } from '../../../support/records';

interface Reply {
  status?: number;
  headers?: Record<string, string>;
  body?: string;
}

/** Starts an HTTP server that records each upload and sends the next of `replies`, or a valid one. */
export async function startStubRelay() {
  const requests: { headers: IncomingHttpHeaders; form: FormData }[] = [];
  const replies: Reply[] = [];

  const server = createServer(async (request, response) => {
    const form = await new Response(await arrayBuffer(request), {
      headers: { 'content-type': String(request.headers['content-type']) },
    }).formData();
    requests.push({ headers: request.headers, form });

    const {
      status = 200,
      headers,
      body = JSON.stringify(createExtraction()),
    } = replies.shift() ?? {};
    response
      .writeHead(status, { 'content-type': 'application/json', ...headers })
      .end(body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    extractUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}/extract`,
    requests,
    replies,
    close: () => server.close().closeAllConnections(),
  };
}

export type StubRelay = Awaited<ReturnType<typeof startStubRelay>>;
