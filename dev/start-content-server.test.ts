import { publishRelease } from '@/server/releases/publish-release';

import { startContentServer } from './start-content-server';
import { buildTestCatalog } from './testing/catalog-fixture';
import { TEST_INSTALL_ID } from './testing/server-fixture';
import { createTemporaryDirectory } from './testing/temporary-directory';

let server: Awaited<ReturnType<typeof startContentServer>>;

beforeAll(async () => {
  delete process.env.DATABASE_URL;
  const releaseDirectory = createTemporaryDirectory();
  await publishRelease({ catalogDirectory: buildTestCatalog().directory, releaseDirectory });
  server = await startContentServer({ port: 0, releaseDirectory });
});

afterAll(() => server.close());

it('lets a loopback origin download the archive', async () => {
  const headers = { Origin: 'http://localhost:8081' };
  const release = await (await fetch(`${server.url}/content/latest?version=0`, { headers })).json();

  const response = await fetch(release.url, { method: 'HEAD', headers });

  expect([response.status, response.headers.get('Access-Control-Allow-Origin')]).toEqual([
    200,
    headers.Origin,
  ]);
});

it('allows no other origin', async () => {
  const response = await fetch(`${server.url}/health`, { headers: { Origin: 'https://other.example' } });

  expect(response.headers.get('Access-Control-Allow-Origin')).toBeNull();
});

it('accepts an event without a database', async () => {
  const response = await fetch(`${server.url}/events`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ installId: TEST_INSTALL_ID }),
  });

  expect(response.status).toBe(204);
});
