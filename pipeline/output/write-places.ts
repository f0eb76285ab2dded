import type { Database } from 'node-sqlite3-wasm';

import { LANGUAGES } from '@/core/i18n/languages';
import type { CatalogPlace } from '@/pipeline/catalog-content';

import { insertRows, type TableRow } from './insert-rows';

/** `placeNumber` is the rank of a place by importance, then popularity: 1 is the best known. */
export type NumberedPlace = CatalogPlace & { placeNumber: number };

export function numberPlaces(places: readonly CatalogPlace[]): NumberedPlace[] {
  return [...places]
    .sort((a, b) => b.importance - a.importance || b.popularity - a.popularity || (a.id < b.id ? -1 : 1))
    .map((place, index) => ({ ...place, placeNumber: index + 1 }));
}

function createPlaceRow(place: NumberedPlace): TableRow {
  return {
    place_number: place.placeNumber,
    id: place.id,
    kind: place.kind,
    category: place.category,
    lat: place.lat,
    lng: place.lng,
    region: place.region,
    importance: place.importance,
    pet_friendly: place.petPolicy === 'allowed' || place.petPolicy === 'partial',
    start_date: place.festivalDates?.startDate,
    end_date: place.festivalDates?.endDate ?? place.festivalDates?.startDate,
    parent_id: place.parentId,
    district_id: place.districtId,
    place_type: place.placeType,
    designation: place.designation,
    era: place.era,
    world_heritage_id: place.worldHeritageId,
    is_top_100: place.isTop100,
    updated_at: place.updatedAt,
    image_url: place.imageUrl,
    website: place.website,
  };
}

function createDetailRow(place: CatalogPlace): TableRow {
  return {
    place_id: place.id,
    publishers: JSON.stringify(place.publishers),
    pet_policy: place.petPolicy,
    pet_conditions: place.petConditions,
    hours: place.visitorInformation.hours,
    closing_days: place.visitorInformation.closingDays,
    closed_weekdays: JSON.stringify(place.closedWeekdays),
    fee: place.visitorInformation.fee,
    parking: place.visitorInformation.parking,
    phone: place.visitorInformation.phone,
  };
}

/** Groups the rows by language, because text in one script compresses better together. */
function createTextRows(places: readonly CatalogPlace[]): TableRow[] {
  return LANGUAGES.flatMap((language) =>
    places.flatMap((place) => {
      const text = place.texts[language];
      if (!text) return [];
      return {
        place_id: place.id,
        language,
        name: text.name,
        address: text.address,
        description: text.description,
        publisher_description: text.publisherDescription,
      };
    }),
  );
}

function createRedirectRows(place: CatalogPlace): TableRow[] {
  return place.mergedIds.map((mergedId) => ({ merged_place_id: mergedId, place_id: place.id }));
}

export function writePlaces(database: Database, places: readonly NumberedPlace[]): void {
  insertRows(database, 'places', places.map(createPlaceRow));
  insertRows(database, 'place_details', places.map(createDetailRow));
  insertRows(database, 'place_texts', createTextRows(places));
  insertRows(database, 'place_redirects', places.flatMap(createRedirectRows));
}
