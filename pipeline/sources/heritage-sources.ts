import type { Designation, PlaceType } from '@/core/catalog/place-attributes';
import { cleanDescription, cleanLine } from '@/pipeline/fields/clean-text';
import { cleanTranslation } from '@/pipeline/fields/clean-translation';
import { parseCoordinates } from '@/pipeline/fields/parse-coordinates';
import { DATE_FORMAT, parseTimestamp } from '@/pipeline/fields/parse-date';
import { parseEra } from '@/pipeline/fields/parse-era';
import { parseTitle, removeBrackets } from '@/pipeline/fields/parse-title';
import { parseImageUrl } from '@/pipeline/fields/parse-url';
import { readCsvTable } from '@/pipeline/input/read-csv-table';
import { readJsonLines } from '@/pipeline/input/read-json';
import type { SourceRecord } from '@/pipeline/place-record';

/** Keyed by `ccbaKdcd`. Every other code is a designation by a province or a metropolitan city. */
const NATIONAL_DESIGNATIONS: Record<string, Designation> = {
  11: 'national-treasure',
  12: 'treasure',
  13: 'historic-site',
  14: 'historic-site',
  15: 'scenic-site',
  16: 'natural-monument',
  18: 'national-folk-heritage',
  79: 'registered-heritage',
};

/** Keyed by `gcodeName`, which many rows lack. */
const TYPE_BY_GROUP: Record<string, PlaceType> = {
  유물: 'artifact',
  기록유산: 'artifact',
  유적건조물: 'historic-site',
};

export function readKhsHeritage(
  filePath: string,
  worldHeritageIds: ReadonlyMap<string, number>,
): SourceRecord[] {
  return readJsonLines(filePath, ['ccbaCpno', 'ccbaKdcd', 'ccbaMnm1']).map((row) => {
    const title = parseTitle(row.ccbaMnm1);
    const designation = NATIONAL_DESIGNATIONS[row.ccbaKdcd] ?? 'provincial-heritage';
    const isNatural =
      row.gcodeName === '자연유산' || designation === 'natural-monument' || designation === 'scenic-site';
    return {
      ...title,
      source: 'khs',
      id: `khs-${row.ccbaCpno.trim()}`,
      hanja: row.ccbaMnm2 ? removeBrackets(row.ccbaMnm2) : title.hanja,
      address: cleanLine(row.ccbaLcad || `${row.ccbaCtcdNm ?? ''} ${row.ccsiName ?? ''}`),
      coordinates: parseCoordinates(row.latitude, row.longitude),
      description: cleanDescription(row.content, title.name),
      translations: {
        en: cleanTranslation({ name: row.nameEn, description: row.contentEn }, 'en'),
        ja: cleanTranslation({ description: row.contentJa }, 'ja'),
        'zh-Hans': cleanTranslation({ description: row.contentZhHans }, 'zh-Hans'),
      },
      typeHint: isNatural ? 'sight' : TYPE_BY_GROUP[row.gcodeName ?? ''],
      categoryHint: isNatural ? 'nature' : 'history',
      isIntangible: /무형/.test(`${row.ccmaName} ${row.gcodeName}`),
      designation,
      era: parseEra(row.ccceName),
      worldHeritageId: worldHeritageIds.get(row.ccbaCpno),
      imageUrl: parseImageUrl(row.imageUrl),
    };
  });
}

const LOCAL_COLUMNS = [
  '향토문화유적명',
  '향토문화유적구분',
  '향토문화유적종류',
  '소재지지번주소',
  '위도',
  '경도',
  '조성시대',
  '향토문화유적소개',
  '데이터기준일자',
] as const;

/** Each local government words the kind of an item in its own way. */
const MOVABLE_KIND_PATTERN = /(?<!부)동산|기록|문서|서적|전적|회화|불화|초상|영정|공예|목판|서각|유물$/;
const NATURAL_KIND_PATTERN = /천연|자연|명승|식물|나무|동굴/;
const SITE_KIND_PATTERN = /건[조축물]|기념물|사적|[터지묘성]$|무덤|성곽|사[당우]|재실|정자|가옥|유적$/;

function getLocalTypeHint(kind: string): PlaceType | undefined {
  if (MOVABLE_KIND_PATTERN.test(kind)) return 'artifact';
  if (NATURAL_KIND_PATTERN.test(kind)) return 'sight';
  return SITE_KIND_PATTERN.test(kind) ? 'historic-site' : undefined;
}

export function readLocalHeritage(filePath: string): SourceRecord[] {
  return readCsvTable(filePath, LOCAL_COLUMNS, { 데이터기준일자: DATE_FORMAT }).map((row) => {
    const title = parseTitle(row.향토문화유적명);
    return {
      ...title,
      source: 'local',
      address: cleanLine(row.소재지지번주소),
      coordinates: parseCoordinates(row.위도, row.경도),
      description: cleanDescription(row.향토문화유적소개, title.name),
      typeHint: getLocalTypeHint(row.향토문화유적종류),
      categoryHint: NATURAL_KIND_PATTERN.test(row.향토문화유적종류) ? 'nature' : 'history',
      isIntangible: /무형/.test(row.향토문화유적구분 + row.향토문화유적종류),
      designation: 'local-heritage',
      era: parseEra(row.조성시대),
      updatedAt: parseTimestamp(row.데이터기준일자),
    };
  });
}
