import { parseTitle, removeEdition, splitForeignTitle } from './parse-title';

it.each([
  ['송운사 [유네스코 세계유산]', { name: '송운사', qualifiers: [] }],
  ['송운사(합천)', { name: '송운사', qualifiers: ['합천'] }],
  ['송운사（옛 절터（합천））', { name: '송운사', qualifiers: ['합천', '옛 절터'] }],
  ['송운사 (합천', { name: '송운사', qualifiers: [] }],
  ['송운정(松雲亭)', { name: '송운정', qualifiers: [], hanja: '松雲亭' }],
  ['송운정松雲亭', { name: '송운정', qualifiers: [], hanja: '松雲亭' }],
  ['[솔밭길]', { name: '솔밭길', qualifiers: [] }],
])('parses the title %s', (title, expected) => {
  expect(parseTitle(title)).toEqual(expected);
});

it.each([
  ['Pine Temple (Hapcheon) (송운사(합천))', 'Pine Temple (Hapcheon)', '송운사(합천)'],
  ['松雲寺（송운사）', '松雲寺', '송운사'],
  ['松云寺송운사', '松云寺', '송운사'],
  ['Pier 9 (9번 부두)', 'Pier 9', '9번 부두'],
  ['Pine Temple', 'Pine Temple', undefined],
])('finds the Korean part of %s', (title, foreignTitle, koreanTitle) => {
  expect(splitForeignTitle(title)).toEqual({ foreignTitle, koreanTitle });
});

it.each(['2027 솔밭 축제', '제12회 솔밭 축제', '2027년 제 3회 솔밭 축제 개최', '2026-2027_솔밭_축제'])(
  'removes the edition from %s',
  (name) => {
    expect(removeEdition(name)).toBe('솔밭 축제');
  },
);
