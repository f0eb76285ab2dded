import { readdirSync, readFileSync } from 'node:fs';

import { createTestServer, TEST_INSTALL_ID } from '@/dev/testing/server-fixture';

function buildLatestPath(version: number | string) {
  return `/content/latest?installId=${TEST_INSTALL_ID}&version=${version}`;
}

async function createServerWithRelease() {
  const server = createTestServer();
  const { manifest, archivePath } = await server.publishCatalog({ contentVersion: 9 });
  return {
    ...server,
    manifest,
    archiveBytes: readFileSync(archivePath),
    urlPath: `/content/9/${manifest.sha256}.zip`,
  };
}

describe('GET /content/latest', () => {
  it('describes a newer release', async () => {
    const { client, manifest, urlPath } = await createServerWithRelease();

    const response = await client.get(buildLatestPath(8));

    expect(response.body).toEqual({
      version: 9,
      url: `https://dapsa.example${urlPath}`,
      sha256: manifest.sha256,
      size: manifest.size,
    });
    expect(response.headers['cache-control']).toBe('no-store');
  });

  it.each([9, 10])('returns 204 to a client at version %i when 9 is the latest', async (version) => {
    const { client } = await createServerWithRelease();

    expect((await client.get(buildLatestPath(version))).status).toBe(204);
  });

  it('returns 204 before the first release', async () => {
    expect((await createTestServer().client.get(buildLatestPath(0))).status).toBe(204);
  });

  it('serves a release published while it runs', async () => {
    const { client, publishCatalog } = await createServerWithRelease();
    await client.get(buildLatestPath(9));

    await publishCatalog({ contentVersion: 10 });

    expect((await client.get(buildLatestPath(9))).body.version).toBe(10);
  });

  it.each(['', '-1', '1.5', 'latest', '1&version=2'])('returns 400 for version=%s', async (version) => {
    expect((await createTestServer().client.get(buildLatestPath(version))).status).toBe(400);
  });
});

describe('the archive URL', () => {
  it('serves the archive with immutable caching', async () => {
    const { client, manifest, urlPath, archiveBytes } = await createServerWithRelease();

    const response = await client.get(urlPath).responseType('blob');

    expect(response.body).toEqual(archiveBytes);
    expect(response.headers).toMatchObject({
      'content-type': 'application/zip',
      'cache-control': 'public, max-age=31536000, immutable',
      etag: `"${manifest.sha256}"`,
    });
  });

  it('resumes from a byte offset', async () => {
    const { client, manifest, urlPath, archiveBytes } = await createServerWithRelease();

    const response = await client
      .get(urlPath)
      .set({ Range: 'bytes=100-', 'If-Range': `"${manifest.sha256}"` })
      .responseType('blob');

    expect([response.status, response.body]).toEqual([206, archiveBytes.subarray(100)]);
  });

  it('returns 304 for a matching ETag', async () => {
    const { client, manifest, urlPath } = await createServerWithRelease();

    expect((await client.get(urlPath).set('If-None-Match', `"${manifest.sha256}"`)).status).toBe(304);
  });

  it('returns an uncacheable 416 for a range past the end', async () => {
    const { client, manifest, urlPath } = await createServerWithRelease();

    const response = await client.get(urlPath).set('Range', `bytes=${manifest.size}-`);

    expect(response.status).toBe(416);
    expect(response.headers).toMatchObject({
      'cache-control': 'no-store',
      'content-range': `bytes */${manifest.size}`,
    });
  });

  it('stays valid after a newer release', async () => {
    const { client, publishCatalog, urlPath } = await createServerWithRelease();

    await publishCatalog({ contentVersion: 10 });

    expect((await client.head(urlPath)).status).toBe(200);
  });

  it.each(['9/0.zip', '8/0.zip', 'x/0.zip', '9/place-index.json'])(
    'returns 404 for /content/%s',
    async (filePath) => {
      const { client } = await createServerWithRelease();

      expect((await client.get(`/content/${filePath}`)).status).toBe(404);
    },
  );
});

it('writes nothing to a release directory that two servers share', async () => {
  const firstServer = await createServerWithRelease();
  const { releaseDirectory, urlPath } = firstServer;
  const expectedEntries = readdirSync(releaseDirectory, { recursive: true });

  for (const { client } of [firstServer, createTestServer({ releaseDirectory })]) {
    await client.get(urlPath).expect(200);
    await client.get('/place/tour-1').expect(200);
  }

  expect(readdirSync(releaseDirectory, { recursive: true })).toEqual(expectedEntries);
});
