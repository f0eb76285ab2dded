import { countBy } from 'es-toolkit';

import { CATEGORIES } from '@/core/catalog/place-attributes';
import { REGIONS } from '@/core/geo/regions';
import { LANGUAGES } from '@/core/i18n/languages';

import type { CatalogContent, CatalogPlace } from './catalog-content';
import { getSeparationM } from './matching/proximity';
import type { MergedPlace, Rejection } from './place-record';

export const REPORT_FILE = 'report.json';

const MAX_EDITORIAL_OFFSET_M = 100;

type Counts = Record<string, number>;

type EditorialDisagreement = { id: string; cause: string };

export type BuildFindings = Readonly<{
  missingSourceFiles: readonly string[];
  unmatchedTranslationRowCount: number;
  unmatchedTop100Names: readonly string[];
  editorialDisagreements: readonly EditorialDisagreement[];
}>;

/** The content of `report.json`. Its place counts cover top-level places, without festivals. */
export type BuildReport = BuildFindings &
  Record<
    | 'contentVersion'
    | 'placeCount'
    | 'nestedItemCount'
    | 'festivalCount'
    | 'historyEventCount'
    | 'mergedIdCount',
    number
  > &
  Record<
    | 'placesByRegion'
    | 'placesByCategory'
    | 'placesByImportance'
    | 'placesByPetPolicy'
    | 'namesByLanguage'
    | 'descriptionsByLanguage'
    | 'rejectionsByReason',
    Counts
  >;

/** Compares each editorial entry with the source row of the same id. */
export function listEditorialDisagreements(places: readonly MergedPlace[]): EditorialDisagreement[] {
  return places
    .filter(({ editorial }) => editorial)
    .flatMap((place) => {
      const { id } = place;
      const sourceRecord = place.records.find((record) => record.id === id && !record.editorial);
      if (!sourceRecord) return { id, cause: 'no source row has this id' };
      const offsetM = sourceRecord.coordinates ? Math.round(getSeparationM(place, sourceRecord)) : 0;
      return offsetM > MAX_EDITORIAL_OFFSET_M ? { id, cause: `${offsetM} m from the source coordinate` } : [];
    });
}

export function createBuildReport(
  content: CatalogContent,
  rejections: readonly Rejection[],
  findings: BuildFindings,
): BuildReport {
  const places = content.places.filter(({ parentId, kind }) => !parentId && kind !== 'festival');

  function countPlaces<Key extends string>(
    keys: readonly Key[],
    isMatch: (place: CatalogPlace, key: Key) => unknown,
  ): Counts {
    return Object.fromEntries(keys.map((key) => [key, places.filter((place) => isMatch(place, key)).length]));
  }

  return {
    contentVersion: content.contentVersion,
    placeCount: places.length,
    nestedItemCount: content.places.filter(({ parentId }) => parentId).length,
    festivalCount: content.places.filter(({ kind }) => kind === 'festival').length,
    historyEventCount: content.historyEvents.length,
    mergedIdCount: content.places.flatMap(({ mergedIds }) => mergedIds).length,
    placesByRegion: countPlaces(REGIONS, (place, region) => place.region === region),
    placesByCategory: countPlaces(
      CATEGORIES.filter((category) => category !== 'festival'),
      (place, category) => place.category === category,
    ),
    placesByImportance: countBy(places, ({ importance }) => importance),
    placesByPetPolicy: countBy(places, ({ petPolicy }) => petPolicy),
    namesByLanguage: countPlaces(LANGUAGES, ({ texts }, language) => texts[language]?.name),
    descriptionsByLanguage: countPlaces(LANGUAGES, ({ texts }, language) => texts[language]?.description),
    rejectionsByReason: countBy(rejections, ({ reason }) => reason),
    ...findings,
  };
}
