import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';

const SHUTDOWN_TIMEOUT_MS = 20_000;
const IDLE_CHECK_INTERVAL_MS = 50;

/** Resolves to the bound port, which the system chooses when `port` is 0. */
export async function startListening(server: Server, host: string, port: number): Promise<number> {
  await once(server.listen(port, host), 'listening');
  return (server.address() as AddressInfo).port;
}

/** Refuses new connections, waits for running requests, and aborts those that outlast `timeoutMs`. */
export async function closeServer(server: Server, timeoutMs = SHUTDOWN_TIMEOUT_MS): Promise<void> {
  // `close` ends only the keep-alive connections that are idle when it is called.
  server.prependListener('request', (_request, response) => response.setHeader('Connection', 'close'));
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const abortTimer = setTimeout(() => server.closeAllConnections(), timeoutMs);

  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(abortTimer);
}
