import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';

import { closeServer, startListening } from './http-server';

async function startPendingRequest() {
  const server = createServer();
  const port = await startListening(server, '127.0.0.1', 0);
  const result = fetch(`http://127.0.0.1:${port}`).then(
    (response) => response.text(),
    () => 'aborted',
  );
  const [, response] = await once(server, 'request');
  return { server, result, response: response as ServerResponse };
}

it('lets a running request finish before it closes', async () => {
  const { server, result, response } = await startPendingRequest();

  const shutdown = closeServer(server);
  response.end('complete');
  await shutdown;

  expect(await result).toBe('complete');
});

it('aborts a request that outlasts timeoutMs', async () => {
  const { server, result } = await startPendingRequest();

  await closeServer(server, 1);

  expect(await result).toBe('aborted');
});

it('rejects when the port is in use', async () => {
  const server = createServer();
  const port = await startListening(server, '127.0.0.1', 0);

  await expect(startListening(createServer(), '127.0.0.1', port)).rejects.toMatchObject({
    code: 'EADDRINUSE',
  });
  await closeServer(server);
});
