import { cleanDescription, cleanLine, cleanText } from '@/pipeline/fields/clean-text';
import { parseCoordinates } from '@/pipeline/fields/parse-coordinates';
import { DATE_FORMAT, parseDateRange, parseTimestamp } from '@/pipeline/fields/parse-date';
import { parseTitle, removeEdition } from '@/pipeline/fields/parse-title';
import { parseWebsite } from '@/pipeline/fields/parse-url';
import { readCsvTable } from '@/pipeline/input/read-csv-table';
import type { SourceRecord } from '@/pipeline/place-record';

const COLUMNS = [
  '축제명',
  '개최장소',
  '축제시작일자',
  '축제종료일자',
  '축제내용',
  '전화번호',
  '홈페이지주소',
  '소재지도로명주소',
  '소재지지번주소',
  '위도',
  '경도',
  '데이터기준일자',
] as const;

const FORMATS = { 축제시작일자: DATE_FORMAT, 축제종료일자: DATE_FORMAT, 데이터기준일자: DATE_FORMAT };

export function readPortalFestivals(filePath: string): SourceRecord[] {
  return readCsvTable(filePath, COLUMNS, FORMATS).map((row) => {
    const title = parseTitle(removeEdition(row.축제명));
    return {
      ...title,
      source: 'festival',
      address: cleanLine(row.소재지도로명주소 || row.소재지지번주소),
      venue: cleanLine(row.개최장소),
      coordinates: parseCoordinates(row.위도, row.경도),
      description: cleanDescription(row.축제내용.replace(/ ?\+/g, ', '), title.name),
      typeHint: 'festival',
      festivalDates: parseDateRange(row.축제시작일자, row.축제종료일자),
      visitorInformation: { phone: cleanText(row.전화번호) },
      website: parseWebsite(row.홈페이지주소),
      updatedAt: parseTimestamp(row.데이터기준일자),
    };
  });
}
