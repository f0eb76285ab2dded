import { groupBy, uniqBy } from 'es-toolkit';
import type { Database } from 'node-sqlite3-wasm';

import { PLACE_TYPES, type PlaceType } from '@/core/catalog/place-attributes';
import { REGIONS, type Region } from '@/core/geo/regions';
import { LANGUAGES, type Language } from '@/core/i18n/languages';
import commonMessages from '@/core/i18n/locales/common.json';
import { foldRomanization } from '@/core/search/fold-romanization';
import { selectKeyForm } from '@/core/search/search-keys';
import type { LabelAttribute } from '@/core/search/split-terms';
import type { TableRow } from '@/pipeline/output/insert-rows';

import { PLACE_TYPE_SYNONYMS, REGION_SYNONYMS } from './search-synonyms';

type LabelName = { name: string; language?: Language };

/** A region, a district or a place type, with every name that a query may use for it. */
export type LabelDefinition = {
  labelNumber: number;
  attribute: LabelAttribute;
  id: string;
  /** Set for a region or a district. */
  region?: Region;
  names: LabelName[];
};

type DistrictNameRow = { id: string; region: Region; language: Language; name: string };

const DISTRICT_UNIT_PATTERN = /[시군구市郡区區]$|-gu$|^เขต/;

/** Without its unit, a name such as 동구 (East District) is only a direction. */
const MIN_KOREAN_DISTRICT_NAME_LENGTH = 3;

function listRegionNames(region: Region): LabelName[] {
  const names = LANGUAGES.map((language) => commonMessages[language].region[region]);
  return [...names, ...(REGION_SYNONYMS[region]?.split(',') ?? [])].map((name) => ({ name }));
}

function listPlaceTypeNames(placeType: PlaceType): LabelName[] {
  return LANGUAGES.flatMap((language) => {
    const synonyms = PLACE_TYPE_SYNONYMS[placeType]?.[language]?.split(',') ?? [];
    return [commonMessages[language].placeType[placeType], ...synonyms].map((name) => ({ name, language }));
  });
}

function listDistrictNames(rows: DistrictNameRow[]): LabelName[] {
  const getName = (language: Language): string => rows.find((row) => row.language === language)?.name ?? '';
  if (getName('ko').length < MIN_KOREAN_DISTRICT_NAME_LENGTH) return rows;

  const shortNames = rows.map(({ name }) => ({ name: name.replace(DISTRICT_UNIT_PATTERN, '') }));
  const latinUnit = { 시: '-si', 군: '-gun' }[getName('ko').slice(-1)] ?? '';
  return [...rows, ...shortNames, { name: getName('en') + latinUnit }];
}

/** Lists the regions, the place types, and the districts that `database` already holds. */
export function listLabelDefinitions(database: Database): LabelDefinition[] {
  const districtRows = database.all(
    'SELECT id, region, language, name FROM districts JOIN district_names ON district_id = id ORDER BY 1, 3',
  ) as DistrictNameRow[];

  const definitions: Omit<LabelDefinition, 'labelNumber'>[] = [];
  for (const region of REGIONS)
    definitions.push({ attribute: 'region', id: region, region, names: listRegionNames(region) });
  for (const placeType of PLACE_TYPES)
    definitions.push({ attribute: 'place_type', id: placeType, names: listPlaceTypeNames(placeType) });
  for (const [id, rows] of Object.entries(groupBy(districtRows, (row) => row.id)))
    definitions.push({ attribute: 'district', id, region: rows[0]?.region, names: listDistrictNames(rows) });

  return definitions.map((definition, labelNumber) => ({ ...definition, labelNumber }));
}

/** The rows of `search_labels` for one definition. */
export function createLabelRows(
  { labelNumber, attribute, names }: LabelDefinition,
  normalizeName: (name: string) => string[],
): TableRow[] {
  const isPlaceType = attribute === 'place_type';
  const rows = names.map(({ name, language }) => {
    const text = normalizeName(name).join('');
    const isLatin = selectKeyForm(text) === 'latin';
    // Folded, Gyeongbuk equals the Gyeongbok of the palace, which must not match a whole province.
    const hasPhoneticText = !isPlaceType && isLatin && text !== 'gyeongbuk';
    return {
      // Vietnamese "sông" (river) must not match every river when an English speaker starts to type Songdo.
      language: isPlaceType && isLatin && language !== 'en' ? language : null,
      text,
      phonetic_text: hasPhoneticText ? foldRomanization([text]).join('') : null,
      attribute,
      label_number: labelNumber,
    };
  });
  return uniqBy(rows, ({ text, language }) => `${text} ${language}`);
}
