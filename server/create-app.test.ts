import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { createTestServer, TEST_INSTALL_ID } from '@/dev/testing/server-fixture';

it('reports the latest content version at /health', async () => {
  const { client, publishCatalog } = createTestServer();
  await publishCatalog({ contentVersion: 7 });

  const response = await client.get('/health');

  expect(response.body).toEqual({ status: 'ok', contentVersion: 7 });
});

it('returns a JSON 404 for an unknown path', async () => {
  const response = await createTestServer().client.get('/unknown');

  expect([response.status, response.body]).toEqual([404, { error: 'Not Found' }]);
});

it('logs a fault and keeps its details out of the response', async () => {
  const { client, publishCatalog, releaseDirectory, logLines } = createTestServer();
  await publishCatalog();
  writeFileSync(path.join(releaseDirectory, '1', 'manifest.json'), '{');

  const response = await client.get('/health');

  expect([response.status, response.body]).toEqual([500, { error: 'Internal Server Error' }]);
  expect(logLines.join('')).toContain('release-directory.ts');
});

it('logs routes without the InstallId or the client address', async () => {
  const { client, eventStore, logLines } = createTestServer({ trustedProxyCount: 1 });
  const clientAddress = '203.0.113.9';
  jest
    .spyOn(eventStore, 'insertEvent')
    .mockRejectedValue(new Error(`row ${TEST_INSTALL_ID}\n at ${clientAddress}`));

  await client
    .get(`/content/latest?installId=${TEST_INSTALL_ID}&version=1`)
    .set('X-Forwarded-For', clientAddress);
  await client.get(`/${TEST_INSTALL_ID}`);
  await client.post('/events').type('json').send(`{"installId":${TEST_INSTALL_ID}`);
  await client.post('/events').set('X-Forwarded-For', clientAddress).send({ installId: TEST_INSTALL_ID });

  const log = logLines.join('');
  expect(log).toContain('"route":"/content/latest","status":204');
  expect(log).toContain('event store unavailable');
  for (const value of [TEST_INSTALL_ID.slice(0, 8), clientAddress, '127.0.0.1'])
    expect(log).not.toContain(value);
});
