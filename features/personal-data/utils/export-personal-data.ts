import { getKoreaDate } from '@/core/calendar/korea-date';
import { listPlacesByIds } from '@/core/catalog/place-summary';
import { buildPlaceWebUrl } from '@/core/links/place-links';
import { listFavorites } from '@/core/user-data/favorites';
import { listVisits } from '@/core/user-data/visits';
import { loadFavoriteEntries } from '@/features/saved/utils/saved-favorites';
import type { TextDocument } from '@/services/documents/document-service';
import type { Runtime } from '@/services/runtime/runtime';

import { formatExportFile } from './export-file';
import { formatGpx } from './format-gpx';

/** Returns every stored favourite and visit, hidden ones included, or null when there is none. */
export async function createExportDocument({
  userDatabase,
  services,
}: Runtime): Promise<TextDocument | null> {
  const personalData = await userDatabase.read(async (database) => ({
    // Oldest first, so that an import inserts entries of equal time in their original order.
    favorites: (await listFavorites(database)).reverse(),
    visits: (await listVisits(database)).reverse(),
  }));
  if (personalData.favorites.length === 0 && personalData.visits.length === 0) return null;

  const now = services.clock.getNow();
  return {
    fileName: `dapsa-${getKoreaDate(now)}.json`,
    mimeType: 'application/json',
    text: formatExportFile(personalData, now),
  };
}

/** Returns the favourites that Saved shows as waypoints, or null when there is none. */
export async function createGpxDocument(runtime: Runtime): Promise<TextDocument | null> {
  const { catalog, settings, services } = runtime;
  const placeIds = (await loadFavoriteEntries(runtime)).entries.map((entry) => entry.placeId);
  if (placeIds.length === 0) return null;

  const { language } = await settings.load();
  const places = await catalog.read((database) => listPlacesByIds(database, placeIds, language));
  return {
    fileName: `dapsa-${getKoreaDate(services.clock.getNow())}.gpx`,
    mimeType: 'application/gpx+xml',
    text: formatGpx(
      places.map((place) => ({ ...place, url: buildPlaceWebUrl(services.config.linkHost, place.id) })),
    ),
  };
}
