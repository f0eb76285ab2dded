import type { CatalogRelease } from '@/core/catalog/catalog-release';
import { getContentMeta, setLastCheckAt, setUnsupportedRelease } from '@/core/user-data/content-meta';
import { getOrCreateInstallId } from '@/core/user-data/install-id';
import { UnsupportedSchemaError } from '@/features/catalog-install/utils/catalog-install-error';
import { installCatalog } from '@/features/catalog-install/utils/install-catalog';
import type { Runtime } from '@/services/runtime/runtime';

import type { ContentApi } from './content-api';
import { ContentUpdateError } from './content-update-error';
import { isAppUpdateRequired } from './update-rules';

/** `fraction` runs from 0 to 1 within each phase. */
export type UpdateProgress = Readonly<{ phase: 'checking' | 'downloading' | 'installing'; fraction: number }>;

type ProgressListener = (progress: UpdateProgress) => void;

async function installRelease(
  runtime: Runtime,
  api: ContentApi,
  release: CatalogRelease,
  onProgress: ProgressListener,
): Promise<void> {
  async function writeArchive(targetPath: string): Promise<void> {
    // A suspended app misses connection changes, so the type is read again before the large transfer.
    const connectionType = await runtime.services.network.getConnectionType();
    if (connectionType !== 'wifi')
      throw new ContentUpdateError('wifi_lost', `connection type is ${connectionType}`);

    onProgress({ phase: 'downloading', fraction: 0 });
    await api.downloadArchive(release, targetPath, (fraction) =>
      onProgress({ phase: 'downloading', fraction }),
    );
    onProgress({ phase: 'installing', fraction: 0 });
  }

  try {
    await installCatalog(runtime, {
      metadata: release,
      writeArchive,
      onUnzipProgress: (fraction) => onProgress({ phase: 'installing', fraction }),
    });
  } catch (error) {
    if (error instanceof UnsupportedSchemaError) {
      await runtime.userDatabase.write((database) =>
        setUnsupportedRelease(database, release.version, error.schemaVersion),
      );
    }
    throw error;
  }
}

/** Asks the server for a newer release and installs it. */
export async function installLatestRelease(
  runtime: Runtime,
  api: ContentApi,
  onProgress: ProgressListener,
): Promise<'updated' | 'up-to-date'> {
  const { services, userDatabase } = runtime;
  onProgress({ phase: 'checking', fraction: 0 });
  const installId = await userDatabase.write(async (database) => {
    // Stored first, so that a run that fails or is killed also counts as the check of the day.
    await setLastCheckAt(database, services.clock.getNow());
    return getOrCreateInstallId(database, services.createUuid);
  });
  const contentMeta = await userDatabase.read(getContentMeta);

  const release = await api.getLatestRelease(installId, contentMeta.version ?? 0);
  if (release === null) return 'up-to-date';
  if (release.version === contentMeta.unsupportedVersion && isAppUpdateRequired(contentMeta)) {
    throw new ContentUpdateError(
      'unsupported_schema',
      `version ${release.version} requires schema version ${contentMeta.requiredSchemaVersion}`,
    );
  }
  await installRelease(runtime, api, release, onProgress);
  return 'updated';
}
