import { listEditorialDisagreements, type BuildFindings } from './build-report';
import type { CatalogContent } from './catalog-content';
import {
  listEditorialRecords,
  listHistoryEvents,
  listWorldHeritageProperties,
} from './editorial/convert-editorial-content';
import type { EditorialContent } from './editorial/editorial-schemas';
import type { Glossary } from './glossary/glossary';
import { createHanConverter } from './languages/han-converter';
import type { Rejection } from './place-record';
import type { Sources } from './sources/read-sources';
import { assignWorldHeritage } from './stages/assign-world-heritage';
import { classifyRecord } from './stages/classify-records';
import { createCatalogPlace } from './stages/create-catalog-place';
import { filterPlaces } from './stages/filter-places';
import { joinTranslations } from './stages/join-translations';
import { listDistricts } from './stages/list-districts';
import { locateRecords } from './stages/locate-records';
import { mergeRecords } from './stages/merge-records';
import { nestPlaces } from './stages/nest-places';
import { rankPlaces } from './stages/rank-places';

type CatalogInputs = Readonly<{ editorial: EditorialContent; sources: Sources; glossary: Glossary }>;

type AssembledCatalog = Readonly<{
  tables: Pick<CatalogContent, 'places' | 'districts' | 'worldHeritageProperties' | 'historyEvents'>;
  rejections: readonly Rejection[];
  findings: BuildFindings;
}>;

/** Runs the stages in order. Reads and writes no file. */
export function assembleCatalog({ editorial, sources, glossary }: CatalogInputs): AssembledCatalog {
  const converter = createHanConverter(glossary);
  const records = [...listEditorialRecords(editorial, converter), ...sources.records];

  const located = locateRecords(records, glossary, sources.listDistrictsNear);
  const classified = located.accepted.map((record) => classifyRecord(record, glossary));
  const merged = mergeRecords(classified, glossary.placeLinks.duplicates);
  const translated = joinTranslations(merged, sources, glossary);
  const filtered = filterPlaces(translated.places);
  const nested = nestPlaces(filtered.accepted, glossary.placeLinks.parents);
  const ranked = rankPlaces(assignWorldHeritage(nested.accepted), sources, glossary);
  const places = ranked.places.map((place) => createCatalogPlace(place, { glossary, converter }));

  return {
    tables: {
      places,
      districts: listDistricts(places, { glossary, converter }),
      worldHeritageProperties: listWorldHeritageProperties(editorial, converter),
      historyEvents: listHistoryEvents(editorial, converter),
    },
    rejections: [...located.rejections, ...filtered.rejections, ...nested.rejections],
    findings: {
      missingSourceFiles: sources.missingFiles,
      unmatchedTranslationRowCount: translated.unmatchedRowCount,
      unmatchedTop100Names: ranked.unmatchedTop100Names,
      editorialDisagreements: sources.records.length > 0 ? listEditorialDisagreements(merged) : [],
    },
  };
}
