import { compact } from 'es-toolkit';

import { cleanDescription, cleanLine, cleanText } from '@/pipeline/fields/clean-text';
import { parseCoordinates } from '@/pipeline/fields/parse-coordinates';
import { DATE_FORMAT, parseTimestamp } from '@/pipeline/fields/parse-date';
import { parseTitle } from '@/pipeline/fields/parse-title';
import { parseWebsite } from '@/pipeline/fields/parse-url';
import { readCsvTable, type CsvRow } from '@/pipeline/input/read-csv-table';
import type { SourceRecord } from '@/pipeline/place-record';

const COLUMNS = [
  '시설명',
  '소재지도로명주소',
  '소재지지번주소',
  '위도',
  '경도',
  '운영기관전화번호',
  '운영홈페이지',
  '편의시설정보',
  '평일관람시작시각',
  '평일관람종료시각',
  '공휴일관람시작시각',
  '공휴일관람종료시각',
  '휴관정보',
  '어른관람료',
  '청소년관람료',
  '어린이관람료',
  '관람료기타정보',
  '박물관미술관소개',
  '데이터기준일자',
] as const;

type MuseumRow = CsvRow<typeof COLUMNS>;

/** The table writes 00:00 to 00:00 for a day without opening hours. */
function formatTimeRange(openingTime: string, closingTime: string): string | undefined {
  return openingTime && closingTime && openingTime !== closingTime
    ? `${openingTime}~${closingTime}`
    : undefined;
}

function formatHours(row: MuseumRow): string | undefined {
  const weekdayHours = formatTimeRange(row.평일관람시작시각, row.평일관람종료시각);
  const holidayHours = formatTimeRange(row.공휴일관람시작시각, row.공휴일관람종료시각);
  if (weekdayHours === holidayHours) return weekdayHours;
  return compact([weekdayHours && `평일 ${weekdayHours}`, holidayHours && `공휴일 ${holidayHours}`]).join(
    '\n',
  );
}

/** The won has no fractions, so any separator before three digits groups thousands. */
function parseWon(text: string): number {
  return Number.parseInt(text.normalize('NFKC').replace(/[,.\s](?=\d{3})/g, ''), 10);
}

function formatFee(row: MuseumRow): string | undefined {
  const prices = Object.entries({
    어른: parseWon(row.어른관람료),
    청소년: parseWon(row.청소년관람료),
    어린이: parseWon(row.어린이관람료),
  });
  const note = cleanText(row.관람료기타정보);
  if (prices.every(([, price]) => price === 0)) return note ?? '무료';

  const priceLines = prices.map(
    ([ageGroup, price]) => price > 0 && `${ageGroup} ${price.toLocaleString('en-US')}원`,
  );
  return compact([...priceLines, note]).join('\n') || undefined;
}

export function readPortalMuseums(filePath: string): SourceRecord[] {
  return readCsvTable(filePath, COLUMNS, { 데이터기준일자: DATE_FORMAT }).map((row) => ({
    ...parseTitle(row.시설명),
    source: 'museum',
    address: cleanLine(row.소재지도로명주소 || row.소재지지번주소),
    coordinates: parseCoordinates(row.위도, row.경도),
    description: cleanDescription(row.박물관미술관소개, row.시설명),
    typeHint: 'museum',
    visitorInformation: {
      hours: formatHours(row),
      closingDays: cleanText(row.휴관정보.replace(/ ?\+/g, ', ')),
      fee: formatFee(row),
      parking: /주차(?!.{0,4}(?:없|불가))/.test(row.편의시설정보) ? '가능' : undefined,
      phone: cleanText(row.운영기관전화번호),
    },
    website: parseWebsite(row.운영홈페이지),
    updatedAt: parseTimestamp(row.데이터기준일자),
  }));
}
