import { createRecord, EDITORIAL, getPointAt, glossary, KHS } from '@/dev/testing/pipeline-fixture';
import { createHanConverter } from '@/pipeline/languages/han-converter';
import type { RankedPlace } from '@/pipeline/place-record';

import { combineRecords, type RecordGroup } from './combine-records';
import { createCatalogPlace } from './create-catalog-place';
import { listDistricts } from './list-districts';

const languageTools = { glossary, converter: createHanConverter(glossary) };

function convertRecords(...records: RecordGroup) {
  return createCatalogPlace(
    { ...combineRecords(records), importance: 1, popularity: 0, isTop100: false } as RankedPlace,
    languageTools,
  );
}

it('makes a merged place with a designation heritage, and redirects the merged id', () => {
  const place = convertRecords(
    createRecord('송운서원', { id: 'tour-1' }),
    createRecord('경주 송운서원', { ...KHS, id: 'khs-1' }),
  );

  expect(place).toMatchObject({
    kind: 'heritage',
    mergedIds: ['khs-1'],
    publishers: ['kto', 'khs'],
    aliases: ['경주 송운서원'],
  });
});

it.each([
  ['송운폭포', {}, 'nature'],
  ['거북바위', {}, 'nature'],
  ['송운마을', {}, 'culture'],
  ['송운마을', KHS, 'history'],
])('files %s with %j under %s', (name, fields, expected) => {
  expect(convertRecords(createRecord(name, fields)).category).toBe(expected);
});

it('leaves the pet policy unknown unless a source states it', () => {
  expect(convertRecords(createRecord('송운 반려견 공원')).petPolicy).toBe('unknown');
});

it('derives Japanese and Chinese names from Hanja', () => {
  const { texts } = convertRecords(createRecord('송운서원', { hanja: '松雲書院' }));

  expect(texts).toMatchObject({
    ja: { name: '松雲書院' },
    'zh-Hans': { name: '松云书院' },
    'zh-Hant': { name: '松雲書院' },
  });
});

it.each([
  ['송운집 권23', '松雲集 卷二十三', '松雲集巻二十三'],
  ['서울 송운당', '서울 松雲堂', 'ソウル松雲堂'],
  ['송운리 고인돌', '松雲里 고인돌', '松雲里支石墓'],
])('derives the Japanese name of %s from %s', (name, hanja, expected) => {
  expect(convertRecords(createRecord(name, { hanja })).texts.ja?.name).toBe(expected);
});

it.each([
  ['treasure', '白磁壺'],
  ['provincial-heritage', undefined],
] as const)(
  'derives from the shorter Hanja of an object designated %s the name %s',
  (designation, expected) => {
    const record = createRecord('백자 항아리', { ...KHS, designation, hanja: '白磁 壺' });

    expect(convertRecords(record).texts.ja?.name).toBe(expected);
  },
);

it.each(['松雲서원', '松雲'])('derives no name from the partial Hanja %s', (hanja) => {
  expect(Object.keys(convertRecords(createRecord('송운서원', { hanja })).texts)).toEqual(['ko', 'en']);
});

it('fills one Chinese script from the other', () => {
  const { texts } = convertRecords(
    createRecord('송운사', {
      translations: { 'zh-Hans': { description: '这是古寺' }, 'zh-Hant': { name: '松雲寺' } },
    }),
  );

  expect(texts).toMatchObject({ 'zh-Hans': { name: '松云寺' }, 'zh-Hant': { description: '這是古寺' } });
});

it.each([
  ['소나무 숲 속에 있는 오래된 절이다.', '소나무 숲 속에 있는 오래된 절이다.'],
  ['절이다.', undefined],
])(
  "offers the publisher's text %s after ours only when it is longer",
  (description, publisherDescription) => {
    const { texts } = convertRecords(
      createRecord('송운사', { ...EDITORIAL, description: '옛 절입니다.' }),
      createRecord('송운사', { description }),
    );

    expect([texts.ko?.description, texts.ko?.publisherDescription]).toEqual([
      '옛 절입니다.',
      publisherDescription,
    ]);
  },
);

it('does not store a name that repeats the English one', () => {
  const translations = { en: { name: 'Songunsa' }, es: { name: 'Songunsa', description: 'Un templo.' } };

  expect(convertRecords(createRecord('송운사', { translations })).texts.es).toEqual({
    description: 'Un templo.',
  });
});

it('centres a district among its sights and names it in each script', () => {
  const places = [20_000, 0, 300, 600].map((distanceM) =>
    convertRecords(createRecord('송운사', { coordinates: getPointAt(distanceM) })),
  );

  expect(listDistricts(places, languageTools)).toMatchObject([
    {
      id: 'gyeongbuk-gyeongju',
      ...getPointAt(300),
      names: { ko: '경주시', vi: 'Gyeongju', 'zh-Hans': '庆州市', th: 'คยองจู' },
    },
  ]);
});
