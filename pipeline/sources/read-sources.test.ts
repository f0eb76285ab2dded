import Papa from 'papaparse';

import { formatJsonLines, writeFiles } from '@/dev/testing/pipeline-fixture';

import { readSources } from './read-sources';

const TOUR_ROW = { contentid: '1', title: '송운사(경주)', mapx: '129.2', mapy: '35.8' };
const PORTAL_ROW = {
  소재지도로명주소: '',
  소재지지번주소: '경북 경주시',
  위도: '35.8',
  경도: '129.2',
  데이터기준일자: '2026-01-01',
};

function readFirstRecord(files: Record<string, string>) {
  return readSources(writeFiles(files)).records[0];
}

it('reads a TourAPI place with its visitor information', () => {
  const row = {
    ...TOUR_ROW,
    lclsSystm3: 'HS030100',
    usetime: '09:00~<br>18:00',
    restdate: '월요일',
    usefee: '무료',
    parking: '가능',
    infocenter: '054-000-0000',
  };

  expect(readFirstRecord({ 'tourapi/places.ko.jsonl': formatJsonLines(row) })).toMatchObject({
    id: 'tour-1',
    name: '송운사',
    coordinates: { lat: 35.8, lng: 129.2 },
    typeHint: 'temple',
    visitorInformation: {
      hours: '09:00~\n18:00',
      closingDays: '월요일',
      fee: '무료',
      parking: '가능',
      phone: '054-000-0000',
    },
  });
});

it('reads placeholder coordinates as missing', () => {
  const row = { ...TOUR_ROW, mapx: '117.99', mapy: '19.69' };

  expect(readFirstRecord({ 'tourapi/places.ko.jsonl': formatJsonLines(row) })).toMatchObject({
    coordinates: undefined,
  });
});

it.each([
  ['전구역 동반가능', '전 견종', 'allowed'],
  ['일부구역 동반가능', '맹견 동반 불가', 'partial'],
  ['일부구역 동반가능', '불가', 'not-allowed'],
  ['전구역 동반가능', '안내견', 'not-allowed'],
  ['', '', undefined],
])('reads the pet policy "%s" for "%s" as %s', (acmpyTypeCd, acmpyPsblCpam, expected) => {
  const record = readFirstRecord({
    'tourapi/places.ko.jsonl': formatJsonLines(TOUR_ROW),
    'tourapi/pet-policies.jsonl': formatJsonLines({ contentid: '1', acmpyTypeCd, acmpyPsblCpam }),
  });

  expect(record?.petRules?.policy).toBe(expected);
});

it.each([
  ['Y', '목줄', { policy: 'allowed', conditions: '입장 가능 크기: 소형\n목줄' }],
  ['Y', '야외만 동반 가능', { policy: 'partial', conditions: '입장 가능 크기: 소형\n야외만 동반 가능' }],
  ['N', '해당없음', { policy: 'not-allowed' }],
])('reads a pet facility flagged %s with the restriction %s', (flag, restriction, expected) => {
  const row = {
    ...PORTAL_ROW,
    시설명: '솔밭공원',
    카테고리3: '여행지',
    도로명주소: '',
    지번주소: '',
    전화번호: '',
    홈페이지: '',
    휴무일: '',
    운영시간: '',
    최종작성일: '',
    '주차 가능여부': 'Y',
    '입장(이용료)가격 정보': '변동',
    '반려동물 동반 가능정보': flag,
    '입장 가능 동물 크기': '소형',
    '반려동물 제한사항': restriction,
    '장소(실내) 여부': 'N',
    '애견 동반 추가 요금': '없음',
  };

  expect(readFirstRecord({ 'data-portal/pet-facilities.csv': Papa.unparse([row]) })?.petRules).toEqual(
    expected,
  );
});

it('reads a heritage item with its designation, era and World Heritage property', () => {
  const record = readFirstRecord({
    'khs/heritage.jsonl': formatJsonLines({
      ccbaCpno: '77',
      ccbaKdcd: '11',
      ccbaMnm1: '송운탑',
      ccbaMnm2: '서울 松雲塔(1962)',
      ccceName: '고려시대',
    }),
    'lists/world-heritage.csv': 'unesco_id,ccbaCpno\n976,77',
  });

  expect(record).toMatchObject({
    id: 'khs-77',
    hanja: '서울 松雲塔',
    designation: 'national-treasure',
    era: 'goryeo',
    worldHeritageId: 976,
  });
});

it('writes the hours and fees of a museum as lines', () => {
  const row = {
    ...PORTAL_ROW,
    시설명: '솔밭박물관',
    운영기관전화번호: '',
    운영홈페이지: '',
    편의시설정보: '주차장',
    박물관미술관소개: '',
    휴관정보: '월+설날',
    평일관람시작시각: '09:00',
    평일관람종료시각: '18:00',
    공휴일관람시작시각: '00:00',
    공휴일관람종료시각: '00:00',
    어른관람료: '3000.0',
    청소년관람료: '1,500',
    어린이관람료: '0',
    관람료기타정보: '',
  };

  expect(readFirstRecord({ 'data-portal/museums.csv': Papa.unparse([row]) })?.visitorInformation).toEqual({
    hours: '평일 09:00~18:00',
    closingDays: '월, 설날',
    fee: '어른 3,000원\n청소년 1,500원',
    parking: '가능',
  });
});

describe('portal festivals', () => {
  const row = {
    ...PORTAL_ROW,
    축제명: '제3회 솔밭축제',
    개최장소: '',
    축제시작일자: '2027.1.9',
    축제종료일자: '20270110',
    축제내용: '',
    전화번호: '',
    홈페이지주소: '',
  };

  it('reads the dates in any year-first spelling, and the name without its edition', () => {
    expect(readFirstRecord({ 'data-portal/festivals.csv': Papa.unparse([row]) })).toMatchObject({
      name: '솔밭축제',
      festivalDates: { startDate: '2027-01-09', endDate: '2027-01-10' },
    });
  });

  it('stops at a date whose order is ambiguous', () => {
    const table = Papa.unparse([{ ...row, 축제시작일자: '1/9/2027' }]);

    expect(() => readFirstRecord({ 'data-portal/festivals.csv': table })).toThrow(
      'festivals.csv:2: 축제시작일자 is "1/9/2027", expected a year-first date',
    );
  });

  it('stops at a revision date that a spreadsheet turned into a serial number', () => {
    const table = Papa.unparse([{ ...row, 데이터기준일자: '46023' }]);

    expect(() => readFirstRecord({ 'data-portal/festivals.csv': table })).toThrow(
      'festivals.csv:2: 데이터기준일자 is "46023", expected a year-first date',
    );
  });
});

it('takes much-visited retail markets from the visitor ranking', () => {
  const table =
    'name,type,rank_in_district,latitude,longitude\n솔밭시장,시장,3,35.8,129.2\n대숲시장,시장,60,35.8,129.2\n솔밭도매시장,시장,1,35.8,129.2';

  expect(readSources(writeFiles({ 'lists/visitor-ranks.csv': table })).records).toMatchObject([
    { name: '솔밭시장' },
  ]);
});

it('stops at a total row that would become the current Top 100 edition', () => {
  const table = 'edition,region,name\n2025-2026,경북,송운사\n합계,,1';

  expect(() => readSources(writeFiles({ 'lists/tourism-top-100.csv': table }))).toThrow(
    'tourism-top-100.csv:3: edition is "합계", expected years such as 2025-2026',
  );
});

it('stops at a rank that is not a number', () => {
  const table = 'name,type,rank_in_district,latitude,longitude\n솔밭시장,시장,3위,35.8,129.2';

  expect(() => readSources(writeFiles({ 'lists/visitor-ranks.csv': table }))).toThrow(
    'visitor-ranks.csv:2: rank_in_district is "3위", expected a whole number',
  );
});
