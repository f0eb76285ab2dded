// Uses no Jest global, so Playwright can import it.
import type { Coordinates } from '@/core/geo/coordinates';
import { REGION_CENTERS } from '@/core/geo/regions';
import { LANGUAGES, type Language } from '@/core/i18n/languages';
import type { CatalogContent, CatalogPlace } from '@/pipeline/catalog-content';

/** `name` is shorthand for the English name. */
type PlaceOverrides = Partial<CatalogPlace> & { id: string; name?: string };

const METERS_PER_LATITUDE_DEGREE = 111_195;

export function offsetNorth({ lat, lng }: Coordinates, distanceM: number): Coordinates {
  return { lat: lat + distanceM / METERS_PER_LATITUDE_DEGREE, lng };
}

export function fillLanguages<Value>(value: Value): Record<Language, Value> {
  return Object.fromEntries(LANGUAGES.map((language) => [language, value])) as Record<Language, Value>;
}

/** Creates a heritage site at Seoul City Hall unless `overrides` say otherwise. */
export function createPlace({ name, ...overrides }: PlaceOverrides): CatalogPlace {
  return {
    ...REGION_CENTERS.seoul,
    mergedIds: [],
    kind: 'heritage',
    category: 'history',
    placeType: 'historic-site',
    region: 'seoul',
    importance: 1,
    popularity: 0,
    isTop100: false,
    petPolicy: 'unknown',
    visitorInformation: {},
    closedWeekdays: [],
    updatedAt: 0,
    publishers: ['kto'],
    texts: { en: { name: name ?? overrides.id } },
    aliases: [],
    ...overrides,
  };
}

export function createFestival(
  overrides: PlaceOverrides & Required<Pick<CatalogPlace, 'festivalDates'>>,
): CatalogPlace {
  return createPlace({ kind: 'festival', category: 'festival', placeType: 'festival', ...overrides });
}

export function createCatalogContent(overrides: Partial<CatalogContent> = {}): CatalogContent {
  return {
    contentVersion: 1,
    places: [createPlace({ id: 'tour-1', name: 'Test Site' })],
    districts: [],
    worldHeritageProperties: [],
    historyEvents: [],
    ...overrides,
  };
}
