import { groupBy } from 'es-toolkit';

import { createNearbySearch } from '@/pipeline/matching/proximity';
import type { PositionedPlace } from '@/pipeline/place-record';

const MAX_COMPONENT_DISTANCE_M = 3_000;

/**
 * Leaves `worldHeritageId` on top-level component sites only. The list names the halls of a temple rather than
 * the temple, and a tourism title says "World Heritage" without naming the property.
 */
export function assignWorldHeritage(places: readonly PositionedPlace[]): PositionedPlace[] {
  const listedPlaces = places.filter(({ worldHeritageId }) => worldHeritageId);
  const listedPlacesByParentId = groupBy(listedPlaces, ({ parentId }) => parentId ?? '');
  const listNearbyComponents = createNearbySearch(listedPlaces);

  function findWorldHeritageId(place: PositionedPlace): number | undefined {
    if (place.parentId) return undefined;
    // An object that is named after another site has only been moved here.
    const listedPart = listedPlacesByParentId[place.id]?.find(({ nameKey }) =>
      nameKey.startsWith(place.nameKey),
    );
    const nearbyComponents = place.hasWorldHeritageTag
      ? listNearbyComponents(place, MAX_COMPONENT_DISTANCE_M)
      : [];
    return place.worldHeritageId ?? listedPart?.worldHeritageId ?? nearbyComponents[0]?.worldHeritageId;
  }

  return places.map((place) => ({ ...place, worldHeritageId: findWorldHeritageId(place) }));
}
