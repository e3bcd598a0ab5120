import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

import { onTestFinished } from 'vitest';

/** A TCP proxy to PostgreSQL. Stopping and restarting it looks like a PostgreSQL restart to its clients. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  const server = createServer((socket) => {
    sockets.add(socket);
    pipeline(socket, connect(Number(port || 5432), hostname), socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const proxyPort = (server.address() as AddressInfo).port;
  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${proxyPort}`;

  function stop() {
    server.close();
    sockets.forEach((socket) => socket.destroy());
  }
  onTestFinished(stop);
  return { url: proxyUrl.href, stop, restart: () => once(server.listen(proxyPort, '127.0.0.1'), 'listening') };
}
