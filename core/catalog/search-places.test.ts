import fc from 'fast-check';

import type { Language } from '@/core/i18n/languages';
import { createPlace, openTestCatalog } from '@/dev/testing/catalog-fixture';
import { GYEONGJU, IN_GYEONGJU } from '@/dev/testing/district-fixture';
import type { CatalogPlace } from '@/pipeline/catalog-content';

import { searchPlaces } from './search-places';

function createNamedPlace(
  id: string,
  names: Partial<Record<Language, string>>,
  overrides?: Partial<CatalogPlace>,
) {
  const texts = Object.fromEntries(Object.entries(names).map(([language, name]) => [language, { name }]));
  return createPlace({ id, texts, ...overrides });
}

const database = openTestCatalog({
  districts: [GYEONGJU],
  places: [
    createNamedPlace(
      'palace',
      { ko: '경복궁', en: 'Gyeongbokgung Palace', pt: 'Palácio Gyeongbokgung' },
      { importance: 3 },
    ),
    createNamedPlace('shop', { ko: '한복 경복궁점', en: 'Gyeongbokgung Hanbok Shop' }),
    createNamedPlace(
      'temple',
      { ko: '불국사', en: 'Bulguksa' },
      { ...IN_GYEONGJU, placeType: 'temple', aliases: ['佛國寺'] },
    ),
    createNamedPlace('pagoda', { ko: '다보탑', en: 'Dabotap' }, { parentId: 'temple' }),
    createNamedPlace(
      'museum',
      { ko: '국립경주박물관', en: 'Gyeongju National Museum' },
      { ...IN_GYEONGJU, placeType: 'museum' },
    ),
    createNamedPlace('shrine', { ko: '종묘', en: 'Jongmyo', vi: 'Đền Jongmyo' }),
    createNamedPlace('gate', { ko: '광화문', en: 'Gwanghwamun' }),
    createNamedPlace('tower', { ko: '남산서울타워', en: 'N Tower', ja: 'Nソウルタワー' }),
    createNamedPlace('bus', { en: 'Bus', ja: 'バス', th: 'ป่าไม้' }),
    createNamedPlace('lotus', { en: 'Lotus', ja: 'ハス', th: 'ปาไม' }, { placeType: 'river' }),
    createNamedPlace('farm', { en: "Children's 100% Farm" }),
  ],
});

const REQUEST = { language: 'en', today: '2027-01-08', limit: 20 } as const;

async function searchIds(query: string, language: Language = 'en') {
  const { places } = await searchPlaces(database, { ...REQUEST, query, language });
  return places.map((place) => place.id);
}

it.each([
  ['박물관', 'museum'],
  ['경주', 'museum'],
  ['国寺', 'temple'],
  ['hwamun', 'gate'],
])('matches %s in the middle or at the end of a name', async (query, expectedId) => {
  expect((await searchIds(query))[0]).toBe(expectedId);
});

it.each([
  'gyeongbok gung',
  'Gyeongbok-gung',
  'GYEONGBOKGUNGPALACE',
  'Ｇｙｅｏｎｇｂｏｋｇｕｎｇ',
  ' 경 복 궁 ',
])('ignores case, spaces, hyphens and width in "%s"', async (query) => {
  expect((await searchIds(query))[0]).toBe('palace');
});

it.each([
  ['Kyongbokkung', 'palace'],
  ['Kyŏngbok-kung', 'palace'],
  ['kyungbok goong', 'palace'],
  ['Pulguksa', 'temple'],
  ["Tabot'ap", 'pagoda'],
  ['Chongmyo', 'shrine'],
  ['Kyongju museum', 'museum'],
])('ranks the place first for the older spelling %s', async (query, expectedId) => {
  expect((await searchIds(query))[0]).toBe(expectedId);
});

it('does not read Gyeongbok as the province Gyeongbuk', async () => {
  expect(await searchIds('gyeongbok')).toEqual(['palace', 'shop']);
});

it.each(['NFC', 'NFD'])('finds %s Hangul in the Thai interface', async (normalizationForm) => {
  expect(await searchIds('불국사'.normalize(normalizationForm), 'th')).toEqual(['temple']);
});

it.each(['仏国寺', '佛國寺', '佛国寺', '仏國寺'])('finds Hanja written as %s', async (query) => {
  expect(await searchIds(query)).toEqual(['temple']);
});

it.each([
  ['den', 'shrine'],
  ['ĐỀN', 'shrine'],
  ['palacio', 'palace'],
])('ignores Latin accents for %s', async (query, expectedId) => {
  expect(await searchIds(query)).toEqual([expectedId]);
});

it.each([
  ['バス', 'bus'],
  ['ハス', 'lotus'],
  ['ป่าไม้', 'bus'],
  ['ปาไม', 'lotus'],
])('keeps kana and Thai marks distinct in %s', async (query, expectedId) => {
  expect(await searchIds(query)).toEqual([expectedId]);
});

it.each(['ばす', 'ﾊﾞｽ'])('reads %s as full-width katakana', async (query) => {
  expect(await searchIds(query)).toEqual(['bus']);
});

it.each([
  ['temple', ['ㅂ', '부', '불', '붉', '불구', '불국', '불굯', '불국ㅅ', '불국사']],
  ['gate', ['고', '과', '광', '광ㅎ', '광호', '광홤', '광화무']],
  ['pagoda', ['답', '다봍', '다보타']],
])('finds the %s after every keystroke of its Korean name', async (expectedId, queries) => {
  for (const query of queries)
    expect([query, await searchIds(query)]).toEqual([query, expect.arrayContaining([expectedId])]);
});

it.each([
  ['ㄱㅂㄱ', 'palace'],
  ['경ㅂㄱ', 'palace'],
  ['ㅂㄳ', 'temple'],
])('matches the initial consonants %s', async (query, expectedId) => {
  expect((await searchIds(query))[0]).toBe(expectedId);
});

it.each([
  ['palace gyeongbokgung', 'palace'],
  ['gyeongju museum', 'museum'],
  ['경주 박물관', 'museum'],
  ['경복궁 shop', 'shop'],
])('matches the words of "%s" in any order', async (query, expectedId) => {
  expect(await searchIds(query)).toEqual([expectedId]);
});

it.each(['경주 불국사', 'temples in Gyeongju', '庆州佛国寺', '慶州の寺', 'วัดคยองจู'])(
  'matches the city and the place type in "%s"',
  async (query) => {
    expect(await searchIds(query)).toEqual(['temple']);
  },
);

it('reads a Latin word as a place type only in its own language', async () => {
  expect([await searchIds('song', 'vi'), await searchIds('song', 'en')]).toEqual([['lotus'], []]);
});

it('drops a place type that matches nothing', async () => {
  expect(await searchIds('jongmyo temple')).toEqual(['shrine']);
});

it.each([
  ['gyeonbokgung', 'palace'],
  ['bulgukxa', 'temple'],
  ['남산타워', 'tower'],
])('tolerates one mistake in %s', async (query, expectedId) => {
  expect((await searchIds(query))[0]).toBe(expectedId);
});

it.each(['100%', '%', "children's", 'children’s', 'childrens', '"farm"'])(
  'treats %s as plain text',
  async (query) => {
    expect(await searchIds(query)).toEqual(['farm']);
  },
);

it.each([
  '',
  '  ',
  '_',
  '%%',
  "'",
  '"',
  '-',
  '*',
  '?',
  '[',
  '\\',
  '경%궁',
  'bul_uksa',
  "'; DROP TABLE places; --",
])('matches nothing for "%s"', async (query) => {
  expect(await searchIds(query)).toEqual([]);
});

it('returns a count that agrees with the results for arbitrary text', async () => {
  const queries = fc.oneof(fc.string({ maxLength: 100, size: 'max' }), fc.string({ unit: 'grapheme' }));
  const property = fc.asyncProperty(queries, async (query) => {
    const { places, totalCount } = await searchPlaces(database, { ...REQUEST, query });

    expect(places).toHaveLength(totalCount);
  });

  await fc.assert(property, { seed: 1 });
});

it('rejects a query over the length limit', async () => {
  await expect(searchIds('a'.repeat(201))).rejects.toThrow('query has 201 characters; the maximum is 200');
});

it('returns a nested item with the name of its parent', async () => {
  const { places } = await searchPlaces(database, { ...REQUEST, query: 'dabotap', language: 'ko' });

  expect(places).toMatchObject([{ name: '다보탑', parentName: '불국사' }]);
});

it('applies the filter to the results and the count', async () => {
  const page = await searchPlaces(database, { ...REQUEST, query: '경복궁', filter: { isMustSee: true } });

  expect(page).toMatchObject({ places: [{ id: 'palace' }], totalCount: 1 });
});
