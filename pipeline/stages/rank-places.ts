import { countBy, sortBy } from 'es-toolkit';

import type { Designation, Importance } from '@/core/catalog/place-attributes';
import { parseAddress } from '@/pipeline/fields/parse-address';
import { parseTitle } from '@/pipeline/fields/parse-title';
import type { Glossary } from '@/pipeline/glossary/glossary';
import { createNameSearch, type NameSearch } from '@/pipeline/matching/name-search';
import { getSeparationM } from '@/pipeline/matching/proximity';
import type { PositionedPlace, RankedPlace } from '@/pipeline/place-record';
import type { Top100Entry, VisitorRank } from '@/pipeline/sources/lists';
import type { Sources } from '@/pipeline/sources/read-sources';

const MAX_RANKED_PLACE_DISTANCE_M = 3_000;

/** Popularity is the sum of these points. */
const POINTS = {
  editorial: 20,
  worldHeritage: 15,
  perTop100Edition: 8,
  perTranslation: 5,
  /** Divided by the square root of the rank within the district. */
  mostVisited: 30,
  perNestedItem: 1,
  maxForNestedItems: 15,
  photo: 1,
};

const DESIGNATION_POINTS: Partial<Record<Designation, number>> = {
  'national-treasure': 15,
  'historic-site': 10,
  'scenic-site': 10,
  treasure: 6,
  'natural-monument': 4,
  'national-folk-heritage': 4,
};

const MUST_SEE_POPULARITY = 43;
const NOTABLE_POPULARITY = 15;

function findTop100Place(
  entry: Top100Entry,
  listPlacesNamed: NameSearch<PositionedPlace>,
  glossary: Glossary,
): PositionedPlace | undefined {
  const { region } = parseAddress(entry.region, glossary);
  const namesakes = listPlacesNamed(parseTitle(entry.name).name).filter((place) => place.region === region);
  return sortBy(namesakes, [({ editorial }) => !editorial, ({ tourTranslations }) => !tourTranslations])[0];
}

function mapVisitorRanks(
  visitorRanks: readonly VisitorRank[],
  listPlacesNamed: NameSearch<PositionedPlace>,
): Map<string, number> {
  const rankByPlaceId = new Map<string, number>();
  for (const visitorRank of sortBy(visitorRanks, ['rank'])) {
    const place = listPlacesNamed(visitorRank.name).find(
      (namesake) => getSeparationM(namesake, visitorRank) <= MAX_RANKED_PLACE_DISTANCE_M,
    );
    if (place && !rankByPlaceId.has(place.id)) rankByPlaceId.set(place.id, visitorRank.rank);
  }
  return rankByPlaceId;
}

function scoreOwnFacts(place: PositionedPlace): number {
  return (
    (place.editorial ? POINTS.editorial : 0) +
    (place.worldHeritageId ? POINTS.worldHeritage : 0) +
    (place.imageUrl ? POINTS.photo : 0) +
    ((place.designation && DESIGNATION_POINTS[place.designation]) ?? 0) +
    Object.keys(place.tourTranslations ?? {}).length * POINTS.perTranslation
  );
}

function selectImportance(place: Omit<RankedPlace, 'importance'>): Importance {
  if (place.editorial) return place.editorial.importance;
  if (place.parentId) return 1;
  // Convention centres, concert halls and baths are much visited, but not for sightseeing.
  const isVenue = place.isFacility || place.placeType === 'theater' || place.placeType === 'hot-spring';
  if (place.isTop100 || (place.popularity >= MUST_SEE_POPULARITY && !isVenue)) return 3;
  return place.popularity >= NOTABLE_POPULARITY ? 2 : 1;
}

/** Marks the current Top 100 and gives each place its popularity and importance. */
export function rankPlaces(
  places: readonly PositionedPlace[],
  { top100Entries, visitorRanks }: Pick<Sources, 'top100Entries' | 'visitorRanks'>,
  glossary: Glossary,
): { places: RankedPlace[]; unmatchedTop100Names: string[] } {
  const sights = places.filter(({ parentId, placeType }) => !parentId && placeType !== 'festival');
  const sightByRecordId = new Map(sights.flatMap((place) => place.records.map(({ id }) => [id, place])));
  const listPlacesNamed = createNameSearch(sights, glossary);

  const listings = top100Entries.map((entry) => {
    const place =
      sightByRecordId.get(glossary.placeLinks.top100[entry.name] ?? '') ??
      findTop100Place(entry, listPlacesNamed, glossary);
    return { ...entry, placeId: place?.id ?? '' };
  });
  const currentEdition = listings
    .map(({ edition }) => edition)
    .sort()
    .at(-1);
  const currentListings = listings.filter(({ edition }) => edition === currentEdition);
  const top100Ids = new Set(currentListings.map(({ placeId }) => placeId));
  const editionCounts = countBy(listings, ({ placeId }) => placeId);
  const nestedCounts = countBy(places, ({ parentId }) => parentId ?? '');
  const rankByPlaceId = mapVisitorRanks(visitorRanks, listPlacesNamed);

  return {
    places: places.map((place) => {
      const popularity =
        scoreOwnFacts(place) +
        (editionCounts[place.id] ?? 0) * POINTS.perTop100Edition +
        POINTS.mostVisited / Math.sqrt(rankByPlaceId.get(place.id) ?? Infinity) +
        Math.min((nestedCounts[place.id] ?? 0) * POINTS.perNestedItem, POINTS.maxForNestedItems);
      const scoredPlace = {
        ...place,
        popularity,
        isTop100: place.editorial?.isTop100 ?? top100Ids.has(place.id),
      };
      return { ...scoredPlace, importance: selectImportance(scoredPlace) };
    }),
    unmatchedTop100Names: currentListings.filter(({ placeId }) => !placeId).map(({ name }) => name),
  };
}
