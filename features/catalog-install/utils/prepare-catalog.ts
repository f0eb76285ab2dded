import type { Runtime } from '@/services/runtime/runtime';

import { CATALOGS_DIRECTORY, deleteInactiveFiles, STAGING_DIRECTORY } from './catalog-files';
import { installCatalog } from './install-catalog';
import { openInstalledCatalog } from './open-installed-catalog';

export type SetupProgress = Readonly<{
  fraction: number;
  /** Whether an earlier install was killed part-way. */
  wasInterrupted: boolean;
}>;

function discardCorruptCatalog({ catalog, services }: Runtime): Promise<void> {
  return catalog.fileMutex.runExclusive(async () => {
    // An update that held the mutex may have replaced the damaged catalog.
    if (!catalog.store.getState().isCorrupt) return;
    await catalog.replace(null);
    await services.files.deleteDirectory(CATALOGS_DIRECTORY);
  });
}

/** Does not wait for a running update, which deletes the same files when it ends. */
async function deleteInterruptedInstall(runtime: Runtime): Promise<void> {
  const { fileMutex } = runtime.catalog;
  if (!fileMutex.isLocked()) await fileMutex.runExclusive(() => deleteInactiveFiles(runtime));
}

/**
 * Opens the newest usable catalog. It installs the bundled one when the installed one is missing, damaged
 * or older; only then is `onProgress` called.
 */
export async function prepareCatalog(
  runtime: Runtime,
  onProgress?: (progress: SetupProgress) => void,
): Promise<void> {
  const { bundledCatalog, files } = runtime.services;
  const wasInterrupted = (await files.listDirectory(STAGING_DIRECTORY)).length > 0;
  if (runtime.catalog.store.getState().isCorrupt) await discardCorruptCatalog(runtime);

  const installedVersion = await openInstalledCatalog(runtime);
  await deleteInterruptedInstall(runtime);
  if (installedVersion !== null && installedVersion >= bundledCatalog.manifest.version) return;

  onProgress?.({ fraction: 0, wasInterrupted });
  await installCatalog(runtime, {
    metadata: bundledCatalog.manifest,
    isBundled: true,
    writeArchive: (targetPath) => bundledCatalog.copyArchive(targetPath),
    onUnzipProgress: (fraction) => onProgress?.({ fraction, wasInterrupted }),
  });
}
