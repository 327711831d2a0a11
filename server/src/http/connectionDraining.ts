import type {Socket} from 'node:net';
import type {App} from './types';

/**
 * At shutdown Node closes only the connections that are between requests. This
 * also closes one that never sent a request, and a busy one after its response.
 */
export function registerConnectionDraining(app: App): void {
  const sockets = new Set<Socket>();
  app.server.on('connection', socket => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });

  app.addHook('preClose', async () => {
    for (const socket of sockets) {
      if (socket.bytesRead === 0) {
        socket.destroy();
      }
    }
  });

  app.addHook('onSend', async (_request, reply) => {
    if (!app.server.listening) {
      reply.header('connection', 'close');
    }
  });
}
