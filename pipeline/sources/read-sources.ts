import { existsSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { readJsonFile } from '@/pipeline/input/read-json';
import type { SourceRecord } from '@/pipeline/place-record';

import { readDistrictBoundaries, type DistrictLookup } from './district-boundaries';
import { readKhsHeritage, readLocalHeritage } from './heritage-sources';
import {
  listRankedRecords,
  readTop100Entries,
  readVisitorRanks,
  readWorldHeritageIds,
  type Top100Entry,
  type VisitorRank,
} from './lists';
import { readPetFacilities, readPetPolicies } from './pet-sources';
import { readPortalFestivals } from './portal-festivals';
import { readPortalMuseums } from './portal-museums';
import { readTourFestivals, readTourPlaces } from './tour-places';
import { readTourTranslations, TOUR_LANGUAGES, type TourTranslation } from './tour-translations';

export type Sources = Readonly<{
  records: readonly SourceRecord[];
  placeTranslations: readonly TourTranslation[];
  festivalTranslations: readonly TourTranslation[];
  top100Entries: readonly Top100Entry[];
  visitorRanks: readonly VisitorRank[];
  listDistrictsNear?: DistrictLookup;
  missingFiles: readonly string[];
}>;

/** Reads the files that `sourceDirectory` holds, and lists the others in `missingFiles`. */
export function readSources(sourceDirectory: string): Sources {
  const missingFiles: string[] = [];

  function readIfPresent<Value>(fileName: string, readFile: (filePath: string) => Value): Value | undefined {
    const filePath = path.join(sourceDirectory, fileName);
    if (existsSync(filePath)) return readFile(filePath);
    missingFiles.push(fileName);
    return undefined;
  }

  function readRows<Row>(fileName: string, readFile: (filePath: string) => Row[]): Row[] {
    return readIfPresent(fileName, readFile) ?? [];
  }

  function readTranslations(baseName: string): TourTranslation[] {
    return TOUR_LANGUAGES.flatMap((language) =>
      readRows(`tourapi/${baseName}.${language}.jsonl`, (file) => readTourTranslations(file, language)),
    );
  }

  const tourLookups = {
    categoryNames:
      readIfPresent('tourapi/category-codes.json', (file) =>
        readJsonFile(file, z.record(z.string(), z.string())),
      ) ?? {},
    petRulesByContentId: new Map(readRows('tourapi/pet-policies.jsonl', readPetPolicies)),
  };
  const worldHeritageIds = new Map(readRows('lists/world-heritage.csv', readWorldHeritageIds));
  const visitorRanks = readRows('lists/visitor-ranks.csv', readVisitorRanks);

  return {
    records: [
      ...readRows('tourapi/places.ko.jsonl', (file) => readTourPlaces(file, tourLookups)),
      ...readRows('tourapi/festivals.ko.jsonl', (file) => readTourFestivals(file, tourLookups)),
      ...readRows('khs/heritage.jsonl', (file) => readKhsHeritage(file, worldHeritageIds)),
      ...readRows('data-portal/museums.csv', readPortalMuseums),
      ...readRows('data-portal/local-heritage.csv', readLocalHeritage),
      ...readRows('data-portal/festivals.csv', readPortalFestivals),
      ...readRows('data-portal/pet-facilities.csv', readPetFacilities),
      ...listRankedRecords(visitorRanks),
    ],
    placeTranslations: readTranslations('places'),
    festivalTranslations: readTranslations('festivals'),
    top100Entries: readRows('lists/tourism-top-100.csv', readTop100Entries),
    visitorRanks,
    listDistrictsNear: readIfPresent('geo/districts.geojson', readDistrictBoundaries),
    missingFiles,
  };
}
