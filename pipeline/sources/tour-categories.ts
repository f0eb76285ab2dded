import type { Category, PlaceType } from '@/core/catalog/place-attributes';
import type { SourceRecord } from '@/pipeline/place-record';

/** Prefixes of the current `lclsSystm3` codes and of the retired `cat3` codes. The first match wins. */
const TYPE_CODES: readonly (readonly [PlaceType, ...string[]])[] = [
  ['fortress', 'HS0102', 'A020102'],
  ['historic-house', 'HS0104', 'HS0105', 'A020104', 'A020105'],
  ['village', 'HS0106', 'VE0402', 'A020106'],
  ['tomb', 'HS0108'],
  ['statue', 'HS0203', 'VE0105', 'A020504'],
  ['monument', 'HS0201', 'A020502'],
  ['temple', 'HS0301', 'A020108'],
  ['church', 'HS0302'],
  ['historic-site', 'HS01', 'HS02', 'HS03', 'A020101', 'A020103', 'A020107', 'A020109'],
  ['mountain', 'NA0101', 'A010104'],
  ['forest', 'NA0102', 'NA0406', 'A010106'],
  ['waterfall', 'NA0103', 'A010108'],
  ['valley', 'NA0104', 'A010109'],
  ['river', 'NA0201', 'A010118'],
  ['lake', 'NA0202', 'A010117'],
  ['island', 'NA0205', 'A010113'],
  ['beach', 'NA0209', 'A010112'],
  ['coast', 'A010111', 'A010114'],
  ['cave', 'A010119'],
  ['wetland', 'NA0304'],
  ['garden', 'NA0407', 'A010107'],
  ['park', 'NA04', 'VE03', 'A010101', 'A010102', 'A010103', 'A020207'],
  ['theme-park', 'VE02', 'A020206'],
  ['hot-spring', 'EX0501', 'A020203'],
  ['street', 'VE0401', 'A020306'],
  ['landmark', 'VE01', 'A0205', 'A010116'],
  ['gallery', 'VE0706', 'A020605'],
  ['museum', 'VE07', 'A020601', 'A020602', 'A020603'],
  ['theater', 'VE06', 'A020606'],
  ['experience', 'EX', 'A0203', 'A0204', 'A020205', 'A020208'],
];

const CATEGORY_CODES: readonly (readonly [Category, ...string[]])[] = [
  ['nature', 'NA', 'A01'],
  ['history', 'HS', 'A0201'],
  ['culture', 'VE', 'EX', 'A02'],
];

/** Bathhouses, convention centres, community centres, libraries, bookshops, cinemas, schools and sports. */
const RETIRED_FACILITY_CODE_PATTERN = /^A020204|^A0206(?:04|07|08|09|10|12|13|14)|^A03/;
const FACILITY_CATEGORY_PATTERN = /찜질방|뷰티|의료|영화관|컨벤션|문화원|도서관|학교|스포츠|서점/;

type TourCodes = Readonly<Partial<Record<string, string>>>;

/** @param categoryNames The Korean name of each `lclsSystm` code. */
export function readTourCategories(
  row: TourCodes,
  categoryNames: TourCodes,
): Pick<SourceRecord, 'typeHint' | 'categoryHint' | 'isFacility'> {
  const currentCode = row.lclsSystm3 || row.lclsSystm1 || '';
  const retiredCode = row.cat3 || row.cat2 || '';
  const matchesRow = ([, ...prefixes]: readonly string[]): boolean =>
    prefixes.some((prefix) => currentCode.startsWith(prefix) || retiredCode.startsWith(prefix));
  return {
    typeHint: TYPE_CODES.find(matchesRow)?.[0],
    categoryHint: CATEGORY_CODES.find(matchesRow)?.[0],
    isFacility:
      RETIRED_FACILITY_CODE_PATTERN.test(retiredCode) ||
      FACILITY_CATEGORY_PATTERN.test(categoryNames[currentCode] ?? ''),
  };
}
