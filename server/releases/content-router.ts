import { Router } from 'express';
import { z } from 'zod';

import { CATALOG_ARCHIVE_FILE, type CatalogRelease } from '@/core/catalog/catalog-release';
import { sendError } from '@/server/http/error-responses';

import type { ReleaseStore } from './release-store';

/** The app also sends `installId`. The response does not depend on it, so it is never read. */
const latestQuerySchema = z.object({ version: z.string().regex(/^\d+$/).transform(Number) });

export function createContentRouter(releaseStore: ReleaseStore, publicBaseUrl: string): Router {
  const router = Router();

  router.get('/content/latest', async (request, response) => {
    const query = latestQuerySchema.safeParse(request.query);
    if (!query.success) return sendError(response, 400, 'expected version to be a non-negative integer');

    const manifest = await releaseStore.getLatestManifest();
    response.set('Cache-Control', 'no-store');
    if (manifest === null || manifest.version <= query.data.version) return response.status(204).end();

    const { version, sha256, size } = manifest;
    const url = `${publicBaseUrl}/content/${version}/${sha256}.zip`;
    response.json({ version, url, sha256, size } satisfies CatalogRelease);
  });

  router.get('/content/:version/:sha256.zip', async (request, response) => {
    const { version, sha256 } = request.params;
    const releasePath = await releaseStore.findReleasePath(Number(version), sha256);
    if (releasePath === null) return sendError(response, 404);

    // The default validators come from the file's modification time, which differs between hosts.
    response.sendFile(CATALOG_ARCHIVE_FILE, {
      root: releasePath,
      headers: { ETag: `"${sha256}"` },
      lastModified: false,
      immutable: true,
      maxAge: '365d',
    });
  });

  return router;
}
