import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';

/**
 * Lets `relay.close()` finish with the last reply. Node closes only the connections that are idle
 * between requests, and would wait for those that have a request in flight or have yet to send one.
 */
export function drainConnectionsOnClose(relay: FastifyInstance): void {
  const sockets = new Set<Socket>();
  relay.server.on('connection', socket => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });

  relay.addHook('preClose', done => {
    for (const socket of sockets) {
      if (socket.bytesRead === 0) socket.destroy();
    }
    done();
  });
  relay.addHook('onSend', (_request, reply, _payload, done) => {
    if (!relay.server.listening) reply.header('connection', 'close');
    done();
  });
}
