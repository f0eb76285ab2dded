import { pick, uniq } from 'es-toolkit';

import {
  HISTORY_TYPES,
  NATURE_TYPES,
  type Category,
  type PlaceKind,
  type PlaceType,
} from '@/core/catalog/place-attributes';
import type { CatalogPlace } from '@/pipeline/catalog-content';
import { parseClosedWeekdays } from '@/pipeline/fields/parse-closed-weekdays';
import { PUBLISHER_BY_SOURCE, type RankedPlace } from '@/pipeline/place-record';

import { composeTexts, listAliases, type LanguageTools } from './compose-texts';

/** Places of these types are history when they are designated or filed as such: a folk village, an old bridge. */
const SOMETIMES_HISTORIC_TYPES: readonly PlaceType[] = [
  'village',
  'statue',
  'street',
  'landmark',
  'park',
  'garden',
  'lake',
  'cave',
  'viewpoint',
  'sight',
];

function selectCategory({ editorial, placeType, categoryHint }: RankedPlace): Category {
  if (editorial) return editorial.category;
  if (placeType === 'festival') return 'festival';
  if (HISTORY_TYPES.some((type) => type === placeType)) return 'history';
  if (categoryHint === 'history' && SOMETIMES_HISTORIC_TYPES.includes(placeType)) return 'history';
  if (NATURE_TYPES.some((type) => type === placeType)) return 'nature';
  return categoryHint === 'nature' && ['sight', 'street'].includes(placeType) ? 'nature' : 'culture';
}

function selectKind({ placeType, designation }: RankedPlace): PlaceKind {
  if (placeType === 'festival') return 'festival';
  return designation ? 'heritage' : 'attraction';
}

export function createCatalogPlace(place: RankedPlace, languageTools: LanguageTools): CatalogPlace {
  const texts = composeTexts(place, languageTools);
  return {
    ...pick(place, ['id', 'parentId', 'placeType', 'region', 'importance', 'popularity', 'isTop100']),
    ...pick(place, ['designation', 'era', 'worldHeritageId', 'festivalDates', 'imageUrl', 'website']),
    ...place.coordinates,
    mergedIds: uniq(place.records.map(({ id }) => id)).filter((id) => id !== place.id),
    kind: selectKind(place),
    category: selectCategory(place),
    districtId: place.district?.id,
    petPolicy: place.petRules?.policy ?? 'unknown',
    petConditions: place.petRules?.conditions,
    visitorInformation: place.visitorInformation ?? {},
    closedWeekdays:
      place.editorial?.closedWeekdays ?? parseClosedWeekdays(place.visitorInformation?.closingDays),
    updatedAt: place.updatedAt ?? 0,
    publishers: uniq(
      place.records
        .map(({ source }) => PUBLISHER_BY_SOURCE[source])
        .concat(place.tourTranslations ? 'kto' : []),
    ),
    texts,
    aliases: listAliases(place, texts),
  };
}
