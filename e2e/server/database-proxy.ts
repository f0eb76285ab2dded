import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** A loopback TCP proxy in front of PostgreSQL, so that a test can cause an outage without stopping it. */
export async function startDatabaseProxy(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let isStalled = false;

  const server = createServer((socket) => {
    const upstream = connect(Number(target.port || 5432), target.hostname);
    sockets.add(socket);
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
    if (isStalled) socket.unpipe();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${port}`;

  function refuseConnections() {
    server.close();
    for (const socket of sockets) socket.destroy();
  }

  function stallConnections() {
    isStalled = true;
    for (const socket of sockets) socket.unpipe();
  }

  async function restoreConnections() {
    refuseConnections();
    isStalled = false;
    await once(server.listen(port, '127.0.0.1'), 'listening');
  }

  return { url: url.href, refuseConnections, stallConnections, restoreConnections };
}
