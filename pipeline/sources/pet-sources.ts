import { compact, uniq } from 'es-toolkit';

import type { PetPolicy, PlaceType } from '@/core/catalog/place-attributes';
import { cleanLine, cleanText } from '@/pipeline/fields/clean-text';
import { parseCoordinates } from '@/pipeline/fields/parse-coordinates';
import { DATE_FORMAT, parseTimestamp } from '@/pipeline/fields/parse-date';
import { parseTitle } from '@/pipeline/fields/parse-title';
import { parseWebsite } from '@/pipeline/fields/parse-url';
import { readCsvTable, type CsvRow } from '@/pipeline/input/read-csv-table';
import { readJsonLines } from '@/pipeline/input/read-json';
import type { PetRules, SourceRecord } from '@/pipeline/place-record';

/** "Not allowed" on its own, or admission for assistance dogs only. */
const NO_PETS_PATTERN = /^불가능?$|^(?:시각 ?장애인 )?(?:안내견|보조견)/;

function joinConditions(texts: readonly (string | undefined)[]): string | undefined {
  const lines = texts.flatMap((text) => cleanText(text)?.split(/\n|(?:^|(?<=\D))- /) ?? []);
  return uniq(compact(lines.map((line) => line.replace(/^-/, '').trim()))).join('\n') || undefined;
}

function getTourPetPolicy(area: string, admittedAnimals: string): PetPolicy {
  if (NO_PETS_PATTERN.test(admittedAnimals) || area.includes('불가')) return 'not-allowed';
  if (area.includes('전구역')) return 'allowed';
  return area.includes('일부') ? 'partial' : 'unknown';
}

/** Returns the rules of each TourAPI `contentid` that states any. */
export function readPetPolicies(filePath: string): [string, PetRules][] {
  return readJsonLines(filePath, ['contentid']).flatMap((row): [string, PetRules][] => {
    const policy = getTourPetPolicy(cleanLine(row.acmpyTypeCd), cleanLine(row.acmpyPsblCpam));
    if (policy === 'unknown') return [];
    const requirements = (row.acmpyNeedMtr ?? '').split(',').filter((requirement) => requirement !== '기타');
    const details = policy === 'not-allowed' ? [] : [...requirements, row.etcAcmpyInfo];
    return [[row.contentid, { policy, conditions: joinConditions([row.acmpyPsblCpam, ...details]) }]];
  });
}

const FACILITY_COLUMNS = [
  '시설명',
  '카테고리3',
  '위도',
  '경도',
  '도로명주소',
  '지번주소',
  '전화번호',
  '홈페이지',
  '휴무일',
  '운영시간',
  '주차 가능여부',
  '입장(이용료)가격 정보',
  '반려동물 동반 가능정보',
  '입장 가능 동물 크기',
  '반려동물 제한사항',
  '장소(실내) 여부',
  '애견 동반 추가 요금',
  '최종작성일',
] as const;

const INDOOR_TYPE_BY_CATEGORY: Record<string, PlaceType> = {
  박물관: 'museum',
  미술관: 'gallery',
  문예회관: 'theater',
};
const SIGHT_CATEGORIES = ['여행지', '박물관', '미술관'];
const PARKING_BY_FLAG: Record<string, string> = { Y: '가능', N: '불가' };

function parsePrice(text: string): string | undefined {
  return /\d/.test(text) ? cleanText(text) : undefined;
}

function getFacilityPetRules(row: CsvRow<typeof FACILITY_COLUMNS>): PetRules | undefined {
  if (row['반려동물 동반 가능정보'] === 'N') return { policy: 'not-allowed' };
  if (row['반려동물 동반 가능정보'] !== 'Y') return undefined;

  const isIndoorSight = row.카테고리3 in INDOOR_TYPE_BY_CATEGORY;
  const isOutdoorsOnly =
    /야외만|실외만/.test(row['반려동물 제한사항']) || (isIndoorSight && row['장소(실내) 여부'] !== 'Y');
  const size = cleanText(row['입장 가능 동물 크기']);
  const surcharge = parsePrice(row['애견 동반 추가 요금']);
  return {
    policy: isOutdoorsOnly ? 'partial' : 'allowed',
    conditions: joinConditions([
      size && `입장 가능 크기: ${size}`,
      row['반려동물 제한사항'],
      surcharge && `추가 요금: ${surcharge}`,
    ]),
  };
}

export function readPetFacilities(filePath: string): SourceRecord[] {
  return readCsvTable(filePath, FACILITY_COLUMNS, { 최종작성일: DATE_FORMAT }).map((row) => ({
    ...parseTitle(row.시설명),
    source: 'pet',
    address: cleanLine(row.도로명주소 || row.지번주소),
    coordinates: parseCoordinates(row.위도, row.경도),
    typeHint: INDOOR_TYPE_BY_CATEGORY[row.카테고리3],
    isFacility: !SIGHT_CATEGORIES.includes(row.카테고리3),
    petRules: getFacilityPetRules(row),
    visitorInformation: {
      hours: cleanText(row.운영시간),
      closingDays: cleanText(row.휴무일),
      fee: parsePrice(row['입장(이용료)가격 정보']),
      parking: PARKING_BY_FLAG[row['주차 가능여부']],
      phone: cleanText(row.전화번호),
    },
    website: parseWebsite(row.홈페이지),
    updatedAt: parseTimestamp(row.최종작성일),
  }));
}
