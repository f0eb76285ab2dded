import { resolveVisitedPlaceIds } from '@/core/catalog/place-identity';
import { insertFavorites } from '@/core/user-data/favorites';
import { insertVisits, listVisits } from '@/core/user-data/visits';
import type { DocumentService } from '@/services/documents/document-service';
import type { Runtime } from '@/services/runtime/runtime';

import { parseExportFile } from './export-file';
import { ImportError } from './import-error';

export const MAX_IMPORT_SIZE_MB = 10;
const MAX_IMPORT_SIZE_BYTES = MAX_IMPORT_SIZE_MB * 1024 * 1024;

/** The numbers of rows that an import added. */
type ImportCounts = Readonly<{ favoriteCount: number; visitCount: number }>;

async function readPickedFile(documents: DocumentService): Promise<string | null> {
  try {
    const document = await documents.pickDocument();
    if (!document) return null;
    if (document.sizeBytes > MAX_IMPORT_SIZE_BYTES) {
      throw new ImportError(
        'too-large',
        `expected at most ${MAX_IMPORT_SIZE_BYTES} bytes, received ${document.sizeBytes}`,
      );
    }
    return await document.readText();
  } finally {
    await documents.deleteTemporaryFiles();
  }
}

/** Merges a picked export file in one transaction. Resolves to null when the user cancels the picker. */
export async function importPersonalData({
  catalog,
  userDatabase,
  services,
}: Runtime): Promise<ImportCounts | null> {
  const text = await readPickedFile(services.documents);
  if (text === null) return null;

  const { favorites, visits } = parseExportFile(text);
  const visitedIds = visits.concat(await userDatabase.read(listVisits)).map((visit) => visit.placeId);
  const resolvedIds = await catalog.read((database) => resolveVisitedPlaceIds(database, visitedIds));
  const counts = await userDatabase.write(async (database) => ({
    favoriteCount: await insertFavorites(database, favorites),
    visitCount: await insertVisits(database, visits, resolvedIds),
  }));
  userDatabase.notifyChange();
  return counts;
}
